const MAX_BATCH = 500;

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/**
 * Calls made while one batch runs share the next, so a lone call waits for nothing and a crowd
 * costs one statement. `run` answers in the order of its items.
 */
export function createBatcher<Item, Result>(run: (items: Item[]) => Promise<Result[]>) {
  const waiting: Waiting<Item, Result>[] = [];
  let running = false;

  async function drain() {
    while (waiting.length > 0) {
      const batch = waiting.splice(0, MAX_BATCH);
      try {
        const results = await run(batch.map(({ item }) => item));
        batch.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
    }
    running = false;
  }

  return (item: Item) =>
    new Promise<Result | undefined>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (!running) setImmediate(() => void drain());
      running = true;
    });
}
