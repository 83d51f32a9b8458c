import { sql } from 'kysely';

import { addSeconds, DAY } from '../clock';
import type { Sweep } from '../deadlines';
import type { Work } from '../work';
import type { Attempt } from './deliver';

/** Records each outcome, queues the text that follows a failed push, and returns the final ones. */
export async function settle(work: Work, attempts: Attempt[]) {
  const outcomes = attempts.map(({ row, ...outcome }) => ({ id: row.id, ...outcome }));
  // A row whose lease ran out is attempted twice; the first final outcome stands.
  const { rows } = await sql<{ id: number; sms_fallback: string | null }>`
    update outbox set sending = false, state = outcome.state,
      reason = case when outcome."retryAt" is null then outcome.reason else outbox.reason end,
      next_attempt_at = coalesce(outcome."retryAt", next_attempt_at),
      settled_at = case when outcome."retryAt" is null then ${work.now}::timestamptz end
    from jsonb_to_recordset(${JSON.stringify(outcomes)}::jsonb)
      as outcome (id bigint, state text, reason text, "retryAt" timestamptz)
    where outbox.id = outcome.id and outbox.id = any(${outcomes.map(({ id }) => id)})
      and settled_at is null
    returning outbox.id, sms_fallback`.execute(work.db);
  const fallbacks = new Map(rows.map(({ id, sms_fallback }) => [id, sms_fallback]));
  const settled = attempts.filter(({ row, retryAt }) => !retryAt && fallbacks.has(row.id));

  for (const { row, state, reason } of settled) {
    const phone = fallbacks.get(row.id);
    if (state !== 'failed' || reason === 'expired' || !phone) continue;
    work.notify({
      phone,
      message: row.message,
      params: row.params,
      language: row.language ?? undefined,
      priority: row.priority,
      expiresAt: row.expires_at ?? undefined,
      aboutUserId: row.about_user_id ?? undefined,
      topic: row.topic ?? undefined,
    });
  }
  return settled;
}

/** Notices hold addresses and sign-in codes, so they are kept no longer than is useful. */
export const forgetSettledNotices: Sweep = {
  name: 'settled notices',
  everyMs: 10 * 60_000,
  run: ({ db, clock }) =>
    db.deleteFrom('outbox').where('settled_at', '<', addSeconds(clock.now(), -DAY)).execute(),
};
