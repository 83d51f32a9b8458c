import { type AlertPlace, isVague, type NewAlert, sourceOfFix } from '@repair/contract/alerts';
import { distanceMetres } from '@repair/contract/geo';

import type { UserRow } from '#features/accounts/tables';
import { describeArea } from '#features/places/area';
import { DAY } from '#platform/clock';
import type { Context } from '#platform/context';

/** About what a phone's fix wanders by indoors. */
const AT_HOME_METRES = 50;
const SAME_POSTCODE_METRES = 10_000;
const OLDEST_USEFUL_FIX_SECONDS = 7 * DAY;

const pointOf = ({ lat, lng }: Pick<NewAlert, 'lat' | 'lng'> = {}) =>
  lat == null || lng == null ? null : { lat, lng };

/** Where to tell contacts to go: the phone's fix, or failing that the home address. */
export async function locateSender(
  context: Context,
  sender: UserRow,
  given: NewAlert,
): Promise<AlertPlace | null> {
  const household = await context.db
    .selectFrom('households')
    .select(['address', 'lat', 'lng', 'precision'])
    .where('owner_id', '=', sender.id)
    .executeTakeFirst();
  const homeAddress = household?.address || sender.address || null;
  const homePoint = pointOf(household);
  // The middle of a postcode is nobody's door.
  const door = household?.precision === 'postcode' ? null : homePoint;
  const point = pointOf(given);
  const ageSeconds = Math.round((given.ageMs ?? 0) / 1000);
  if (!point || ageSeconds > OLDEST_USEFUL_FIX_SECONDS) {
    return homeAddress
      ? { source: 'home', address: homeAddress, point: door, ageSeconds: 0 }
      : null;
  }

  const { accuracyM } = given;
  const fromHome = homePoint ? distanceMetres(homePoint, point) : 0;
  const isHome = door && !isVague(accuracyM) && fromHome <= AT_HOME_METRES;
  const mayBeHome = fromHome <= (door ? AT_HOME_METRES : SAME_POSTCODE_METRES) + (accuracyM ?? 0);
  return {
    source: sourceOfFix(ageSeconds),
    address: isHome ? homeAddress : await describeArea(context, point),
    homeAddress: mayBeHome && !isHome ? homeAddress : null,
    point,
    accuracyM,
    ageSeconds,
  };
}
