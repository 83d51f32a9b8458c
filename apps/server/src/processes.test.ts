import { accountRoutes } from '@repair/contract/accounts';
import { chatRoutes } from '@repair/contract/chat';
import { offerRoutes } from '@repair/contract/offers';
import { SIGNED_OUT_CLOSE_CODE } from '@repair/contract/socket';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { openPostgresBus } from '#platform/realtime/postgres-bus';
import { createClient } from '#testing/client';
import { startDemoServer } from '#testing/demo-process';
import { createScratchDatabase, POSTGRES_URL } from '#testing/postgres';
import { openSocket } from '#testing/socket-client';
import { north } from '#testing/world';

const RESTARTING = 1012;
const times = (length, make) => Array.from({ length }, (_, index) => make(index));

function useDatabase() {
  const database = {};
  beforeAll(async () => {
    Object.assign(database, await createScratchDatabase());
    database.client = new pg.Client(database.url);
    await database.client.connect();
  });
  afterAll(async () => {
    await database.client.end();
    await database.drop();
  });
  /** Cuts every other connection to this database, as a restart does. */
  const cut = () =>
    database.client.query(`select pg_terminate_backend(pid, 60000) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`);
  return Object.assign(database, { cut });
}

describe.runIf(POSTGRES_URL)('the bus', () => {
  const database = useDatabase();
  const buses = [];
  afterAll(() => Promise.all(buses.map((bus) => bus.close())));

  async function openBus() {
    const bus = await openPostgresBus(database.url, pino({ level: 'silent' }));
    const heard = [];
    bus.subscribe('frame', ({ frame }) => heard.push(frame.topic));
    buses.push(bus);
    const say = (topic) => bus.publish('frame', { to: 'ada', frame: { type: 'refresh', topic } });
    const hears = (topic) => expect.poll(() => heard, { timeout: 60_000 }).toContain(topic);
    return { ...bus, heard, say, hears };
  }

  test('carries a crowd of events of any size once, in order, in few notifications', async () => {
    const [one, other] = [await openBus(), await openBus()];
    let notifications = 0;
    database.client.on('notification', () => notifications++);
    await database.client.query('listen repair_dispatch');
    const topics = [...times(5000, String), '🌊é\n'.repeat(10_000), 'last'];
    topics.forEach(one.say);
    await other.hears('last');
    await database.client.query('unlisten *');
    expect(other.heard).toEqual(topics);
    expect(one.heard).toEqual(topics);
    expect(notifications).toBeGreaterThan(0);
    expect(notifications).toBeLessThan(topics.length / 40);
  });

  test('sends what it could not while cut off, and warns of what it may have missed', async () => {
    const other = await openBus();
    const { rows } = await database.client.query('select clock_timestamp()::text as since');
    const one = await openBus();
    const warned = new Promise((resolve) => one.subscribe('gap', resolve));
    await database.client.query(
      `select pg_terminate_backend(pid, 60000) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and backend_start > $1`,
      [rows[0].since],
    );
    one.say('while cut off');
    await other.hears('while cut off');
    await warned;
    other.say('welcome back');
    await one.hears('welcome back');
  });
});

describe.runIf(POSTGRES_URL)('processes that start together on an empty PostgreSQL', () => {
  const database = useDatabase();
  let servers, world;
  beforeAll(async () => {
    const env = { DATABASE_URL: database.url };
    servers = await Promise.all(times(3, () => startDemoServer({ env })));
    [world] = servers;
  });
  afterAll(() => Promise.all(servers.map((server) => server.stop())));

  const through = (index, { token }) => createClient(servers[index % servers.length].url, token);
  const sentByAny = async (to) => (await Promise.all(servers.map((one) => one.sent(to)))).flat();

  test('run one job between them, with every frame reaching its socket', async () => {
    const [ada, tom] = [await world.person(), await world.technician()];
    const [adaSocket, tomSocket] = [
      await openSocket(through(1, ada)),
      await openSocket(through(2, tom)),
    ];
    const { id } = await world.submit(through(0, ada));
    const offer = await tomSocket.next('offer.new');
    await through(0, tom).call(offerRoutes.accept, { params: offer });
    tomSocket.send({ type: 'tech.location', ...north(2) });
    expect(await adaSocket.next('tech.location')).toMatchObject({ requestId: id, ...north(2) });
    adaSocket.send({ type: 'message.send', threadId: id, body: 'Side door' });
    expect((await tomSocket.next('message.new')).message.body).toBe('Side door');
    await through(0, ada).call(accountRoutes.signOut);
    expect(await adaSocket.closed).toBe(SIGNED_OUT_CLOSE_CODE);
    expect(await through(2, ada).outcome(accountRoutes.me)).toBe('401 signed_out');
  });

  test('offer one technician to only one of many requests that arrive at once', async () => {
    const at = north(500);
    const [ada] = [await world.person(), await world.technician({ at })];
    const requests = await Promise.all(times(12, (index) => world.submit(through(index, ada), at)));
    expect(requests.filter(({ status }) => status === 'dispatched')).toHaveLength(1);
  });

  test('share one rate limit, and send each text once', async () => {
    const body = { phone: world.newPhone() };
    const outcomes = await Promise.all(
      times(12, (index) => through(index, {}).outcome(accountRoutes.startSignIn, { body })),
    );
    expect(outcomes.filter((outcome) => outcome === '200')).toHaveLength(5);
    await expect.poll(() => sentByAny(body.phone), { timeout: 60_000 }).toHaveLength(5);
    expect(await sentByAny(body.phone)).toHaveLength(5);
  });

  test('carry on after losing every connection, and have their clients fetch again', async () => {
    const ada = await world.person();
    const openAll = () => Promise.all(times(3, (index) => openSocket(through(index, ada))));
    const before = await openAll();
    await database.cut();
    expect(await Promise.all(before.map(({ closed }) => closed))).toEqual(
      times(3, () => RESTARTING),
    );

    const after = await openAll();
    const [params] = (await ada.call(chatRoutes.threads)).items;
    for (const index of servers.keys()) {
      const { id } = await through(index, ada).call(chatRoutes.send, {
        params,
        body: { body: 'Hi' },
      });
      for (const socket of after) expect((await socket.next('message.new')).message.id).toBe(id);
    }
  });
});
