import { distanceMetres, type Point } from '@repair/contract/geo';

import type { Database } from '#platform/database/tables';

import type { Candidate, Search } from './search';
import { findHouses } from './streets';
import { textKey } from './words';

type Outcome = Point | 'ambiguous' | 'no_such_house' | 'no_such_street';

const SAME_PLACE_M = 50;
const NEXT_POSTCODE_M = 5000;

/** Keeps those that pass, unless none does. */
function prefer<Item>(items: Item[], passes: (item: Item) => boolean) {
  const passing = items.filter(passes);
  return passing.length > 0 ? passing : items;
}

function isInTypedArea({ postcode, zip }: Search, candidate: Candidate, postcodeLoaded: boolean) {
  const { street, namesTown, pointsElsewhere } = candidate;
  if (!postcode) return !pointsElsewhere;
  if (street.postcode === postcode.code) return true;
  // People give the ZIP code next door, and some addresses are stored with none.
  const sameTown = zip && (namesTown || textKey(zip.city) === street.city_key);
  return Boolean(sameTown) && !pointsElsewhere && (postcodeLoaded || !street.postcode);
}

/** "County Road 12" is not flat 12 on County Road, if both streets exist. */
const isCutShort = (candidate: Candidate, others: Candidate[]) =>
  !candidate.townFollows &&
  others.some(
    ({ reading }) =>
      reading.street[0] === candidate.reading.street[0] &&
      reading.street.length > candidate.reading.street.length,
  );

async function housesOn(
  db: Database,
  candidates: Candidate[],
  numberOn: (candidate: Candidate) => string,
) {
  const streets = candidates.map(({ street }) => street);
  const houses = await findHouses(db, streets, candidates.map(numberOn));
  return candidates.flatMap((candidate) =>
    houses
      .filter(
        (house) =>
          house.street_id === candidate.street.id && house.number_key === numberOn(candidate),
      )
      .map(({ lat, lng }) => ({ lat, lng, postcode: candidate.street.postcode })),
  );
}

/** The one stored house that the address can mean, or why there is none. */
export async function pickHouse(
  db: Database,
  search: Search,
  postcodeLoaded: boolean,
): Promise<Outcome> {
  const inArea = search.candidates.filter((candidate) =>
    isInTypedArea(search, candidate, postcodeLoaded),
  );
  const candidates = prefer(
    inArea.filter((candidate) => !isCutShort(candidate, inArea)),
    ({ exact }) => exact,
  );
  if (candidates.length === 0) return 'no_such_street';
  const shortened = candidates.filter(({ exact }) => !exact);
  if (new Set(shortened.map(({ street }) => street.street_key)).size > 1) return 'ambiguous';

  let houses = await housesOn(db, candidates, ({ reading }) => reading.house);
  if (houses.length === 0 && search.flat.length > 0) {
    // "11 Oak St, Apt A" may be stored only as 11-A.
    const flat = search.flat.map(({ text }) => text).join('-');
    houses = await housesOn(db, candidates, ({ reading }) => `${reading.house}-${flat}`);
  }
  const { zip, postcode } = search;
  const inPostcode = (house: { postcode: string }) => house.postcode === postcode?.code;
  const [house, ...rivals] = prefer(houses, inPostcode).filter(
    (other) =>
      !zip || !other.postcode || inPostcode(other) || distanceMetres(other, zip) <= NEXT_POSTCODE_M,
  );
  if (!house) return 'no_such_house';
  if (rivals.some((rival) => distanceMetres(rival, house) > SAME_PLACE_M)) return 'ambiguous';
  return { lat: house.lat, lng: house.lng };
}
