import { z } from 'zod';

import { alertStatus, newAlert } from './alerts';
import { category } from './categories';
import { defineErrors } from './errors';
import { addressText, id, idParams, instant, listOf, requiredText, text } from './fields';
import { latitude, longitude } from './geo';
import { inviteCode } from './network';
import { place, precision } from './places';
import { requestStatus } from './request-status';
import { repairRequest, requestFields } from './requests';
import { defineRoutes } from './route';

export const plan = z.enum(['small', 'large']);
export type Plan = z.infer<typeof plan>;
export const UNIT_LIMITS: Record<Plan, number> = { small: 25, large: 250 };

export const subscriptionStatus = z.enum(['active', 'past_due', 'cancelled']);
export type SubscriptionStatus = z.infer<typeof subscriptionStatus>;

export const subscription = z.object({
  plan,
  status: subscriptionStatus,
  unitLimit: z.int(),
  unitCount: z.int(),
});
export type Subscription = z.infer<typeof subscription>;

/** Why the dashboard is read-only. Units can still be removed to fit a plan that has shrunk. */
export function readOnlyReason({ status, unitCount, unitLimit }: Subscription) {
  if (status !== 'active') return status;
  return unitCount > unitLimit ? 'over_limit' : undefined;
}

export const planOverview = z.object({
  /** False on a server with no billing provider. */
  onSale: z.boolean(),
  /** A technician has a job to finish or bill, which they could not do as a manager. */
  unfinishedWork: z.boolean(),
  subscription: subscription.nullable(),
});
export type PlanOverview = z.infer<typeof planOverview>;

export const unitFields = z.object({ label: requiredText(80), address: addressText.min(1) });

export const newUnit = unitFields
  .extend({
    id: id.optional(),
    lat: latitude.optional(),
    lng: longitude.optional(),
    /** Of the given coordinates, when they came from the geocoder. */
    precision: precision.optional(),
  })
  .refine(({ lat, lng }) => (lat === undefined) === (lng === undefined), {
    path: ['lat'],
    params: { key: 'alerts:both_coordinates' },
  });
export type NewUnit = z.infer<typeof newUnit>;

/** In the order that a manager needs them. */
export const checkReply = z.enum(['help_needed', 'no_reply', 'safe']);
export type CheckReply = z.infer<typeof checkReply>;

export const unitRequest = z.object({
  id,
  category,
  status: requestStatus,
  createdAt: instant,
  /** Only then may the manager open it. */
  raisedByManager: z.boolean(),
});
export type UnitRequest = z.infer<typeof unitRequest>;

export const unit = z.object({
  id,
  label: z.string(),
  address: z.string(),
  /** Null when the address was not found. */
  place: place.nullable(),
  resident: z.object({ name: z.string() }).nullable(),
  invite: z.object({ code: z.string(), expiresAt: instant }).nullable(),
  /** The resident's latest word since they joined. */
  safety: z.object({ status: alertStatus, at: instant, ageSeconds: z.number() }).nullable(),
  /** Null with no safety check under way. */
  reply: checkReply.nullable(),
  openRequests: z.array(unitRequest),
});
export type Unit = z.infer<typeof unit>;

export const safetyCheck = z.object({
  id,
  startedAt: instant,
  /** Of every unit: one with no resident has not replied. */
  counts: z.record(checkReply, z.int()),
});
export type SafetyCheck = z.infer<typeof safetyCheck>;

export const dashboard = z.object({
  subscription,
  check: safetyCheck.nullable(),
  /** Those that need help come first. */
  units: z.array(unit),
});
export type Dashboard = z.infer<typeof dashboard>;

export const newUnitRequest = requestFields.pick({ id: true, category: true, description: true });
export type NewUnitRequest = z.infer<typeof newUnitRequest>;

export const invitation = z.object({
  label: z.string(),
  address: z.string(),
  managerName: z.string(),
});
export type Invitation = z.infer<typeof invitation>;

export const residency = invitation.extend({
  check: z.object({ id, startedAt: instant, reply: checkReply }).nullable(),
});
export type Residency = z.infer<typeof residency>;

export const byInvite = z.object({ inviteCode });

