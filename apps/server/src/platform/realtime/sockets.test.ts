import { once } from 'node:events';

import { chatRoutes } from '@repair/contract/chat';
import { MAX_FRAME_BYTES, SIGNED_OUT_CLOSE_CODE } from '@repair/contract/socket';
import { afterEach, expect, test, vi } from 'vitest';

import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';

import { MAX_SOCKETS_PER_ACCOUNT } from './connections';
import { PING_EVERY_MS, SIGN_IN_WITHIN_MS } from './sockets';

const CUT_OFF = 1006;
const TOO_BIG = 1009;

const world = useTestServer();
afterEach(() => vi.useRealTimers());

const holdTimers = () =>
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'] });

test('a socket that does not sign in is dropped, and one that does is kept', async () => {
  const ada = await world.person();
  holdTimers();
  const silent = await openSocket(world.stranger);
  const signedIn = await openSocket(ada);
  vi.advanceTimersByTime(SIGN_IN_WITHIN_MS);
  expect(await silent.closed).toBe(CUT_OFF);
  expect(await signedIn.all('ready')).toHaveLength(1);
});

test('a wrong token, or any other frame first, closes the socket as signed out', async () => {
  for (const frame of [{ type: 'auth', token: 'wrong' }, { type: 'ping' }]) {
    const socket = await openSocket(world.stranger);
    socket.send(frame);
    expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  }
});

test('a client that only listens stays connected, and one that answers no ping is dropped', async () => {
  const ada = await world.person();
  holdTimers();
  const [listening, deaf] = [await openSocket(ada), await openSocket(ada)];
  deaf.socket.pause();
  for (let turn = 0; turn < 3; turn++) {
    vi.advanceTimersByTime(PING_EVERY_MS);
    await once(listening.socket, 'ping');
    await listening.all('pong');
  }
  deaf.socket.resume();
  expect(await deaf.closed).toBe(CUT_OFF);
});

test('a socket that does not read is dropped before its frames pile up', async () => {
  const ada = await world.person();
  const stuck = await openSocket(ada);
  stuck.socket.pause();
  const frame = { type: 'refresh', topic: 'x'.repeat(64 * 1024) };
  const sent = 1000;
  for (let count = 0; count < sent; count++)
    world.context.bus.publish('frame', { to: ada.id, frame });
  stuck.socket.resume();
  expect(await stuck.closed).toBe(CUT_OFF);
  expect(stuck.frames.length).toBeLessThan(sent / 2);
});

test('an oversize frame closes its socket and no other', async () => {
  const ada = await world.person();
  const [greedy, other] = [await openSocket(ada), await openSocket(ada)];
  greedy.send('x'.repeat(MAX_FRAME_BYTES + 1));
  expect(await greedy.closed).toBe(TOO_BIG);
  expect(await other.all('error')).toEqual([]);
});

test('a burst of frames is handled whole and in order', async () => {
  const ada = await world.person();
  const socket = await openSocket(ada);
  const [{ id: threadId }] = (await ada.call(chatRoutes.threads)).items;
  const bodies = Array.from({ length: 60 }, (_, index) => `${'word '.repeat(390)}${index}`);
  for (const body of bodies) socket.send({ type: 'message.send', threadId, body });
  expect((await socket.all('message.new')).map(({ message }) => message.body)).toEqual(bodies);
});

test("an account's oldest socket gives way when it has too many", async () => {
  const ada = await world.person();
  const sockets = [];
  while (sockets.length <= MAX_SOCKETS_PER_ACCOUNT) sockets.push(await openSocket(ada));
  expect(await sockets[0].closed).toBe(CUT_OFF);
  expect(await sockets[1].all('error')).toEqual([]);
});
