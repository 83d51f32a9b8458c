import { createHmac, hash, randomBytes, timingSafeEqual } from 'node:crypto';

import { HOUR } from './clock';
import type { Context } from './context';

export const randomToken = (bytes: number) => randomBytes(bytes).toString('base64url');

export const sha256 = (text: string) => hash('sha256', text, 'base64url');

export const keyedHash = ({ secret }: Pick<Context, 'secret'>, text: string) =>
  createHmac('sha256', secret).update(text).digest('base64url');

const sameSecret = (one: string, other: string) =>
  timingSafeEqual(Buffer.from(sha256(one)), Buffer.from(sha256(other)));

const signatureFor = (context: Context, path: string, readerId: string, expiry: number) =>
  `${readerId}.${expiry}.${keyedHash(context, `${path} ${readerId} ${expiry}`)}`;

/** A link for one reader. It lasts one to two hours and stays the same for one, so caches work. */
export function signPath(context: Context, path: string, readerId: string) {
  const expiry = (Math.floor(context.clock.now().getTime() / 1000 / HOUR) + 2) * HOUR;
  return `${path}?signature=${signatureFor(context, path, readerId, expiry)}`;
}

/** Whom a link was made for, if it is genuine and in date. Whether they still may read is not known. */
export function signedReader(context: Context, path: string, signature = '') {
  const [readerId = '', expiry] = signature.split('.');
  const genuine = sameSecret(signature, signatureFor(context, path, readerId, Number(expiry)));
  return genuine && Number(expiry) * 1000 > context.clock.now().getTime() ? readerId : undefined;
}
