import { DEFAULT_LANGUAGE } from '@repair/contract/languages';

import type { SendResult } from '#providers/notifier';

import { addSeconds } from '../clock';
import type { Context } from '../context';
import { hasRoomForText } from '../text-cap';
import { translate } from '../texts';
import { withinTime } from '../time-limit';
import type { Claimed } from './claim';
import { forSms } from './sms-alphabet';

const SEND_TIMEOUT_MS = 10_000;
const RETRY_AFTER_SECONDS = [1, 3, 10, 30, 60, 120, 300];

export interface Attempt {
  row: Claimed;
  state: SendResult;
  /** `expired`, `push_off`, `text_limit`, `refused`, `unreachable`, or what `dropWaiting` was given. */
  reason?: string;
  retryAt?: Date;
}

function send({ providers: { notifier }, settings }: Context, row: Claimed) {
  const language = row.language ?? row.account_language ?? DEFAULT_LANGUAGE;
  const values = { emergency: settings.emergencyNumber, country: settings.country, ...row.params };
  const text = (...parts: string[]) =>
    translate(
      language,
      parts.map((part) => `${row.message}.${part}`),
      values,
    );
  if (row.channel === 'sms') return notifier.sendSms(row.recipient, forSms(text('sms', 'body')));
  return notifier.sendPush(row.recipient, text('title'), text('body'), {
    id: row.notice_id,
    devices: row.devices,
    link: row.link,
    channel: row.notice_channel,
    expiresAt: row.expires_at,
  });
}

/** `hasFallback` says that a text follows a failure, so trying again would only lose time. */
export async function deliver(
  context: Context,
  row: Claimed,
  hasFallback: boolean,
): Promise<Attempt> {
  if (row.expires_at && row.expires_at <= context.clock.now())
    return { row, state: 'failed', reason: row.reason ?? 'expired' };
  if (row.channel === 'push' && !row.push_opt_in)
    return { row, state: 'failed', reason: 'push_off' };
  if (row.channel === 'sms' && row.attempts === 1 && !(await hasRoomForText(context, row)))
    return { row, state: 'failed', reason: 'text_limit' };
  try {
    const state = await withinTime(SEND_TIMEOUT_MS, send(context, row));
    if (state === 'sent' || state === 'queued') return { row, state };
    // A wrong gateway password would otherwise go unnoticed.
    if (row.channel === 'sms') context.log.warn({ message: row.message }, 'text refused');
    return { row, state: 'failed', reason: 'refused' };
  } catch (err) {
    context.log.warn({ err, channel: row.channel }, 'notifier unreachable');
    const wait = hasFallback ? undefined : RETRY_AFTER_SECONDS[row.attempts - 1];
    return wait === undefined
      ? { row, state: 'failed', reason: 'unreachable' }
      : { row, state: 'queued', retryAt: addSeconds(context.clock.now(), wait) };
  }
}
