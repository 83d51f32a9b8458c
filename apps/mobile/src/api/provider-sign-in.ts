import { providerSignInRoutes } from '@repair/contract/provider-sign-in';
import { useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { canVisit, leaveFor, returnAddress } from '@/lib/provider/browser';
import type { Homecoming, Kept } from '@/lib/provider/visit';

// Most people sign in by text, and need not wait for this.
const loadAuthSession = () => import('@/lib/provider/auth-session');

/** Nothing, where there is no provider to sign in with. */
export const useProviderName = () =>
  useQuery({
    queryKey: ['provider'],
    queryFn: ({ signal }) => call(providerSignInRoutes.provider, { signal }),
    enabled: canVisit(),
  }).data?.name;

export async function visitProvider(kept: Kept) {
  const [{ planVisit }, start] = await Promise.all([
    loadAuthSession(),
    call(providerSignInRoutes.start),
  ]);
  return leaveFor(await planVisit(start, returnAddress()), kept);
}

/** A session, a ticket if a phone number is still to be proven, or null if the person said no. */
export async function signInAfterVisit(homecoming: Homecoming) {
  const idToken = await (await loadAuthSession()).finishVisit(homecoming);
  return idToken ? call(providerSignInRoutes.signIn, { body: { idToken } }) : null;
}
