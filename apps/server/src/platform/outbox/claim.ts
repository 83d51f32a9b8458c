import type { Device } from '@repair/contract/accounts';
import type { Language } from '@repair/contract/languages';
import { type Selectable, sql } from 'kysely';

import { addSeconds } from '../clock';
import type { Context } from '../context';
import type { OutboxTable } from '../database/tables';
import type { Lane } from './queue';

/** A row whose process died while sending it is tried again after this long. */
const LEASE_SECONDS = 20;

export type Claimed = Selectable<OutboxTable> & {
  devices: Device[];
  push_opt_in: boolean | null;
  account_language: Language | null;
};

/** Takes only each recipient's oldest row in the lane, so that their notices keep their order. */
export async function claim({ db, clock }: Context, lane: Lane, limit: number) {
  const now = clock.now();
  const { rows } = await sql<Claimed>`
    update outbox
    set next_attempt_at = ${addSeconds(now, LEASE_SECONDS)}, attempts = attempts + 1, sending = true
    where id = any(array(
      select id from outbox waiting
      where settled_at is null and state = 'queued'
        and channel = ${lane.channel} and priority = ${lane.priority} and next_attempt_at <= ${now}
        and id = (
          select id from outbox oldest
          where settled_at is null and recipient <> '' and recipient = waiting.recipient
            and channel = waiting.channel and priority = waiting.priority
            and (attempts > 0 or next_attempt_at <= ${now})
          order by recipient, channel, priority, id limit 1
        )
      order by id limit ${limit}
      for update skip locked
    ))
    returning *,
      (select push_opt_in from users where id = outbox.user_id),
      case when user_id is null then (select language from users where phone = outbox.recipient)
        else (select language from users where id = outbox.user_id) end as account_language,
      (
        select coalesce(json_agg(json_build_object('pushToken', push_token, 'platform', platform)), '[]')
        from devices where user_id = outbox.user_id
      ) as devices`.execute(db);
  return rows.sort((one, other) => one.id - other.id);
}
