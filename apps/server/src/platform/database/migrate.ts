import { type Migration, Migrator, sql } from 'kysely';

import { migrations } from './migrations/index';
import type { Database } from './tables';

const toMigration = (statements: string): Migration => ({
  async up(db) {
    await sql.raw(statements).execute(db);
  },
});

/** Safe for processes that start together: the migrator holds a lock. */
export async function migrate(db: Database, wanted = migrations) {
  const named = Object.entries(wanted).map(([name, text]) => [name, toMigration(text)] as const);
  const provider = { getMigrations: async () => Object.fromEntries(named) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) throw error;
}
