import { z } from 'zod';

import { defineErrors } from './errors';
import { id, idParams, instant, listOf, phoneText, requiredText } from './fields';
import { defineRoutes } from './route';

export const MAX_CONTACTS = 20;
export const INVITE_CODE_LENGTH = 8;

/** How an alert sent now would reach a contact, or why it would not. */
export const reach = z.enum(['push', 'sms', 'opted_out', 'left']);
export type Reach = z.infer<typeof reach>;

export const contact = z.object({
  id,
  label: z.string(),
  /** Only a number that the owner typed: an invite code does not reveal one. */
  phone: z.string().nullable(),
  /** The same number, spaced for reading. */
  displayPhone: z.string().nullable(),
  reach,
});
export type Contact = z.infer<typeof contact>;

const label = requiredText(80);
export const inviteCode = requiredText(40).overwrite((typed) =>
  typed
    .normalize('NFKC')
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .toUpperCase(),
);

export const contactByPhone = z.object({ label, phone: phoneText });
export const contactByCode = z.object({ label, inviteCode });
export const newContact = z
  .object({ label, phone: phoneText.optional(), inviteCode: inviteCode.optional() })
  .refine((given) => !given.phone !== !given.inviteCode, {
    path: ['phone'],
    params: { key: 'alerts:phone_or_code' },
  });
export type NewContact = z.infer<typeof newContact>;

/** Someone else's network that the caller is in. */
export const membership = z.object({ id, ownerName: z.string() });
export type Membership = z.infer<typeof membership>;

export const networkErrors = defineErrors('alerts', {
  network_full: 409,
  contact_is_you: 409,
  invite_code_unknown: 404,
  too_many_additions: 429,
});

export const networkRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/network',
    summary: "The caller's contacts",
    access: 'signed_in',
    output: listOf(contact),
  },
  add: {
    method: 'POST',
    path: '/network',
    summary: 'Add a contact by number or invite code; adding one again renames it',
    access: 'signed_in',
    body: newContact,
    output: contact,
  },
  remove: {
    method: 'DELETE',
    path: '/network/:id',
    summary: 'Remove a contact and end their links',
    access: 'signed_in',
    params: idParams,
  },
  invite: {
    method: 'POST',
    path: '/network/invite',
    summary: 'A code with which others can add the caller',
    access: 'signed_in',
    output: z.object({ code: z.string(), expiresAt: instant }),
  },
  memberships: {
    method: 'GET',
    path: '/network/memberships',
    summary: 'The networks that the caller is in',
    access: 'signed_in',
    output: listOf(membership).extend({ textsStopped: z.boolean() }),
  },
  leave: {
    method: 'DELETE',
    path: '/network/memberships/:id',
    summary: "Leave someone's network",
    access: 'signed_in',
    params: idParams,
  },
  setTexts: {
    method: 'PUT',
    path: '/network/texts',
    summary: "Stop or allow alert texts to the caller's number",
    access: 'signed_in',
    body: z.object({ stopped: z.boolean() }),
  },
});
