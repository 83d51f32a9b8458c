import { z } from 'zod';

import { category } from './categories';
import { defineErrors } from './errors';
import { id, idParams, instant, listOf, pageQuery, reasonText, text } from './fields';
import { repairRequest } from './requests';
import { defineRoutes } from './route';
import { credentials, technician, technicianDocument } from './technicians';

export const supportItemKind = z.enum(['unmatched', 'stalled', 'vetting', 'chat', 'dispute']);
export type SupportItemKind = z.infer<typeof supportItemKind>;

export const supportItem = z.object({
  id,
  kind: supportItemKind,
  requestId: id.optional(),
  technicianId: id.optional(),
  threadId: id.optional(),
  /** The person whom it concerns. */
  name: z.string(),
  category: category.optional(),
  note: z.string(),
  openedAt: instant,
});
export type SupportItem = z.infer<typeof supportItem>;

const skipReason = z.enum([
  'not_approved',
  'insurance_expired',
  'wrong_category',
  'own_request',
  'off_duty',
  'busy',
  'already_asked',
  'stale_fix',
  'outside_radius',
]);
type SkipReason = z.infer<typeof skipReason>;

const OVERLOOKABLE: readonly SkipReason[] = ['already_asked', 'stale_fix', 'outside_radius'];
export const supportMayOverlook = (reason: SkipReason) => OVERLOOKABLE.includes(reason);

export const nearbyTechnician = z.object({
  id,
  name: z.string(),
  businessName: z.string(),
  distanceM: z.int(),
  skipReasons: z.array(skipReason),
});
export type NearbyTechnician = z.infer<typeof nearbyTechnician>;

export const technicianFile = technician.extend({
  id,
  name: z.string(),
  /** Each `url` is signed, expires, and is relative to the server's address. */
  documents: z.array(technicianDocument.extend({ url: z.string() })),
});
export type TechnicianFile = z.infer<typeof technicianFile>;

export const supportErrors = defineErrors('console', {
  not_offerable: 409,
  request_not_stuck: 409,
});

const access = ['support'] as const;
const onTechnician = { access, params: z.object({ userId: id }), output: technicianFile } as const;
const optionalReason = z.object({ reason: text(500).optional() });

export const supportRoutes = defineRoutes({
  queue: {
    method: 'GET',
    path: '/support/queue',
    summary: 'Open items, oldest first, with the count of each kind',
    access,
    query: pageQuery.extend({ kind: supportItemKind.optional() }),
    output: listOf(supportItem).extend({ counts: z.record(supportItemKind, z.int()) }),
  },
  findTechnicians: {
    method: 'GET',
    path: '/support/technicians',
    summary: 'Technicians whose business name or licence starts with the text',
    access,
    query: z.object({ search: text(120).min(1) }),
    output: listOf(
      technicianFile.pick({ id: true, name: true, businessName: true, vetting: true }),
    ),
  },
  technician: {
    ...onTechnician,
    method: 'GET',
    path: '/support/technicians/:userId',
    summary: "A technician's credentials and documents",
  },
  document: {
    method: 'GET',
    path: '/support/documents/:id',
    summary: 'A vetting document, by the signed link in its technician file',
    access: 'public',
    params: idParams,
    query: z.object({ signature: text(200).optional() }),
    output: 'file',
  },
  approve: {
    ...onTechnician,
    method: 'POST',
    path: '/support/technicians/:userId/approve',
    summary: 'Approve a technician or their pending change',
    // `reviewed` is what the agent had on screen; if it has changed since, nothing is approved.
    body: optionalReason.extend({ reviewed: credentials.optional() }),
  },
  refuse: {
    ...onTechnician,
    method: 'POST',
    path: '/support/technicians/:userId/refuse',
    summary: 'Refuse an application or a pending change',
    body: z.object({ reason: reasonText }),
  },
  suspend: {
    ...onTechnician,
    method: 'POST',
    path: '/support/technicians/:userId/suspend',
    summary: 'Suspend a technician, withdrawing their offer or unstarted job',
    body: optionalReason,
  },
  request: {
    method: 'GET',
    path: '/support/requests/:id',
    summary: 'A request, with the technicians nearby and why each was skipped',
    access,
    params: idParams,
    output: z.object({ request: repairRequest, nearby: z.array(nearbyTechnician) }),
  },
  offerRequest: {
    method: 'POST',
    path: '/support/requests/:id/offer',
    summary: 'Offer an unmatched or stalled request to one technician',
    access,
    params: idParams,
    body: z.object({ technicianId: id }),
  },
  cancelRequest: {
    method: 'POST',
    path: '/support/requests/:id/cancel',
    summary: 'Cancel a request before the technician is on site',
    access,
    params: idParams,
    body: optionalReason,
  },
});
