import { sql } from 'kysely';

import type { Work } from '../work';
import type { Attempt } from './deliver';

/** Records each attempt's outcome, and queues the text that follows a failed push. */
export async function settle(work: Work, attempts: Attempt[]) {
  const outcomes = attempts.map(({ row, ...outcome }) => ({ id: row.id, ...outcome }));
  await sql`
    update outbox set sending = false, state = outcome.state, reason = outcome.reason,
      next_attempt_at = coalesce(outcome."retryAt", next_attempt_at),
      settled_at = case when outcome."retryAt" is null then ${work.now}::timestamptz end
    from jsonb_to_recordset(${JSON.stringify(outcomes)}::jsonb)
      as outcome (id bigint, state text, reason text, "retryAt" timestamptz)
    where outbox.id = outcome.id and outbox.id = any(${outcomes.map(({ id }) => id)})`.execute(
    work.db,
  );

  for (const { row, state, reason } of attempts) {
    if (state !== 'failed' || reason === 'expired' || !row.sms_fallback) continue;
    work.notify({
      phone: row.sms_fallback,
      message: row.message,
      params: row.params,
      priority: row.priority,
      expiresAt: row.expires_at ?? undefined,
      aboutUserId: row.about_user_id ?? undefined,
      topic: row.topic ?? undefined,
    });
  }
}
