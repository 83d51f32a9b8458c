import { accountRoutes } from '@repair/contract/accounts';
import { SIGNED_OUT_CLOSE_CODE } from '@repair/contract/socket';
import { expect, test } from 'vitest';

import { DAY, MINUTE } from '#platform/clock';
import { createClient } from '#testing/client';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { SUPPORT_PHONE } from '#testing/world';

const world = useTestServer();
const PHONE = '+16175550142';

async function askForCode(typed = PHONE) {
  const { phone } = await world.stranger.call(accountRoutes.startSignIn, {
    body: { phone: typed },
  });
  return /\d{6}/.exec((await world.sent(phone)).at(-1).text)[0];
}
const verify = (code, phone = PHONE) =>
  world.stranger.outcome(accountRoutes.verifySignIn, { body: { phone, code } });
const otherThan = (code) => (code === '000000' ? '111111' : '000000');

async function signIn(phone = PHONE) {
  const code = await askForCode(phone);
  const { token, user } = await world.stranger.call(accountRoutes.verifySignIn, {
    body: { phone, code },
  });
  return { ...createClient(world.url, token), user };
}

test('a number is one account however it is typed', async () => {
  const { user } = await signIn();
  expect(user).toMatchObject({ role: 'requester', displayPhone: '+1 617 555 0142' });
  for (const typed of [
    '(617) 555-0142',
    '617.555.0142',
    '1 617 555 0142',
    '001 617 555 0142',
    '\u202a+1 617‑555‑0142\u202c',
    '６１７５５５０１４２',
  ]) {
    expect((await signIn(typed)).user.id).toBe(user.id);
    await world.advance(15 * MINUTE);
  }
});

test('what is not a textable number is refused by name', async () => {
  const start = (phone) => world.stranger.outcome(accountRoutes.startSignIn, { body: { phone } });
  expect(await start('555-0142')).toBe('400 phone_invalid');
  expect(await start('+1 900 234 5678')).toBe('400 phone_cannot_receive_texts');
  expect(await start(6175550142)).toBe('400 invalid_input');
  expect(await world.sent()).toEqual([]);
});

test('a code works once, and for ten minutes', async () => {
  const code = await askForCode();
  await world.advance(10 * MINUTE - 1);
  expect((await Promise.all([verify(code), verify(code)])).sort()).toEqual([
    '200',
    '400 code_expired',
  ]);
  const late = await askForCode();
  await world.advance(10 * MINUTE);
  expect(await verify(late)).toBe('400 code_expired');
});

test('five wrong tries lock a number for 15 minutes, even with a new code', async () => {
  const wrong = otherThan(await askForCode());
  const outcomes = await Promise.all(Array.from({ length: 8 }, () => verify(wrong)));
  expect(outcomes.filter((outcome) => outcome === '400 code_wrong')).toHaveLength(5);
  const refused = await world.stranger.attempt(accountRoutes.verifySignIn, {
    body: { phone: PHONE, code: await askForCode() },
  });
  expect([refused.status, refused.headers['retry-after']]).toEqual([429, '900']);
  await world.advance(15 * MINUTE);
  expect(await verify(await askForCode())).toBe('200');
});

test('codes are limited for each number and each client address', async () => {
  const start = (phone) => world.stranger.outcome(accountRoutes.startSignIn, { body: { phone } });
  for (let sent = 0; sent < 5; sent++) await start(PHONE);
  expect(await start(PHONE)).toBe('429 too_many_codes');
  for (let sent = 5; sent < 60; sent++) expect(await start(world.newPhone())).toBe('200');
  expect(await start(world.newPhone())).toBe('429 too_many_codes');
});

test('a token is stored hashed, and lasts as long as it is used', async () => {
  const client = await signIn();
  expect(JSON.stringify(await world.db.selectFrom('sessions').selectAll().execute())).not.toContain(
    client.token,
  );
  for (let round = 0; round < 3; round++) {
    await world.advance(700 * DAY);
    expect(await client.outcome(accountRoutes.me)).toBe('200');
  }
  await world.advance(731 * DAY);
  expect(await client.outcome(accountRoutes.me)).toBe('401 signed_out');
});

test('signing out ends the token, its socket and its device', async () => {
  const [phone, tablet, laptop] = [await signIn(), await signIn(), await signIn()];
  const socket = await openSocket(phone);
  await phone.call(accountRoutes.registerDevice, { body: { pushToken: 'a', platform: 'ios' } });
  await phone.call(accountRoutes.signOut);
  expect(await socket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
  expect(await world.db.selectFrom('devices').selectAll().execute()).toEqual([]);
  await tablet.call(accountRoutes.signOutOthers);
  const outcomes = await Promise.all(
    [phone, tablet, laptop].map((client) => client.outcome(accountRoutes.me)),
  );
  expect(outcomes).toEqual(['401 signed_out', '200', '401 signed_out']);
});

test('a push token belongs to the latest sign-in that set it', async () => {
  const [first, second] = [await signIn(), await signIn(world.newPhone())];
  for (const client of [first, second]) {
    await client.call(accountRoutes.registerDevice, {
      body: { pushToken: 'shared', platform: 'android' },
    });
  }
  await first.call(accountRoutes.signOut);
  expect(await world.db.selectFrom('devices').select('user_id').execute()).toEqual([
    { user_id: second.user.id },
  ]);
});

test('exactly the listed numbers are support agents', async () => {
  const [agent, other] = [await signIn(SUPPORT_PHONE), await signIn()];
  expect(agent.user.role).toBe('support');
  await (await world.startAnother({ env: { SUPPORT_PHONES: '(617) 555-0142' } })).close();
  expect((await agent.call(accountRoutes.me)).role).toBe('requester');
  expect((await other.call(accountRoutes.me)).role).toBe('support');
});
