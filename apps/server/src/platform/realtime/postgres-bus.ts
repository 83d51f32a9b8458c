import { setImmediate as nextTurn, setTimeout as pause } from 'node:timers/promises';

import pg from 'pg';
import type { Logger } from 'pino';

import { randomToken } from '../signatures';
import { type Bus, type BusEvents, createLocalBus } from './bus';

const CHANNEL = 'repair_dispatch';
// NOTIFY takes under 8,000 bytes. The parts of one statement arrive together and in order.
const PART = /.{1,7800}/g;
const NOTIFY = `select pg_notify('${CHANNEL}', payload) from unnest($1::text[]) as payload`;
/** A lone event leaves at once; a crowd shares one statement this often. */
const BATCH_EVERY_MS = 10;
const RETRY_MS = 500;
const GIVE_UP_MS = 10_000;
const MAX_UNSENT = 50_000;

type Envelope = [name: keyof BusEvents, event: BusEvents[keyof BusEvents]];

/** Delivers to this process at once, and to the others by LISTEN and NOTIFY on one connection. */
export async function openPostgresBus(url: string, log: Logger): Promise<Bus> {
  const local = createLocalBus();
  const origin = randomToken(6);
  let client: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;
  let received = '';
  let unsent: Envelope[] = [];
  let sending: Promise<void> | undefined;

  function receive({ payload = '' }: pg.Notification) {
    if (payload.startsWith(origin)) return;
    const [, partsLeft, part] = payload.split(' ');
    received += part;
    if (partsLeft !== '0') return;
    const envelopes = JSON.parse(Buffer.from(received, 'base64').toString()) as Envelope[];
    received = '';
    for (const [name, event] of envelopes) local.publish(name, event);
  }

  async function listen() {
    received = '';
    client = new pg.Client({
      connectionString: url,
      connectionTimeoutMillis: GIVE_UP_MS,
      keepAlive: true,
      keepAliveInitialDelayMillis: GIVE_UP_MS,
    });
    client.on('notification', receive);
    client.on('error', (err) => log.warn({ err }, 'bus connection lost'));
    client.once('end', () => {
      if (!closed) reconnect = setTimeout(listenAgain, RETRY_MS);
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  }

  const listenAgain = () =>
    listen().then(
      () => local.publish('gap', null),
      () => client.end(),
    );

  function notify(envelopes: Envelope[]) {
    const parts = Buffer.from(JSON.stringify(envelopes)).toString('base64').match(PART) ?? [];
    const payloads = parts.map((part, index) => `${origin} ${parts.length - index - 1} ${part}`);
    return client.query({ name: 'notify', text: NOTIFY, values: [payloads] });
  }

  // The others may still be connected, so what could not be sent is kept for them.
  async function sendAll() {
    await nextTurn();
    while (unsent.length > 0) {
      const batch = unsent.splice(0);
      try {
        await notify(batch);
        await pause(BATCH_EVERY_MS);
      } catch {
        if (closed) break;
        unsent = batch.length < MAX_UNSENT ? batch.concat(unsent) : [['gap', null]];
        await pause(RETRY_MS);
      }
    }
    sending = undefined;
  }

  await listen();
  return {
    subscribe: local.subscribe,
    publish(name, event) {
      local.publish(name, event);
      unsent.push([name, event]);
      sending ??= sendAll();
    },
    async close() {
      closed = true;
      clearTimeout(reconnect);
      await sending;
      await client.end();
      await local.close();
    },
  };
}
