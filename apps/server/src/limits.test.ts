import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Readable } from 'node:stream';

import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import { chatRoutes } from '@repair/contract/chat';
import { MAX_UPLOAD_BYTES } from '@repair/contract/fields';
import { householdRoutes } from '@repair/contract/household';
import { mediaRoutes } from '@repair/contract/media';
import { requestRoutes } from '@repair/contract/requests';
import { request } from 'undici';
import { expect, test, vi } from 'vitest';

import { WRITES_PER_MINUTE } from '#platform/call-limit';
import { DAY } from '#platform/clock';
import { UPLOADS_AT_ONCE } from '#platform/http/account-limits';
import { DAILY_TEXTS } from '#platform/text-cap';
import { transact } from '#platform/work';
import { addContact, sendAlert } from '#testing/alerts';
import { startDemoServer } from '#testing/demo-process';
import { jpeg } from '#testing/photos';
import { beginUpload, formPart, MULTIPART } from '#testing/raw-upload';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { HOME } from '#testing/world';

const MEGABYTE = 1024 * 1024;
const BURST = 30;

vi.setConfig({ testTimeout: 400_000 });

const world = useTestServer();
const atOnce = (length, act) => Promise.all(Array.from({ length }, (_, index) => act(index)));
const supportThreadOf = async (person) => (await person.call(chatRoutes.threads)).items[0];

test('a burst of 30 calls goes through, and a repeated id is never counted', async () => {
  const ada = await world.person();
  const [thread, file] = [await supportThreadOf(ada), await jpeg()];
  await addContact(ada, 'Mum', world.newPhone());
  const submit = (id) =>
    ada.call(requestRoutes.submit, { body: { id, category: 'fire', ...HOME } });
  const upload = (id) => ada.call(mediaRoutes.upload, { query: { id, threadId: thread.id }, file });
  const say = (id) => ada.call(chatRoutes.send, { params: thread, body: { id, body: 'Hello' } });
  for (const call of [submit, upload, say]) {
    const ids = await atOnce(BURST, () => randomUUID());
    for (let round = 0; round < 3; round++) await Promise.all(ids.map((id) => call(id)));
  }
  await atOnce(BURST, () =>
    ada.call(householdRoutes.save, { body: { address: '1 Main St', ...HOME } }),
  );
  const alert = { id: randomUUID() };
  for (let round = 0; round < 4; round++)
    await atOnce(BURST, () => sendAlert(ada, 'help_needed', alert));
  expect((await ada.call(requestRoutes.list)).items).toHaveLength(BURST);
  expect((await ada.call(alertRoutes.list)).items).toHaveLength(1);
});

test('an account that has spent its requests holds up no neighbour, nor its own call for help', async () => {
  const [ada, neighbour] = [await world.person(), await world.person()];
  const input = { body: { category: 'fire', ...HOME } };
  const answers = await atOnce(70, () => ada.attempt(requestRoutes.submit, input));
  const refused = answers.filter(({ status }) => status === 429);
  expect(refused.map(({ headers }) => headers['retry-after'])).toEqual(Array(10).fill('600'));
  expect(await neighbour.outcome(requestRoutes.submit, input)).toBe('200');
  await addContact(ada, 'Mum', world.newPhone());
  expect((await sendAlert(ada, 'help_needed')).deliveries).toHaveLength(1);
});

test('a loop on one route is stopped for a minute, for that account and route alone', async () => {
  const [ada, neighbour] = [await world.person(), await world.person()];
  const spoilt = { body: { displayName: 7 } };
  await atOnce(100, async () => {
    for (let made = 0; made < WRITES_PER_MINUTE / 100; made++)
      await ada.attempt(accountRoutes.updateMe, spoilt);
  });
  const { status, headers, body } = await ada.attempt(accountRoutes.updateMe, { body: {} });
  expect([status, headers['retry-after']]).toEqual([429, '60']);
  expect(body.error.message).toBe('Too many tries. Wait a minute, then try again.');
  expect(await neighbour.outcome(accountRoutes.updateMe, { body: {} })).toBe('200');
  expect((await world.submit(ada)).status).toBe('unmatched');
  await world.advance(60);
  expect(await ada.outcome(accountRoutes.updateMe, { body: {} })).toBe('200');
});

test("a loop of frames is stopped too, however many of the account's sockets share it", async () => {
  const ada = await world.person();
  const errors = await atOnce(50, async () => {
    const socket = await openSocket(ada);
    for (let sent = 0; sent <= WRITES_PER_MINUTE / 50; sent++)
      socket.send({ type: 'notice.ack', id: ada.id });
    return (await socket.all('error')).map(({ code }) => code);
  });
  expect(errors.flat()).toEqual(Array(50).fill('rate_limited'));
});

