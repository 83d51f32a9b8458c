import { accountRoutes } from '@repair/contract/accounts';
import { deletionRoutes } from '@repair/contract/deletion';
import { providerSignInRoutes as routes } from '@repair/contract/provider-sign-in';
import { decodeJwt, importJWK, SignJWT, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { createClient } from '#testing/client';
import {
  CLIENT_ID,
  ID_TOKEN_SECONDS,
  newSigningKey,
  OTHER_CLIENT_ID,
  startIssuer,
} from '#testing/oidc-issuer';
import { useTestServer } from '#testing/test-server';

const PHONE = '+16175550142';
const REFUSED = '400 provider_token_refused';

const world = useTestServer();
let key, issuer, twin;

beforeAll(async () => {
  key = await newSigningKey();
  // The twin signs with the same key, so only its name gives it away.
  [issuer, twin] = await Promise.all([startIssuer(key), startIssuer(key)]);
});
afterAll(() => Promise.all([issuer.close(), twin.close()]));

const settingsFor = ({ url }) => {
  const now = new Date();
  return {
    baseClock: { now: () => now },
    env: { OIDC_ISSUER: `${url}/`, OIDC_CLIENT_ID: CLIENT_ID, OIDC_NAME: 'Town ID' },
  };
};

beforeEach(async () => {
  issuer.broken = undefined;
  await world.restart(settingsFor(issuer));
});

const newNonce = async () => (await world.stranger.call(routes.start)).nonce;
const tokenFrom = async (source = issuer, request = {}) =>
  source.idToken({ subject: 'ada', nonce: await newNonce(), ...request });
const outcomeOf = (idToken) => world.stranger.outcome(routes.signIn, { body: { idToken } });
const signIn = async (subject = 'ada') =>
  world.stranger.call(routes.signIn, { body: { idToken: await tokenFrom(issuer, { subject }) } });

async function textedCode(phone = PHONE) {
  await world.stranger.call(accountRoutes.startSignIn, { body: { phone } });
  return /\d{6}/.exec((await world.sent(phone)).at(-1).text)[0];
}

async function link(subject = 'ada') {
  const { ticket } = await signIn(subject);
  const body = { ticket, phone: PHONE, code: await textedCode() };
  return world.stranger.call(routes.link, { body });
}

const resign = async (idToken, changes, signingKey = key) =>
  new SignJWT({ ...decodeJwt(idToken), ...changes })
    .setProtectedHeader({ alg: 'RS256', kid: key.kid })
    .sign(await importJWK(signingKey, 'RS256'));

test('the first sign-in needs a texted code, and later ones do not', async () => {
  const owner = await world.person({ phone: PHONE });
  expect(await world.stranger.call(routes.provider)).toEqual({ name: 'Town ID' });
  expect(await world.stranger.call(routes.start)).toMatchObject({
    clientId: CLIENT_ID,
    authorizationEndpoint: `${issuer.url}/auth`,
    tokenEndpoint: `${issuer.url}/token`,
  });

  const first = await signIn();
  expect(first).toEqual({ ticket: expect.any(String) });
  const tryLink = (code, phone = '(617) 555-0142') =>
    world.stranger.outcome(routes.link, { body: { ticket: first.ticket, phone, code } });
  expect(await tryLink('000000')).toBe('400 code_expired');
  const code = await textedCode();
  expect(await tryLink(code === '000000' ? '111111' : '000000')).toBe('400 code_wrong');
  expect(await world.db.selectFrom('provider_identities').selectAll().execute()).toEqual([]);
  expect(await tryLink(code)).toBe('200');
  const other = world.newPhone();
  expect(await tryLink(await textedCode(other), other)).toBe('400 provider_ticket_expired');

  const { token } = await signIn();
  expect(await createClient(world.url, token).call(accountRoutes.me)).toEqual(owner.user);
  expect(await signIn('someone else')).toEqual({ ticket: expect.any(String) });
});

test('a token that the issuer did not sign is refused', async () => {
  const genuine = await tokenFrom();
  const [header, , signature] = genuine.split('.');
  const otherClaims = (await resign(genuine, { sub: 'ben' })).split('.')[1];
  const withPublicKeyAsSecret = await new SignJWT(decodeJwt(genuine))
    .setProtectedHeader({ alg: 'HS256', kid: key.kid })
    .sign(Buffer.from(key.n));
  for (const forged of [
    await resign(genuine, {}, await newSigningKey()),
    [header, otherClaims, signature].join('.'),
    new UnsecuredJWT(decodeJwt(genuine)).encode(),
    withPublicKeyAsSecret,
    'not.a.token',
  ]) {
    expect(await outcomeOf(forged)).toBe(REFUSED);
  }
  expect(await outcomeOf(genuine)).toBe('200');
});

test('a token from another issuer is refused', async () => {
  expect(await outcomeOf(await tokenFrom(twin))).toBe(REFUSED);
});

test('a token for another audience is refused', async () => {
  expect(await outcomeOf(await tokenFrom(issuer, { clientId: OTHER_CLIENT_ID }))).toBe(REFUSED);
  const shared = { aud: [CLIENT_ID, OTHER_CLIENT_ID], azp: OTHER_CLIENT_ID };
  expect(await outcomeOf(await resign(await tokenFrom(), shared))).toBe(REFUSED);
});

test('an expired token is refused, and so is one that never expires', async () => {
  const idToken = await tokenFrom();
  const { exp } = decodeJwt(idToken);
  await world.advance(exp - world.context.clock.now().getTime() / 1000 + 60);
  expect(await outcomeOf(idToken)).toBe(REFUSED);
  expect(await outcomeOf(await resign(idToken, { exp: undefined }))).toBe(REFUSED);
  expect(await outcomeOf(await resign(idToken, { exp: exp + ID_TOKEN_SECONDS }))).toBe('200');
});

test("a nonce must be the server's own and recent, and works once", async () => {
  for (const nonce of [undefined, 'made-up'])
    expect(await outcomeOf(await tokenFrom(issuer, { nonce }))).toBe(REFUSED);

  const idToken = await tokenFrom();
  const outcomes = await Promise.all([1, 2, 3].map(() => outcomeOf(idToken)));
  expect(outcomes.sort()).toEqual(['200', REFUSED, REFUSED]);
  const { nonce, exp } = decodeJwt(idToken);
  expect(await outcomeOf(await tokenFrom(issuer, { nonce }))).toBe(REFUSED);

  const lasting = await resign(await tokenFrom(), { exp: exp + 3600 });
  await world.advance(16 * 60);
  expect(await outcomeOf(lasting)).toBe(REFUSED);
});

test('the same subject at another issuer is someone else', async () => {
  await link();
  const moved = await world.startAnother(settingsFor(twin));
  const body = { idToken: await tokenFrom(twin) };
  const answer = await createClient(moved.url).call(routes.signIn, { body }).finally(moved.close);
  expect(answer).toEqual({ ticket: expect.any(String) });
});

test('a lapsed ticket links nothing and leaves the code good', async () => {
  const { ticket } = await signIn();
  await world.advance(31 * 60);
  const body = { ticket, phone: PHONE, code: await textedCode() };
  expect(await world.stranger.outcome(routes.link, { body })).toBe('400 provider_ticket_expired');
  expect(await world.stranger.outcome(accountRoutes.verifySignIn, { body })).toBe('200');
});

test.each([
  ['linking another', () => link('ben')],
  ['signing out other devices', (owner) => owner.call(accountRoutes.signOutOthers)],
  ['deletion', (owner) => owner.call(deletionRoutes.deleteMe)],
])('%s ends the link', async (_, act) => {
  const { token } = await link();
  await act(createClient(world.url, token));
  expect(await signIn()).toEqual({ ticket: expect.any(String) });
});

test('an issuer that is down is named as the cause, and works once it is back', async () => {
  issuer.broken = '/';
  expect(await world.stranger.outcome(routes.start)).toBe('503 provider_unreachable');
  issuer.broken = '/jwks';
  const idToken = await tokenFrom();
  expect(await outcomeOf(idToken)).toBe('503 provider_unreachable');
  issuer.broken = undefined;
  expect(await outcomeOf(idToken)).toBe('200');
});

test('with no provider set up, there is no name for a button', async () => {
  world.context.settings.oidc = {};
  expect(await world.stranger.call(routes.provider)).toEqual({ name: null });
  expect(await world.stranger.outcome(routes.start)).toBe('409 provider_not_set_up');
  expect(await outcomeOf('anything')).toBe('409 provider_not_set_up');
});
