import { commonErrors } from '@repair/contract/errors';
import { sql } from 'kysely';

import { secondsBetween } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { withinTime } from '#platform/time-limit';

const ANSWER_WITHIN_MS = 5000;
const MAX_OVERDUE_SECONDS = 10;
const MAX_OUTBOX_AGE_SECONDS = 60;

/** The deadlines are those on which someone in an emergency waits. */
const oldestWaiting = sql<{ deadline: Date | null; notice: Date | null }>`
  select least(
    (select min(expires_at) from offers where state = 'live'),
    (select min(progress_check_at) from requests where progress_check_at is not null),
    (select min(least(advise_at, search_until)) from requests where status = 'unmatched'),
    (select min(remind_at) from safety_alerts where remind_at is not null)
  ) as deadline,
  (select min(created_at) from outbox where settled_at is null and state = 'queued') as notice`;

/** Being behind is still a 200: the app takes anything else to mean that it is offline. */
export async function checkHealth({ db, clock }: Context) {
  const answer = await withinTime(ANSWER_WITHIN_MS, oldestWaiting.execute(db)).catch(
    () => undefined,
  );
  const oldest = answer?.rows[0];
  if (!oldest) throw new Refusal(commonErrors.unavailable);
  const secondsSince = (time: Date | null) =>
    time ? Math.max(0, secondsBetween(time, clock.now())) : 0;
  const overdueSeconds = secondsSince(oldest.deadline);
  const outboxAgeSeconds = secondsSince(oldest.notice);
  const behind = overdueSeconds > MAX_OVERDUE_SECONDS || outboxAgeSeconds > MAX_OUTBOX_AGE_SECONDS;
  return { status: behind ? 'behind' : 'ok', overdueSeconds, outboxAgeSeconds } as const;
}
