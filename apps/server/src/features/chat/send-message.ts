import { randomUUID } from 'node:crypto';

import { chatErrors, type NewMessage } from '@repair/contract/chat';
import { commonErrors } from '@repair/contract/errors';
import { id as idField } from '@repair/contract/fields';
import { sql } from 'kysely';

import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { maskContacts } from '#platform/masking/mask-contacts';
import { keyedHash } from '#platform/signatures';
import { transact, type Work } from '#platform/work';

import { announceMessage, publishMessage } from './announce-message';
import { findMembership, type Membership, type Reader } from './membership';
import { messageView, senderName } from './views';

const MESSAGES: Budget = { name: 'messages', limit: 300, windowSeconds: MINUTE };

/** Only the sender's own upload can be attached, so a link cannot lead anywhere else. */
async function attachedPhotoId(work: Work, sender: Membership, photoUrl: string) {
  const id = idField.safeParse(/\/media\/([^/?]+)/.exec(photoUrl)?.[1]).data;
  const photo =
    id &&
    (await work.db
      .selectFrom('photos')
      .select('id')
      .where('id', '=', id)
      .where('uploader_id', '=', sender.readerId)
      .where(sql`coalesce(thread_id, request_id)`, '=', sender.threadId)
      .executeTakeFirst());
  if (!photo) throw new Refusal(chatErrors.unknown_photo, { field: 'photoUrl' });
  return photo.id;
}

/** Locks the thread until the commit, so messages become visible in the order of their positions. */
async function lockThread(work: Work, { threadId, kind, ownerId }: Membership) {
  const thread = await work.db
    .insertInto('threads')
    .values({ id: threadId, kind, owner_id: ownerId })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ kind }))
    .returning('last_position')
    .executeTakeFirstOrThrow();
  return thread.last_position;
}

async function earlierSend(work: Work, id: string, senderId: string, contentHash: string) {
  const row = await work.db
    .selectFrom('messages')
    .selectAll()
    .select(senderName)
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  if (row.sender_id !== senderId) throw new Refusal(commonErrors.not_found);
  if (row.content_hash !== contentHash) throw new Refusal(commonErrors.id_reused);
  return row;
}

export function sendMessage(context: Context, reader: Reader, threadId: string, input: NewMessage) {
  const id = input.id ?? randomUUID();
  const body = maskContacts(input.body);

  return transact(context, async (work) => {
    const sender = found(await findMembership(work, reader, threadId, { lock: true }));
    if (!body && !input.photoUrl) throw new Refusal(chatErrors.empty_message, { field: 'body' });
    const photoId = input.photoUrl ? await attachedPhotoId(work, sender, input.photoUrl) : null;
    // Keyed, so that a hidden number cannot be guessed from the hash.
    const contentHash = keyedHash(work, JSON.stringify([id, threadId, input.body, photoId]));
    const position = (await lockThread(work, sender)) + 1;
    const row = await work.db
      .insertInto('messages')
      .values({
        id,
        thread_id: threadId,
        position,
        sender_id: reader.id,
        technician_id: sender.technicianId,
        accepted_at: sender.acceptedAt,
        body,
        masked: body !== input.body,
        photo_id: photoId,
        content_hash: contentHash,
        sent_at: work.now,
      })
      .onConflict((conflict) => conflict.column('id').doNothing())
      .returningAll()
      .returning(senderName)
      .executeTakeFirst();

    if (!row) {
      const earlier = await earlierSend(work, id, reader.id, contentHash);
      // The frame is the only answer that a socket gets.
      publishMessage(work, earlier, reader.id);
      return messageView(work, earlier, reader.id);
    }
    if (sender.closed) throw new Refusal(chatErrors.thread_closed);
    await spend(work, MESSAGES, reader.id);
    await work.db
      .updateTable('threads')
      .set({
        last_position: position,
        last_message_at: work.now,
        technician_id: sender.technicianId,
      })
      .where('id', '=', threadId)
      .execute();
    await announceMessage(work, sender, row);
    return messageView(work, row, reader.id);
  });
}
