import type { Bus } from '#platform/realtime/bus';

import type { Notifier } from './notifier';
import { showOverSocket } from './socket-push';

const MAX_RECORDS = 50_000;

export interface SentRecord {
  channel: 'push' | 'sms';
  to: string;
  text: string;
}

interface LocalNotifier extends Notifier {
  /** Oldest first. */
  records: SentRecord[];
}

/** Sends nothing outside: it records each call, and shows pushes in any open app. */
export function createLocalNotifier(bus: Bus): LocalNotifier {
  const records: SentRecord[] = [];
  function record(entry: SentRecord) {
    if (records.push(entry) > MAX_RECORDS) records.splice(0, MAX_RECORDS / 10);
    return 'sent' as const;
  }
  return {
    records,
    async sendPush(userId, title, body, details) {
      showOverSocket(bus, userId, { ...details, title, body });
      return record({ channel: 'push', to: userId, text: `${title}\n${body}` });
    },
    sendSms: async (phone, text) => record({ channel: 'sms', to: phone, text }),
  };
}
