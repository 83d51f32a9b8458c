import type { ProviderStart } from '@repair/contract/provider-sign-in';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';

import type { Homecoming, Visit } from './visit';

export async function planVisit(start: ProviderStart, redirectUri: string): Promise<Visit> {
  const { clientId, tokenEndpoint, nonce } = start;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    // On a shared phone the browser may still be signed in as the last person.
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync(start);
  const { state, codeVerifier = '' } = request;
  return { url, clientId, tokenEndpoint, redirectUri, state, codeVerifier };
}

/** The ID token, or null if the person said no at the provider. */
export async function finishVisit({ visit, returnUrl }: Homecoming) {
  const { clientId, redirectUri, state, codeVerifier } = visit;
  const result = new AuthRequest({ clientId, redirectUri, state }).parseReturnUrl(returnUrl);
  if (result.type === 'error' && result.params.error === 'access_denied') return null;
  if (result.type !== 'success') throw new Error('The provider refused.');
  const extraParams = { code_verifier: codeVerifier };
  const code = result.params.code ?? '';
  const { idToken } = await exchangeCodeAsync({ clientId, redirectUri, code, extraParams }, visit);
  if (!idToken) throw new Error('The provider gave no ID token.');
  return idToken;
}
