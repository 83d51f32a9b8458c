import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';

import { SetupError } from '../errors';
import type { Settings } from '../settings';
import { migrate } from './migrate';
import { withPreparedStatements } from './prepared-statements';
import type { Database, Tables } from './tables';

const POOL_SIZE = 12;

const { builtins } = pg.types;
pg.types.setTypeParser(builtins.DATE, String);
pg.types.setTypeParser(builtins.INT8, Number);
pg.types.setTypeParser(builtins.NUMERIC, Number);

/** A way to reach a database with the `pg` driver. */
export interface Engine {
  poolConfig: pg.PoolConfig;
  /** Upkeep that an embedded database does not do for itself. */
  maintain?(db: Database): Promise<void>;
  close?(): Promise<void>;
}

export interface Storage extends Pick<Engine, 'maintain'> {
  db: Database;
  close(): Promise<void>;
}

export const postgresEngine = (connectionString: string): Engine => ({
  poolConfig: { connectionString, max: POOL_SIZE, connectionTimeoutMillis: 10_000 },
});

/** Opens PostgreSQL if `DATABASE_URL` is set and the embedded database if not, and migrates it. */
export async function openStorage(settings: Settings, log: Logger): Promise<Storage> {
  if (settings.databaseUrl) return connect(postgresEngine(settings.databaseUrl), log);
  const { openEmbedded } = await import('./embedded/on-disk');
  return connect(await openEmbedded(settings.dataDir), log);
}

export async function connect(engine: Engine, log: Logger): Promise<Storage> {
  const pool = new pg.Pool({ idleTimeoutMillis: 0, ...engine.poolConfig });
  pool.on('error', (err) => log.warn({ err }, 'database connection lost'));
  // A connection in use reports its loss to its query too; unheard, the event would end the process.
  pool.on('connect', (client) => client.on('error', () => undefined));
  const db = new Kysely<Tables>({ dialect: new PostgresDialect(withPreparedStatements(pool)) });
  const close = async () => {
    await db.destroy();
    await engine.close?.();
  };
  try {
    await migrate(db);
  } catch (error) {
    await close();
    throw new SetupError(`The database could not be opened: ${String(error)}`, { cause: error });
  }
  return { db, close, maintain: engine.maintain };
}
