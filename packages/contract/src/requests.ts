import { z } from 'zod';

import { category } from './categories';
import { defineErrors } from './errors';
import {
  addressText,
  calendarDate,
  id,
  idParams,
  instant,
  listOf,
  pageQuery,
  reasonText,
  text,
} from './fields';
import { latitude, longitude, point } from './geo';
import { etaSource, precision } from './places';
import { jobStep, requestStatus } from './request-status';
import { defineRoutes } from './route';

export const MAX_DESCRIPTION_LENGTH = 1000;
export const MAX_PHOTOS = 6;
/** A request this near the saved home is at that home. */
export const AT_HOME_METRES = 1;

export const requestFields = z.object({
  id: id.optional(),
  category,
  description: text(MAX_DESCRIPTION_LENGTH).optional(),
  address: addressText.optional(),
  /** Flat number and how to get in. */
  accessDetails: text(200).optional(),
  lat: latitude.optional(),
  lng: longitude.optional(),
  /** Of the given coordinates, when they came from the geocoder. */
  precision: precision.optional(),
  /** Shows the saved home's access note to this job's technician. */
  shareAccessNote: z.boolean().optional(),
});

export const newRequest = requestFields.refine(
  ({ address, lat, lng }) =>
    lat === undefined ? lng === undefined && !!address : lng !== undefined,
  { params: { key: 'location_required' }, path: ['address'] },
);
export type NewRequest = z.infer<typeof newRequest>;

export const photo = z.object({ id, url: z.string(), width: z.int(), height: z.int() });
export type Photo = z.infer<typeof photo>;

export const assignedTechnician = z.object({
  id,
  name: z.string(),
  businessName: z.string(),
  licenceNo: z.string(),
  insuredUntil: calendarDate,
  callOutFeeMinor: z.int().nullable(),
  hourlyRateMinor: z.int().nullable(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
  /** These four are null except from accepted until on_site. */
  position: point.nullable(),
  positionAgeSeconds: z.int().nullable(),
  etaSeconds: z.int().nullable(),
  etaSource: etaSource.nullable(),
});
export type AssignedTechnician = z.infer<typeof assignedTechnician>;

export const homeNotes = z.object({
  hazards: z.string(),
  pets: z.string(),
  shutoffs: z.string(),
  accessNote: z.string().optional(),
});
export type HomeNotes = z.infer<typeof homeNotes>;

export const repairRequest = z.object({
  id,
  status: requestStatus,
  category,
  description: z.string(),
  /** As typed. Empty when the request was placed by the phone's position alone. */
  address: z.string(),
  accessDetails: z.string(),
  lat: latitude,
  lng: longitude,
  precision,
  threadId: id,
  createdAt: instant,
  requesterId: id,
  requesterName: z.string(),
  events: z.array(z.object({ status: requestStatus, at: instant })),
  photos: z.array(photo),
  technician: assignedTechnician.nullable(),
  doorCode: z.string().nullable(),
  /** How many of the automatic offers have been made. */
  offersMade: z.int(),
  /** The live offer was made by support, outside the automatic ones. */
  offeredBySupport: z.boolean(),
  /** The technician is not getting closer, and the requester may ask for someone else. */
  stalled: z.boolean(),
  /** Nobody has been found for 10 minutes, or the automatic search has ended. */
  tryElsewhere: z.boolean(),
  /** For the technician, during a job at the requester's saved home. */
  home: homeNotes.nullable(),
});
export type RepairRequest = z.infer<typeof repairRequest>;

export const requestErrors = defineErrors('dispatch', {
  too_late_to_cancel: 409,
  request_cancelled: 409,
  illegal_move: 409,
  not_stalled: 409,
  too_late_to_withdraw: 409,
  too_many_requests: 429,
});

const onRequest = { method: 'POST', params: idParams, output: repairRequest } as const;

export const requestRoutes = defineRoutes({
  submit: {
    method: 'POST',
    path: '/requests',
    summary: 'Raise a request; the first offer is made before it answers',
    access: 'signed_in',
    body: newRequest,
    output: repairRequest,
  },
  list: {
    method: 'GET',
    path: '/requests',
    summary: 'Requests that the caller raised or served, newest first',
    access: 'signed_in',
    query: pageQuery.extend({
      /** Only those that the caller raised and that are open or await payment. */
      only: z.literal('current').optional(),
    }),
    output: listOf(repairRequest),
  },
  get: {
    ...onRequest,
    method: 'GET',
    path: '/requests/:id',
    summary: 'One request, for its requester or technician',
    access: 'signed_in',
  },
  cancel: {
    ...onRequest,
    path: '/requests/:id/cancel',
    summary: 'Cancel before the technician is on site',
    access: 'signed_in',
  },
  findSomeoneElse: {
    ...onRequest,
    path: '/requests/:id/rematch',
    summary: 'Replace a stalled technician',
    access: 'signed_in',
  },
  setStatus: {
    ...onRequest,
    path: '/requests/:id/status',
    summary: 'Move a job on; repeating a step already taken is harmless',
    access: ['technician'],
    body: z.object({ status: jobStep }),
  },
  withdraw: {
    method: 'POST',
    path: '/requests/:id/withdraw',
    summary: 'Leave a job before arriving, so that it is matched again',
    access: ['technician'],
    params: idParams,
    body: z.object({ reason: reasonText }),
  },
});
