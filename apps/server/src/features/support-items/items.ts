import type { Category } from '@repair/contract/categories';
import type { SupportItemKind } from '@repair/contract/support';
import { sql } from 'kysely';

import { SUPPORT } from '#platform/realtime/bus';
import type { Work } from '#platform/work';

import { oweTexts, TOPIC_KIND } from './text-agents';

interface NewItem {
  kind: SupportItemKind;
  subjectId: string;
  /** The person whom it concerns. */
  userId: string;
  category?: Category;
  note?: string;
}

export const refreshSupport = (work: Work) =>
  work.publish(SUPPORT, { type: 'refresh', topic: 'support' });

/** Opens an item and pushes it to every agent. False if the same one is open already. */
export async function openSupportItem(
  work: Work,
  { kind, subjectId, userId, category, note }: NewItem,
) {
  const opened = await work.db
    .insertInto('support_items')
    .values({ kind, subject_id: subjectId, user_id: userId, category, note, opened_at: work.now })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!opened) return false;
  const agents = await work.db
    .selectFrom('users')
    .select('id')
    .where('role', '=', sql.lit('support'))
    .execute();
  for (const agent of agents) {
    work.notify({
      userId: agent.id,
      message: `support:notices.${kind}`,
      params: { category },
      link: '/console',
      topic: `${TOPIC_KIND}:${opened.id}`,
    });
  }
  await oweTexts(work, { id: opened.id, kind });
  refreshSupport(work);
  return true;
}

export async function closeSupportItems(work: Work, subjectId: string, kinds: SupportItemKind[]) {
  const closed = await work.db
    .updateTable('support_items')
    .set({ closed_at: work.now })
    .where('subject_id', '=', subjectId)
    .where('kind', '=', sql<SupportItemKind>`any(${kinds})`)
    .where('closed_at', 'is', null)
    .returning('id')
    .execute();
  if (closed.length > 0) refreshSupport(work);
}
