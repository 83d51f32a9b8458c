import { z } from 'zod';

import { defineErrors } from './errors';
import { addressText, id, phoneText, requiredText, text } from './fields';
import { LANGUAGES } from './languages';
import { defineRoutes, ROLES } from './route';

export const CODE_LENGTH = 6;
export const CODE_LIFE_MINUTES = 10;

export const user = z.object({
  id,
  role: z.enum(ROLES),
  /** Empty until onboarding. */
  displayName: z.string(),
  phone: z.string(),
  displayPhone: z.string(),
  smsOptIn: z.boolean(),
  pushOptIn: z.boolean(),
  /** Of the pushes and texts sent to this account. */
  language: z.enum(LANGUAGES),
  /** Typed by someone who refused location; it prefills requests and the profile. */
  address: z.string(),
  onboarded: z.boolean(),
});
export type User = z.infer<typeof user>;

export const userChanges = z
  .object({
    displayName: requiredText(80),
    smsOptIn: z.boolean(),
    pushOptIn: z.boolean(),
    language: z.enum(LANGUAGES),
    role: z.enum(['requester', 'technician']),
    address: addressText,
    onboarded: z.literal(true),
  })
  .partial();
export type UserChanges = z.infer<typeof userChanges>;

const signInCode = text(20)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .refine((code) => code.length === CODE_LENGTH && /^\d+$/.test(code), {
    params: { key: 'not_a_code' },
  });

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;

export const device = z.object({
  pushToken: requiredText(1024),
  platform: z.enum(['ios', 'android', 'web']),
});
export type Device = z.infer<typeof device>;

export const accountErrors = defineErrors('accounts', {
  phone_invalid: 400,
  phone_cannot_receive_texts: 400,
  code_wrong: 400,
  code_expired: 400,
  too_many_tries: 429,
  too_many_codes: 429,
  role_fixed: 409,
  job_in_progress: 409,
});

export const accountRoutes = defineRoutes({
  startSignIn: {
    method: 'POST',
    path: '/auth/sms/start',
    summary: 'Text a sign-in code',
    access: 'public',
    body: z.object({ phone: phoneText }),
    output: z.object({ phone: z.string() }),
  },
  verifySignIn: {
    method: 'POST',
    path: '/auth/sms/verify',
    summary: 'Exchange a code for a session',
    access: 'public',
    body: z.object({ phone: phoneText, code: signInCode }),
    output: session,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session and its push registration',
    access: 'signed_in',
  },
  signOutOthers: {
    method: 'POST',
    path: '/auth/sign-out-others',
    summary: 'End every other session of this account',
    access: 'signed_in',
  },
  me: { method: 'GET', path: '/me', summary: 'The caller', access: 'signed_in', output: user },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change name, role, language or notification choices',
    access: 'signed_in',
    body: userChanges,
    output: user,
  },
  registerDevice: {
    method: 'PUT',
    path: '/me/device',
    summary: 'Attach a push token to this session',
    access: 'signed_in',
    body: device,
  },
  withdrawDevice: {
    method: 'DELETE',
    path: '/me/device',
    summary: 'Stop pushes to this session',
    access: 'signed_in',
  },
});
