import { PHONE_RETURN_URL } from '@repair/contract/provider-sign-in';
import { openAuthSessionAsync } from 'expo-web-browser';

import type { Homecoming, Kept, Visit } from './visit';

export const canVisit = () => true;
export const returnAddress = (): string => PHONE_RETURN_URL;

/** Null if the person closes the browser. */
export async function leaveFor(visit: Visit, kept: Kept): Promise<Homecoming | null> {
  const result = await openAuthSessionAsync(visit.url, visit.redirectUri);
  return result.type === 'success' ? { visit, kept, returnUrl: result.url } : null;
}

/** The visit that this start of the app ends. A phone's app stays open, so it has none. */
export const takeHomecoming = (): Homecoming | null => null;
