import { z } from 'zod';

import { id, instant, text } from './fields';

export const MAX_MESSAGE_LENGTH = 2000;

export const newMessage = z.object({
  id: id.optional(),
  body: text(MAX_MESSAGE_LENGTH).default(''),
  photoUrl: text(1000).nullish(),
});

export const message = z.object({
  id,
  body: z.string(),
  photoUrl: z.string().nullable(),
  senderId: id,
  sentAt: instant,
});
export type Message = z.infer<typeof message>;

/** Stands where a phone number or an e-mail address was. */
export const HIDDEN_CONTACT = '•••';
