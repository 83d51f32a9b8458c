import type { SupportItemKind } from '@repair/contract/support';
import { sql } from 'kysely';

import { addSeconds, MINUTE } from '#platform/clock';
import type { Sweep } from '#platform/deadlines';
import type { Attempt } from '#platform/outbox/deliver';
import { transact, type Work } from '#platform/work';

export const TOPIC_KIND = 'support';
const TEXTED_KINDS: SupportItemKind[] = ['unmatched', 'stalled'];
const WAIT_FOR_PUSH_SECONDS = 10;

/** Every listed number is owed a text, signed in or not, until a push reaches that agent. */
export async function oweTexts(work: Work, item: { id: string; kind: SupportItemKind }) {
  if (!TEXTED_KINDS.includes(item.kind)) return;
  await sql`
    insert into support_texts (item_id, phone, due_at)
    select distinct ${item.id}::uuid, phone, ${addSeconds(work.now, WAIT_FOR_PUSH_SECONDS)}::timestamptz
    from unnest(${work.settings.supportPhones}::text[]) as phone`.execute(work.db);
}

export async function excuseReachedAgents({ db }: Work, attempts: Attempt[]) {
  const reached = attempts.filter(({ state }) => state !== 'failed').map(({ row }) => row);
  await sql`
    delete from support_texts owed
    using unnest(
      ${reached.map(({ topic }) => topic?.split(':')[1])}::uuid[],
      ${reached.map(({ user_id }) => user_id)}::uuid[]
    ) as reached (item_id, user_id)
    where owed.item_id = reached.item_id and owed.texted_at is null
      and owed.phone = (select phone from users where id = reached.user_id)`.execute(db);
}

async function sendOwedTexts(work: Work) {
  // Two processes would otherwise each send the minute's text.
  await sql`select pg_advisory_xact_lock(hashtext('support_texts'))`.execute(work.db);
  await sql`
    delete from support_texts
    where texted_at <= ${addSeconds(work.now, -MINUTE)}
      or (texted_at is null and (select closed_at from support_items where id = item_id) is not null)
  `.execute(work.db);
  const { rows } = await sql<{ phone: string; unmatched: number; stalled: number }>`
    with texted as (
      update support_texts set texted_at = ${work.now}
      where due_at <= ${work.now}
        and phone not in (select phone from support_texts where texted_at is not null)
      returning phone, (select kind from support_items where id = item_id)
    )
    select phone, count(*) filter (where kind = 'unmatched') as unmatched,
      count(*) filter (where kind = 'stalled') as stalled
    from texted group by phone`.execute(work.db);
  for (const { phone, ...counts } of rows) {
    work.notify({
      phone,
      message: 'support:notices.waiting',
      params: { ...counts, url: `${work.publicUrl()}/app/console` },
      priority: 'urgent',
    });
  }
}

/** A row stays for a minute after its text, and holds back the next one to that number. */
export const textUnreachedAgents: Sweep = {
  name: 'texts to support',
  everyMs: 2000,
  async run(context) {
    const due = await context.db
      .selectFrom('support_texts')
      .select('phone')
      .where('due_at', '<=', context.clock.now())
      .limit(1)
      .executeTakeFirst();
    if (due) await transact(context, sendOwedTexts);
  },
};
