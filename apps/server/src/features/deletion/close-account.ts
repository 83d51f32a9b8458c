import { ERASED_WITHIN_DAYS } from '@repair/contract/deletion';
import { sql } from 'kysely';

import { endSessions } from '#features/accounts/sessions';
import type { UserRow } from '#features/accounts/tables';
import { lockSender } from '#features/alerts/basics';
import { forgetCommunity } from '#features/community/forget';
import { revokeQrCode } from '#features/household/qr-codes';
import { unlinkIdentity } from '#features/provider-sign-in/identities';
import { closeSupportItems } from '#features/support-items/items';
import { addSeconds, DAY, HOUR, MINUTE } from '#platform/clock';
import type { Work } from '#platform/work';

import { cancelOwnRequests, leaveDuty } from './leave-jobs';
import { eraseOwnNetwork, leaveOtherNetworks } from './leave-networks';

// Longer than any call can take, so that nothing which was on its way is written after erasure.
const CALLS_ENDED_SECONDS = 10 * MINUTE;
// The hour keeps the promise through a restart.
const LONGEST_WAIT_SECONDS = ERASED_WITHIN_DAYS * DAY - HOUR;

async function eraseNotices({ db }: Work, { id, phone }: UserRow) {
  await db
    .deleteFrom('outbox')
    .where((is) =>
      is.or([
        is('user_id', '=', id),
        is('about_user_id', '=', id),
        is('recipient', '=', phone ?? id),
      ]),
    )
    .execute();
  if (phone) await db.deleteFrom('sign_in_codes').where('phone', '=', phone).execute();
}

async function leaveSupportQueue(work: Work, userId: string) {
  const items = await work.db
    .selectFrom('support_items')
    .select('subject_id')
    .where('user_id', '=', userId)
    .where('closed_at', 'is', null)
    .execute();
  for (const { subject_id } of items)
    await closeSupportItems(work, subject_id, ['chat', 'vetting']);
}

/**
 * All that does not wait for erasure. Whatever is found by phone number goes here, because the
 * number may be someone else's a moment later. Doing it twice is harmless. `user` must be locked.
 */
export async function withdrawUser(work: Work, user: UserRow) {
  await endSessions(work, user.id);
  await unlinkIdentity(work, user.id);
  await revokeQrCode(work, user.id);
  await leaveOtherNetworks(work, user);
  await eraseOwnNetwork(work, user.id);
  await cancelOwnRequests(work, user.id);
  await leaveDuty(work, user.id);
  await forgetCommunity(work, user.id);
  await leaveSupportQueue(work, user.id);
  await eraseNotices(work, user);
}

export async function closeAccount(work: Work, userId: string) {
  // One at a time: two people in each other's networks would each wait for the other's lock.
  await sql`select pg_advisory_xact_lock(hashtext('close account'))`.execute(work.db);
  const user = await lockSender(work, userId);
  if (user.deletion_requested_at) return;
  await withdrawUser(work, user);
  await work.db
    .updateTable('users')
    .set({ phone: null, role: 'requester', deletion_requested_at: work.now })
    .where('id', '=', userId)
    .execute();
  await work.db
    .insertInto('pending_erasures')
    .values({
      user_id: userId,
      check_at: addSeconds(work.now, CALLS_ENDED_SECONDS),
      erase_by: addSeconds(work.now, LONGEST_WAIT_SECONDS),
    })
    .execute();
}
