import type { Offer } from '@repair/contract/offers';

import { describeArea } from '#features/places/area';
import { secondsBetween } from '#platform/clock';
import type { Context } from '#platform/context';

import type { OfferRow, RequestRow } from './tables';

// Coarse, and fixed when the offer is made, so that it cannot be used to pin down the house.
const DISTANCE_STEP_M = 100;

export const offerView = async (
  context: Context,
  offer: Pick<OfferRow, 'id' | 'expires_at' | 'distance_m'>,
  request: Pick<RequestRow, 'id' | 'category' | 'lat' | 'lng'>,
): Promise<Offer> => ({
  id: offer.id,
  requestId: request.id,
  secondsLeft: Math.max(0, Math.ceil(secondsBetween(context.clock.now(), offer.expires_at))),
  category: request.category,
  distanceM: Math.round(offer.distance_m / DISTANCE_STEP_M) * DISTANCE_STEP_M,
  area: await describeArea(context, request),
});
