import { sql } from 'kysely';

import type { UserRow } from '#features/accounts/tables';
import { lockSender, refresh } from '#features/alerts/basics';
import { contactsOf, contactsThatAre } from '#features/alerts/contacts';
import { withdrawNotices } from '#features/alerts/deliveries';
import type { Work } from '#platform/work';

import { erasedLabel } from './erased-label';

/** Each owner is told, since they count on that contact to hear a call for help. */
export async function leaveOtherNetworks(work: Work, user: UserRow) {
  const memberships = await contactsThatAre(work, user);
  const owners = [...new Set(memberships.map(({ owner_id }) => owner_id))].sort();
  for (const userId of owners) {
    await lockSender(work, userId);
    work.notify({ userId, message: 'deletion:notices.contact_gone', link: '/network' });
  }
  await withdrawNotices(work, memberships, 'left');
  const { rows } = await sql<{ owner_id: string }>`
    with entries as (
      delete from network_contacts where contact_user_id = ${user.id} or phone = ${user.phone}
      returning id, owner_id
    ), relabelled as (
      update alert_recipients set label = ${erasedLabel('contact', sql.ref('entries.owner_id'))}
      from entries where contact_id = entries.id
    )
    select owner_id from entries`.execute(work.db);
  await work.db.deleteFrom('network_departures').where('member_id', '=', user.id).execute();
  refresh(
    work,
    'network',
    rows.map(({ owner_id }) => owner_id),
  );
}

/** Their alerts go with it, which is what ends the links. */
export async function eraseOwnNetwork(work: Work, userId: string) {
  const { db } = work;
  const members = (await contactsOf(work, userId)).map(({ user_id }) => user_id);
  await db.deleteFrom('safety_alerts').where('user_id', '=', userId).execute();
  await db.deleteFrom('network_contacts').where('owner_id', '=', userId).execute();
  await db.deleteFrom('network_departures').where('owner_id', '=', userId).execute();
  await db.deleteFrom('network_invites').where('user_id', '=', userId).execute();
  refresh(work, 'alerts', members);
  refresh(work, 'network', members);
}
