import { householdErrors } from '@repair/contract/household';

import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import type { Budget } from '#platform/limits';

/** Only dead codes spend this, so a guesser never locks out a crew behind the same address. */
export const DEAD_CODES_PER_CLIENT: Budget = {
  name: 'dead codes',
  limit: 20,
  windowSeconds: 10 * MINUTE,
  error: householdErrors.too_many_unknown_codes,
};

export const READS_PER_MINUTE = 600;

/** Limits one address reading one live code. Each process counts alone, to spare the page a write. */
export function createReadLimit({ clock }: Context) {
  const reads = new Map<string, number>();
  let countedMinute = 0;

  return (token: string, clientAddress: string) => {
    const minute = Math.floor(clock.now().getTime() / 1000 / MINUTE);
    if (minute !== countedMinute) reads.clear();
    countedMinute = minute;
    const reader = `${token} ${clientAddress}`;
    const count = (reads.get(reader) ?? 0) + 1;
    reads.set(reader, count);
    if (count > READS_PER_MINUTE) {
      throw new Refusal(householdErrors.opened_too_often, { retryAfterSeconds: MINUTE });
    }
  };
}
