import type { Device } from '@repair/contract/accounts';

import type { Caller, Context } from '#platform/context';
import { found } from '#platform/errors';
import { transact } from '#platform/work';

export const withdrawDevice = ({ db }: Context, caller: Caller) =>
  db.deleteFrom('devices').where('session_id', '=', caller.sessionId).execute();

/** A token belongs to the latest sign-in that set it, so a shared phone gets one account's pushes. */
export const registerDevice = (context: Context, caller: Caller, device: Device) =>
  transact(context, async (work) => {
    found(
      await work.db
        .selectFrom('sessions')
        .select('id')
        .where('id', '=', caller.sessionId)
        .forUpdate()
        .executeTakeFirst(),
    );
    await withdrawDevice(work, caller);
    const holder = { platform: device.platform, session_id: caller.sessionId, user_id: caller.id };
    await work.db
      .insertInto('devices')
      .values({ push_token: device.pushToken, ...holder })
      .onConflict((conflict) => conflict.column('push_token').doUpdateSet(holder))
      .execute();
  });
