import {
  DEFAULT_PUBLIC_FIELDS,
  type HouseholdChanges,
  householdErrors,
} from '@repair/contract/household';
import { sql } from 'kysely';

import { geocode } from '#features/places/geocode';
import { Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

import { announceChange, householdOf, updateHousehold } from './households';
import { newQrToken, revokeQrCode } from './qr-codes';
import { currentAsOf } from './reminders';
import type { HouseholdRow, StoredOccupant } from './tables';

type Position = Pick<HouseholdRow, 'lat' | 'lng' | 'precision'>;

const NOWHERE: Position = { lat: null, lng: null, precision: null };

/** Undefined keeps the saved position, which only an unchanged address may do. */
async function findPosition(
  work: Work,
  { address, lat, lng, precision }: HouseholdChanges,
  saved?: HouseholdRow,
): Promise<Position | undefined> {
  if (lat != null && lng != null) return { lat, lng, precision: precision ?? 'address' };
  if (address === undefined) return undefined;
  if (address === saved?.address && saved.precision === 'address') return undefined;
  try {
    const place = await geocode(work, address);
    return { lat: place.lat, lng: place.lng, precision: place.precision };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return address === saved?.address ? undefined : NOWHERE;
  }
}

/** An omitted field stays undefined, and so is left out of the statement. */
function toColumns({ occupants, publicFields, ...changes }: HouseholdChanges) {
  const people = occupants?.map(({ label, ageBand, medical }): StoredOccupant => {
    return { label, age_band: ageBand, medical };
  });
  return {
    address: changes.address,
    occupants: people && JSON.stringify(people),
    pets: changes.pets,
    shutoffs: changes.shutoffs,
    hazards: changes.hazards,
    access_note: changes.accessNote,
    public_fields: publicFields && [...new Set(publicFields)],
  };
}

/** Saving keeps the token unless told not to, so a printed code goes on working. */
export async function saveHousehold(work: Work, ownerId: string, changes: HouseholdChanges) {
  // Before the first save there is no household to lock, so saves take turns on their owner.
  await work.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', ownerId)
    .forNoKeyUpdate()
    .execute();
  const saved = await householdOf(work, ownerId).executeTakeFirst();
  if (changes.version !== undefined && changes.version !== (saved?.version ?? 0)) {
    throw new Refusal(householdErrors.edited_elsewhere);
  }
  if (changes.regenerateQr) await revokeQrCode(work, ownerId);
  const columns = {
    ...toColumns(changes),
    ...(await findPosition(work, changes, saved)),
    ...currentAsOf(work.now),
  };
  if (saved) return updateHousehold(work, ownerId, { ...columns, version: sql`version + 1` });
  if (!columns.address) throw new Refusal(householdErrors.address_required, { field: 'address' });
  announceChange(work, ownerId);
  return work.db
    .insertInto('households')
    .values({
      ...columns,
      owner_id: ownerId,
      address: columns.address,
      public_fields: columns.public_fields ?? DEFAULT_PUBLIC_FIELDS,
      qr_token: newQrToken(),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
