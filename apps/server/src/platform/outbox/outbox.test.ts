import { beforeEach, expect, test } from 'vitest';

import { addSeconds, DAY, HOUR } from '#platform/clock';
import { transact } from '#platform/work';
import { hang, unreachable, withScriptedNotifier } from '#testing/scripted-notifier';
import { START_TIME, useTestServer } from '#testing/test-server';

import { dropWaiting } from './queue';

const world = useTestServer();
const PHONE = '+16175550142';
let notifier;
beforeEach(async () => void (notifier = await withScriptedNotifier(world)));

const saying = (text, fields = { phone: PHONE }) => ({
  message: 'alerts:notices.alert',
  params: { headline: 'Title', text },
  ...fields,
});
const queue = (...notices) =>
  transact(world.context, async (work) => notices.forEach((notice) => work.notify(notice)));
const outcomes = async () => {
  await world.sent();
  const rows = await world.db.selectFrom('outbox').selectAll().orderBy('id').execute();
  return rows.map(({ channel, state, reason }) => [channel, state, reason].join(' ').trim());
};

test('a notice of a transaction that rolls back is never sent', async () => {
  const failing = transact(world.context, async (work) => {
    work.notify(saying('never'));
    throw new Error('undone');
  });
  await expect(failing).rejects.toThrow('undone');
  expect(await outcomes()).toEqual([]);
});

test("one recipient's order holds through retries, and holds up nobody else", async () => {
  notifier.sms = ({ to }) => (to === PHONE ? unreachable() : 'sent');
  await queue(saying('1'), saying('2'), saying('3'), saying('4', { phone: '+16175550143' }));
  expect(await outcomes()).toEqual(['sms queued', 'sms queued', 'sms queued', 'sms sent']);
  notifier.sms = () => 'sent';
  await world.advance(1);
  expect(notifier.textsTo(PHONE)).toEqual(['1', '1', '2', '3']);
});

test('retries back off and end, and an expired notice is dropped', async () => {
  notifier.sms = unreachable;
  const expiring = { phone: '+16175550143', expiresAt: addSeconds(START_TIME, 60) };
  await queue(saying('keeps'), saying('expires', expiring));
  await world.sent();
  await world.advance(0.5);
  expect(notifier.calls).toHaveLength(2);
  for (let turn = 0; turn < 9; turn++) await world.advance(HOUR);
  expect(await outcomes()).toEqual(['sms failed unreachable', 'sms failed expired']);
  expect(notifier.textsTo(PHONE)).toHaveLength(8);
  expect(notifier.textsTo(expiring.phone)).toHaveLength(1);
});

test.each([
  [undefined, true, 'failed', ['push failed refused']],
  ['opted_in', false, 'failed', ['push failed refused']],
  ['opted_in', true, 'sent', ['push sent', 'sms sent']],
  ['fallback', true, 'sent', ['push sent']],
  ['fallback', false, 'failed', ['push failed refused', 'sms sent']],
  ['either', true, 'failed', ['push failed refused', 'sms sent']],
  ['always', false, 'sent', ['push sent', 'sms sent']],
])('sms: %s, opted in: %s, push %s', async (sms, smsOptIn, result, expected) => {
  notifier.push = () => result;
  await queue(saying('hello', { userId: (await world.person({ smsOptIn })).id, sms }));
  expect(await outcomes()).toEqual(expected);
});

test('a hung gateway holds up no push, and a backlog no urgent text', async () => {
  const { id } = await world.person();
  const [gateway, push, urgent] = [hang(), hang(), hang()];
  notifier.sms = ({ text }) => (text === 'urgent' ? urgent : gateway).answer();
  notifier.push = push.answer;
  await queue(...Array.from({ length: 100 }, () => saying('status', { phone: world.newPhone() })));
  await gateway.reached;
  await queue(
    saying('urgent', { phone: PHONE, priority: 'urgent' }),
    saying('push', { userId: id }),
  );
  await Promise.all([push.reached, urgent.reached]);
  expect(notifier.calls.length).toBeLessThan(50);
  for (const held of [gateway, push, urgent]) held.release();
  expect(new Set(await outcomes())).toEqual(new Set(['sms sent', 'push sent']));
  expect(notifier.calls).toHaveLength(102);
});

test('a delayed notice waits, lets later ones pass, and can be dropped', async () => {
  const later = { phone: PHONE, notBefore: addSeconds(START_TIME, 60) };
  await queue(saying('late', later), saying('read', { ...later, topic: 'test:1' }), saying('now'));
  await world.advance(59);
  expect(notifier.textsTo(PHONE)).toEqual(['now']);
  await transact(world.context, (work) => dropWaiting(work, ['test:1'], 'read'));
  await world.advance(1);
  expect(await outcomes()).toEqual(['sms sent', 'sms failed read', 'sms sent']);
});

test('a settled notice is forgotten after a day', async () => {
  await queue(saying('private'));
  expect(await outcomes()).toEqual(['sms sent']);
  await world.advance(DAY + 1);
  expect(await outcomes()).toEqual([]);
});
