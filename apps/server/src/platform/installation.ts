import type { Database } from './database/tables';
import { SetupError } from './errors';
import type { Mode } from './settings';
import { randomToken } from './signatures';

/** The first value stored under a name stays, whichever process stored it. */
async function keepFirst(db: Database, name: string, value: string) {
  const row = await db
    .insertInto('installation')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet({ name }))
    .returning('value')
    .executeTakeFirstOrThrow();
  return row.value;
}

export const loadSecret = (db: Database) => keepFirst(db, 'secret', randomToken(32));

/** In the demo anyone can sign in as anyone, so it must never open real households' data. */
export async function claimDataFor(db: Database, mode: Mode) {
  if ((await keepFirst(db, 'mode', mode)) === mode) return;
  throw new SetupError(
    mode === 'demo'
      ? 'This database holds real data, which the demo will not open. Change DATA_DIR or DATABASE_URL.'
      : 'This database holds demo data, which serve will not open. Change DATA_DIR or DATABASE_URL.',
  );
}
