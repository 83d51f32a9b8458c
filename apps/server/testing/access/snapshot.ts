import { sql } from 'kysely';

/** Remembers every table as it is now, to see what a call changed and to undo it. */
export async function takeSnapshot({ db, server }) {
  await server.catchUp();
  await db.deleteFrom('outbox').where('settled_at', 'is not', null).execute();

  const names = (await db.introspection.getTables()).map(({ name }) => name);
  const everyRow = names
    .map((name) => `select '${name}' as name, stored::text as row from ${name} stored`)
    .join(' union all ');
  // With a parameter, the statement is prepared once.
  const read = async () => (await sql`${sql.raw(everyRow)} limit ${100_000}`.execute(db)).rows;
  const keysOf = (rows) => new Set(rows.map(({ name, row }) => name + row));
  const absentFrom = (keys, rows) => rows.filter(({ name, row }) => !keys.has(name + row));
  const before = await read();
  const keysBefore = keysOf(before);

  /** Puts the tables back, and gives the rows that had `gone` and `come`. A change is one of each. */
  return async function undo() {
    await server.outbox.flush();
    const now = await read();
    const [gone, come] = [absentFrom(keysOf(now), before), absentFrom(keysBefore, now)];
    const steps = [
      ...come.map(
        ({ name, row }) => `delete from ${name} stored where stored::text = $row$${row}$row$`,
      ),
      // A call that was cut off may change a row after the read. The next undo finds that one.
      ...gone.map(
        ({ name, row }) =>
          `insert into ${name} overriding system value select ($row$${row}$row$::${name}).*
           on conflict do nothing`,
      ),
    ];
    if (steps.length > 0) {
      const withoutForeignKeys = 'set local session_replication_role = replica';
      await sql.raw([withoutForeignKeys, ...steps].join(';')).execute(db);
    }
    return { gone, come };
  };
}
