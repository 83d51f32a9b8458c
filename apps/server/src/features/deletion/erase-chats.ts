import { sql } from 'kysely';

import type { Work } from '#platform/work';

import { discardFiles } from './stray-files';

/** Both sides of each conversation go: an answer names the person as often as they do themselves. */
export async function eraseChatsAndPhotos(work: Work, userId: string) {
  const ownThreads = sql`
    select id from threads where owner_id = ${userId}
    union all select id from requests where requester_id = ${userId}`;
  const { rows: attached } = await sql<{ photo_id: string }>`
    with erased as (
      delete from messages
      where sender_id = ${userId} or technician_id = ${userId} or thread_id in (${ownThreads})
      returning photo_id
    )
    select photo_id from erased where photo_id is not null`.execute(work.db);
  const { rows: photos } = await sql<{ file_id: string }>`
    delete from photos
    where uploader_id = ${userId} or thread_id in (${ownThreads}) or (
      id = any(${attached.map(({ photo_id }) => photo_id)}) and request_id is null
      and not exists (select from messages where photo_id = photos.id)
    )
    returning file_id`.execute(work.db);
  await discardFiles(
    work,
    photos.map(({ file_id }) => file_id),
  );
  await sql`
    delete from thread_reads
    where user_id = ${userId} or thread_id in (${ownThreads})`.execute(work.db);
  await work.db.deleteFrom('threads').where('owner_id', '=', userId).execute();
}
