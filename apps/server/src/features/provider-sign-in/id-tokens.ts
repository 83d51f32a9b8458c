import { text } from '@repair/contract/fields';
import { providerSignInErrors } from '@repair/contract/provider-sign-in';
import { errors, jwtVerify } from 'jose';
import { z } from 'zod';

import { addSeconds, HOUR, MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { randomToken } from '#platform/signatures';

import { type Issuer, unreachable } from './issuer';
import type { Identity } from './tables';

const NONCE_LIFE_SECONDS = 15 * MINUTE;
const CLOCK_SKEW_SECONDS = 30;
// A building or a mobile carrier shares one address.
const STARTS_PER_CLIENT: Budget = { name: 'provider starts', limit: 300, windowSeconds: HOUR };

/** Of fetching the issuer's keys. Any other error of jose's is the token's fault. */
const KEY_SET_FAULTS = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const claimsFor = (clientId: string) =>
  z.object({
    sub: z.string().regex(/^[\x20-\x7e]{1,255}$/),
    nonce: text(100),
    azp: z.literal(clientId).optional(),
  });

const refused = () => new Refusal(providerSignInErrors.provider_token_refused);

export async function issueNonce(context: Context, clientAddress: string) {
  await spend(context, STARTS_PER_CLIENT, clientAddress);
  const nonce = randomToken(24);
  await context.db
    .insertInto('provider_nonces')
    .values({ nonce, expires_at: addSeconds(context.clock.now(), NONCE_LIFE_SECONDS) })
    .execute();
  return nonce;
}

/** Checks signature, issuer, audience and expiry, and uses up the nonce. */
export async function redeemIdToken(
  context: Context,
  issuer: Issuer,
  idToken: string,
): Promise<Identity> {
  const now = context.clock.now();
  const { payload } = await jwtVerify(idToken, issuer.keys, {
    issuer: issuer.id,
    audience: issuer.clientId,
    requiredClaims: ['exp'],
    currentDate: now,
    clockTolerance: CLOCK_SKEW_SECONDS,
  }).catch((error: unknown) => {
    const isTokenFault = error instanceof errors.JOSEError && !KEY_SET_FAULTS.includes(error.code);
    throw isTokenFault ? refused() : unreachable(context, error);
  });
  const claims = claimsFor(issuer.clientId).safeParse(payload).data;
  if (!claims) throw refused();
  const { numDeletedRows } = await context.db
    .deleteFrom('provider_nonces')
    .where('nonce', '=', claims.nonce)
    .where('expires_at', '>', now)
    .executeTakeFirstOrThrow();
  if (!numDeletedRows) throw refused();
  return { issuer: issuer.id, subject: claims.sub };
}
