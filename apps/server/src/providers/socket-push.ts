import type { Notice } from '@repair/contract/socket';

import type { Bus } from '#platform/realtime/bus';

import type { Notifier, SendResult } from './notifier';

const ACKNOWLEDGE_WITHIN_MS = 5000;

export const showOverSocket = (bus: Bus, to: string, { id, title, body, link, channel }: Notice) =>
  bus.publish('frame', { to, frame: { type: 'notice', id, title, body, link, channel } });

/** For an operator with no push service: a push counts as sent only once an open app has it. */
export function createSocketPush(bus: Bus): Notifier['sendPush'] {
  const waiting = new Map<string, () => void>();
  bus.subscribe('notice_seen', ({ id, userId }) => waiting.get(`${userId} ${id}`)?.());

  return (userId, title, body, details) =>
    new Promise((resolve) => {
      const key = `${userId} ${details.id}`;
      const finish = (result: SendResult) => {
        clearTimeout(timer);
        waiting.delete(key);
        resolve(result);
      };
      const timer = setTimeout(finish, ACKNOWLEDGE_WITHIN_MS, 'failed');
      waiting.set(key, () => finish('sent'));
      showOverSocket(bus, userId, { ...details, title, body });
    });
}
