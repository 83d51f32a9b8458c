import type { UpdateObject } from 'kysely';

import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Tables } from '#platform/database/tables';
import { found } from '#platform/errors';
import type { Budget } from '#platform/limits';
import type { Work } from '#platform/work';

export const CHANGES_PER_OWNER: Budget = {
  name: 'household changes',
  limit: 300,
  windowSeconds: MINUTE,
};

export const householdOf = ({ db }: Context, ownerId: string) =>
  db.selectFrom('households').selectAll().where('owner_id', '=', ownerId);

export const loadHousehold = async (context: Context, ownerId: string) =>
  found(await householdOf(context, ownerId).executeTakeFirst());

/** Has the owner's open apps fetch the profile again. */
export const announceChange = (work: Work, ownerId: string) =>
  work.publish(ownerId, { type: 'refresh', topic: 'household' });

/** Undefined if the owner has no household. */
export function updateHousehold(
  work: Work,
  ownerId: string,
  changes: UpdateObject<Tables, 'households'>,
) {
  announceChange(work, ownerId);
  return work.db
    .updateTable('households')
    .set(changes)
    .where('owner_id', '=', ownerId)
    .returningAll()
    .executeTakeFirst();
}
