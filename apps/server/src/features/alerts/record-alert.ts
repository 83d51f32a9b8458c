import { randomUUID } from 'node:crypto';

import {
  alertErrors,
  type AlertStatus,
  type NewAlert,
  REMIND_AFTER_SECONDS,
  REPEAT_AFTER_SECONDS,
} from '@repair/contract/alerts';
import { commonErrors } from '@repair/contract/errors';
import { sql } from 'kysely';

import { addSeconds } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { sha256 } from '#platform/signatures';
import type { Work } from '#platform/work';

import { ageOf, isOpen, lockSender, refresh } from './basics';
import { spendAlert } from './budgets';
import { contactsOf } from './contacts';
import { withdrawNotices } from './deliveries';
import { locateSender } from './locate-sender';
import type { AlertRow } from './tables';

const alerts = ({ db }: Context) => db.selectFrom('safety_alerts').selectAll();

export const findAlert = (context: Context, id: string) =>
  alerts(context).where('id', '=', id).executeTakeFirst();

export const latestAlertOf = (context: Context, userId: string) =>
  alerts(context)
    .where('user_id', '=', userId)
    .where('is_latest', '=', sql.lit(true))
    .executeTakeFirst();

/** The alert that keeps this status from being sent again yet, and for how long. */
export async function findTooRecent(context: Context, userId: string, status: AlertStatus) {
  const alert = await alerts(context)
    .where('user_id', '=', userId)
    .where('status', '=', status)
    .where('created_at', '>', addSeconds(context.clock.now(), -REPEAT_AFTER_SECONDS))
    .executeTakeFirst();
  return alert && { alert, seconds: Math.ceil(REPEAT_AFTER_SECONDS - ageOf(context, alert)) };
}

export const reminderTimeOf = (alert: Pick<AlertRow, 'created_at'> & { reminded?: boolean }) =>
  alert.reminded ? null : addSeconds(alert.created_at, REMIND_AFTER_SECONDS);

async function replace(work: Work, earlier: AlertRow | undefined, status: AlertStatus) {
  if (!earlier) return;
  await work.db
    .updateTable('safety_alerts')
    .set({ is_latest: false, remind_at: null })
    .where('id', '=', earlier.id)
    .execute();
  if (earlier.status !== status) {
    await withdrawNotices(work, await contactsOf(work, earlier.user_id), 'superseded');
  }
}

async function reopen(work: Work, call: AlertRow, allClear: AlertRow | undefined) {
  await replace(work, allClear, call.status);
  await work.db
    .updateTable('safety_alerts')
    .set({ is_latest: true, remind_at: reminderTimeOf(call) })
    .where('id', '=', call.id)
    .execute();
  // Whoever was on their way has since been told to stand down.
  await work.db
    .updateTable('alert_recipients')
    .set({ answer: null })
    .where('alert_id', '=', call.id)
    .where('answer', '=', 'on_it')
    .execute();
}

/**
 * Makes this the sender's latest status, and tells nobody. The minute rule's refusal is returned,
 * for the caller to throw after the commit, since it may have reopened a call for help.
 */
export async function recordAlert(
  work: Work,
  userId: string,
  given: NewAlert,
): Promise<Refusal | { alert: AlertRow; isNew: boolean }> {
  const { id = randomUUID(), status, note, lat, lng } = given;
  const contentHash = sha256(JSON.stringify([status, note ?? '', lat, lng]));
  const sender = await lockSender(work, userId);

  const first = await findAlert(work, id);
  if (first) {
    if (first.user_id !== userId) throw new Refusal(commonErrors.not_found);
    if (first.content_hash !== contentHash) throw new Refusal(commonErrors.id_reused);
    return { alert: first, isNew: false };
  }

  const latest = await latestAlertOf(work, userId);
  const recent = await findTooRecent(work, userId, status);
  if (recent) {
    const { alert, seconds } = recent;
    if (status === 'help_needed' && !alert.is_latest) await reopen(work, alert, latest);
    return new Refusal(alertErrors.alert_too_soon, {
      retryAfterSeconds: seconds,
      values: { seconds },
    });
  }

  const fields = {
    user_id: userId,
    status,
    all_clear: status === 'safe' && latest !== undefined && isOpen(work, latest),
    created_at: work.now,
  };
  await spendAlert(work, fields);
  await replace(work, latest, status);
  const place = await locateSender(work, sender, given);
  const alert = await work.db
    .insertInto('safety_alerts')
    .values({
      ...fields,
      id,
      note: note ?? '',
      place: place && JSON.stringify(place),
      content_hash: contentHash,
      remind_at: status === 'help_needed' ? reminderTimeOf(fields) : null,
    })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  refresh(work, 'alerts', [userId]);
  return { alert: found(alert), isNew: true };
}
