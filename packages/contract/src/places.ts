import { z } from 'zod';

import { defineErrors } from './errors';
import { addressText } from './fields';
import { point } from './geo';
import { defineRoutes } from './route';

/** `postcode` is the centre of a ZIP code: an approximate pin. */
export const precision = z.enum(['address', 'postcode']);
export type Precision = z.infer<typeof precision>;

export const place = point.extend({ precision });
export type Place = z.infer<typeof place>;

/** `estimate` is the straight line at 40 km/h. */
export const etaSource = z.enum(['route', 'estimate']);
export const eta = z.object({ seconds: z.int(), source: etaSource });
export type Eta = z.infer<typeof eta>;

export const placeErrors = defineErrors('places', {
  address_not_found: 422,
  address_ambiguous: 422,
  house_number_needed: 422,
  postcode_mismatch: 422,
  postcode_needed: 422,
  postcode_unknown: 422,
});

export const placeRoutes = defineRoutes({
  geocode: {
    method: 'POST',
    path: '/geocode',
    summary: 'Find a typed address',
    access: 'signed_in',
    body: z.object({ address: addressText.min(1) }),
    output: place,
  },
  eta: {
    method: 'POST',
    path: '/eta',
    summary: 'Driving time between two points',
    access: 'signed_in',
    body: z.object({ from: point, to: point }),
    output: eta,
  },
});
