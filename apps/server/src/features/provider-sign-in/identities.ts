import { providerSignInErrors } from '@repair/contract/provider-sign-in';

import { openSession } from '#features/accounts/sessions';
import { redeemCode } from '#features/accounts/sign-in-codes';
import { findOrCreateUser } from '#features/accounts/users';
import { addSeconds, MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { randomToken, sha256 } from '#platform/signatures';
import { transact } from '#platform/work';

import type { Identity } from './tables';

const TICKET_LIFE_SECONDS = 30 * MINUTE;

interface Link {
  ticket: string;
  phone: string;
  code: string;
  clientAddress: string;
}

export const unlinkIdentity = ({ db }: Context, userId: string) =>
  db.deleteFrom('provider_identities').where('user_id', '=', userId).execute();

/** An identity that is new here gets no account, only a ticket to prove a phone number with. */
export async function signInAs(context: Context, identity: Identity) {
  const user = await context.db
    .selectFrom('provider_identities')
    .innerJoin('users', 'users.id', 'user_id')
    .selectAll('users')
    .where('issuer', '=', identity.issuer)
    .where('subject', '=', identity.subject)
    .where('deletion_requested_at', 'is', null)
    .executeTakeFirst();
  if (user) return openSession(context, user);
  const ticket = randomToken(32);
  const expires_at = addSeconds(context.clock.now(), TICKET_LIFE_SECONDS);
  await context.db
    .insertInto('provider_tickets')
    .values({ ...identity, ticket_hash: sha256(ticket), expires_at })
    .execute();
  return { ticket };
}

async function identityOf({ db, clock }: Context, ticket: string): Promise<Identity> {
  const identity = await db
    .selectFrom('provider_tickets')
    .select(['issuer', 'subject'])
    .where('ticket_hash', '=', sha256(ticket))
    .where('expires_at', '>', clock.now())
    .forUpdate()
    .executeTakeFirst();
  if (!identity) throw new Refusal(providerSignInErrors.provider_ticket_expired);
  return identity;
}

/** An account has one identity, so whoever holds the number can displace an earlier one. */
export async function linkIdentity(context: Context, { ticket, code, ...claimant }: Link) {
  // Looked at first, so that a lapsed ticket does not use up a good code.
  await identityOf(context, ticket);
  await redeemCode(context, claimant, code);
  return transact(context, async (work) => {
    const identity = await identityOf(work, ticket);
    await work.db
      .deleteFrom('provider_tickets')
      .where('issuer', '=', identity.issuer)
      .where('subject', '=', identity.subject)
      .execute();
    const user = await findOrCreateUser(work, claimant.phone);
    await unlinkIdentity(work, user.id);
    await work.db
      .insertInto('provider_identities')
      .values({ ...identity, user_id: user.id })
      .onConflict((conflict) =>
        conflict.columns(['issuer', 'subject']).doUpdateSet({ user_id: user.id }),
      )
      .execute();
    return openSession(work, user);
  });
}
