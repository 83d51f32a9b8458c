const FIRST_WAIT_MS = 1000;
const LONGEST_WAIT_MS = 15_000;

/** Jittered, so that phones do not all return at once to a server that has restarted. */
export const backoffMs = (earlierFailures: number) =>
  Math.min(LONGEST_WAIT_MS, FIRST_WAIT_MS * 2 ** earlierFailures) * (0.5 + Math.random() / 2);

/** A timer with one pending call: setting it again replaces the last. */
export function createTimer() {
  let handle: ReturnType<typeof setTimeout> | undefined;
  const clear = () => clearTimeout(handle);
  return {
    clear,
    set(action: () => void, delayMs: number) {
      clear();
      handle = setTimeout(action, delayMs);
    },
  };
}

/** The promise's value, or null if it takes longer than `waitMs`. */
export function within<Value>(waitMs: number, promise: Promise<Value>): Promise<Value | null> {
  const timer = createTimer();
  const late = new Promise<null>((resolve) => timer.set(() => resolve(null), waitMs));
  return Promise.race([promise, late]).finally(timer.clear);
}

/** Runs tasks one after another, whether or not the earlier ones fail. */
export function createSerialRunner() {
  let last: Promise<unknown> = Promise.resolve();
  return <Value>(task: () => Promise<Value>) => {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
