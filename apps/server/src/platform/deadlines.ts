import type { Context } from './context';
import { transact, transactTogether, type Work } from './work';

export const SWEEP_BATCH = 200;
const SWEEP_CONCURRENCY = 4;

export interface Sweep {
  name: string;
  everyMs: number;
  run(context: Context): Promise<unknown>;
}

export type Sweeps = ReturnType<typeof createSweeps>;

/** Deadlines live in columns; these timers only say when to look. */
export function createSweeps(context: Context) {
  const sweeps = new Map<Sweep, { last: Promise<unknown>; timer?: NodeJS.Timeout }>();
  let stopped = false;

  const report = (sweep: Sweep) => (err: unknown) =>
    context.log.error({ err, sweep: sweep.name }, 'sweep failed');

  return {
    add(sweep: Sweep) {
      sweeps.set(sweep, { last: Promise.resolve() });
    },
    start() {
      for (const [sweep, state] of sweeps) {
        const turn = async () => {
          await (state.last = state.last.then(() => sweep.run(context)).catch(report(sweep)));
          if (!stopped) state.timer = setTimeout(() => void turn(), sweep.everyMs);
        };
        void turn();
      }
    },
    async runAll() {
      for (const [sweep, state] of sweeps) {
        await (state.last = state.last.then(() => sweep.run(context)).catch(report(sweep)));
      }
    },
    async stop() {
      stopped = true;
      for (const { timer, last } of sweeps.values()) {
        clearTimeout(timer);
        await last;
      }
    },
  };
}

interface DueRows<Row> {
  /** At most `SWEEP_BATCH` rows that look due, read without locks. */
  find(now: Date): Promise<Row[]>;
  /** Locks one with SKIP LOCKED, checks it again and acts. False if it was not handled. */
  handle(work: Work, row: Row): Promise<boolean>;
}

/** Each row has its own transaction, so one that fails holds up no other. */
export async function handleDueRows<Row>(context: Context, { find, handle }: DueRows<Row>) {
  for (let more = true; more;) {
    const rows = await find(context.clock.now());
    const remaining = rows.values();
    let handledAny = false;
    const worker = async () => {
      for (const row of remaining) {
        try {
          if (await transact(context, (work) => handle(work, row))) handledAny = true;
        } catch (err) {
          context.log.error({ err }, 'deadline failed');
        }
      }
    };
    await Promise.all(Array.from({ length: SWEEP_CONCURRENCY }, worker));
    more = handledAny && rows.length === SWEEP_BATCH;
  }
}

/** For deadlines that come in crowds. Says whether `handle` acted on any of the rows. */
export async function handleTogether<Row>(
  context: Context,
  rows: Row[],
  handle: (work: Work, rows: Row[]) => Promise<boolean>,
) {
  if (rows.length === 0) return false;
  const outcomes = await transactTogether(context, rows, async (work, some) => [
    await handle(work, some),
  ]);
  for (const outcome of outcomes)
    if ('error' in outcome) context.log.error({ err: outcome.error }, 'deadline failed');
  return outcomes.some((outcome) => 'result' in outcome && outcome.result);
}
