import { accountRoutes } from '@repair/contract/accounts';

import { clientAddressOf } from '#platform/http/client-address';
import { languageOf } from '#platform/http/language';
import type { Feature } from '#platform/registry';
import { transact } from '#platform/work';

import { registerDevice, withdrawDevice } from './devices';
import { endSessions, openSession } from './sessions';
import { redeemCode, sendCode } from './sign-in-codes';
import { appointSupportAgents } from './support-agents';
import { textablePhone } from './textable-phone';
import { findOrCreateUser, loadUser } from './users';
import { ownView } from './views';

export const accounts: Feature = async ({ context, route }) => {
  await appointSupportAgents(context);

  route(accountRoutes.startSignIn, async ({ body, request }) => {
    const phone = textablePhone(context, body.phone);
    await sendCode(
      context,
      { phone, clientAddress: clientAddressOf(request) },
      languageOf(request),
    );
    return { phone };
  });

  route(accountRoutes.verifySignIn, async ({ body, request }) => {
    const phone = textablePhone(context, body.phone);
    await redeemCode(context, { phone, clientAddress: clientAddressOf(request) }, body.code);
    return openSession(context, await findOrCreateUser(context, phone));
  });

  route(accountRoutes.signOut, ({ caller }) =>
    transact(context, (work) => endSessions(work, caller.id, { only: caller.sessionId })),
  );

  route(accountRoutes.me, async ({ caller }) => ownView(await loadUser(context, caller.id)));
  route(accountRoutes.registerDevice, ({ caller, body }) => registerDevice(context, caller, body));
  route(accountRoutes.withdrawDevice, ({ caller }) => withdrawDevice(context, caller));
};
