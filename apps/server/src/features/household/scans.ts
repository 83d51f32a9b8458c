import { sql } from 'kysely';

import { createBatcher } from '#platform/batcher';
import { addSeconds, MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { transact, type Work } from '#platform/work';

import { announceChange } from './households';
import type { HouseholdRow } from './tables';

const SCANS_KEPT = 20;
// A crew reloading the page is one visit.
const SAME_VISIT_SECONDS = MINUTE;
const QUIET_SECONDS = 10 * MINUTE;

async function recordScans(work: Work, ids: string[]) {
  const { now } = work;
  const { rows } = await sql<{ owner_id: string; notify: boolean }>`
    update households set
      scanned_at = (${now}::timestamptz || scanned_at)[1:${sql.lit(SCANS_KEPT)}],
      scan_notified_at = case when scan_notified_at > ${addSeconds(now, -QUIET_SECONDS)}
        then scan_notified_at else ${now} end
    where id = any(${ids})
      and coalesce(scanned_at[1] <= ${addSeconds(now, -SAME_VISIT_SECONDS)}, true)
    returning owner_id, scan_notified_at = ${now} as notify`.execute(work.db);
  for (const { owner_id: userId, notify } of rows) {
    announceChange(work, userId);
    if (notify) work.notify({ userId, message: 'household:notices.scanned', link: '/household' });
  }
}

/** Records scans behind the page's back: a reader never waits for the write, or fails with it. */
export function createScanLog(context: Context) {
  const write = createBatcher(
    async (ids: string[]) => {
      await transact(context, (work) => recordScans(work, ids));
      return [];
    },
    { restMs: 25 },
  );
  let lastWrite: Promise<unknown> = Promise.resolve();

  return {
    add({ id, scanned_at: [latest] }: HouseholdRow) {
      if (latest && latest > addSeconds(context.clock.now(), -SAME_VISIT_SECONDS)) return;
      lastWrite = write(id).catch((err: unknown) =>
        context.log.error({ err }, 'scan not recorded'),
      );
    },
    written: () => lastWrite,
  };
}
