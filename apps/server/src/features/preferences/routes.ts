import { accountRoutes } from '@repair/contract/accounts';

import { ownView } from '#features/accounts/views';
import type { Feature } from '#platform/registry';

import { updateUser } from './update-user';

export const preferences: Feature = ({ context, route }) => {
  route(accountRoutes.updateMe, async ({ caller, body }) =>
    ownView(await updateUser(context, caller.id, body)),
  );
};
