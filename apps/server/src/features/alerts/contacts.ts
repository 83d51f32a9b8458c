import type { Language } from '@repair/contract/languages';
import type { Contact, Reach } from '@repair/contract/network';
import { type Expression, sql, type SqlBool } from 'kysely';

import type { Context } from '#platform/context';
import { displayPhone } from '#platform/phones';
import { keyedHash } from '#platform/signatures';

/** A contact, with all that decides how they are reached. */
export interface KnownContact {
  id: string;
  owner_id: string;
  label: string;
  typed_phone: string | null;
  user_id: string | null;
  phone: string | null;
  /** Null without an account. */
  language: Language | null;
  has_app: boolean;
  has_left: boolean;
  opted_out: boolean;
}

export const optOutKey = (context: Context, phone: string) =>
  keyedHash(context, `opt-out ${phone}`);

export async function findOptedOut(context: Context, phones: (string | null)[]) {
  const byKey = new Map(
    phones.flatMap((phone) => (phone ? [[optOutKey(context, phone), phone]] : [])),
  );
  const rows = await context.db
    .selectFrom('text_opt_outs')
    .select('phone_hash')
    .where('phone_hash', '=', sql<string>`any(${[...byKey.keys()]})`)
    .execute();
  return new Set(rows.map(({ phone_hash }) => byKey.get(phone_hash)));
}

async function findContacts(context: Context, which: Expression<SqlBool>): Promise<KnownContact[]> {
  const { rows } = await sql<Omit<KnownContact, 'opted_out'>>`
    select contact.id, contact.owner_id, contact.label, contact.phone as typed_phone,
      account.id as user_id, coalesce(contact.phone, account.phone) as phone, account.language,
      coalesce(
        account.push_opt_in and (select true from devices where user_id = account.id limit 1), false
      ) as has_app,
      coalesce(
        (
          select true from network_departures
          where owner_id = contact.owner_id and member_id = account.id
        ),
        account.id is null and contact.phone is null
      ) as has_left
    from network_contacts contact
    left join lateral (
      select id, phone, push_opt_in, language from users
      where id = coalesce(contact.contact_user_id, (select id from users where phone = contact.phone))
        and deletion_requested_at is null
      limit 1
    ) account on true
    where ${which}
    order by contact.position`.execute(context.db);
  const optedOut = await findOptedOut(
    context,
    rows.map(({ phone }) => phone),
  );
  return rows.map((row) => ({ ...row, opted_out: row.phone !== null && optedOut.has(row.phone) }));
}

export const contactsOf = (context: Context, ownerId: string) =>
  findContacts(context, sql`contact.owner_id = ${ownerId}`);

export const contactById = async (context: Context, id: string) =>
  (await findContacts(context, sql`contact.id = ${id}`)).at(0);

/** One person's places in other people's networks, but for those that they left. */
export async function contactsThatAre(
  context: Context,
  person: { id: string | null; phone: string | null },
) {
  const which = sql<SqlBool>`contact.contact_user_id = ${person.id} or contact.phone = ${person.phone}`;
  return (await findContacts(context, which)).filter(({ has_left }) => !has_left);
}

export function reachOf(contact: KnownContact): Reach {
  if (contact.has_left) return 'left';
  if (contact.has_app) return 'push';
  return contact.opted_out ? 'opted_out' : 'sms';
}

export const contactView = (contact: KnownContact): Contact => ({
  id: contact.id,
  label: contact.label,
  phone: contact.typed_phone,
  displayPhone: contact.typed_phone && displayPhone(contact.typed_phone),
  reach: reachOf(contact),
});
