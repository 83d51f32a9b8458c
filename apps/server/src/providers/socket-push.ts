import type { Notice } from '@repair/contract/socket';

import type { Bus } from '#platform/realtime/bus';

import type { Notifier, SendResult } from './notifier';

const ACKNOWLEDGE_WITHIN_MS = 5000;
// One person's pushes go in turn, so a full wait for each would hold up the texts that follow them.
const WAIT_AFTER_MISS_MS = 500;

type SendPush = Notifier['sendPush'];

export const showOverSocket = (bus: Bus, to: string, { id, title, body, link, channel }: Notice) =>
  bus.publish('frame', { to, frame: { type: 'notice', id, title, body, link, channel } });

/** For an operator with no push service: a push counts as sent only once an open app has it. */
export function createSocketPush(bus: Bus): SendPush {
  const waiting = new Map<string, () => void>();
  const justMissed = new Set<string>();
  bus.subscribe('notice_seen', ({ id, userId }) => {
    justMissed.delete(userId);
    waiting.get(`${userId} ${id}`)?.();
  });

  return async (userId, title, body, details) => {
    const key = `${userId} ${details.id}`;
    const wait = justMissed.delete(userId) ? WAIT_AFTER_MISS_MS : ACKNOWLEDGE_WITHIN_MS;
    let timer: NodeJS.Timeout | undefined;
    const result = await new Promise<SendResult>((resolve) => {
      timer = setTimeout(resolve, wait, 'failed');
      waiting.set(key, () => resolve('sent'));
      showOverSocket(bus, userId, { ...details, title, body });
    });
    clearTimeout(timer);
    waiting.delete(key);
    if (result === 'failed') {
      justMissed.add(userId);
      setTimeout(() => justMissed.delete(userId), WAIT_AFTER_MISS_MS).unref();
    }
    return result;
  };
}

/** No push service reaches a browser, so those are told over the socket too. */
export const withBrowsers =
  (pushService: SendPush, socketPush: SendPush): SendPush =>
  async (userId, title, body, details) => {
    const usesBrowser = details.devices.some(({ platform }) => platform === 'web');
    const inBrowser = usesBrowser ? socketPush(userId, title, body, details) : 'failed';
    const result = await pushService(userId, title, body, details);
    return result === 'failed' ? inBrowser : result;
  };
