import { failureReason } from '@repair/contract/alerts';

import type { Attempt } from '#platform/outbox/deliver';
import type { Work } from '#platform/work';

import { refresh } from './basics';
import { queueAlert, targetsOf } from './deliver-alert';
import { saveDeliveries, type Tag } from './deliveries';
import { findAlert, latestAlertOf } from './record-alert';

async function textInstead(work: Work, alertId: string, recipientIds: string[]) {
  const alert = await findAlert(work, alertId);
  if (!alert || (await latestAlertOf(work, alert.user_id))?.status !== alert.status) return;
  const targets = await targetsOf(work, alert);
  const missed = targets.filter(({ recipient }) => recipientIds.includes(recipient.id));
  await queueAlert(
    work,
    alert,
    missed.map((target) => ({ ...target, channel: 'sms' })),
  );
}

/** Shows the sender what the Notifier said, and follows each failed push with a text. */
export async function followOutcomes(work: Work, attempts: Attempt[]) {
  const outcomes = attempts
    .map(({ row, state, reason }) => ({ ...(row.params as Tag), row, state, reason }))
    // A reminder changes the list only by getting through.
    .filter(({ reminder, state }) => !reminder || state === 'sent');
  await saveDeliveries(
    work,
    outcomes.map(({ recipientId, row, state, reason }) => ({
      recipient_id: recipientId,
      channel: row.channel,
      state,
      reason: state === 'failed' ? failureReason.catch('unreachable').parse(reason) : null,
    })),
  );

  const failedPushes = outcomes.filter(
    ({ row, state, reason }) =>
      row.channel === 'push' && state === 'failed' && reason !== 'expired',
  );
  const recipientIds = failedPushes.map(({ recipientId }) => recipientId);
  for (const alertId of new Set(failedPushes.map((push) => push.alertId))) {
    await textInstead(work, alertId, recipientIds);
  }
  refresh(
    work,
    'alerts',
    outcomes.map(({ row }) => row.about_user_id),
  );
}
