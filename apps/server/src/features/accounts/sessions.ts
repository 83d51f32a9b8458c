import type { Session } from '@repair/contract/accounts';
import { sql } from 'kysely';

import { createBatcher } from '#platform/batcher';
import { addSeconds, DAY } from '#platform/clock';
import type { Authenticate, Caller, Context } from '#platform/context';
import { randomToken, sha256 } from '#platform/signatures';
import type { Work } from '#platform/work';

import type { UserRow } from './tables';
import { ownView } from './views';

// The app may lie unopened for a long time, and an emergency is the worst moment to sign in.
export const SESSION_IDLE_SECONDS = 730 * DAY;

export async function openSession({ db, clock }: Context, user: UserRow): Promise<Session> {
  const token = randomToken(32);
  const now = clock.now();
  await db
    .insertInto('sessions')
    .values({ user_id: user.id, token_hash: sha256(token), created_at: now, last_used_at: now })
    .execute();
  return { token, user: ownView(user) };
}

/** Ends all of a user's sessions, or `only` one, or all `except` one. Their devices go with them. */
export async function endSessions(
  work: Work,
  userId: string,
  which: { only?: string; except?: string } = {},
) {
  let query = work.db.deleteFrom('sessions').where('user_id', '=', userId);
  if (which.only) query = query.where('id', '=', which.only);
  if (which.except) query = query.where('id', '<>', which.except);
  const sessionIds = (await query.returning('id').execute()).map(({ id }) => id);
  work.afterCommit(() => work.bus.publish('sessions_ended', { sessionIds }));
}

/** Every call reads the database, so a sign-out holds at once; calls at the same moment share a query. */
export function createAuthenticator({ db, clock }: Context): Authenticate {
  const lookUp = createBatcher<string, Caller | undefined>(async (hashes) => {
    const now = clock.now();
    const rows = await db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.user_id')
      .select(['users.id', 'role', 'sessions.id as sessionId', 'token_hash', 'last_used_at'])
      .where('token_hash', '=', sql<string>`any(${hashes})`)
      .where('last_used_at', '>', addSeconds(now, -SESSION_IDLE_SECONDS))
      .where('deletion_requested_at', 'is', null)
      .execute();
    const yesterday = addSeconds(now, -DAY);
    const toRenew = rows.filter((row) => row.last_used_at < yesterday).map((row) => row.sessionId);
    if (toRenew.length > 0) {
      await db
        .updateTable('sessions')
        .set({ last_used_at: now })
        .where('id', '=', sql<string>`any(${toRenew})`)
        .execute();
    }
    const callers = new Map(
      rows.map(({ token_hash, id, role, sessionId }) => [token_hash, { id, role, sessionId }]),
    );
    return hashes.map((hash) => callers.get(hash));
  });
  return (token) => lookUp(sha256(token));
}
