import type { ServerFrame } from '@repair/contract/socket';
import pg from 'pg';

import type { Context } from './context';
import { type Notice, queueNotices } from './outbox/queue';

const DEADLOCK = '40P01';
const MAX_TRIES = 3;

/** One transaction, with the side effects that must happen only if it commits. */
export interface Work extends Context {
  now: Date;
  /** Queues a push or SMS in this transaction. */
  notify(notice: Notice): void;
  /** Sends a socket frame after the commit, to a user id or to `support`. */
  publish(to: string, frame: ServerFrame): void;
  afterCommit(effect: () => void): void;
}

/** `job` may run twice, so it keeps its effects in `work` and makes no network call. */
export async function transact<Result>(
  context: Context,
  job: (work: Work) => Promise<Result>,
): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await runOnce(context, job);
    } catch (error) {
      const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
      if (!deadlocked || tries === MAX_TRIES) throw error;
    }
  }
}

type Outcome<Result> = { result: Result | undefined } | { error: unknown };

/**
 * One transaction for many items, whose results `job` gives in order. If it fails they are tried
 * again in halves, so a refusal or fault reaches only the item that caused it.
 */
export async function transactTogether<Item, Result>(
  context: Context,
  items: Item[],
  job: (work: Work, items: Item[]) => Promise<Result[]>,
): Promise<Outcome<Result>[]> {
  try {
    const results = await transact(context, (work) => job(work, items));
    return items.map((_, index) => ({ result: results[index] }));
  } catch (error) {
    if (items.length <= 1) return [{ error }];
    const middle = items.length >> 1;
    const halves = [items.slice(0, middle), items.slice(middle)];
    return (await Promise.all(halves.map((half) => transactTogether(context, half, job)))).flat();
  }
}

async function runOnce<Result>(context: Context, job: (work: Work) => Promise<Result>) {
  const notices: Notice[] = [];
  const effects: (() => void)[] = [];
  const result = await context.db.transaction().execute(async (db) => {
    const now = context.clock.now();
    const outcome = await job({
      ...context,
      db,
      now,
      notify: (notice) => notices.push(notice),
      publish: (to, frame) => effects.push(() => context.bus.publish('frame', { to, frame })),
      afterCommit: (effect) => effects.push(effect),
    });
    const lanes = notices.length > 0 ? await queueNotices(db, now, notices) : [];
    effects.push(() => context.wakeOutbox(lanes));
    return outcome;
  });
  for (const effect of effects) effect();
  return result;
}
