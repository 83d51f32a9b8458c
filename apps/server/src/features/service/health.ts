import { commonErrors } from '@repair/contract/errors';
import { sql } from 'kysely';

import { secondsBetween } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';

const MAX_OVERDUE_SECONDS = 10;
const MAX_OUTBOX_AGE_SECONDS = 60;

/** Being behind is still a 200: the app takes anything else to mean that it is offline. */
export async function checkHealth({ db, clock }: Context) {
  const { rows } = await sql<{ deadline: Date | null; notice: Date | null }>`
    select (select min(expires_at) from offers where state = 'live') as deadline,
      (select min(created_at) from outbox where settled_at is null) as notice`
    .execute(db)
    .catch(() => {
      throw new Refusal(commonErrors.unavailable);
    });
  const secondsSince = (time?: Date | null) =>
    time ? Math.max(0, secondsBetween(time, clock.now())) : 0;
  const overdueSeconds = secondsSince(rows[0]?.deadline);
  const outboxAgeSeconds = secondsSince(rows[0]?.notice);
  const behind = overdueSeconds > MAX_OVERDUE_SECONDS || outboxAgeSeconds > MAX_OUTBOX_AGE_SECONDS;
  return { status: behind ? 'behind' : 'ok', overdueSeconds, outboxAgeSeconds } as const;
}
