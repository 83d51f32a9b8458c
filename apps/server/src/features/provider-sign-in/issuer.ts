import { providerSignInErrors } from '@repair/contract/provider-sign-in';
import { createRemoteJWKSet } from 'jose';
import { z } from 'zod';

import { addSeconds, HOUR } from '#platform/clock';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';

const TIMEOUT_MS = 5000;

const endpoint = z.url({ protocol: /^https?$/ });
const discoveryDocument = z.object({
  issuer: z.string(),
  authorization_endpoint: endpoint,
  token_endpoint: endpoint,
  jwks_uri: endpoint,
});

export type Issuer = Awaited<ReturnType<typeof discover>>;

const withoutSlash = (url: string) => url.replace(/\/$/, '');

export function configuredProvider(context: Context) {
  const { issuer, clientId, name } = context.settings.oidc;
  if (!issuer || !clientId) return undefined;
  // A path is on this server, whose address is not known until it listens.
  const url = withoutSlash(issuer.startsWith('/') ? context.publicUrl() + issuer : issuer);
  return { url, clientId, name: name ?? new URL(url).hostname };
}

export function unreachable({ log }: Context, err: unknown) {
  log.warn({ err }, 'OIDC_ISSUER did not answer as an OpenID Connect issuer');
  return new Refusal(providerSignInErrors.provider_unreachable);
}

async function discover(url: string, clientId: string) {
  const response = await fetch(`${url}/.well-known/openid-configuration`, {
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  const document = discoveryDocument
    .refine(({ issuer }) => withoutSlash(issuer) === url)
    .parse(await response.json());
  return {
    id: document.issuer,
    clientId,
    authorizationEndpoint: document.authorization_endpoint,
    tokenEndpoint: document.token_endpoint,
    keys: createRemoteJWKSet(new URL(document.jwks_uri), { timeoutDuration: TIMEOUT_MS }),
  };
}

/** Asks the issuer only once someone needs it, so the server starts while the issuer is down. */
export function createIssuerFinder(context: Context) {
  let known: { issuer: Promise<Issuer>; until: Date } | undefined;
  return async () => {
    const provider = configuredProvider(context);
    if (!provider) throw new Refusal(providerSignInErrors.provider_not_set_up);
    const now = context.clock.now();
    if (!known || known.until <= now) {
      const issuer = discover(provider.url, provider.clientId).catch((error: unknown) => {
        known = undefined;
        throw unreachable(context, error);
      });
      known = { issuer, until: addSeconds(now, HOUR) };
    }
    return known.issuer;
  };
}
