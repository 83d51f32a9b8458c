import { INVITE_CODE_LENGTH, networkErrors } from '@repair/contract/network';

import { addSeconds, DAY, HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { transact } from '#platform/work';

import { randomCode } from './basics';

const GUESSES: Budget = { name: 'invite codes', limit: 30, windowSeconds: HOUR };

/** Showing a code keeps it alive for another day, so one that was just shared never lapses early. */
export const issueInvite = (context: Context, userId: string) =>
  transact(context, async ({ db, now }) => {
    await db
      .deleteFrom('network_invites')
      .where('user_id', '=', userId)
      .where('expires_at', '<=', now)
      .execute();
    const expiresAt = addSeconds(now, DAY);
    const { code } = await db
      .insertInto('network_invites')
      .values({ user_id: userId, code: randomCode(INVITE_CODE_LENGTH), expires_at: expiresAt })
      .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ expires_at: expiresAt }))
      .returning('code')
      .executeTakeFirstOrThrow();
    return { code, expiresAt: expiresAt.toISOString() };
  });

/** Call it outside a transaction, so that a wrong guess still counts. */
export async function findInviter(context: Context, callerId: string, code: string) {
  await spend(context, GUESSES, callerId);
  const inviter = await context.db
    .selectFrom('network_invites')
    .innerJoin('users', 'users.id', 'user_id')
    .select(['users.id', 'phone'])
    .where('code', '=', code)
    .where('expires_at', '>', context.clock.now())
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
  if (!inviter) throw new Refusal(networkErrors.invite_code_unknown, { field: 'inviteCode' });
  return inviter;
}
