import { FIX_STALE_SECONDS, FIX_WARNING_SECONDS } from '@repair/contract/technicians';
import { sql } from 'kysely';

import { addSeconds } from '#platform/clock';
import { type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import { transact, type Work } from '#platform/work';

async function warnSome(work: Work) {
  const earned = sql<number>`case
    when location_at <= ${addSeconds(work.now, -FIX_STALE_SECONDS)} then 2
    when location_at <= ${addSeconds(work.now, -FIX_WARNING_SECONDS)} then 1
    else 0 end`;
  // On site a technician rightly sends nothing.
  const { rows } = await sql<{ user_id: string; fix_warnings: number }>`
    update technicians set fix_warnings = ${earned}
    where user_id = any(array(
      select user_id from technicians
      where available and vetting = 'approved' and fix_warnings < ${earned}
        and not exists (select from requests where technician_id = user_id and status = 'on_site')
      limit ${SWEEP_BATCH} for no key update skip locked
    ))
    returning user_id, fix_warnings`.execute(work.db);
  for (const { user_id: userId, fix_warnings: warnings } of rows) {
    work.notify({
      userId,
      message: `technicians:notices.${warnings === 1 ? 'fix_ageing' : 'fix_stale'}`,
      link: '/work',
    });
  }
  return rows.length;
}

/** A sleeping phone can stop reporting in silence, which would drop its owner from matching. */
export const warnOfOldFixes: Sweep = {
  name: 'old position warnings',
  everyMs: 30_000,
  async run(context) {
    while ((await transact(context, warnSome)) === SWEEP_BATCH);
  },
};
