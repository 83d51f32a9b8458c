import {
  type AlertSummary,
  bringsHelp,
  type Delivery,
  REMIND_AFTER_SECONDS,
  type SentAlert,
} from '@repair/contract/alerts';

import type { Context } from '#platform/context';

import { ageOf, ALERT_LIFE_SECONDS, isOpen } from './basics';
import { contactsOf, reachOf } from './contacts';
import { recipientsOf } from './deliver-alert';
import { latestAlertOf } from './record-alert';
import type { AlertRow } from './tables';

export const summaryView = (context: Context, alert: AlertRow): AlertSummary => ({
  id: alert.id,
  status: alert.status,
  note: alert.note,
  createdAt: alert.created_at.toISOString(),
  ageSeconds: Math.floor(ageOf(context, alert)),
  open: isOpen(context, alert),
});

const bestState = (deliveries: Delivery[]) =>
  (['sent', 'queued'] as const).find((best) => deliveries.some(({ state }) => state === best)) ??
  'failed';

/** For the sender. It never holds a link, with which they could undo a contact's opt-out. */
export async function sentView(context: Context, alert: AlertRow): Promise<SentAlert> {
  const summary = summaryView(context, alert);
  const latest = alert.is_latest ? undefined : await latestAlertOf(context, alert.user_id);
  const recipients = await recipientsOf(context, alert.id);
  const deliveries = await context.db
    .selectFrom('alert_recipients as recipient')
    .innerJoin('alert_deliveries', 'recipient_id', 'recipient.id')
    .select(['contact_id as contactId', 'channel', 'state', 'reason'])
    .where('alert_id', '=', alert.id)
    .orderBy('position')
    .orderBy('channel')
    .execute();
  const mayRetry =
    alert.is_latest &&
    summary.ageSeconds < ALERT_LIFE_SECONDS &&
    deliveries.some(({ state }) => state === 'failed');
  const reachable = (mayRetry ? await contactsOf(context, alert.user_id) : []).filter((contact) =>
    ['push', 'sms'].includes(reachOf(contact)),
  );
  return {
    ...summary,
    place: alert.place,
    replacedBy: latest ? { id: latest.id, status: latest.status } : null,
    unanswered:
      summary.open &&
      summary.ageSeconds >= REMIND_AFTER_SECONDS &&
      !recipients.some(({ answer }) => bringsHelp(answer)),
    recipients: recipients.map(({ contact_id, label, answer }) => {
      const state = bestState(deliveries.filter(({ contactId }) => contactId === contact_id));
      const canRetry = state === 'failed' && reachable.some(({ id }) => id === contact_id);
      return { contactId: contact_id, label, state, canRetry, answer };
    }),
    deliveries,
  };
}
