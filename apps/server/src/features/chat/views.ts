import type { Message } from '@repair/contract/chat';
import { sql } from 'kysely';

import { photoLink } from '#features/dispatch/photo-view';
import type { Context } from '#platform/context';
import { maskContacts } from '#platform/masking/mask-contacts';

import type { MessageRow } from './tables';

export type NamedMessageRow = MessageRow & { sender_name: string };

export const senderName = sql<string>`(
  select display_name from users where users.id = messages.sender_id
)`.as('sender_name');

export const messageView = (context: Context, row: NamedMessageRow, readerId: string): Message => ({
  id: row.id,
  position: row.position,
  body: row.body,
  masked: row.masked,
  photoUrl: row.photo_id && photoLink(context, row.photo_id, readerId),
  senderId: row.sender_id,
  // A name is typed by its owner, and could be a phone number too.
  senderName: maskContacts(row.sender_name),
  sentAt: row.sent_at.toISOString(),
});
