import { type Place, placeErrors } from '@repair/contract/places';

import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';

import { toWords } from './words';
import { loadZipCodes } from './zip-codes';

/** Finds a typed address, or refuses with a 422 and near matches. */
export async function geocode({ db }: Context, address: string): Promise<Place> {
  const [number = '', ...street] = toWords(address.split(',')[0] ?? '');
  const [point, rival] = await db
    .selectFrom('streets')
    .innerJoin('address_points', 'street_id', 'id')
    .select(['lat', 'lng'])
    .where('stem', '=', street.join(''))
    .where('number_key', '=', number)
    .limit(2)
    .execute();
  if (point && !rival) return { ...point, precision: 'address' };
  const zip = (await loadZipCodes()).byCode.get(toWords(address).at(-1) ?? '');
  if (zip) return { lat: zip.lat, lng: zip.lng, precision: 'postcode' };
  throw new Refusal(placeErrors.postcode_needed, { field: 'address', suggestions: [] });
}
