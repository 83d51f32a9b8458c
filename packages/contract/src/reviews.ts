import { z } from 'zod';

import { defineErrors } from './errors';
import { id, idParams, instant, listOf, text } from './fields';
import { defineRoutes } from './route';

export const MAX_STARS = 5;
export const MAX_REVIEW_LENGTH = 500;
export const REVIEW_EDIT_DAYS = 7;

export const reviewFields = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  text: text(MAX_REVIEW_LENGTH).optional(),
});

export const ownReview = z.object({
  stars: z.int(),
  text: z.string(),
  editableUntil: instant,
  editable: z.boolean(),
});
export type OwnReview = z.infer<typeof ownReview>;

export const publicReview = z.object({
  id,
  firstName: z.string(),
  /** YYYY-MM. */
  month: z.string(),
  stars: z.int(),
  text: z.string(),
});
export type PublicReview = z.infer<typeof publicReview>;

export const technicianProfile = listOf(publicReview).extend({
  name: z.string(),
  businessName: z.string(),
  rating: z.number().nullable(),
  ratingCount: z.int(),
});
export type TechnicianProfile = z.infer<typeof technicianProfile>;

export const reviewErrors = defineErrors('reviews', { review_unpaid: 409, review_locked: 409 });

const onOne = { access: 'signed_in', params: idParams } as const;

export const reviewRoutes = defineRoutes({
  get: {
    ...onOne,
    method: 'GET',
    path: '/requests/:id/review',
    summary: "The caller's review of their request, if they have written one",
    output: z.object({ review: ownReview.nullable() }),
  },
  save: {
    ...onOne,
    method: 'PUT',
    path: '/requests/:id/review',
    summary: 'Review a paid request, or edit the review within 7 days of writing it',
    body: reviewFields,
    output: ownReview,
  },
  profile: {
    ...onOne,
    method: 'GET',
    path: '/technicians/:id',
    summary: "A technician's average rating and reviews, newest first",
    // A review's id, since the usual cursor would give its time away.
    query: z.object({ cursor: id.optional() }),
    output: technicianProfile,
  },
});
