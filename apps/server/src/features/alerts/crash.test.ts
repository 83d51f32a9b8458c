import { fork } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import { alertRoutes } from '@repair/contract/alerts';
import { expect, onTestFinished, test } from 'vitest';

import { addSeconds, MINUTE } from '#platform/clock';
import { addContact, personWithApp, readAlert, sendAlert } from '#testing/alerts';
import { createClient } from '#testing/client';
import { QUICK_START, scratchDir } from '#testing/demo-process';
import { createScratchDatabase, POSTGRES_URL } from '#testing/postgres';
import { START_TIME } from '#testing/test-server';
import { createWorld } from '#testing/world';

const FLAKY_SERVER = new URL('../../../testing/flaky-server.ts', import.meta.url);
/** Each life of the server ends in this call to the Notifier. */
const DEATHS = [18, 23, 9];
const SENDERS = 9;
const CONTACTS = 10;

async function prepareServer() {
  const directory = scratchDir();
  const database = POSTGRES_URL ? await createScratchDatabase() : undefined;
  const callLog = path.join(directory, 'calls');
  let child, exited;
  let lives = 0;
  onTestFinished(async () => {
    child?.kill('SIGKILL');
    await exited;
    await database?.drop();
    rmSync(directory, { recursive: true });
  });

  async function start(dieAt?) {
    const env = {
      PORT: '0',
      DATA_DIR: path.join(directory, 'data'),
      DATABASE_URL: database?.url,
      CALL_LOG: callLog,
      DIE_AT: dieAt,
      SEED: `${lives}`,
      NOW: addSeconds(START_TIME, lives++ * MINUTE).toISOString(),
    };
    child = fork(FLAKY_SERVER, { env, execArgv: [...QUICK_START, '--import', 'tsx'] });
    exited = once(child, 'exit');
    const [url] = await Promise.race([once(child, 'message'), exited]);
    return { ...createWorld(url), exited };
  }
  const calls = () =>
    readFileSync(callLog, 'utf8')
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line));
  return { start, calls };
}

/** Senders who share their contacts, half of whom have the app. */
async function createSenders(world) {
  const addresses = new Map();
  const people = [];
  for (let index = 0; index < CONTACTS; index++)
    people.push(index % 2 ? await personWithApp(world) : { phone: world.newPhone() });
  const senders = [];
  for (let index = 0; index < SENDERS; index++) {
    const sender = await world.person({ displayName: `Sender ${index}` });
    for (const { id, phone } of people)
      addresses.set((await addContact(sender, 'Contact', phone)).id, { push: id, sms: phone });
    senders.push(sender);
  }
  return { senders, addresses };
}

test('through kills and a flaky Notifier, every delivery ends as the Notifier last said', async () => {
  const server = await prepareServer();
  const acknowledged = new Set();
  let world, cast;
  const as = (sender) => createClient(world.url, sender.token);
  const sendFrom = async (sender) => {
    await sendAlert(as(sender), 'safe');
    acknowledged.add(sender);
  };

  for (const [life, dieAt] of DEATHS.entries()) {
    world = await server.start(dieAt);
    cast ??= await createSenders(world);
    const share = SENDERS / DEATHS.length;
    for (const sender of cast.senders.slice(life * share, (life + 1) * share))
      await sendFrom(sender).catch(() => undefined);
    await world.sent().catch(() => undefined);
    expect(await world.exited).toEqual([null, 'SIGKILL']);
  }
  world = await server.start();
  for (let turn = 0; turn < 40; turn++) await world.advance(5 * MINUTE);

  const calls = server.calls();
  const endings = new Set();
  expect(acknowledged.size).toBeGreaterThan(0);
  for (const sender of cast.senders) {
    const { items } = await as(sender).call(alertRoutes.list);
    const own = calls.filter(({ text }) => text.startsWith(sender.user.displayName));
    // An alert whose reply was lost is either whole, or was told to nobody.
    expect(items).toHaveLength(acknowledged.has(sender) || own.length > 0 ? 1 : 0);
    if (items.length === 0) continue;

    const { deliveries } = await readAlert(as(sender), items[0]);
    expect(new Set(deliveries.map(({ contactId }) => contactId)).size).toBe(CONTACTS);
    let explained = 0;
    for (const { contactId, channel, state } of deliveries) {
      const seen = own.filter(({ to }) => to === cast.addresses.get(contactId)[channel]);
      expect(state).toBe(seen.at(-1).outcome === 'sent' ? 'sent' : 'failed');
      if (channel === 'push') {
        const texted = deliveries.some(
          (other) => other.contactId === contactId && other.channel === 'sms',
        );
        expect(texted).toBe(state === 'failed');
      }
      explained += seen.length;
      endings.add(`${channel} ${state}`);
    }
    expect(explained).toBe(own.length);
  }
  expect(endings.size).toBe(4);
}, 300_000);
