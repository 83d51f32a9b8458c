import { createHash, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import http from 'node:http';

import { PHONE_RETURN_URL } from '@repair/contract/provider-sign-in';
import { exportJWK, generateKeyPair } from 'jose';
import Provider from 'oidc-provider';

import { send } from './client';

export const CLIENT_ID = 'repair-app';
export const OTHER_CLIENT_ID = 'another-app';
export const ID_TOKEN_SECONDS = 120;

export async function newSigningKey() {
  const { privateKey } = await generateKeyPair('RS256', { extractable: true });
  return { ...(await exportJWK(privateKey)), kid: 'the-key' };
}

/** A real OpenID Connect issuer on loopback, at which anyone is whoever `login_hint` says. */
export async function startIssuer(key) {
  const server = http.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = `http://127.0.0.1:${server.address().port}`;
  const provider = new Provider(url, {
    clients: [CLIENT_ID, OTHER_CLIENT_ID].map((client_id) => ({
      client_id,
      application_type: 'native',
      token_endpoint_auth_method: 'none',
      redirect_uris: [PHONE_RETURN_URL],
    })),
    jwks: { keys: [key] },
    cookies: { keys: [randomUUID()] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_context, accountId) => ({ accountId, claims: () => ({ sub: accountId }) }),
    ttl: { IdToken: ID_TOKEN_SECONDS, AccessToken: 60, Grant: 60, Interaction: 60, Session: 60 },
  });

  async function consent(request, response) {
    const { params } = await provider.interactionDetails(request, response);
    const accountId = params.login_hint;
    const grant = new provider.Grant({ accountId, clientId: params.client_id });
    grant.addOIDCScope('openid');
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    });
  }

  const issuer = {
    url,
    /** Paths that start with this get a 502. */
    broken: undefined,
    idToken: (request) => signInAt(url, request),
    close: () => new Promise((resolve) => server.close(resolve).closeAllConnections()),
  };
  const answer = provider.callback();
  server.on('request', (request, response) => {
    if (issuer.broken && request.url.startsWith(issuer.broken)) response.writeHead(502).end();
    else if (request.url.startsWith('/interaction')) consent(request, response);
    else answer(request, response);
  });
  return issuer;
}

/** The authorization code flow with PKCE, as a browser and the app go through it. */
async function signInAt(url, { subject, nonce, clientId = CLIENT_ID }) {
  const verifier = randomUUID() + randomUUID();
  const client = { client_id: clientId, redirect_uri: PHONE_RETURN_URL };
  let address = `${url}/auth?${new URLSearchParams({
    ...client,
    response_type: 'code',
    scope: 'openid',
    prompt: 'login',
    login_hint: subject,
    code_challenge: createHash('sha256').update(verifier).digest('base64url'),
    code_challenge_method: 'S256',
    ...(nonce && { nonce }),
  })}`;
  const cookies = [];
  while (address.startsWith(url)) {
    const { headers, text } = await send(address, { headers: { cookie: cookies.join('; ') } });
    if (!headers.location) throw new Error(text);
    cookies.unshift(...(headers['set-cookie'] ?? []).map((cookie) => cookie.split(';')[0]));
    address = new URL(headers.location, url).href;
  }
  const form = new URLSearchParams({
    ...client,
    grant_type: 'authorization_code',
    code: new URL(address).searchParams.get('code'),
    code_verifier: verifier,
  });
  const { body, text } = await send(`${url}/token`, {
    method: 'POST',
    body: Buffer.from(String(form)),
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
  });
  if (!body.id_token) throw new Error(text);
  return body.id_token;
}
