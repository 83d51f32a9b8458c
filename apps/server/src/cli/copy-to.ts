import { existsSync } from 'node:fs';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { copyDatabase, listTables } from '#platform/database/copy';
import { databaseFolder, openEmbedded } from '#platform/database/embedded/on-disk';
import { connect, postgresEngine } from '#platform/database/open';
import type { Tables } from '#platform/database/tables';
import { SetupError } from '#platform/errors';
import { createLog } from '#platform/log';
import { POSTGRES_ADDRESS, readSettings } from '#platform/settings';

/** A copy that failed leaves the migrated tables, and the migrations fill this one. */
const PREFILLED_TABLE = 'categories';

/** Looks before migrating, so that a wrong address leaves that database as it was. */
async function findFilledTable(url: string) {
  const pool = new pg.Pool(postgresEngine(url).poolConfig);
  const db = new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
  try {
    for (const table of await listTables(db)) {
      const { rows } = await sql`select from ${sql.table(table)} limit 1`.execute(db);
      if (rows.length > 0 && table !== PREFILLED_TABLE) return table;
    }
    return undefined;
  } catch (error) {
    throw new SetupError(`PostgreSQL could not be opened: ${String(error)}`);
  } finally {
    await db.destroy();
  }
}

export async function copyTo(url: string) {
  const settings = readSettings('serve', process.env);
  const { dataDir } = settings;
  if (!POSTGRES_ADDRESS.test(url)) throw new SetupError('The URL must start with postgres://');
  if (!existsSync(databaseFolder(dataDir))) {
    throw new SetupError(`DATA_DIR: there is no embedded database in ${dataDir}`);
  }
  const filled = await findFilledTable(url);
  if (filled) {
    throw new SetupError(`That database is not empty (see its table ${filled}). Create a new one.`);
  }

  const log = createLog(settings);
  const source = await connect(await openEmbedded(dataDir), log);
  const target = await connect(postgresEngine(url), log);
  try {
    const { tables, rows } = await copyDatabase(source.db, target.db);
    console.log(`Copied ${rows} rows in ${tables} tables.
Set DATABASE_URL before the next start. Keep DATA_DIR as it is: it still holds the media.`);
  } finally {
    await target.close();
    await source.close();
  }
}
