import { sql } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { createBatcher } from '../batcher';
import type { Database } from '../database/tables';
import { randomToken } from '../signatures';
import { type Bus, type BusEvents, createLocalBus } from './bus';

const CHANNEL = 'repair_dispatch';
// NOTIFY takes under 8,000 bytes. The parts of one statement arrive together and in order.
const PART = /.{1,7800}/g;
const RECONNECT_MS = 500;

type Envelope = [name: keyof BusEvents, event: BusEvents[keyof BusEvents]];

/** Delivers to this process at once, and to the others by LISTEN and NOTIFY. */
export async function openPostgresBus(url: string, db: Database, log: Logger): Promise<Bus> {
  const local = createLocalBus();
  const origin = randomToken(6);
  let listener: pg.Client;
  let reconnect: NodeJS.Timeout | undefined;
  let closed = false;
  let received = '';
  let lastSend: Promise<unknown> = Promise.resolve();

  const send = createBatcher<Envelope, never>(async (envelopes) => {
    const parts = Buffer.from(JSON.stringify(envelopes)).toString('base64').match(PART) ?? [];
    const payloads = parts.map((part, index) => `${origin} ${parts.length - index - 1} ${part}`);
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(
      db,
    );
    return [];
  });

  function receive({ payload = '' }: pg.Notification) {
    const [sender, partsLeft, part] = payload.split(' ');
    if (sender === origin) return;
    received += part;
    if (partsLeft !== '0') return;
    const envelopes = JSON.parse(Buffer.from(received, 'base64').toString()) as Envelope[];
    received = '';
    for (const [name, event] of envelopes) local.publish(name, event);
  }

  async function listen() {
    received = '';
    listener = new pg.Client({ connectionString: url, keepAlive: true });
    listener.on('notification', receive);
    listener.on('error', (err) => log.warn({ err }, 'bus connection lost'));
    listener.on('end', () => {
      if (!closed) reconnect = setTimeout(listenAgain, RECONNECT_MS);
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  }

  const listenAgain = () =>
    listen().then(
      () => local.publish('gap', null),
      () => listener.end(),
    );

  await listen();
  return {
    subscribe: local.subscribe,
    publish(name, event) {
      local.publish(name, event);
      lastSend = send([name, event]).catch((err: unknown) => log.warn({ err }, 'bus event lost'));
    },
    async close() {
      closed = true;
      clearTimeout(reconnect);
      await lastSend;
      await listener.end();
      await local.close();
    },
  };
}
