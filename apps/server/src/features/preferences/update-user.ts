import type { UserChanges } from '@repair/contract/accounts';

import type { Context } from '#platform/context';
import { transact } from '#platform/work';

export const updateUser = (context: Context, id: string, changes: UserChanges) =>
  transact(context, async (work) => {
    return work.db
      .updateTable('users')
      .set((columns) => ({
        role: changes.role ?? columns.ref('role'),
        display_name: changes.displayName,
        sms_opt_in: changes.smsOptIn,
        push_opt_in: changes.pushOptIn,
        address: changes.address,
        onboarded: changes.onboarded,
      }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
