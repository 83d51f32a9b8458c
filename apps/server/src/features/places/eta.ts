import { setTimeout as wait } from 'node:timers/promises';

import { estimateTravelSeconds, type Point } from '@repair/contract/geo';
import type { Eta } from '@repair/contract/places';

import type { Context } from '#platform/context';

const ROUTE_TIMEOUT_MS = 2000;

async function routeSeconds({ providers: { router }, log }: Context, from: Point, to: Point) {
  if (!router) return undefined;
  const answered = new AbortController();
  try {
    return await Promise.race([
      router.travelSeconds(from, to, answered.signal),
      wait(ROUTE_TIMEOUT_MS, undefined, { signal: answered.signal }),
    ]);
  } catch (err) {
    log.warn({ err }, 'routing failed');
    return undefined;
  } finally {
    answered.abort();
  }
}

/** Never fails, but may take 2 s: call it outside a transaction. */
export async function estimateEta(context: Context, from: Point, to: Point): Promise<Eta> {
  const seconds = await routeSeconds(context, from, to);
  return seconds === undefined
    ? { seconds: estimateTravelSeconds(from, to), source: 'estimate' }
    : { seconds: Math.round(seconds), source: 'route' };
}
