import { type AlertPlace, CURRENT_FIX_SECONDS, type NewAlert } from '@repair/contract/alerts';
import { distanceMetres } from '@repair/contract/geo';

import type { UserRow } from '#features/accounts/tables';
import { describeArea } from '#features/places/area';
import { DAY } from '#platform/clock';
import type { Context } from '#platform/context';

/** About what a phone's fix wanders by indoors. */
const AT_HOME_METRES = 50;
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
  const home = {
    address: household?.address || sender.address,
    // The middle of a postcode is nobody's door.
    point: household?.precision === 'postcode' ? null : pointOf(household),
  };
  const point = pointOf(given);
  const ageSeconds = Math.round((given.ageMs ?? 0) / 1000);
  if (!point || ageSeconds > OLDEST_USEFUL_FIX_SECONDS) {
    return home.address ? { source: 'home', ...home, ageSeconds: 0 } : null;
  }
  const atHome = home.point && distanceMetres(home.point, point) <= AT_HOME_METRES;
  return {
    source: ageSeconds <= CURRENT_FIX_SECONDS ? 'current' : 'last_known',
    address: atHome ? home.address : await describeArea(context, point),
    point,
    ageSeconds,
  };
}
