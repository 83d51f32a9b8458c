import { chatErrors, type chatRoutes } from '@repair/contract/chat';
import { PAGE_SIZE } from '@repair/contract/fields';
import type { CheckedInput } from '@repair/contract/route';
import { sql } from 'kysely';

import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { dropWaiting } from '#platform/outbox/queue';
import { PAGE_PROBE } from '#platform/paging';
import { transact } from '#platform/work';

import { pushTopic } from './announce-message';
import { type Membership, readableMessages } from './membership';
import { messageView, senderName } from './views';

async function positionOf({ db }: Context, { threadId }: Membership, messageId: string) {
  const message = await db
    .selectFrom('messages')
    .select('position')
    .where('id', '=', messageId)
    .where('thread_id', '=', threadId)
    .executeTakeFirst();
  if (!message) throw new Refusal(chatErrors.unknown_message);
  return message.position;
}

export async function listMessages(
  context: Context,
  member: Membership,
  { since, cursor, from }: CheckedInput<typeof chatRoutes.messages>['query'],
) {
  const backwards = from === 'newest';
  let query = readableMessages(context, member).selectAll().select(senderName);
  if (since) query = query.where('position', '>', await positionOf(context, member, since));
  if (cursor) {
    query = query.where(
      'position',
      backwards ? '<' : '>',
      await positionOf(context, member, cursor),
    );
  }
  const rows = await query
    .orderBy('position', backwards ? 'desc' : 'asc')
    .limit(PAGE_PROBE)
    .execute();
  const page = rows.slice(0, PAGE_SIZE).map((row) => messageView(context, row, member.readerId));
  return {
    items: backwards ? page.toReversed() : page,
    nextCursor: rows.length > PAGE_SIZE ? page.at(-1)?.id : undefined,
  };
}

export async function markRead(context: Context, member: Membership, messageId: string) {
  const position = await positionOf(context, member, messageId);
  await transact(context, async (work) => {
    // Locked, so that no message arrives between this and dropping the pushes.
    const thread = await work.db
      .selectFrom('threads')
      .select('last_position')
      .where('id', '=', member.threadId)
      .forShare()
      .executeTakeFirstOrThrow();
    if (thread.last_position === position) {
      await dropWaiting(work, [pushTopic(member.threadId, member.readerId)], 'read');
    }
    await work.db
      .insertInto('thread_reads')
      .values({ user_id: member.readerId, thread_id: member.threadId, position, read_at: work.now })
      .onConflict((conflict) =>
        conflict.columns(['user_id', 'thread_id']).doUpdateSet({
          position: sql`greatest(thread_reads.position, excluded.position)`,
          read_at: work.now,
        }),
      )
      .execute();
    work.publish(member.readerId, { type: 'refresh', topic: 'threads' });
  });
}
