import { sql } from 'kysely';

import { lockSender } from '#features/alerts/basics';
import { addSeconds, HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { refreshManager } from './notices';
import { unitsWithManagers } from './safety-status';

const TELL_WITHIN_SECONDS = 6 * HOUR;

export function tellManager(
  work: Work,
  residentId: string,
  { manager_id, label }: { manager_id: string; label: string },
) {
  work.notify({
    userId: manager_id,
    aboutUserId: residentId,
    sms: 'either',
    message: 'community:notices.help_needed',
    params: { label },
    link: '/community',
    channel: 'alerts',
    priority: 'urgent',
    expiresAt: addSeconds(work.now, TELL_WITHIN_SECONDS),
  });
}

const untoldCalls = (context: Context, now: Date) =>
  unitsWithManagers(context)
    .select('residents.user_id')
    .$narrowType<{ user_id: string }>()
    .where('alert.status', '=', sql.lit('help_needed'))
    .where('alert.created_at', '>', addSeconds(now, -TELL_WITHIN_SECONDS))
    .where('alert.created_at', '>', sql<Date>`coalesce(told_at, joined_at)`);

async function passOn(work: Work, { user_id }: { user_id: string }) {
  await lockSender(work, user_id);
  const call = await untoldCalls(work, work.now)
    .where('residents.user_id', '=', user_id)
    .executeTakeFirst();
  if (!call) return false;
  await work.db
    .updateTable('residents')
    .set({ told_at: call.alerted_at })
    .where('user_id', '=', user_id)
    .execute();
  tellManager(work, user_id, call);
  refreshManager(work, call.manager_id);
  return true;
}

/** A resident's manager hears of a call for help, whichever button sent it. */
export const passOnCallsForHelp: Sweep = {
  name: "residents' calls for help",
  everyMs: 2000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) => untoldCalls(context, now).limit(SWEEP_BATCH).execute(),
      handle: passOn,
    }),
};
