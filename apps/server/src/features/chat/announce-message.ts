import { recordSupportAction } from '#features/support-items/actions';
import { closeSupportItems, openSupportItem, supportAgentIds } from '#features/support-items/items';
import { maskContacts } from '#platform/masking/mask-contacts';
import { translate } from '#platform/texts';
import type { Work } from '#platform/work';

import type { Membership } from './membership';
import { messageView, type NamedMessageRow } from './views';

const PREVIEW_LENGTH = 140;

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

/** An open socket does not mean that anyone is looking. The app keeps quiet if its chat is open. */
function push(work: Work, sender: Membership, row: NamedMessageRow) {
  const userId = sender.side === 'owner' ? sender.technicianId : sender.ownerId;
  if (!userId) return;
  const name =
    sender.side === 'agent'
      ? translate('chat:senders.support')
      : maskContacts(row.sender_name) || translate('chat:senders.unnamed');
  work.notify({
    userId,
    message: row.body ? 'chat:notices.text' : 'chat:notices.photo',
    params: { name, preview: previewOf(row.body) },
    link: `/threads/${row.thread_id}`,
    channel: 'messages',
    aboutUserId: row.sender_id,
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
    for (const agentId of await supportAgentIds(work)) readers.add(agentId);
  }
  for (const readerId of readers) publishMessage(work, row, readerId);
  push(work, sender, row);
}
