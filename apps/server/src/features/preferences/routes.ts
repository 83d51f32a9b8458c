import { accountRoutes } from '@repair/contract/accounts';

import { endSessions } from '#features/accounts/sessions';
import { ownView } from '#features/accounts/views';
import { unlinkIdentity } from '#features/provider-sign-in/identities';
import type { Feature } from '#platform/registry';
import { transact } from '#platform/work';

import { updateUser } from './update-user';

export const preferences: Feature = ({ context, route }) => {
  route(accountRoutes.updateMe, async ({ caller, body }) =>
    ownView(await updateUser(context, caller.id, body)),
  );

  route(accountRoutes.signOutOthers, ({ caller }) =>
    transact(context, async (work) => {
      // Whoever had the lost phone could have linked a provider account of their own.
      await unlinkIdentity(work, caller.id);
      await endSessions(work, caller.id, { except: caller.sessionId });
    }),
  );
};
