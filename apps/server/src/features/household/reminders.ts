import { addMonths } from 'date-fns/addMonths';

import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { announceChange, updateHousehold } from './households';

const CONFIRM_EVERY_MONTHS = 6;

export const nextConfirmation = (since: Date) => addMonths(since, CONFIRM_EVERY_MONTHS);

/** The columns of a profile that was saved or confirmed just now. */
export const currentAsOf = (now: Date) => ({ updated_at: now, remind_at: nextConfirmation(now) });

export const confirmProfile = (work: Work, ownerId: string) =>
  updateHousehold(work, ownerId, currentAsOf(work.now));

async function remind(work: Work, { id }: { id: string }) {
  const due = work.db
    .selectFrom('households')
    .select('id')
    .where('id', '=', id)
    .where('remind_at', '<=', work.now)
    .forNoKeyUpdate()
    .skipLocked();
  const home = await work.db
    .updateTable('households')
    .set({ remind_at: nextConfirmation(work.now) })
    .where('id', '=', due)
    .returning('owner_id')
    .executeTakeFirst();
  if (!home) return false;
  work.notify({ userId: home.owner_id, message: 'household:notices.confirm', link: '/household' });
  announceChange(work, home.owner_id);
  return true;
}

export const remindToConfirm: Sweep = {
  name: 'household reminders',
  everyMs: 60_000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('households')
          .select('id')
          .where('remind_at', '<=', now)
          .orderBy('remind_at')
          .limit(SWEEP_BATCH)
          .execute(),
      handle: remind,
    }),
};
