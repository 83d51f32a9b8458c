import type { ErrorKind } from '@repair/contract/errors';
import { type Place, placeErrors } from '@repair/contract/places';

import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';

import { stateKeys } from './locality';
import { nearMatches } from './near-matches';
import { pickHouse } from './pick-house';
import { placeKeys, type Search, search } from './search';
import { hasPointsIn } from './streets';
import { isDirection, isSuffix, textKey } from './words';
import { loadZipCodes, type ZipCode } from './zip-codes';

/** A slip in a ZIP code must not send a technician to another town. */
function doubtAbout(zip: ZipCode, { words, zips, postcode, candidates }: Search) {
  const named = placeKeys(words);
  const last = words.at(-1);
  const state = last && !isSuffix(last) && !isDirection(last) ? last.text.toUpperCase() : '';
  if (zips.stateNames.has(state) && state !== zip.state) return placeErrors.postcode_mismatch;
  if (named.includes(textKey(zip.city))) return undefined;
  if (candidates.some(({ exact, namesTown }) => exact && namesTown)) {
    return placeErrors.postcode_mismatch;
  }
  const namesState = stateKeys(zip.state, zips).some((key) => named.includes(key));
  return postcode?.certain || namesState ? undefined : placeErrors.postcode_needed;
}

/** Finds a typed address, or refuses with a 422 and near matches. */
export async function geocode({ db, settings }: Context, address: string): Promise<Place> {
  const typed = await search(db, await loadZipCodes(settings.country), address);
  const { postcode, zip } = typed;
  const postcodeLoaded = postcode !== undefined && (await hasPointsIn(db, postcode.code));
  const house = await pickHouse(db, typed, postcodeLoaded);
  if (typeof house === 'object') return { ...house, precision: 'address' };

  const refusal = async (kind: ErrorKind) =>
    new Refusal(kind, { field: 'address', suggestions: await nearMatches(db, typed) });

  if (zip && !postcodeLoaded) {
    const doubt = doubtAbout(zip, typed);
    if (doubt) throw await refusal(doubt);
    return { lat: zip.lat, lng: zip.lng, precision: 'postcode' };
  }
  if (postcode?.certain && !postcodeLoaded) throw await refusal(placeErrors.postcode_unknown);
  if (typed.readings.length === 0) throw await refusal(placeErrors.house_number_needed);
  if (house === 'ambiguous') throw await refusal(placeErrors.address_ambiguous);
  const areaIsKnown = postcodeLoaded || house === 'no_such_house';
  throw await refusal(areaIsKnown ? placeErrors.address_not_found : placeErrors.postcode_needed);
}
