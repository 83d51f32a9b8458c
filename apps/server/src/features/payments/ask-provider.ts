import { paymentErrors } from '@repair/contract/payments';

import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { withinTime } from '#platform/time-limit';

/** Shorter than the app's own time-out, so that it hears why. */
const PATIENCE_MS = 10_000;

export function paymentProvider({ providers }: Context) {
  if (!providers.payments) throw new Refusal(paymentErrors.payments_unavailable);
  return providers.payments;
}

/** Undefined if the provider threw or took too long. Never call it inside a transaction. */
export async function askProvider<Answer>({ log }: Context, ask: () => Promise<Answer>) {
  try {
    return await withinTime(PATIENCE_MS, ask());
  } catch (err) {
    log.warn({ err }, 'payment provider failed');
    return undefined;
  }
}
