import { readFileSync, rmSync } from 'node:fs';

import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach, expect, inject } from 'vitest';

import { startDemo } from '#demo/start-demo';
import { embeddedEngine } from '#platform/database/embedded/engine';
import { connect, postgresEngine } from '#platform/database/open';
import { readSettings } from '#platform/settings';

import { scratchDir } from './demo-process';
import { createScratchDatabase, POSTGRES_URL } from './postgres';
import { createWorld, SUPPORT_PHONE } from './world';

export const START_TIME = new Date('2027-01-06T02:00:00Z');
const ALWAYS_KEPT = ['kysely_migration', 'kysely_migration_lock', 'categories'];

/**
 * Gives each test in a file an empty demo server whose clock stands still until `world.advance`.
 * The result is a world (see world.ts) with the server's `context`, `db` and `restart(options)`.
 * With `shared`, the file's tests have one server between them.
 * A test fails if the server logs an error, unless it empties `world.errors`.
 */
export function useTestServer({ keepTables = [], shared = false, ...defaults } = {}) {
  const world = { errors: [] };
  const log = pino({ level: 'error' }, { write: (line) => world.errors.push(JSON.parse(line)) });
  const dataDir = scratchDir();
  let database, storage, server;

  /** Starts a server on the same database. Options: `env`, `providers`, `people`. */
  async function start(options = {}) {
    const { env, ...rest } = { ...defaults, ...options };
    const settings = readSettings('demo', {
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: database?.url,
      SUPPORT_PHONES: SUPPORT_PHONE,
      ...env,
    });
    return startDemo({
      settings,
      log,
      storage,
      people: [],
      baseClock: { now: () => START_TIME },
      ...rest,
    });
  }

  /** Empties the database and starts afresh, as happens before each test. */
  async function restart(options?) {
    await server?.close();
    const kept = [...ALWAYS_KEPT, ...keepTables];
    const tables = (await storage.db.introspection.getTables()).filter(
      ({ name }) => !kept.includes(name),
    );
    const deletions = tables.map(({ name }) => `delete from ${name};`).join('');
    await sql
      .raw(`begin; set local session_replication_role = replica; ${deletions} commit`)
      .execute(storage.db);
    server = await start(options);
    Object.assign(world, createWorld(server.url), {
      server,
      context: server.context,
      db: storage.db,
    });
  }

  beforeAll(async () => {
    if (POSTGRES_URL) database = await createScratchDatabase();
    const engine = database
      ? postgresEngine(database.url)
      : embeddedEngine(
          await PGlite.create({ loadDataDir: new Blob([readFileSync(inject('emptyDatabase'))]) }),
        );
    storage = await connect(engine, log);
  });
  (shared ? beforeAll : beforeEach)(() => restart());
  afterEach(() => expect(world.errors.splice(0)).toEqual([]));
  afterAll(async () => {
    await server?.close();
    await storage?.close();
    await database?.drop();
    rmSync(dataDir, { recursive: true, force: true });
  });
  return Object.assign(world, { dataDir, restart, startAnother: start });
}
