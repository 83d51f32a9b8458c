import { bringsHelp } from '@repair/contract/alerts';

import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { isOpen, lockSender } from './basics';
import { queueAlert, type Sending, targetsOf } from './deliver-alert';
import { findAlert } from './record-alert';

async function remind(work: Work, due: { id: string; user_id: string }) {
  const sender = await lockSender(work, due.user_id);
  const alert = await findAlert(work, due.id);
  if (!alert?.remind_at) return false;
  const targets = await targetsOf(work, alert);
  const reminded =
    isOpen(work, alert) &&
    !sender.deletion_requested_at &&
    !targets.some(({ recipient }) => bringsHelp(recipient.answer));
  await work.db
    .updateTable('safety_alerts')
    .set({ remind_at: null, reminded })
    .where('id', '=', alert.id)
    .execute();
  if (!reminded) return true;

  const sendings = targets.flatMap((target): Sending[] => [
    ...(target.contact.has_app ? [{ ...target, channel: 'push' as const }] : []),
    { ...target, channel: 'sms' },
  ]);
  await queueAlert(work, alert, sendings, { reminder: true });
  work.notify({
    userId: sender.id,
    sms: 'either',
    message: 'alerts:notices.unanswered',
    link: `/alerts/${alert.id}`,
    channel: 'alerts',
    priority: 'urgent',
  });
  return true;
}

/** A call for help that nobody has taken up gets one reminder, and its sender a prompt to call. */
export const remindUnanswered: Sweep = {
  name: 'unanswered alerts',
  everyMs: 1000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('safety_alerts')
          .select(['id', 'user_id'])
          .where('remind_at', '<=', now)
          .limit(SWEEP_BATCH)
          .execute(),
      handle: remind,
    }),
};
