import { randomUUID } from 'node:crypto';

import { alertRoutes, type Delivery, type FailureReason } from '@repair/contract/alerts';
import type { Language } from '@repair/contract/languages';
import { fillPath } from '@repair/contract/route';

import { loadUser } from '#features/accounts/users';
import { addSeconds, HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import type { Work } from '#platform/work';

import { ageOf, nameOf, randomCode, refresh } from './basics';
import { spendTexts } from './budgets';
import { contactsOf, type KnownContact } from './contacts';
import { saveDeliveries, type Tag, topicFor } from './deliveries';
import type { AlertRow, DeliveryRow, RecipientRow } from './tables';
import { composeAlert } from './wording';

const TOKEN_LENGTH = 20;
/** Later than this, an alert would mislead more than it helps. */
const SEND_WITHIN_SECONDS = 6 * HOUR;

interface Target {
  recipient: RecipientRow;
  contact: KnownContact;
}

export interface Sending extends Target {
  channel: Delivery['channel'];
}

export const byBestChannel = (target: Target): Sending => ({
  ...target,
  channel: target.contact.has_app ? 'push' : 'sms',
});

export const recipientsOf = ({ db }: Context, alertId: string) =>
  db
    .selectFrom('alert_recipients')
    .selectAll()
    .where('alert_id', '=', alertId)
    .orderBy('position')
    .execute();

/** An alert's recipients who are still among the sender's contacts. */
export async function targetsOf(context: Context, alert: AlertRow): Promise<Target[]> {
  const contacts = await contactsOf(context, alert.user_id);
  return (await recipientsOf(context, alert.id)).flatMap((recipient) => {
    const contact = contacts.find(({ id }) => id === recipient.contact_id);
    return contact ? [{ recipient, contact }] : [];
  });
}

function numberToText({ contact, channel }: Sending) {
  const isPushed = channel === 'push' && contact.user_id;
  return isPushed || contact.has_left || contact.opted_out ? [] : (contact.phone ?? []);
}

/** Every push and text of an alert leaves through here, so leaving, opt-outs and caps always hold. */
export async function queueAlert(
  work: Work,
  alert: AlertRow,
  sendings: Sending[],
  { reminder = false } = {},
) {
  const linkFor = (token: string) => work.publicUrl() + fillPath(alertRoutes.page, { token });
  const sender = await loadUser(work, alert.user_id);
  const occasion = {
    senderName: nameOf(sender),
    reminder,
    ageSeconds: ageOf(work, alert),
    sampleLink: linkFor(randomCode(TOKEN_LENGTH)),
  };
  const wordings: Partial<Record<Language, ReturnType<typeof composeAlert>>> = {};
  function wordingFor(contact: KnownContact) {
    const language = contact.language ?? sender.language;
    return (wordings[language] ??= composeAlert(language, alert, occasion));
  }

  const withRoom = await spendTexts(work, alert, sendings.flatMap(numberToText));

  function queueOne({ recipient, contact, channel }: Sending): FailureReason | null {
    const tag: Tag = { alertId: alert.id, recipientId: recipient.id, reminder };
    const notice = {
      message: 'alerts:notices.alert',
      channel: 'alerts',
      priority: 'urgent',
      expiresAt: addSeconds(work.now, SEND_WITHIN_SECONDS),
      aboutUserId: alert.user_id,
      topic: topicFor(contact),
    } as const;
    if (contact.has_left) return 'left';
    if (channel === 'push' && contact.user_id) {
      const link = `/alerts/received/${alert.id}`;
      work.notify({
        ...notice,
        userId: contact.user_id,
        link,
        params: { ...tag, ...wordingFor(contact).push },
      });
      return null;
    }
    if (!contact.phone) return 'unreachable';
    if (contact.opted_out) return 'opted_out';
    if (!withRoom.includes(contact.phone)) return 'text_limit';
    const params = { ...tag, ...wordingFor(contact).sms(linkFor(recipient.token)) };
    work.notify({ ...notice, phone: contact.phone, params });
    return null;
  }

  const deliveries = sendings.map((sending): DeliveryRow => {
    const reason = queueOne(sending);
    const state = reason ? 'failed' : 'queued';
    return { recipient_id: sending.recipient.id, channel: sending.channel, state, reason };
  });
  if (!reminder) await saveDeliveries(work, deliveries);
  refresh(work, 'alerts', [alert.user_id, ...sendings.map(({ contact }) => contact.user_id)]);
}

/** Sends a newly recorded alert to these contacts, if there are any. */
export async function deliverAlert(work: Work, alert: AlertRow, contacts: KnownContact[]) {
  if (contacts.length === 0) return;
  const targets = contacts.map((contact, position) => ({
    contact,
    recipient: {
      id: randomUUID(),
      alert_id: alert.id,
      contact_id: contact.id,
      position,
      label: contact.label,
      token: randomCode(TOKEN_LENGTH),
      answer: null,
    },
  }));
  await work.db
    .insertInto('alert_recipients')
    .values(targets.map(({ recipient }) => recipient))
    .execute();
  await queueAlert(work, alert, targets.map(byBestChannel));
}
