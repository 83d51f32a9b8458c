import { alertErrors, type NewAlert } from '@repair/contract/alerts';

import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { transact } from '#platform/work';

import { lockSender } from './basics';
import { contactsOf } from './contacts';
import { byBestChannel, deliverAlert, queueAlert, targetsOf } from './deliver-alert';
import { findAlert, recordAlert } from './record-alert';
import { sentView } from './views';

const RETRIES: Budget = { name: 'alert retries', limit: 30, windowSeconds: 10 * MINUTE };

export async function sendAlert(context: Context, userId: string, given: NewAlert) {
  const outcome = await transact(context, async (work) => {
    const recorded = await recordAlert(work, userId, given);
    if (recorded instanceof Refusal) return recorded;
    if (recorded.isNew) {
      const contacts = await contactsOf(work, userId);
      if (contacts.length === 0) throw new Refusal(alertErrors.no_contacts);
      await deliverAlert(work, recorded.alert, contacts);
    }
    return recorded.alert;
  });
  if (outcome instanceof Refusal) throw outcome;
  return sentView(context, outcome);
}

export async function loadOwnAlert(context: Context, userId: string, id: string) {
  const alert = await findAlert(context, id);
  return found(alert?.user_id === userId ? alert : undefined);
}

export const retryAlert = (context: Context, userId: string, id: string) =>
  transact(context, async (work) => {
    await lockSender(work, userId);
    const alert = await loadOwnAlert(work, userId, id);
    if (!alert.is_latest) throw new Refusal(alertErrors.alert_closed);
    await spend(work, RETRIES, id);
    const { recipients } = await sentView(work, alert);
    const failed = (await targetsOf(work, alert)).filter(({ contact }) =>
      recipients.some(({ contactId, canRetry }) => canRetry && contactId === contact.id),
    );
    await queueAlert(work, alert, failed.map(byBestChannel));
    return sentView(work, alert);
  });
