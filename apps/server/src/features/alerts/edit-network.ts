import { MAX_CONTACTS, networkErrors, type NewContact } from '@repair/contract/network';

import { textablePhone } from '#features/accounts/textable-phone';
import { DAY } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { transact } from '#platform/work';

import { lockSender, refresh } from './basics';
import { contactById, contactsOf, contactView } from './contacts';
import { withdrawNotices } from './deliveries';
import { findInviter } from './invites';

const ADDITIONS: Budget = {
  name: 'contact additions',
  limit: 2 * MAX_CONTACTS,
  windowSeconds: DAY,
  error: networkErrors.too_many_additions,
};

export async function addContact(context: Context, ownerId: string, given: NewContact) {
  const person = given.inviteCode
    ? await findInviter(context, ownerId, given.inviteCode)
    : { id: null, phone: textablePhone(context, given.phone ?? '') };
  const isThem = (id: string | null, phone: string | null) =>
    (id !== null && id === person.id) || (phone !== null && phone === person.phone);
  const details = {
    label: given.label,
    ...(person.id ? { contact_user_id: person.id } : { phone: person.phone }),
  };

  return transact(context, async (work) => {
    const owner = await lockSender(work, ownerId);
    if (isThem(owner.id, owner.phone)) {
      throw new Refusal(networkErrors.contact_is_you, {
        field: person.id ? 'inviteCode' : 'phone',
      });
    }
    const contacts = await contactsOf(work, ownerId);
    const known = contacts.find(({ user_id, phone }) => isThem(user_id, phone));
    if (!known && contacts.length >= MAX_CONTACTS) {
      throw new Refusal(networkErrors.network_full, { values: { limit: MAX_CONTACTS } });
    }
    if (!known) await spend(work, ADDITIONS, ownerId);
    const { id } = await work.db
      .insertInto('network_contacts')
      .values({ id: known?.id, owner_id: ownerId, phone: known?.typed_phone, ...details })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(details))
      .returning('id')
      .executeTakeFirstOrThrow();
    // Only their own code brings back someone who left.
    await work.db
      .deleteFrom('network_departures')
      .where('owner_id', '=', ownerId)
      .where('member_id', '=', person.id)
      .execute();
    const contact = found(await contactById(work, id));
    refresh(work, 'network', [ownerId, contact.user_id]);
    return contactView(contact);
  });
}

export const removeContact = (context: Context, ownerId: string, id: string) =>
  transact(context, async (work) => {
    await lockSender(work, ownerId);
    const contact = found((await contactsOf(work, ownerId)).find((known) => known.id === id));
    await work.db.deleteFrom('network_contacts').where('id', '=', id).execute();
    await withdrawNotices(work, [contact], 'removed');
    refresh(work, 'network', [ownerId, contact.user_id]);
  });
