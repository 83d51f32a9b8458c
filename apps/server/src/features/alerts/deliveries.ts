import type { Delivery, FailureReason } from '@repair/contract/alerts';
import { sql } from 'kysely';

import { dropWaiting } from '#platform/outbox/queue';
import type { Work } from '#platform/work';

import { refresh } from './basics';
import type { KnownContact } from './contacts';
import type { DeliveryRow } from './tables';

export const TOPIC_KIND = 'alert';
export const topicFor = (contact: KnownContact) => `${TOPIC_KIND}:${contact.id}`;

/** What an alert's notice carries through the outbox, to be known again when it settles. */
export type Tag = { alertId: string; recipientId: string; reminder: boolean };

/** Once sent, always sent: a later failure on the same channel takes nothing back. */
export async function saveDeliveries({ db }: Work, rows: DeliveryRow[]) {
  if (rows.length === 0) return;
  await sql`
    insert into alert_deliveries (recipient_id, channel, state, reason)
    select distinct on (recipient_id, channel) recipient_id, channel, state, reason
    from jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
      as outcome (recipient_id uuid, channel text, state text, reason text)
    where (select true from alert_recipients where id = outcome.recipient_id)
    order by recipient_id, channel, state = 'sent' desc
    on conflict (recipient_id, channel) do update set state = excluded.state, reason = excluded.reason
      where alert_deliveries.state <> 'sent'`.execute(db);
}

/** Stops whatever has not left for these contacts, and shows the sender why. */
export async function withdrawNotices(
  work: Work,
  contacts: KnownContact[],
  reason: FailureReason,
  channels?: Delivery['channel'][],
) {
  const dropped = await dropWaiting(work, contacts.map(topicFor), reason, channels);
  await saveDeliveries(
    work,
    dropped.flatMap(({ channel, params }) => {
      const { recipientId, reminder } = params as Tag;
      return reminder ? [] : [{ recipient_id: recipientId, channel, state: 'failed', reason }];
    }),
  );
  refresh(
    work,
    'alerts',
    contacts.flatMap(({ owner_id, user_id }) => [owner_id, user_id]),
  );
}
