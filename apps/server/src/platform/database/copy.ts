import { sql } from 'kysely';

import type { Database } from './tables';

const BATCH_ROWS = 2000;

const select = async <Row>(db: Database, query: ReturnType<typeof sql<Row>>) =>
  (await query.execute(db)).rows;

/** Every table but the migrator's own. */
export async function listTables(db: Database) {
  const tables = await select(
    db,
    sql<{ name: string }>`
      select tablename as name from pg_tables
      where schemaname = current_schema() and tablename not like 'kysely_migration%' order by 1`,
  );
  return tables.map(({ name }) => name);
}

/** Rows travel in PostgreSQL's own text form, so that no value is changed on the way. */
async function copyTable(from: Database, to: Database, name: string) {
  const table = sql.table(name);
  let copied = 0;
  await sql`declare copying cursor for select (whole.*)::text as line from ${table} whole`.execute(
    from,
  );
  for (;;) {
    const batch = await select(
      from,
      sql<{ line: string }>`fetch ${sql.lit(BATCH_ROWS)} from copying`,
    );
    if (batch.length === 0) break;
    await sql`
      insert into ${table} overriding system value
      select * from unnest(${batch.map(({ line }) => line)}::${table}[])`.execute(to);
    copied += batch.length;
  }
  await sql`close copying`.execute(from);
  return copied;
}

/** Rules are lifted while rows arrive in any order; the keys are checked again as they return. */
async function withoutRules<Result>(db: Database, tables: string[], fill: () => Promise<Result>) {
  const keys = await select(
    db,
    sql<{ owner: string; name: string; rule: string }>`
      select conrelid::regclass::text as owner, conname as name, pg_get_constraintdef(oid) as rule
      from pg_constraint where contype = 'f' and connamespace = current_schema()::regnamespace`,
  );
  const alter = (table: string, change: string) =>
    sql.raw(`alter table ${table} ${change}`).execute(db);
  for (const { owner, name } of keys) await alter(owner, `drop constraint "${name}"`);
  for (const table of tables) await alter(table, 'disable trigger user');
  const result = await fill();
  for (const table of tables) await alter(table, 'enable trigger user');
  for (const { owner, name, rule } of keys) await alter(owner, `add constraint "${name}" ${rule}`);
  return result;
}

async function copySequences(from: Database, to: Database) {
  const sequences = await select(
    from,
    sql<{ name: string; value: number }>`
      select sequencename as name, last_value as value from pg_sequences
      where schemaname = current_schema() and last_value is not null`,
  );
  for (const { name, value } of sequences) await sql`select setval(${name}, ${value})`.execute(to);
}

/** Replaces all that `target` holds, in one transaction. Both must be at the same migration. */
export const copyDatabase = (source: Database, target: Database) =>
  source.transaction().execute((from) =>
    target.transaction().execute(async (to) => {
      const tables = await listTables(from);
      const all = sql.join(tables.map((name) => sql.table(name)));
      await sql`truncate ${all}`.execute(to);
      const rows = await withoutRules(to, tables, async () => {
        let copied = 0;
        for (const name of tables) copied += await copyTable(from, to, name);
        return copied;
      });
      await copySequences(from, to);
      await sql`analyze ${all}`.execute(to);
      return { tables: tables.length, rows };
    }),
  );
