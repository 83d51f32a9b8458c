import { distanceMetres, type Point } from '@repair/contract/geo';
import { AT_HOME_METRES, type HomeNotes } from '@repair/contract/requests';
import { sql } from 'kysely';

import { inOrderOf } from '#platform/batcher';
import type { Context } from '#platform/context';
import { maskContacts } from '#platform/masking/mask-contacts';

import type { HouseholdRow } from './tables';

const isAt = ({ lat, lng }: Pick<HouseholdRow, 'lat' | 'lng'>, point: Point) =>
  lat !== null && lng !== null && distanceMetres({ lat, lng }, point) <= AT_HOME_METRES;

/** For each visit, the owner's household if `point` is where it is saved. */
export async function findHomeIds({ db }: Context, visits: { ownerId: string; point: Point }[]) {
  const ownerIds = visits.map(({ ownerId }) => ownerId);
  const rows = await db
    .selectFrom('households')
    .select(['id', 'owner_id', 'lat', 'lng'])
    .where('owner_id', '=', sql<string>`any(${ownerIds})`)
    .execute();
  const homes = inOrderOf(ownerIds, rows, 'owner_id');
  return visits.map(({ point }, index) => {
    const home = homes[index];
    return home && isAt(home, point) ? home.id : null;
  });
}

interface JobAtHome {
  householdId: string;
  point: Point;
  withAccessNote: boolean;
}

/** What a technician may know. Null if the household has moved since the request was made. */
export async function homeNotesForJob(
  { db }: Context,
  { householdId, point, withAccessNote }: JobAtHome,
): Promise<HomeNotes | null> {
  const home = await db
    .selectFrom('households')
    .select(['lat', 'lng', 'hazards', 'pets', 'shutoffs', 'access_note'])
    .where('id', '=', householdId)
    .executeTakeFirst();
  if (!home || !isAt(home, point)) return null;
  return {
    hazards: maskContacts(home.hazards),
    pets: maskContacts(home.pets),
    shutoffs: maskContacts(home.shutoffs),
    ...(withAccessNote && { accessNote: maskContacts(home.access_note) }),
  };
}
