import { accountErrors } from '@repair/contract/accounts';

import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { parsePhone } from '#platform/phones';

// Texts to these earn their owner money.
const CHARGED_KINDS = ['PREMIUM_RATE', 'SHARED_COST'];

/** A typed number in E.164 form, or a refusal that says what is wrong with it. */
export function textablePhone({ settings }: Context, typed: string): string {
  const phone = parsePhone(typed, settings.country);
  if (!phone) throw new Refusal(accountErrors.phone_invalid, { field: 'phone' });
  if (CHARGED_KINDS.includes(phone.getType() ?? '')) {
    throw new Refusal(accountErrors.phone_cannot_receive_texts, { field: 'phone' });
  }
  return phone.number;
}
