import { z } from 'zod';

import { category } from './categories';
import { defineErrors } from './errors';
import { id, idParams, instant, listOf, pageQuery, text } from './fields';
import { defineRoutes } from './route';

export const MAX_MESSAGE_LENGTH = 2000;
/** Stands where a phone number or an e-mail address was. */
export const HIDDEN_CONTACT = '•••';

export const newMessage = z.object({
  id: id.optional(),
  body: text(MAX_MESSAGE_LENGTH).default(''),
  photoUrl: text(1000).nullish(),
});
export type NewMessage = z.infer<typeof newMessage>;

export const message = z.object({
  id,
  /** Its place in the thread. Each message has the next number, so a gap means one was missed. */
  position: z.int(),
  body: z.string(),
  /** A phone number or an e-mail address was hidden. */
  masked: z.boolean(),
  photoUrl: z.string().nullable(),
  senderId: id,
  senderName: z.string(),
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

export const thread = z.object({
  id,
  kind: z.enum(['job', 'support']),
  requestId: id.nullable(),
  category: category.nullable(),
  /** The other person. Null for the support team, and while a job has no technician. */
  name: z.string().nullable(),
  /** The request was cancelled: the thread can be read, but takes no more messages. */
  closed: z.boolean(),
  unread: z.int(),
  lastMessage: message.nullable(),
});
export type Thread = z.infer<typeof thread>;

export const chatErrors = defineErrors('chat', {
  empty_message: 400,
  unknown_photo: 400,
  unknown_message: 400,
  thread_closed: 409,
});

const inThread = { access: 'signed_in', params: idParams } as const;

export const chatRoutes = defineRoutes({
  threads: {
    method: 'GET',
    path: '/threads',
    summary: "The caller's support thread, then their other threads by latest activity",
    access: 'signed_in',
    query: pageQuery,
    output: listOf(thread),
  },
  thread: {
    ...inThread,
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread',
    output: thread,
  },
  messages: {
    ...inThread,
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'Messages, oldest first within a page',
    query: z.object({
      /** Only the messages after this one. */
      since: id.or(z.literal('')).optional(),
      cursor: id.or(z.literal('')).optional(),
      /** With `newest`, the first page is the latest one and `nextCursor` leads back in time. */
      from: z.enum(['oldest', 'newest']).default('oldest'),
    }),
    output: listOf(message),
  },
  send: {
    ...inThread,
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send a message; contact details in it are hidden before it is stored',
    body: newMessage,
    output: message,
  },
  markRead: {
    ...inThread,
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark a thread as read up to a message',
    body: z.object({ messageId: id }),
  },
});
