import { randomUUID } from 'node:crypto';

import type { Category } from '@repair/contract/categories';
import type { Thread } from '@repair/contract/chat';
import { type RawBuilder, sql } from 'kysely';

import { ON_JOB } from '#features/dispatch/rows';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { maskContacts } from '#platform/masking/mask-contacts';
import { type Cursor, olderThan, PAGE_PROBE, readCursor, toPage } from '#platform/paging';

import type { Membership, Reader } from './membership';
import { messageView, senderName } from './views';

interface ThreadRow extends Pick<Thread, 'id' | 'kind' | 'name' | 'closed' | 'unread'> {
  category: Category | null;
  active_at: Date;
  last_message_id: string | null;
}

/** Later than any message, which keeps a person's own support thread at the top. */
const PINNED = sql`'2999-01-01'::timestamptz`;

const jobThreads = (readerId: string, filter: RawBuilder<unknown>) => sql`
  select r.id, 'job' as kind, r.category, r.status = 'cancelled' as closed,
    case when r.requester_id = ${readerId} then r.technician_id else r.requester_id end as other_id,
    case when r.requester_id <> ${readerId} then r.accepted_at end as accepted_at,
    r.requester_id = ${readerId} as reads_all, 0 as answered,
    greatest(
      r.created_at,
      case when r.technician_id = ${readerId} and ${ON_JOB} then r.accepted_at end,
      (select last_message_at from threads where id = r.id and ${readerId} in (owner_id, technician_id))
    ) as active_at
  from requests r where ${filter}`;

/**
 * A job is as recent as its request, its last message or, while it lasts, its acceptance. So a page
 * lies within the newest by each, and each of those is a short read of an index.
 */
function recentJobThreads(readerId: string, cursor: Cursor | undefined) {
  const mine = (id: RawBuilder<unknown>) =>
    jobThreads(readerId, sql`r.id = ${id} and ${readerId} in (r.requester_id, r.technician_id)`);
  const newest = (table: string, member: string, time: string) => sql`(
    select job.* from ${sql.table(table)} as source
    cross join lateral (${mine(sql`source.id`)} offset 0) as job
    where ${sql.ref(`source.${member}`)} = ${readerId}
      and ${olderThan(cursor, `source.${time}`, 'source.id')} and ${olderThan(cursor, 'active_at', 'job.id')}
    order by ${sql.ref(`source.${time}`)} desc, source.id desc limit ${sql.lit(PAGE_PROBE)}
  )`;
  return [
    newest('requests', 'requester_id', 'created_at'),
    newest('requests', 'technician_id', 'created_at'),
    newest('threads', 'owner_id', 'last_message_at'),
    newest('threads', 'technician_id', 'last_message_at'),
    jobThreads(readerId, sql`r.technician_id = ${readerId} and ${ON_JOB}`),
  ];
}

const supportThreads = (readerId: string, filter: RawBuilder<unknown>) => sql`
  select id, 'support' as kind, null::text as category, false as closed,
    nullif(owner_id, ${readerId}) as other_id, null::timestamptz as accepted_at, true as reads_all,
    case when owner_id = ${readerId} then 0 else answered_position end as answered,
    case when owner_id = ${readerId} then ${PINNED} else last_message_at end as active_at
  from threads where kind = 'support' and ${filter}`;

/** Counts and last messages are looked up only for the threads that `chosen` selects. */
async function describe({ db }: Context, readerId: string, chosen: RawBuilder<unknown>) {
  const readable = sql`m.thread_id = chosen.id and (
    chosen.reads_all or (m.technician_id = ${readerId} and m.accepted_at = chosen.accepted_at)
  )`;
  const { rows } = await sql<ThreadRow>`
    select id, kind, category, closed, active_at,
      (select display_name from users where users.id = chosen.other_id) as name,
      (
        select m.id from messages m where ${readable} order by m.position desc limit 1
      ) as last_message_id,
      (
        select count(*) from messages m
        where ${readable} and m.sender_id <> ${readerId} and m.position > greatest(
          chosen.answered,
          (select position from thread_reads where user_id = ${readerId} and thread_id = chosen.id)
        )
      ) as unread
    from (${chosen}) chosen
    order by active_at desc, id desc`.execute(db);
  return rows;
}

async function threadViews(context: Context, readerId: string, rows: ThreadRow[]) {
  const lastMessages = await context.db
    .selectFrom('messages')
    .selectAll()
    .select(senderName)
    .where('id', '=', sql<string>`any(${rows.flatMap((row) => row.last_message_id ?? [])})`)
    .execute();
  const lastOf = new Map(
    lastMessages.map((row) => [row.thread_id, messageView(context, row, readerId)]),
  );
  return rows.map(({ id, kind, category, name, closed, unread }): Thread => ({
    id,
    kind,
    requestId: kind === 'job' ? id : null,
    category,
    name: name && maskContacts(name),
    closed,
    unread,
    lastMessage: lastOf.get(id) ?? null,
  }));
}

export async function getThread(context: Context, { threadId, readerId, kind }: Membership) {
  const chosen =
    kind === 'job'
      ? jobThreads(readerId, sql`r.id = ${threadId}`)
      : supportThreads(readerId, sql`id = ${threadId}`);
  const [view] = await threadViews(context, readerId, await describe(context, readerId, chosen));
  return found(view);
}

/** An agent also gets the support threads that wait for an answer, and those they have read. */
export async function listThreads(context: Context, reader: Reader, cursorText?: string) {
  const cursor = readCursor(cursorText);
  await context.db
    .insertInto('threads')
    .values({ id: randomUUID(), kind: 'support', owner_id: reader.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();

  const sources = [
    supportThreads(reader.id, sql`owner_id = ${reader.id}`),
    ...recentJobThreads(reader.id, cursor),
  ];
  if (reader.role === 'support') {
    const attended = sql`owner_id <> ${reader.id} and id in (
      select subject_id from support_items where kind = 'chat' and closed_at is null
      union select thread_id from thread_reads where user_id = ${reader.id}
    )`;
    sources.push(supportThreads(reader.id, attended));
  }
  const chosen = sql`
    select * from (${sql.join(sources, sql` union `)}) mine
    where ${olderThan(cursor, 'active_at')}
    order by active_at desc, id desc limit ${PAGE_PROBE}`;
  const described = await describe(context, reader.id, chosen);
  const { rows, nextCursor } = toPage(described, (row) => row.active_at);
  return { items: await threadViews(context, reader.id, rows), nextCursor };
}
