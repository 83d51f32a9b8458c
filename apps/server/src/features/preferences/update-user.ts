import { accountErrors, type UserChanges } from '@repair/contract/accounts';

import type { UserRow } from '#features/accounts/tables';
import { loadUser } from '#features/accounts/users';
import { standDown } from '#features/dispatch/duty';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { transact, type Work } from '#platform/work';

async function leaveRole(work: Work, user: UserRow) {
  if (user.role === 'manager' || user.role === 'support')
    throw new Refusal(accountErrors.role_fixed);
  await standDown(work, user.id);
}

export const updateUser = (context: Context, id: string, changes: UserChanges) =>
  transact(context, async (work) => {
    const user = await loadUser(work, id);
    const newRole = changes.role === user.role ? undefined : changes.role;
    if (newRole) await leaveRole(work, user);
    return work.db
      .updateTable('users')
      .set((columns) => ({
        role: newRole ?? columns.ref('role'),
        display_name: changes.displayName,
        sms_opt_in: changes.smsOptIn,
        push_opt_in: changes.pushOptIn,
        language: changes.language,
        address: changes.address,
        onboarded: changes.onboarded,
      }))
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
