import { rmSync } from 'node:fs';

import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, beforeEach, expect } from 'vitest';

import { startDemo } from '#demo/start-demo';
import { connect, postgresEngine } from '#platform/database/open';
import { readSettings } from '#platform/settings';

import { scratchDir } from './demo-process';
import { emptyTables } from './empty-tables';
import { openMemoryStorage } from './memory-storage';
import { createScratchDatabase, POSTGRES_URL } from './postgres';
import { createWorld, SUPPORT_PHONE } from './world';

export const START_TIME = new Date('2027-01-06T02:00:00Z');

/** One for all the files of a worker, since it takes seconds to open. */
let embedded;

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
    await emptyTables(storage.db, keepTables);
    server = await start(options);
    Object.assign(world, createWorld(server.url), {
      server,
      context: server.context,
      db: storage.db,
    });
  }

  beforeAll(async () => {
    database = POSTGRES_URL ? await createScratchDatabase() : undefined;
    storage = database
      ? await connect(postgresEngine(database.url), log)
      : await (embedded ??= openMemoryStorage());
    await emptyTables(storage.db);
  });
  (shared ? beforeAll : beforeEach)(() => restart());
  afterEach(() => expect(world.errors.splice(0)).toEqual([]));
  afterAll(async () => {
    await server?.close();
    if (database) await storage?.close();
    await database?.drop();
    rmSync(dataDir, { recursive: true, force: true });
  });
  return Object.assign(world, { dataDir, restart, startAnother: start });
}
