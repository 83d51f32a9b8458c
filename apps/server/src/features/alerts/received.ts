import { alertErrors, type Answer, type ReceivedAlert } from '@repair/contract/alerts';

import { loadUser } from '#features/accounts/users';
import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { translate } from '#platform/texts';
import type { Work } from '#platform/work';

import { ageOf, ALERT_LIFE_SECONDS, isOpen, lockSender, nameOf, refresh } from './basics';
import { contactById, contactsOf, contactsThatAre, type KnownContact } from './contacts';
import { recipientsOf } from './deliver-alert';
import { findAlert, latestAlertOf, reminderTimeOf } from './record-alert';
import { summaryView } from './views';

const ANSWERS: Budget = { name: 'alert answers', limit: 30, windowSeconds: 10 * MINUTE };

/** The contact, for as long as this alert entitles them to hear from its sender. */
async function admit(context: Context, alertId: string, contact: KnownContact | undefined) {
  const alert = await findAlert(context, alertId);
  const inDate = alert && ageOf(context, alert) < ALERT_LIFE_SECONDS;
  if (!inDate || !contact || contact.has_left) throw new Refusal(alertErrors.link_ended);
  return contact;
}

export async function contactWithLink(context: Context, token: string) {
  const recipient = await context.db
    .selectFrom('alert_recipients')
    .select(['alert_id', 'contact_id'])
    .where('token', '=', token)
    .executeTakeFirst();
  if (!recipient) throw new Refusal(alertErrors.link_ended);
  return admit(context, recipient.alert_id, await contactById(context, recipient.contact_id));
}

export async function contactWithAccount(context: Context, userId: string, alertId: string) {
  const mine = await contactsThatAre(context, await loadUser(context, userId));
  const recipients = await recipientsOf(context, alertId);
  const contact = mine.find(({ id }) => recipients.some(({ contact_id }) => contact_id === id));
  return admit(context, alertId, contact);
}

async function latestWordTo(context: Context, contact: KnownContact) {
  const alert = found(await latestAlertOf(context, contact.owner_id));
  const recipients = await recipientsOf(context, alert.id);
  const own = recipients.find(({ contact_id }) => contact_id === contact.id);
  return { alert, own, others: recipients.filter((recipient) => recipient !== own) };
}

/** Always the sender's latest word, so that an old link never shows a state that has passed. */
export async function receivedView(
  context: Context,
  contact: KnownContact,
): Promise<ReceivedAlert> {
  const sender = await loadUser(context, contact.owner_id);
  if (sender.deletion_requested_at) throw new Refusal(alertErrors.link_ended);
  const { alert, own, others } = await latestWordTo(context, contact);
  return {
    ...summaryView(context, alert),
    // What was recorded without being sent to them shows its status alone.
    note: own ? alert.note : '',
    place: own ? alert.place : null,
    senderName: nameOf(sender),
    allClear: alert.all_clear,
    myAnswer: own?.answer ?? null,
    otherAnswers: others.flatMap(({ label, answer }) => (own && answer ? [{ label, answer }] : [])),
  };
}

/** Does nothing once the call is over: the caller then shows the all-clear. */
export async function answerCall(work: Work, contact: KnownContact, answer: Answer) {
  const { language } = await lockSender(work, contact.owner_id);
  const { alert, own } = await latestWordTo(work, contact);
  if (!own || !isOpen(work, alert) || own.answer === answer) return;
  await spend(work, ANSWERS, own.id);
  await work.db.updateTable('alert_recipients').set({ answer }).where('id', '=', own.id).execute();
  // They may have been the only one coming, so the reminder is looked at again.
  await work.db
    .updateTable('safety_alerts')
    .set({ remind_at: reminderTimeOf(alert) })
    .where('id', '=', alert.id)
    .execute();
  work.notify({
    userId: alert.user_id,
    message: 'alerts:notices.answered',
    params: { headline: translate(language, `alerts:answers.${answer}`, { name: own.label }) },
    aboutUserId: contact.user_id ?? undefined,
    link: `/alerts/${alert.id}`,
    channel: 'alerts',
    priority: 'urgent',
  });
  const contacts = await contactsOf(work, alert.user_id);
  refresh(work, 'alerts', [alert.user_id, ...contacts.map(({ user_id }) => user_id)]);
}
