import { resettable } from '../resettable';

/** `visit` plays the person at a page: it gives the address they end at, or nothing if they close it. */
export const fakeBrowser = resettable(() => ({ visit: async () => undefined }));

export async function openAuthSessionAsync(url, returnUrl) {
  const endedAt = await fakeBrowser.visit(url);
  return endedAt?.startsWith(returnUrl) ? { type: 'success', url: endedAt } : { type: 'cancel' };
}
