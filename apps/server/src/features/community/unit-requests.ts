import type { UnitRequest } from '@repair/contract/community';
import { distanceMetres, type Point } from '@repair/contract/geo';
import type { Place } from '@repair/contract/places';
import { OPEN_STATUSES } from '@repair/contract/request-status';
import { sql } from 'kysely';

import type { Context } from '#platform/context';

/** A large building, and what a phone's fix wanders by inside it. */
const AT_UNIT_METRES = 150;

const SHOWN = ['requests.id', 'category', 'status', 'created_at', 'requester_id'] as const;
const IS_OPEN = sql<boolean>`status in (${sql.join(OPEN_STATUSES.map((status) => sql.lit(status)))})`;

/** Where the unit has no exact pin, the resident's saved home stands for it. */
function isAtUnit(request: Point & { place: Place | null; household_id: string | null }) {
  const { place, household_id } = request;
  if (place && distanceMetres(place, request) <= AT_UNIT_METRES) return true;
  return place?.precision !== 'address' && household_id !== null;
}

/** Open requests by unit, oldest first: the manager's, and residents' own at the unit since joining. */
export async function openRequestsOf({ db }: Context, managerId: string, unitIds: string[]) {
  const anyUnit = sql<string>`any(${unitIds})`;
  const raised = await db
    .selectFrom('requests')
    .select([...SHOWN, 'unit_id'])
    .where('unit_id', '=', anyUnit)
    .where(IS_OPEN)
    .execute();
  const ofResidents = await db
    .selectFrom('residents')
    .innerJoin('requests', 'requester_id', 'user_id')
    .select([...SHOWN, 'residents.unit_id', 'place', 'lat', 'lng', 'household_id'])
    .where('residents.unit_id', '=', anyUnit)
    .where('requests.unit_id', 'is', null)
    .whereRef('created_at', '>', 'joined_at')
    .where(IS_OPEN)
    .execute();

  const requests = [...raised, ...ofResidents.filter(isAtUnit)].sort(
    (one, other) => one.created_at.getTime() - other.created_at.getTime(),
  );
  const byUnit = new Map<string | null, UnitRequest[]>(unitIds.map((id) => [id, []]));
  for (const { id, category, status, created_at, requester_id, unit_id } of requests) {
    byUnit.get(unit_id)?.push({
      id,
      category,
      status,
      createdAt: created_at.toISOString(),
      raisedByManager: requester_id === managerId,
    });
  }
  return byUnit;
}
