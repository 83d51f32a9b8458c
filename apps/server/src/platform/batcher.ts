import { setTimeout as pause } from 'node:timers/promises';

import type { Context } from './context';

const CROWD = 4;

interface BatchOptions {
  maxSize?: number;
  /** With more than one, the database works on a batch while the next is gathered. Order is lost. */
  atOnce?: number;
  /** A pause after a crowded batch. Fewer and fuller ones leave the database to those who wait. */
  restMs?: number;
}

interface Waiting<Item, Result> {
  item: Item;
  resolve(result: Result | undefined): void;
  reject(error: unknown): void;
}

/**
 * Calls made while one batch runs share the next, so a lone call waits for nothing and a crowd
 * costs one statement. `run` answers in the order of its items.
 */
export function createBatcher<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
  { maxSize = 500, atOnce = 1, restMs }: BatchOptions = {},
) {
  const waiting: Waiting<Item, Result>[] = [];
  let running = 0;
  let starting = false;

  async function drain() {
    starting = false;
    while (waiting.length > 0) {
      const batch = waiting.splice(0, maxSize);
      try {
        const results = await run(batch.map(({ item }) => item));
        batch.forEach(({ resolve }, index) => resolve(results[index]));
      } catch (error) {
        for (const { reject } of batch) reject(error);
      }
      if (restMs && batch.length >= CROWD && batch.length < maxSize) await pause(restMs);
    }
    running--;
  }

  return (item: Item) =>
    new Promise<Result | undefined>((resolve, reject) => {
      waiting.push({ item, resolve, reject });
      if (starting || running === atOnce) return;
      starting = true;
      running++;
      setImmediate(() => void drain());
    });
}

/** The same for a use case: calls with one context share its batches. */
export function batched<Item, Result>(
  run: (context: Context, items: Item[]) => Promise<Result[]>,
  options?: BatchOptions,
) {
  const batchers = new WeakMap<Context, ReturnType<typeof createBatcher<Item, Result>>>();
  return (context: Context, item: Item) => {
    const add =
      batchers.get(context) ?? createBatcher((items: Item[]) => run(context, items), options);
    batchers.set(context, add);
    return add(item);
  };
}

/** The rows of a batched read, in the order of the keys that were asked for. */
export function inOrderOf<Row, Key extends keyof Row>(keys: Row[Key][], rows: Row[], key: Key) {
  const byKey = new Map(rows.map((row) => [row[key], row]));
  return keys.map((value) => byKey.get(value));
}
