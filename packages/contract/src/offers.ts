import { z } from 'zod';

import { category } from './categories';
import { defineErrors } from './errors';
import { id, idParams } from './fields';
import { repairRequest } from './requests';
import { defineRoutes } from './route';

export const OFFER_SECONDS = 60;
export const MAX_AUTOMATIC_OFFERS = 5;

/** All that a technician learns before accepting. */
export const offer = z.object({
  id,
  requestId: id,
  secondsLeft: z.int(),
  category,
  /** To the nearest 100 m. */
  distanceM: z.int(),
  area: z.string().nullable(),
});
export type Offer = z.infer<typeof offer>;

export const work = z.object({
  offer: offer.nullable(),
  job: repairRequest.nullable(),
  unbilled: z.array(repairRequest),
});
export type Work = z.infer<typeof work>;

export const offerErrors = defineErrors('dispatch', {
  offer_expired: 409,
  offer_declined: 409,
  offer_withdrawn: 409,
  offer_accepted: 409,
});

const access = ['technician'] as const;

export const offerRoutes = defineRoutes({
  work: {
    method: 'GET',
    path: '/technician/work',
    summary: 'The live offer, the active job and finished jobs with no amount yet',
    access,
    output: work,
  },
  accept: {
    method: 'POST',
    path: '/offers/:id/accept',
    summary: 'Take the job; repeating it is harmless',
    access,
    params: idParams,
    output: repairRequest,
  },
  decline: {
    method: 'POST',
    path: '/offers/:id/decline',
    summary: 'Pass the job to the next technician',
    access,
    params: idParams,
  },
});
