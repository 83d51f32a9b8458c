import { type SupportItem, type SupportItemKind, supportItemKind } from '@repair/contract/support';
import { sql } from 'kysely';

import type { Context } from '#platform/context';
import { newerThan, PAGE_PROBE, readCursor, toPage } from '#platform/paging';

const SUBJECT_FIELDS = {
  unmatched: 'requestId',
  stalled: 'requestId',
  dispute: 'requestId',
  vetting: 'technicianId',
  chat: 'threadId',
} as const satisfies Record<SupportItemKind, keyof SupportItem>;

export async function readQueue(
  { db }: Context,
  query: { cursor?: string; kind?: SupportItemKind },
) {
  const open = db.selectFrom('support_items').where('closed_at', 'is', null);
  let oldest = open
    .selectAll()
    .select(sql<string>`(select display_name from users where users.id = user_id)`.as('name'))
    .where(newerThan(readCursor(query.cursor), 'opened_at'))
    .orderBy('opened_at')
    .orderBy('id')
    .limit(PAGE_PROBE);
  if (query.kind) oldest = oldest.where('kind', '=', query.kind);

  const { rows, nextCursor } = toPage(await oldest.execute(), (row) => row.opened_at);
  const totals = await open
    .select(['kind', db.fn.countAll<number>().as('count')])
    .groupBy('kind')
    .execute();
  const countOf = (kind: SupportItemKind) =>
    totals.find((total) => total.kind === kind)?.count ?? 0;
  return {
    items: rows.map((row): SupportItem => ({
      id: row.id,
      kind: row.kind,
      [SUBJECT_FIELDS[row.kind]]: row.subject_id,
      name: row.name,
      category: row.category ?? undefined,
      note: row.note,
      openedAt: row.opened_at.toISOString(),
    })),
    nextCursor,
    counts: Object.fromEntries(
      supportItemKind.options.map((kind) => [kind, countOf(kind)]),
    ) as Record<SupportItemKind, number>,
  };
}
