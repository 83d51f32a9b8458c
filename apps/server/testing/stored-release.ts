import { createHash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { sql } from 'kysely';

import { listTables } from '#platform/database/copy';
import { migrate } from '#platform/database/migrate';
import { migrations } from '#platform/database/migrations/index';

export const RELEASES = fileURLToPath(new URL('releases', import.meta.url));

export const checksumOf = (name) => createHash('sha256').update(migrations[name]).digest('hex');

/** An embedded database opens only under the major version that made it. */
export async function majorVersionOf(db) {
  const { rows } =
    await sql`select current_setting('server_version_num')::int / 10000 as major`.execute(db);
  return rows[0].major;
}

/** Every row and counter, in an order that does not depend on the database. */
export async function dumpDatabase(db) {
  const tables = {};
  for (const name of await listTables(db)) {
    const { rows } = await sql`
      select to_jsonb(whole.*) as row from ${sql.table(name)} whole
      order by to_jsonb(whole.*)::text collate "C"`.execute(db);
    if (rows.length > 0) tables[name] = rows.map(({ row }) => row);
  }
  const { rows } = await sql`
    select jsonb_object_agg(sequencename, last_value) as sequences
    from pg_sequences where last_value is not null`.execute(db);
  return { tables, ...rows[0] };
}

export const dumpMedia = (dataDir) =>
  Object.fromEntries(
    readdirSync(path.join(dataDir, 'media')).map((name) => [
      name,
      readFileSync(path.join(dataDir, 'media', name), 'base64'),
    ]),
  );

/** Makes an empty database and folder what they were under that release. */
export async function loadRelease(database, dataDir, release) {
  const names = Object.keys(release.migrations);
  await migrate(database, Object.fromEntries(names.map((name) => [name, migrations[name]])));
  const schema = await database.introspection.getTables();
  await database.transaction().execute(async (db) => {
    await sql`set local session_replication_role = replica`.execute(db);
    for (const { name, columns } of schema.filter(({ name }) => name in release.tables)) {
      const [table, rows] = [sql.table(name), release.tables[name]];
      const stored = sql.join(
        columns.filter(({ name }) => name in rows[0]).map(({ name }) => sql.id(name)),
      );
      await sql`delete from ${table}`.execute(db);
      await sql`
        insert into ${table} (${stored}) overriding system value
        select ${stored} from jsonb_populate_recordset(null::${table}, ${JSON.stringify(rows)})`.execute(
        db,
      );
    }
    for (const [name, value] of Object.entries(release.sequences)) {
      await sql`select setval(${name}, ${value})`.execute(db);
    }
  });
  mkdirSync(path.join(dataDir, 'media'));
  for (const [name, content] of Object.entries(release.media)) {
    writeFileSync(path.join(dataDir, 'media', name), content, 'base64');
  }
}
