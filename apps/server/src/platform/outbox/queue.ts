import type { Language } from '@repair/contract/languages';
import type { NoticeChannel } from '@repair/contract/socket';
import { sql } from 'kysely';

import type { Database, OutboxTable } from '../database/tables';

export type Lane = Pick<OutboxTable, 'channel' | 'priority'>;

type Recipient =
  | { phone: string; userId?: never; sms?: never }
  | {
      userId: string;
      phone?: never;
      /**
       * A user always gets the push. They get a text too if they opted in (`opted_in`), if the push
       * fails (`fallback`), on either ground (`either`), or regardless (`always`).
       */
      sms?: 'opted_in' | 'fallback' | 'either' | 'always';
    };

export type Notice = Recipient & {
  /** A translation key that holds `title`, `body` and, if a text reads differently, `sms`. */
  message: string;
  params?: Record<string, unknown>;
  /** In place of the language of the recipient's account, or the default if they have none. */
  language?: Language;
  /** The app's route that a tap opens. */
  link?: string;
  channel?: NoticeChannel;
  priority?: OutboxTable['priority'];
  /** It waits until then, holding up no other notice, and can be dropped meanwhile. */
  notBefore?: Date;
  /** If it cannot leave by then, it is dropped. */
  expiresAt?: Date;
  /** Whose details it carries, for erasure. */
  aboutUserId?: string;
  /** Names it for `onSettled` and `dropWaiting`, as `kind:id`. */
  topic?: string;
};

/** One statement for any number of notices; it reads each user's choices, and gives the lanes used. */
export async function queueNotices(db: Database, now: Date, notices: Notice[]) {
  const numbered = notices.map((notice, position) => ({ ...notice, position }));
  const { rows } = await sql<Lane>`
    with queued as (insert into outbox (
      notice_id, channel, priority, recipient, user_id, about_user_id, message, params, link,
      notice_channel, topic, sms_fallback, created_at, expires_at, next_attempt_at, language
    )
    select gen_random_uuid(), way.channel, coalesce(n.priority, 'normal'), way.recipient, u.id,
      coalesce(n."aboutUserId", u.id), n.message, coalesce(n.params, '{}'), n.link,
      coalesce(n.channel, 'updates'), n.topic, way.fallback, due.at, n."expiresAt", due.at,
      n.language
    from jsonb_to_recordset(${JSON.stringify(numbered)}::jsonb) as n (
      position int, "userId" uuid, phone text, sms text, message text, params jsonb, link text,
      channel text, priority text, "expiresAt" timestamptz, "aboutUserId" uuid, topic text,
      "notBefore" timestamptz, language text
    )
    cross join lateral (select coalesce(n."notBefore", ${now}::timestamptz) as at) due
    left join lateral (
      select id, phone, sms_opt_in from users
      where id = n."userId" and deletion_requested_at is null limit 1
    ) u on true
    cross join lateral (
      select case when n.sms = 'always' or (n.sms in ('opted_in', 'either') and u.sms_opt_in)
        then u.phone else n.phone end as phone
    ) texted
    cross join lateral (values
      ('push', u.id::text,
        case when n.sms in ('fallback', 'either') and texted.phone is null then u.phone end),
      ('sms', texted.phone, null)
    ) as way (channel, recipient, fallback)
    where way.recipient is not null
    order by n.position, way.channel
    returning channel, priority)
    select distinct * from queued`.execute(db);
  return rows;
}

/**
 * Gives up on notices of these topics that have not left, and says which they were. One that is
 * with the Notifier now may still arrive, but is not tried again.
 */
export async function dropWaiting(
  { db, now }: { db: Database; now: Date },
  topics: string[],
  reason: string,
  channels: OutboxTable['channel'][] = ['push', 'sms'],
) {
  const waiting = db
    .updateTable('outbox')
    .where('topic', '=', sql<string>`any(${topics})`)
    .where('channel', '=', sql<OutboxTable['channel']>`any(${channels})`)
    .where('settled_at', 'is', null);
  // This waits for outcomes being recorded, so the next statement sees the texts that they queue.
  await waiting.set({ expires_at: now, reason, sms_fallback: null }).execute();
  return waiting
    .set({ state: 'failed', reason, settled_at: now })
    .where('sending', '=', false)
    .returning(['topic', 'channel', 'params'])
    .execute();
}
