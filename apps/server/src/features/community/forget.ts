import type { Work } from '#platform/work';

import { refreshManager, stopAsking } from './notices';

export async function leaveUnit(work: Work, userId: string) {
  const left = await work.db
    .deleteFrom('residents')
    .using(['units', 'organisations'])
    .whereRef('units.id', '=', 'unit_id')
    .whereRef('organisations.id', '=', 'org_id')
    .where('user_id', '=', userId)
    .returning('manager_id')
    .executeTakeFirst();
  if (!left) return;
  await stopAsking(work, [userId]);
  refreshManager(work, left.manager_id);
}

/** Takes someone out of their unit, and erases any organisation of theirs with all that it holds. */
export async function forgetCommunity(work: Work, userId: string) {
  await leaveUnit(work, userId);
  const residents = await work.db
    .selectFrom('organisations')
    .innerJoin('units', 'org_id', 'organisations.id')
    .innerJoin('residents', 'unit_id', 'units.id')
    .select('user_id')
    .where('manager_id', '=', userId)
    .execute();
  await work.db.deleteFrom('organisations').where('manager_id', '=', userId).execute();
  await stopAsking(
    work,
    residents.map(({ user_id }) => user_id),
  );
}
