import { z } from 'zod';

import { defineErrors } from './errors';
import { id, idParams, instant, listOf, pageQuery, text } from './fields';
import { latitude, longitude, type Point, point } from './geo';
import { defineRoutes } from './route';

export const MAX_NOTE_LENGTH = 1000;
export const REPEAT_AFTER_SECONDS = 60;
export const REMIND_AFTER_SECONDS = 180;
/** An older fix is called "last known". */
const CURRENT_FIX_SECONDS = 60;
const VAGUE_FIX_METRES = 100;

export const alertStatus = z.enum(['safe', 'help_needed']);
export type AlertStatus = z.infer<typeof alertStatus>;

export const answer = z.enum(['on_it', 'called_emergency', 'cannot_help']);
export type Answer = z.infer<typeof answer>;

/** "I can't help" leaves a call for help unanswered. */
export const bringsHelp = (given: Answer | null) => given !== null && given !== 'cannot_help';

export const newAlert = z
  .object({
    id: id.optional(),
    status: alertStatus,
    note: text(MAX_NOTE_LENGTH).nullish(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    /** The fix's age, not its time: phone clocks are wrong. */
    ageMs: z.number().min(0).optional(),
    accuracyM: z.number().min(0).nullish(),
  })
  .refine(({ lat, lng }) => (lat == null) === (lng == null), {
    path: ['lat'],
    params: { key: 'alerts:both_coordinates' },
  });
export type NewAlert = z.infer<typeof newAlert>;

export const alertPlace = z.object({
  source: z.enum(['current', 'last_known', 'home']),
  /** A street address, or the area around the point. */
  address: z.string().nullable(),
  point: point.nullable(),
  accuracyM: z.number().nullish(),
  /** Given beside a fix that may be at home, when that cannot be told for sure. */
  homeAddress: z.string().nullish(),
  /** How old the fix was when the alert was sent. */
  ageSeconds: z.number(),
});
export type AlertPlace = z.infer<typeof alertPlace>;

const formatPoint = ({ lat, lng }: Point) => `${lat.toFixed(5)}, ${lng.toFixed(5)}`;

export const isVague = (accuracyM: number | null | undefined) =>
  (accuracyM ?? 0) > VAGUE_FIX_METRES;

/** To be read out. A vague fix says how far off it may be. */
export function coordinatesOf({ point: at, accuracyM }: AlertPlace) {
  const margin = accuracyM && isVague(accuracyM) ? ` (+/- ${Math.round(accuracyM)} m)` : '';
  return at && formatPoint(at) + margin;
}

export const sourceOfFix = (ageSeconds: number) =>
  ageSeconds <= CURRENT_FIX_SECONDS ? 'current' : 'last_known';

/** Opens the phone's maps app, or the browser where there is none. */
export function mapLink({ point: at, address }: Pick<AlertPlace, 'point' | 'address'>) {
  const query = at ? formatPoint(at).replace(' ', '') : (address ?? '');
  return `https://www.google.com/maps/search/?api=1&query=${encodeURIComponent(query)}`;
}

export const failureReason = z.enum([
  'opted_out',
  'left',
  'removed',
  'superseded',
  'text_limit',
  'refused',
  'unreachable',
]);
export type FailureReason = z.infer<typeof failureReason>;

export const delivery = z.object({
  contactId: id,
  channel: z.enum(['push', 'sms']),
  /** `sent` means that a gateway took it. Whether it arrived is not known. */
  state: z.enum(['queued', 'sent', 'failed']),
  reason: failureReason.nullable(),
});
export type Delivery = z.infer<typeof delivery>;

export const alertSummary = z.object({
  id,
  status: alertStatus,
  note: z.string(),
  createdAt: instant,
  ageSeconds: z.number(),
  /** A call for help that nothing later has replaced. */
  open: z.boolean(),
});
export type AlertSummary = z.infer<typeof alertSummary>;

export const recipient = z.object({
  contactId: id,
  label: z.string(),
  /** The best of their deliveries. */
  state: delivery.shape.state,
  canRetry: z.boolean(),
  answer: answer.nullable(),
});
export type Recipient = z.infer<typeof recipient>;

export const sentAlert = alertSummary.extend({
  place: alertPlace.nullable(),
  /** The sender's latest word, if this alert is no longer it. */
  replacedBy: z.object({ id, status: alertStatus }).nullable(),
  /** Open for three minutes, with nobody coming. */
  unanswered: z.boolean(),
  recipients: z.array(recipient),
  /** A contact has two when a text followed a failed push. */
  deliveries: z.array(delivery),
});
export type SentAlert = z.infer<typeof sentAlert>;

export const receivedSummary = alertSummary.extend({
  senderName: z.string(),
  myAnswer: answer.nullable(),
});
export type ReceivedSummary = z.infer<typeof receivedSummary>;

export const receivedAlert = receivedSummary.extend({
  place: alertPlace.nullable(),
  /** "We are safe", after a call for help. */
  allClear: z.boolean(),
  otherAnswers: z.array(z.object({ label: z.string(), answer })),
});
export type ReceivedAlert = z.infer<typeof receivedAlert>;

export const emergencyCalled = ({ myAnswer, otherAnswers }: ReceivedAlert) =>
  [myAnswer, ...otherAnswers.map((other) => other.answer)].includes('called_emergency');

export const alertOverview = z.object({
  latest: sentAlert.nullable(),
  /** How long until each status may be sent again. */
  waitSeconds: z.record(alertStatus, z.number()),
  /** Other people's open calls for help. */
  calls: z.array(receivedSummary),
});
export type AlertOverview = z.infer<typeof alertOverview>;

export const alertErrors = defineErrors('alerts', {
  no_contacts: 409,
  alert_too_soon: 429,
  too_many_alerts: 429,
  alert_closed: 409,
  link_ended: 404,
});

const linkParams = z.object({ token: text(100) });

export const alertRoutes = defineRoutes({
  send: {
    method: 'POST',
    path: '/alerts',
    summary: 'Tell every contact "we are safe" or "help needed"',
    access: 'signed_in',
    body: newAlert,
    output: sentAlert,
  },
  list: {
    method: 'GET',
    path: '/alerts',
    summary: 'Alerts that the caller sent, newest first',
    access: 'signed_in',
    query: pageQuery,
    output: listOf(alertSummary),
  },
  overview: {
    method: 'GET',
    path: '/alerts/overview',
    summary: "The caller's latest alert, and open calls for help to them",
    access: 'signed_in',
    output: alertOverview,
  },
  get: {
    method: 'GET',
    path: '/alerts/:id',
    summary: 'A sent alert with its deliveries and answers',
    access: 'signed_in',
    params: idParams,
    output: sentAlert,
  },
  retry: {
    method: 'POST',
    path: '/alerts/:id/retry',
    summary: 'Send again to the contacts for whom it failed',
    access: 'signed_in',
    params: idParams,
    output: sentAlert,
  },
  listReceived: {
    method: 'GET',
    path: '/alerts/received',
    summary: 'Alerts sent to the caller in the last 7 days, newest first',
    access: 'signed_in',
    query: pageQuery,
    output: listOf(receivedSummary),
  },
  getReceived: {
    method: 'GET',
    path: '/alerts/received/:id',
    summary: "The latest word from a received alert's sender",
    access: 'signed_in',
    params: idParams,
    output: receivedAlert,
  },
  answer: {
    method: 'PUT',
    path: '/alerts/received/:id/answer',
    summary: 'Answer a call for help',
    access: 'signed_in',
    params: idParams,
    body: z.object({ answer }),
    output: receivedAlert,
  },
  page: {
    method: 'GET',
    path: '/a/:token',
    summary: "The page that a recipient's link opens",
    access: 'public',
    params: linkParams,
    output: 'html',
  },
  submitPage: {
    method: 'POST',
    path: '/a/:token',
    summary: 'Answer, or stop or allow texts, from that page',
    access: 'public',
    params: linkParams,
    body: z.object({ answer: answer.optional(), texts: z.enum(['stop', 'allow']).optional() }),
    output: 'html',
  },
});
