import { sql } from 'kysely';

import type { Context } from '#platform/context';

/** Makes exactly the numbers in `SUPPORT_PHONES` support agents. */
export async function appointSupportAgents({ db, settings }: Context) {
  const listed = sql<boolean>`coalesce(phone = any(${settings.supportPhones}), false)`;
  await db
    .updateTable('users')
    .set({ role: 'requester' })
    .where('role', '=', sql.lit('support'))
    .where((where) => where.not(listed))
    .execute();
  await db
    .updateTable('users')
    .set({ role: 'support' })
    .where('phone', '=', sql<string>`any(${settings.supportPhones})`)
    .execute();
}
