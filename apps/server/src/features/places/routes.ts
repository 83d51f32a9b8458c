import { placeRoutes } from '@repair/contract/places';

import { type Budget, spend } from '#platform/limits';
import type { Feature } from '#platform/registry';

import { estimateEta } from './eta';
import { geocode } from './geocode';
import { loadZipDirectory } from './zip-codes';

const GEOCODES: Budget = { name: 'geocode', limit: 10_000, windowSeconds: 600 };
const ETAS: Budget = { name: 'eta', limit: 10_000, windowSeconds: 600 };

export const places: Feature = ({ context, route }) => {
  // Read in the background, so that neither start-up nor the first offer waits for them.
  loadZipDirectory(context.settings.country).catch((err: unknown) =>
    context.log.error({ err }, 'ZIP codes could not be read'),
  );

  route(placeRoutes.geocode, async ({ caller, body }) => {
    await spend(context, GEOCODES, caller.id);
    return geocode(context, body.address);
  });

  route(placeRoutes.eta, async ({ caller, body }) => {
    await spend(context, ETAS, caller.id);
    return estimateEta(context, body.from, body.to);
  });
};
