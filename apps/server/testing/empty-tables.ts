import { sql } from 'kysely';

const ALWAYS_KEPT = ['kysely_migration', 'kysely_migration_lock', 'categories'];

/** Leaves the database as a new install has it, far sooner than a new one is made. */
export async function emptyTables(db, keepTables = []) {
  const kept = [...ALWAYS_KEPT, ...keepTables];
  const tables = (await db.introspection.getTables()).filter(({ name }) => !kept.includes(name));
  const deletions = tables.map(({ name }) => `delete from ${name};`).join('');
  await sql.raw(`set local session_replication_role = replica; ${deletions}`).execute(db);
}
