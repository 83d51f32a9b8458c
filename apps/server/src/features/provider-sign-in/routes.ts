import { providerSignInRoutes } from '@repair/contract/provider-sign-in';

import { textablePhone } from '#features/accounts/textable-phone';
import { clientAddressOf } from '#platform/http/client-address';
import type { Feature } from '#platform/registry';

import { issueNonce, redeemIdToken } from './id-tokens';
import { linkIdentity, signInAs } from './identities';
import { configuredProvider, createIssuerFinder } from './issuer';

export const providerSignIn: Feature = ({ context, route }) => {
  const findIssuer = createIssuerFinder(context);

  route(providerSignInRoutes.provider, () => ({ name: configuredProvider(context)?.name ?? null }));

  route(providerSignInRoutes.start, async ({ request }) => {
    const { clientId, authorizationEndpoint, tokenEndpoint } = await findIssuer();
    const nonce = await issueNonce(context, clientAddressOf(request));
    return { clientId, authorizationEndpoint, tokenEndpoint, nonce };
  });

  route(providerSignInRoutes.signIn, async ({ body }) =>
    signInAs(context, await redeemIdToken(context, await findIssuer(), body.idToken)),
  );

  route(providerSignInRoutes.link, ({ body, request }) =>
    linkIdentity(context, {
      ...body,
      phone: textablePhone(context, body.phone),
      clientAddress: clientAddressOf(request),
    }),
  );
};