export const communityErrors = defineErrors('community', {
  plans_not_sold: 409,
  purchase_not_confirmed: 409,
  nothing_to_restore: 409,
  subscription_taken: 409,
  store_unreachable: 503,
  plan_past_due: 409,
  plan_cancelled: 409,
  plan_over_limit: 409,
  unit_limit_reached: 409,
  unit_occupied: 409,
  unit_invite_unknown: 404,
  already_resident: 409,
  too_many_checks: 429,
});

const receipt = text(50_000).optional();
const buyers = ['requester', 'technician', 'manager'] as const;
const asManager = { access: ['manager'] } as const;
const onUnit = { ...asManager, params: idParams } as const;
const ownResidency = z.object({ residency: residency.nullable() });

export const planRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/community/plan',
    summary: "The caller's subscription, and whether plans are on sale",
    access: buyers,
    output: planOverview,
  },
  buy: {
    method: 'POST',
    path: '/community/plan',
    summary: 'Check a purchase with the store, and make the caller a manager',
    access: buyers,
    body: z.object({ plan, receipt }),
    output: subscription,
  },
  restore: {
    method: 'POST',
    path: '/community/plan/restore',
    summary: 'Ask the store for a subscription bought earlier',
    access: buyers,
    body: z.object({ receipt }),
    output: subscription,
  },
});

export const communityRoutes = defineRoutes({
  dashboard: {
    ...asManager,
    method: 'GET',
    path: '/community/dashboard',
    summary: 'The subscription, the safety check under way and every unit',
    output: dashboard,
  },
  listUnits: {
    ...asManager,
    method: 'GET',
    path: '/community/units',
    summary: 'Every unit, on one page',
    output: listOf(unit),
  },
  addUnit: {
    ...asManager,
    method: 'POST',
    path: '/community/units',
    summary: "Add a unit, within the plan's limit",
    body: newUnit,
    output: unit,
  },
  editUnit: {
    ...onUnit,
    method: 'PUT',
    path: '/community/units/:id',
    summary: "Change a unit's label or address",
    body: newUnit,
    output: unit,
  },
  removeUnit: {
    ...onUnit,
    method: 'DELETE',
    path: '/community/units/:id',
    summary: 'Remove a unit; its requests carry on',
  },
  invite: {
    ...onUnit,
    method: 'POST',
    path: '/community/units/:id/invite',
    summary: 'Make a code with which one household can join a unit, ending the last one',
    output: unit,
  },
  removeResident: {
    ...onUnit,
    method: 'DELETE',
    path: '/community/units/:id/resident',
    summary: 'Take a household off a unit',
  },
  raiseRequest: {
    ...onUnit,
    method: 'POST',
    path: '/community/units/:id/requests',
    summary: "Raise a request at a unit's address, as its requester",
    body: newUnitRequest,
    output: repairRequest,
  },
  startCheck: {
    ...asManager,
    method: 'POST',
    path: '/community/checks',
    summary: 'Ask every unit whether it is safe, in place of any earlier check',
    body: z.object({ id: id.optional() }),
    output: dashboard,
  },
  endCheck: {
    ...asManager,
    method: 'POST',
    path: '/community/checks/:id/end',
    summary: 'End a safety check',
    params: idParams,
  },
});

export const residentRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/residency',
    summary: "The caller's unit, and any safety check under way there",
    access: 'signed_in',
    output: ownResidency,
  },
  preview: {
    method: 'POST',
    path: '/residency/preview',
    summary: 'Which unit an invite is for, before accepting it',
    access: 'signed_in',
    body: byInvite,
    output: invitation,
  },
  join: {
    method: 'PUT',
    path: '/residency',
    summary: 'Accept an invite to a unit',
    access: 'signed_in',
    body: byInvite,
    output: ownResidency,
  },
  leave: {
    method: 'DELETE',
    path: '/residency',
    summary: 'Leave the unit, after which its manager sees nothing of the caller',
    access: 'signed_in',
  },
  answer: {
    method: 'POST',
    path: '/residency/answer',
    summary: "Answer the safety check; it is also an alert to the caller's contacts, if any",
    access: 'signed_in',
    body: newAlert,
    output: ownResidency,
  },
});

export const demoBillingRoutes = defineRoutes({
  flip: {
    ...asManager,
    method: 'POST',
    path: '/demo/billing',
    summary: "Set the status of the caller's subscription",
    body: z.object({ status: subscriptionStatus }),
    output: subscription,
  },
});
