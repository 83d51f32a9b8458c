import { randomInt } from 'node:crypto';

import { accountErrors, CODE_LENGTH, CODE_LIFE_MINUTES } from '@repair/contract/accounts';
import type { Language } from '@repair/contract/languages';

import { addSeconds, DAY, HOUR, MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { type Budget, refund, spend } from '#platform/limits';
import { keyedHash } from '#platform/signatures';
import { transact } from '#platform/work';

const SIGN_IN_CODE_MESSAGE = 'accounts:notices.code';

const codes = { error: accountErrors.too_many_codes };
const CODES_PER_NUMBER: Budget = { ...codes, name: 'codes', limit: 5, windowSeconds: 15 * MINUTE };
const DAILY_CODES_PER_NUMBER: Budget = {
  ...codes,
  name: 'daily codes',
  limit: 20,
  windowSeconds: DAY,
};
// A building or a mobile carrier shares one address.
const CODES_PER_CLIENT: Budget = { ...codes, name: 'client codes', limit: 60, windowSeconds: HOUR };

const tries = { error: accountErrors.too_many_tries, windowSeconds: 15 * MINUTE };
const WRONG_TRIES_PER_NUMBER: Budget = { ...tries, name: 'tries', limit: 5 };
const WRONG_TRIES_PER_CLIENT: Budget = { ...tries, name: 'client tries', limit: 100 };

interface Claimant {
  phone: string;
  clientAddress: string;
}

const hashOf = (context: Context, phone: string, code: string) =>
  keyedHash(context, `${phone} ${code}`);

export const sendCode = (
  context: Context,
  { phone, clientAddress }: Claimant,
  language: Language,
) =>
  transact(context, async (work) => {
    await spend(work, CODES_PER_CLIENT, clientAddress);
    await spend(work, CODES_PER_NUMBER, phone);
    await spend(work, DAILY_CODES_PER_NUMBER, phone);
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAt = addSeconds(work.now, CODE_LIFE_MINUTES * MINUTE);
    const latest = { code_hash: hashOf(work, phone, code), expires_at: expiresAt };
    await work.db
      .insertInto('sign_in_codes')
      .values({ phone, ...latest })
      .onConflict((conflict) => conflict.column('phone').doUpdateSet(latest))
      .execute();
    work.notify({
      phone,
      message: SIGN_IN_CODE_MESSAGE,
      params: { code, minutes: CODE_LIFE_MINUTES },
      language,
      priority: 'urgent',
      expiresAt,
    });
  });

/** Uses up the code, or refuses. A try is counted before it is checked, so guesses cannot race. */
export async function redeemCode(
  context: Context,
  { phone, clientAddress }: Claimant,
  code: string,
) {
  const error = await transact(context, async (work) => {
    await spend(work, WRONG_TRIES_PER_CLIENT, clientAddress);
    await spend(work, WRONG_TRIES_PER_NUMBER, phone);
    const latest = await work.db
      .selectFrom('sign_in_codes')
      .select('code_hash')
      .where('phone', '=', phone)
      .where('expires_at', '>', work.now)
      .executeTakeFirst();
    if (!latest) return accountErrors.code_expired;
    if (latest.code_hash !== hashOf(work, phone, code)) return accountErrors.code_wrong;
    await work.db.deleteFrom('sign_in_codes').where('phone', '=', phone).execute();
    await refund(work, WRONG_TRIES_PER_CLIENT, clientAddress);
    await refund(work, WRONG_TRIES_PER_NUMBER, phone);
    return undefined;
  });
  if (error) throw new Refusal(error, { field: 'code' });
}
