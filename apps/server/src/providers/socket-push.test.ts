import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createLocalBus } from '#platform/realtime/bus';
import { family, readAlert, sendAlert } from '#testing/alerts';
import { scriptedNotifier } from '#testing/scripted-notifier';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';

import { createSocketPush } from './socket-push';

describe('the wait', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  function setUp() {
    const bus = createLocalBus();
    const sendPush = createSocketPush(bus);
    const outcomes = {};
    return {
      outcomes,
      push: (id) => void sendPush('ada', 'Title', 'Body', { id }).then((to) => (outcomes[id] = to)),
      acknowledge: (id, userId = 'ada') => bus.publish('notice_seen', { id, userId }),
    };
  }

  test("is 5 s, and only the recipient's acknowledgement of that notice ends it", async () => {
    const { outcomes, push, acknowledge } = setUp();
    push('seen');
    push('missed');
    await vi.advanceTimersByTimeAsync(4999);
    acknowledge('seen');
    acknowledge('missed', 'ben');
    await vi.advanceTimersByTimeAsync(1);
    expect(outcomes).toEqual({ seen: 'sent', missed: 'failed' });
  });

  test('is short straight after a miss, and whole again later', async () => {
    const { outcomes, push, acknowledge } = setUp();
    push('first');
    await vi.advanceTimersByTimeAsync(5000);
    push('behind');
    await vi.advanceTimersByTimeAsync(1000);
    expect(outcomes).toEqual({ first: 'failed', behind: 'failed' });
    push('later');
    await vi.advanceTimersByTimeAsync(4999);
    acknowledge('later');
    await vi.advanceTimersByTimeAsync(0);
    expect(outcomes.later).toBe('sent');
  });
});

describe('through the socket', () => {
  const world = useTestServer();

  test("an alert that the contact's app acknowledges is sent, and needs no text", async () => {
    const notifier = scriptedNotifier();
    await world.restart({ providers: { notifier } });
    const { ada, ben } = await family(world);
    await world.advance(1);
    const textsBefore = notifier.textsTo(ben.phone);
    notifier.sendPush = createSocketPush(world.context.bus);
    const app = await openSocket(ben);

    const alert = await sendAlert(ada, 'safe');
    const { id, link } = await app.next('notice');
    app.send({ type: 'notice.ack', id });
    await world.advance(1);
    expect(link).toBe(`/alerts/received/${alert.id}`);
    const { deliveries } = await readAlert(ada, alert);
    expect(deliveries).toContainEqual(expect.objectContaining({ channel: 'push', state: 'sent' }));
    expect(notifier.textsTo(ben.phone)).toEqual(textsBefore);
  });
});
