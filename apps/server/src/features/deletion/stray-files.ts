import { sql } from 'kysely';

import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import { removeStoredFile } from '#platform/files';
import type { Work } from '#platform/work';

/** For files whose rows this transaction deletes. They go after it commits, even past a crash. */
export const discardFiles = ({ db, now }: Work, ids: string[]) =>
  sql`insert into file_checks (file_id, check_at) select unnest(${ids}::uuid[]), ${now}
    on conflict (file_id) do update set check_at = excluded.check_at`.execute(db);

async function check(work: Work, { file_id: id }: { file_id: string }) {
  await work.db.deleteFrom('file_checks').where('file_id', '=', id).execute();
  const { rows: holders } = await sql`
    select from photos where file_id = ${id}
    union all select from technician_documents where id = ${id}`.execute(work.db);
  if (holders.length === 0) await removeStoredFile(work, id);
  return true;
}

/** It never lists the folder, so a server started on the wrong database removes nothing. */
export const removeStrayFiles: Sweep = {
  name: 'stray files',
  everyMs: 60_000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('file_checks')
          .select('file_id')
          .where('check_at', '<=', now)
          .limit(SWEEP_BATCH)
          .execute(),
      handle: check,
    }),
};
