import { sql } from 'kysely';

import { found } from '#platform/errors';
import type { Work } from '#platform/work';

import type { RequestChanges, RequestRow } from './tables';

/** Written as literals, which is what lets the partial indexes serve. */
export const ENGAGED = sql<boolean>`state in ('live', 'accepted')`;
export const ON_JOB = sql<boolean>`status in ('accepted', 'en_route', 'on_site')`;

// Locks are taken in one order: request, then technician, then offer.
const locking = ({ db }: Work, id: string) =>
  db.selectFrom('requests').selectAll().where('id', '=', id).forNoKeyUpdate();

export const lockRequest = (work: Work, id: string) => locking(work, id).executeTakeFirst();

/** For sweeps, oldest first. A request that someone else holds is left for the next turn. */
export const tryLockRequests = ({ db }: Work, ids: string[]) =>
  db
    .selectFrom('requests')
    .selectAll()
    .where('id', '=', sql<string>`any(${ids})`)
    .orderBy('created_at')
    .forNoKeyUpdate()
    .skipLocked()
    .execute();

export const tryLockRequest = async (work: Work, id: string) =>
  (await tryLockRequests(work, [id])).at(0);

export async function lockRequestAs(
  work: Work,
  id: string,
  member: 'requester_id' | 'technician_id',
  userId: string,
) {
  return found(await locking(work, id).where(member, '=', userId).executeTakeFirst());
}

/** For a change that is not one of status, but that the requester should see. */
export function updateRequest(work: Work, request: RequestRow, changes: RequestChanges) {
  work.publish(request.requester_id, { type: 'refresh', topic: 'requests' });
  return work.db
    .updateTable('requests')
    .set(changes)
    .where('id', '=', request.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}
