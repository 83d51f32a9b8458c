import { type Selectable, sql } from 'kysely';

import type { Context } from './context';
import type { Tables } from './database/tables';

interface Claim<Table extends keyof Tables> {
  table: Table;
  deadline: keyof Tables[Table] & string;
  limit: number;
  /** When the rows fall due again. */
  putOff(now: Date): Date;
}

/** Putting the deadline off is the claim, so no lock is held while a provider is asked. */
export async function claimDue<Table extends keyof Tables>(
  { db, clock }: Context,
  { table, deadline, limit, putOff }: Claim<Table>,
) {
  const now = clock.now();
  const column = sql.ref(deadline);
  const { rows } = await sql<Selectable<Tables[Table]>>`
    with due as materialized (
      select id from ${sql.table(table)} where ${column} <= ${now}
      order by ${column} limit ${limit}
      for no key update skip locked
    )
    update ${sql.table(table)} set ${column} = ${putOff(now)}
    where id in (select id from due)
    returning *`.execute(db);
  return rows;
}
