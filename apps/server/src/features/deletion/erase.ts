import { min } from 'date-fns/min';
import { sql } from 'kysely';

import { lockSender } from '#features/alerts/basics';
import { addSeconds, HOUR } from '#platform/clock';
import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { anonymiseJobs } from './anonymise-jobs';
import { withdrawUser } from './close-account';
import { eraseChatsAndPhotos } from './erase-chats';
import { erasedLabel } from './erased-label';
import { discardFiles } from './stray-files';

/** On site, unpaid, disputed, or with a payment or refund that is still being followed. */
async function hasUnsettledJob({ db }: Work, userId: string) {
  const { rows } = await sql`
    select from requests
    where (requester_id = ${userId} or technician_id = ${userId}) and (
      status in ('on_site', 'completed')
      or exists (select from support_items where subject_id = requests.id and closed_at is null)
      or exists (select from payments where request_id = requests.id and check_at is not null)
    )
    limit 1`.execute(db);
  return rows.length > 0;
}

const otherSideOfLatestJob = (userId: string) => sql`(
  select case when requester_id = ${userId} then technician_id else requester_id end from requests
  where (requester_id = ${userId} or technician_id = ${userId}) and technician_id is not null
  order by created_at desc limit 1
)`;

/** The rows of `users` and `technicians` stay, empty, because other people's jobs point to them. */
async function eraseProfile(work: Work, userId: string) {
  const { db } = work;
  await db.deleteFrom('households').where('owner_id', '=', userId).execute();
  const documents = await db
    .deleteFrom('technician_documents')
    .where('technician_id', '=', userId)
    .returning('id')
    .execute();
  await discardFiles(
    work,
    documents.map(({ id }) => id),
  );
  await db
    .updateTable('technicians')
    .set({ business_name: '', licence_no: '', vetting_note: null })
    .where('user_id', '=', userId)
    .execute();
  await db
    .updateTable('users')
    .set({ display_name: erasedLabel('name', otherSideOfLatestJob(userId)), address: '' })
    .where('id', '=', userId)
    .execute();
}

async function eraseIfSettled(work: Work, { user_id: userId }: { user_id: string }) {
  const pending = await work.db
    .selectFrom('pending_erasures')
    .select('erase_by')
    .where('user_id', '=', userId)
    .where('check_at', '<=', work.now)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!pending) return false;
  // A call that was under way as the account closed may have left something new.
  await withdrawUser(work, await lockSender(work, userId));
  if (pending.erase_by > work.now && (await hasUnsettledJob(work, userId))) {
    await work.db
      .updateTable('pending_erasures')
      .set({ check_at: min([addSeconds(work.now, HOUR), pending.erase_by]) })
      .where('user_id', '=', userId)
      .execute();
    return true;
  }
  await eraseChatsAndPhotos(work, userId);
  await anonymiseJobs(work, userId);
  await eraseProfile(work, userId);
  await work.db.deleteFrom('pending_erasures').where('user_id', '=', userId).execute();
  return true;
}

export const eraseClosedAccounts: Sweep = {
  name: 'erasures',
  everyMs: 60_000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('pending_erasures')
          .select('user_id')
          .where('check_at', '<=', now)
          .limit(SWEEP_BATCH)
          .execute(),
      handle: eraseIfSettled,
    }),
};
