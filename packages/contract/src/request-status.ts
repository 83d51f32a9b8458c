import { z } from 'zod';

export const requestStatus = z.enum([
  'submitted',
  'matching',
  'dispatched',
  'accepted',
  'en_route',
  'on_site',
  'completed',
  'paid',
  'cancelled',
  'unmatched',
]);
export type RequestStatus = z.infer<typeof requestStatus>;

const NEXT_STATUSES: Record<RequestStatus, readonly RequestStatus[]> = {
  submitted: ['matching', 'cancelled'],
  matching: ['dispatched', 'unmatched', 'cancelled'],
  dispatched: ['accepted', 'unmatched', 'cancelled'],
  unmatched: ['dispatched', 'cancelled'],
  accepted: ['en_route', 'matching', 'cancelled'],
  en_route: ['on_site', 'matching', 'cancelled'],
  on_site: ['completed'],
  completed: ['paid'],
  paid: [],
  cancelled: [],
};

export const canMove = (from: RequestStatus, to: RequestStatus) => NEXT_STATUSES[from].includes(to);

const WAITING_STATUSES = ['submitted', 'matching', 'dispatched', 'unmatched'] as const;
/** While the technician's position is shared. */
const TRAVELLING_STATUSES = ['accepted', 'en_route'] as const;
export const JOB_STATUSES = [...TRAVELLING_STATUSES, 'on_site'] as const;
export const OPEN_STATUSES = [...WAITING_STATUSES, ...JOB_STATUSES] as const;

const isAmong = (statuses: readonly RequestStatus[]) => (status: RequestStatus) =>
  statuses.includes(status);

export const isWaiting = isAmong(WAITING_STATUSES);
export const isTravelling = isAmong(TRAVELLING_STATUSES);
export const isJob = isAmong(JOB_STATUSES);
export const isOpen = isAmong(OPEN_STATUSES);

/** The statuses that a technician sets, in order. */
export const jobStep = z.enum(['en_route', 'on_site', 'completed']);
export type JobStep = z.infer<typeof jobStep>;

export const nextJobStep = (status: RequestStatus) =>
  jobStep.options.find((step) => canMove(status, step));
