import { commonErrors } from '@repair/contract/errors';

import { type Clock, MINUTE } from './clock';
import { Refusal } from './errors';

export const WRITES_PER_MINUTE = 10_000;
export const READS_PER_MINUTE = 60_000;

/**
 * Counts each subject's calls in this process's memory, so it costs no statement. It stops a
 * runaway client; what must hold across processes is a `Budget`.
 */
export function createCallLimit(
  clock: Clock,
  perMinute: number,
  error = commonErrors.rate_limited,
) {
  const calls = new Map<string, number>();
  let countedMinute = 0;

  return function count(subject: string) {
    const minute = Math.floor(clock.now().getTime() / 1000 / MINUTE);
    if (minute !== countedMinute) calls.clear();
    countedMinute = minute;
    const made = (calls.get(subject) ?? 0) + 1;
    calls.set(subject, made);
    if (made > perMinute) {
      throw new Refusal(error, { retryAfterSeconds: MINUTE, values: { count: 1 } });
    }
  };
}
