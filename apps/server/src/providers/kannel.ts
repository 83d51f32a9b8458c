import { SegmentedMessage } from 'sms-segments-calculator';

import type { Notifier } from './notifier';

const ANSWER_WITHIN_MS = 8000;
// Unless told to use UCS-2, Kannel turns what GSM's alphabet lacks into question marks.
const CODINGS = { 'GSM-7': '0', 'UCS-2': '2' };

/** `url` is the gateway's `sendsms` address, with its user name and password in the query. */
export const createKannelSms =
  (url: string): Notifier['sendSms'] =>
  async (phone, text) => {
    const request = new URL(url);
    const coding = CODINGS[new SegmentedMessage(text).encodingName];
    for (const [name, value] of Object.entries({ to: phone, text, charset: 'UTF-8', coding })) {
      request.searchParams.set(name, value);
    }
    const response = await fetch(request, { signal: AbortSignal.timeout(ANSWER_WITHIN_MS) });
    const reply = await response.text();
    if (response.status >= 500) throw new Error(`The SMS gateway answered ${response.status}`);
    if (!response.ok) return 'failed';
    if (/Accepted for delivery|^Sent\./.test(reply)) return 'sent';
    return /Queued for later/.test(reply) ? 'queued' : 'failed';
  };
