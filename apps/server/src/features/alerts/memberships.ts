import { sql } from 'kysely';

import { loadUser } from '#features/accounts/users';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { transact, type Work } from '#platform/work';

import { lockSender, nameOf, refresh } from './basics';
import { contactsThatAre, findOptedOut, optOutKey } from './contacts';
import { withdrawNotices } from './deliveries';

export async function listMemberships(context: Context, userId: string) {
  const user = await loadUser(context, userId);
  const ids = (await contactsThatAre(context, user)).map(({ id }) => id);
  const rows = await context.db
    .selectFrom('network_contacts as contact')
    .innerJoin('users as owner', 'owner.id', 'contact.owner_id')
    .select(['contact.id', 'owner.display_name', 'owner.phone'])
    .where('contact.id', '=', sql<string>`any(${ids})`)
    .where('owner.deletion_requested_at', 'is', null)
    .orderBy('contact.position')
    .execute();
  return {
    items: rows.map((row) => ({ id: row.id, ownerName: nameOf(row) })),
    textsStopped: (await findOptedOut(context, [user.phone])).size > 0,
  };
}

export const leaveNetwork = (context: Context, userId: string, contactId: string) =>
  transact(context, async (work) => {
    const mine = await contactsThatAre(work, await loadUser(work, userId));
    const contact = found(mine.find(({ id }) => id === contactId));
    await lockSender(work, contact.owner_id);
    await work.db
      .insertInto('network_departures')
      .values({ owner_id: contact.owner_id, member_id: userId })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    // The owner may still hold the code, which would bring them back.
    await work.db.deleteFrom('network_invites').where('user_id', '=', userId).execute();
    await withdrawNotices(work, [contact], 'left');
    refresh(work, 'network', [contact.owner_id, userId]);
  });

/** Holds for the number, whoever sends. */
export async function setTextsStopped(
  work: Work,
  person: { id: string | null; phone: string | null },
  stopped: boolean,
) {
  const phone_hash = optOutKey(work, found(person.phone));
  const contacts = await contactsThatAre(work, person);
  if (stopped) {
    await work.db
      .insertInto('text_opt_outs')
      .values({ phone_hash })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    await withdrawNotices(work, contacts, 'opted_out', ['sms']);
  } else {
    await work.db.deleteFrom('text_opt_outs').where('phone_hash', '=', phone_hash).execute();
  }
  const owners = contacts.map(({ owner_id }) => owner_id);
  refresh(work, 'network', [person.id, ...owners]);
  refresh(work, 'alerts', owners);
}
