import { WEB_RETURN_PATH } from '@repair/contract/provider-sign-in';

import { parseStored } from '@/lib/storage/key-value';

import type { Homecoming, Kept, Visit } from './visit';

const STORAGE_KEY = 'provider-visit';

/** PKCE needs a digest, which a browser on plain HTTP withholds. */
export const canVisit = () => window.isSecureContext;
export const returnAddress = () => window.location.origin + WEB_RETURN_PATH;

/** The tab itself goes: a pop-up can be blocked, or cut off by the provider's opener policy. */
export async function leaveFor(visit: Visit, kept: Kept) {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify({ visit, kept }));
  window.location.assign(visit.url);
  return null;
}

export function takeHomecoming(): Homecoming | null {
  const left = parseStored<Omit<Homecoming, 'returnUrl'>>(sessionStorage.getItem(STORAGE_KEY));
  sessionStorage.removeItem(STORAGE_KEY);
  const { href, search } = window.location;
  return left && new URLSearchParams(search).has('state') ? { ...left, returnUrl: href } : null;
}
