import { commonErrors, type ErrorKind } from '@repair/contract/errors';
import { sql } from 'kysely';

import { addSeconds, secondsBetween } from './clock';
import type { Context } from './context';
import type { Sweep } from './deadlines';
import { Refusal } from './errors';
import { keyedHash } from './signatures';

export interface Budget {
  name: string;
  limit: number;
  windowSeconds: number;
  /** Its sentence may use `seconds` and `count` (minutes) for the wait. */
  error?: ErrorKind;
}

// Hashed, so that the table holds no phone number or client address.
const keyOf = (context: Context, budget: Budget, subject: string) =>
  `${budget.name}:${keyedHash(context, subject)}`;

/** Counts a use, or refuses with a 429. In a transaction that rolls back, nothing is counted. */
export const spend = (context: Context, budget: Budget, subject: string, uses = 1) =>
  spendEach(context, budget, [subject], uses);

/** The same for many, refusing if any one is past the limit. */
export async function spendEach(context: Context, budget: Budget, subjects: string[], uses = 1) {
  const now = context.clock.now();
  const keys = subjects.map((subject) => keyOf(context, budget, subject));
  const lapsed = sql`rate_limits.resets_at <= ${now}`;
  const { rows } = await sql<{ used: number; resets_at: Date }>`
    insert into rate_limits (key, used, resets_at)
    select key, count(*) * ${uses}, ${addSeconds(now, budget.windowSeconds)}
    from unnest(${keys}::text[]) as key group by key order by key
    on conflict (key) do update set
      used = excluded.used + case when ${lapsed} then 0 else rate_limits.used end,
      resets_at = case when ${lapsed} then excluded.resets_at else rate_limits.resets_at end
    returning used, resets_at`.execute(context.db);
  const window = rows.find(({ used }) => used > budget.limit);
  if (!window) return;
  const seconds = Math.ceil(secondsBetween(now, window.resets_at));
  throw new Refusal(budget.error ?? commonErrors.rate_limited, {
    retryAfterSeconds: seconds,
    values: { seconds, count: Math.ceil(seconds / 60) },
  });
}

export async function refund(context: Context, budget: Budget, subject: string) {
  await context.db
    .updateTable('rate_limits')
    .set({ used: sql`used - 1` })
    .where('key', '=', keyOf(context, budget, subject))
    .execute();
}

export const forgetLapsedWindows: Sweep = {
  name: 'rate limit windows',
  everyMs: 60_000,
  run: ({ db, clock }) =>
    db.deleteFrom('rate_limits').where('resets_at', '<', clock.now()).execute(),
};