test('status texts to a number stop for the day, while alerts and codes still reach it', async () => {
  const [ada, ben] = [await world.person({ smsOptIn: true }), await world.person()];
  const notice = {
    phone: ada.phone,
    message: 'dispatch:notices.cancelled',
    params: { category: 'fire' },
  };
  await transact(world.context, async (work) =>
    atOnce(DAILY_TEXTS.normal, () => work.notify(notice)),
  );
  await world.submit(ada);
  expect(await world.sent(ada.phone)).toHaveLength(DAILY_TEXTS.normal);
  expect(await world.sent(ada.id)).toHaveLength(1);

  await addContact(ben, 'Ada', ada.phone);
  await sendAlert(ben, 'help_needed');
  await world.stranger.call(accountRoutes.startSignIn, { body: { phone: ada.phone } });
  expect(await world.sent(ada.phone)).toHaveLength(DAILY_TEXTS.normal + 2);

  await world.advance(DAY);
  const before = (await world.sent(ada.phone)).length;
  await world.submit(ada);
  expect(await world.sent(ada.phone)).toHaveLength(before + 1);
});

test('an IPv6 subscriber cannot get more codes by changing address', async () => {
  await world.restart({ env: { TRUST_PROXY: 'loopback' } });
  const startFrom = (address) =>
    world.stranger.outcome(accountRoutes.startSignIn, {
      body: { phone: world.newPhone() },
      headers: { 'x-forwarded-for': address },
    });
  await atOnce(60, (index) => startFrom(`2001:db8:0:1::${index}`));
  expect(await startFrom('2001:db8:0:1:ffff::1')).toBe('429 too_many_codes');
  expect(await startFrom('2001:db8:0:2::1')).toBe('200');
});

test("an account's uploads wait their turn, and hold up nobody else's", async () => {
  const [ada, ben] = [await world.person(), await world.person()];
  const [file, thread] = [await jpeg(), await supportThreadOf(ada)];
  const begin = () => beginUpload(ada, `/media?threadId=${thread.id}`, file.content);
  const slow = await atOnce(UPLOADS_AT_ONCE, begin);
  await ada.call(accountRoutes.me);
  const next = await begin();
  next.finish();
  await ben.call(mediaRoutes.upload, {
    query: { threadId: (await supportThreadOf(ben)).id },
    file,
  });
  expect(await Promise.race([next.status, 'waiting'])).toBe('waiting');
  for (const upload of slow) upload.cut();
  expect(await next.status).toBe(200);
});

test.runIf(process.platform === 'linux')(
  'gigabytes of input are refused within a small memory',
  async () => {
    const server = await startDemoServer({ env: { NODE_OPTIONS: '--max-old-space-size=200' } });
    try {
      const ada = await server.person();
      const upload = `/media?threadId=${(await supportThreadOf(ada)).id}`;
      const peakMegabytes = () =>
        /VmHWM:\s*(\d+)/.exec(readFileSync(`/proc/${server.pid}/status`, 'utf8'))[1] / 1024;
      const before = peakMegabytes();
      const filler = Buffer.alloc(MEGABYTE, ' ');
      let poured = 0;
      function* gigabyte(start) {
        yield start;
        for (let count = 0; count < 1024; count++, poured++) yield filler;
      }
      // The server may close the line before its answer has been read.
      const pour = (path, headers, start) =>
        request(server.url + path, {
          method: 'POST',
          headers: { authorization: `Bearer ${ada.token}`, ...headers },
          body: Readable.from(gigabyte(start), { objectMode: false }),
        }).then(
          ({ statusCode, body }) => body.on('error', () => undefined).destroy() && statusCode,
          () => 413,
        );

      const statuses = await atOnce(BURST, (index) =>
        index % 2
          ? pour('/requests', { 'content-type': 'application/json' }, '[')
          : pour(upload, MULTIPART, formPart('name="file"; filename="a"', '')),
      );
      expect(new Set(statuses)).toEqual(new Set([413]));
      expect(poured).toBeLessThan((BURST * 4 * MAX_UPLOAD_BYTES) / MEGABYTE);
      expect(peakMegabytes() - before).toBeLessThan(250);
      expect((await server.submit(ada)).status).toBe('unmatched');
    } finally {
      await server.stop();
    }
  },
);
