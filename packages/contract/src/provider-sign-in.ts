import { z } from 'zod';

import { accountRoutes, session } from './accounts';
import { defineErrors } from './errors';
import { requiredText } from './fields';
import { defineRoutes } from './route';

/** The two redirect URIs that an issuer must know: a phone's, and a path on `PUBLIC_URL`. */
export const PHONE_RETURN_URL = 'repairdispatch://provider-return';
export const WEB_RETURN_PATH = '/app/sign-in';

export const providerStart = z.object({
  clientId: z.string(),
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  /** The ID token must carry it. It works once. */
  nonce: z.string(),
});
export type ProviderStart = z.infer<typeof providerStart>;

export const providerSignInErrors = defineErrors('provider_sign_in', {
  provider_token_refused: 400,
  provider_ticket_expired: 400,
  provider_not_set_up: 409,
  provider_unreachable: 503,
});

export const providerSignInRoutes = defineRoutes({
  provider: {
    method: 'GET',
    path: '/auth/provider',
    summary: 'The name of the sign-in provider, if there is one',
    access: 'public',
    output: z.object({ name: z.string().nullable() }),
  },
  start: {
    method: 'POST',
    path: '/auth/provider/start',
    summary: 'What one sign-in at the provider needs',
    access: 'public',
    output: providerStart,
  },
  signIn: {
    method: 'POST',
    path: '/auth/provider',
    summary: 'Exchange an ID token for a session or, the first time, for a ticket to link with',
    access: 'public',
    body: z.object({ idToken: requiredText(16_384) }),
    output: z.union([session, z.object({ ticket: z.string() })]),
  },
  link: {
    method: 'POST',
    path: '/auth/provider/link',
    summary: 'Link a provider sign-in to the number that a texted code proves',
    access: 'public',
    body: accountRoutes.verifySignIn.body.extend({ ticket: requiredText(100) }),
    output: session,
  },
});
