import { deletionRoutes } from '@repair/contract/deletion';

import { forgetSettledNotices } from '#platform/outbox/settle';
import type { Feature } from '#platform/registry';
import { transact } from '#platform/work';

import { closeAccount } from './close-account';
import { eraseClosedAccounts } from './erase';
import { pruneOldData } from './prune';
import { removeStrayFiles } from './stray-files';

export const deletion: Feature = ({ context, route, sweep }) => {
  route(deletionRoutes.deleteMe, ({ caller }) =>
    transact(context, (work) => closeAccount(work, caller.id)),
  );

  sweep(eraseClosedAccounts);
  sweep(removeStrayFiles);
  sweep(pruneOldData);
  sweep(forgetSettledNotices);
};
