import { sql } from 'kysely';

import { recordSupportAction } from '#features/support-items/actions';
import { closeSupportItems, openSupportItem } from '#features/support-items/items';
import { addSeconds, MINUTE } from '#platform/clock';
import { maskContacts } from '#platform/masking/mask-contacts';
import type { Phrase } from '#platform/texts';
import type { Work } from '#platform/work';

import type { Membership } from './membership';
import { messageView, type NamedMessageRow } from './views';

const PREVIEW_LENGTH = 140;
const LIKELY_LOOKING_SECONDS = MINUTE;
const TIME_TO_READ_SECONDS = 4;

export const pushTopic = (threadId: string, userId: string) => `chat:${threadId}:${userId}`;

function previewOf(body: string) {
  const characters = [...body.replace(/\s+/g, ' ')];
  const start = characters.slice(0, PREVIEW_LENGTH).join('');
  return characters.length > PREVIEW_LENGTH ? `${start}…` : start;
}

/** Each reader gets a frame of their own, because a photo's link is signed for one person. */
export function publishMessage(work: Work, row: NamedMessageRow, readerId: string) {
  const message = messageView(work, row, readerId);
  work.publish(readerId, { type: 'message.new', threadId: row.thread_id, message });
}

/**
 * An open socket does not mean that anyone is looking. For someone who has just been reading, the
 * push waits a few seconds, and reading the message drops it.
 */
async function push(work: Work, sender: Membership, row: NamedMessageRow) {
  const userId = sender.side === 'owner' ? sender.technicianId : sender.ownerId;
  if (!userId) return;
  const justRead = await work.db
    .selectFrom('thread_reads')
    .select('position')
    .where('user_id', '=', userId)
    .where('thread_id', '=', row.thread_id)
    .where('read_at', '>', addSeconds(work.now, -LIKELY_LOOKING_SECONDS))
    .executeTakeFirst();
  const name: Phrase | string =
    sender.side === 'agent'
      ? { key: 'chat:senders.support' }
      : maskContacts(row.sender_name) || { key: 'chat:senders.unnamed' };
  work.notify({
    userId,
    message: row.body ? 'chat:notices.text' : 'chat:notices.photo',
    params: { name, preview: previewOf(row.body) },
    link: `/threads/${row.thread_id}`,
    channel: 'messages',
    aboutUserId: row.sender_id,
    topic: pushTopic(row.thread_id, userId),
    notBefore: justRead && addSeconds(work.now, TIME_TO_READ_SECONDS),
  });
}

async function updateSupportQueue(work: Work, sender: Membership, row: NamedMessageRow) {
  const subjectId = sender.threadId;
  if (sender.side === 'owner') {
    const note = previewOf(row.body);
    await openSupportItem(work, { kind: 'chat', subjectId, userId: sender.ownerId, note });
    return;
  }
  await work.db
    .updateTable('threads')
    .set({ answered_position: row.position })
    .where('id', '=', subjectId)
    .execute();
  await closeSupportItems(work, subjectId, ['chat']);
  await recordSupportAction(work, { agentId: sender.readerId, action: 'answer_chat', subjectId });
}

export async function announceMessage(work: Work, sender: Membership, row: NamedMessageRow) {
  const readers = new Set([sender.ownerId]);
  if (sender.technicianId) readers.add(sender.technicianId);
  if (sender.kind === 'support') {
    await updateSupportQueue(work, sender, row);
    const agents = await work.db
      .selectFrom('users')
      .select('id')
      .where('role', '=', sql.lit('support'))
      .execute();
    for (const agent of agents) readers.add(agent.id);
  }
  for (const readerId of readers) publishMessage(work, row, readerId);
  await push(work, sender, row);
}
