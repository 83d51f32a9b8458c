import { reviewRoutes } from '@repair/contract/reviews';

import type { Feature } from '#platform/registry';

import { readProfile } from './profile';
import { readOwnReview, saveReview } from './save-review';

export const reviews: Feature = ({ context, route }) => {
  route(reviewRoutes.get, async ({ caller, params }) => ({
    review: await readOwnReview(context, params.id, caller.id),
  }));
  route(reviewRoutes.save, ({ caller, params, body }) =>
    saveReview(context, params.id, caller.id, body),
  );
  route(reviewRoutes.profile, ({ params, query }) => readProfile(context, params.id, query.cursor));
};
