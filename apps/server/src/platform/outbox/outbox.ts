import { createBatcher } from '../batcher';
import type { Context } from '../context';
import { transact, type Work } from '../work';
import { claim, type Claimed } from './claim';
import { type Attempt, deliver } from './deliver';
import type { Lane } from './queue';
import { settle } from './settle';

const POLL_MS = 500;
const WHEN_CROWDED = { restMs: 20 };
const MAX_IN_FLIGHT = { push: 256, sms: 32 };

// Each has its own capacity, so a backlog or a hung gateway in one holds up no other.
const LANES: Lane[] = [
  { channel: 'sms', priority: 'urgent' },
  { channel: 'push', priority: 'urgent' },
  { channel: 'push', priority: 'normal' },
  { channel: 'sms', priority: 'normal' },
];

type SettledListener = (work: Work, attempts: Attempt[]) => Promise<void>;

const kindOf = ({ topic }: Claimed) => topic?.split(':')[0] ?? '';

export type Outbox = ReturnType<typeof createOutbox>;

/** Sends what transactions have queued, at least once. */
export function createOutbox(context: Context) {
  const listeners = new Map<string, SettledListener>();
  const kindsThatFallBack = new Set<string>();
  const tasks = new Set<Promise<unknown>>();
  let poll: NodeJS.Timeout | undefined;
  let stopped = false;

  function track(task: Promise<unknown>) {
    const tracked = task
      .catch((err: unknown) => context.log.error({ err }, 'outbox failed'))
      .finally(() => tasks.delete(tracked));
    tasks.add(tracked);
  }

  const record = createBatcher<Attempt, never>(
    (attempts) =>
      transact(context, async (work) => {
        const settled = await settle(work, attempts);
        for (const [kind, listener] of listeners) {
          const theirs = settled.filter(({ row }) => kindOf(row) === kind);
          if (theirs.length > 0) await listener(work, theirs);
        }
        return [];
      }),
    WHEN_CROWDED,
  );

  const hasFallback = (row: Claimed) =>
    row.channel === 'push' && (row.sms_fallback !== null || kindsThatFallBack.has(kindOf(row)));

  const laneWakers = LANES.map((lane) => {
    let inFlight = 0;
    const fill = createBatcher<null, never>(async () => {
      const free = stopped ? 0 : MAX_IN_FLIGHT[lane.channel] - inFlight;
      for (const row of free > 0 ? await claim(context, lane, free) : []) {
        inFlight++;
        const finish = () => {
          inFlight--;
          wakeLane();
        };
        track(deliver(context, row, hasFallback(row)).then(record).finally(finish));
      }
      return [];
    }, WHEN_CROWDED);
    const wakeLane = () => track(fill(null));
    return { ...lane, wakeLane };
  });

  function wake(lanes = LANES) {
    for (const { channel, priority, wakeLane } of laneWakers)
      if (lanes.some((lane) => lane.channel === channel && lane.priority === priority)) wakeLane();
  }

  async function idle() {
    while (tasks.size > 0) await Promise.all(tasks);
  }

  return {
    wake,
    /**
     * Hears the final outcome of notices whose topic is `kind:…`, in the transaction that records it.
     * With `fallsBack`, the listener follows a failed push with a text itself, so pushes get one try.
     */
    onSettled(kind: string, listener: SettledListener, { fallsBack = false } = {}) {
      listeners.set(kind, listener);
      if (fallsBack) kindsThatFallBack.add(kind);
    },
    /** Sends everything that is due. */
    async flush() {
      wake();
      await idle();
    },
    start() {
      poll = setInterval(wake, POLL_MS);
    },
    async stop() {
      stopped = true;
      clearInterval(poll);
      await idle();
    },
  };
}
