import type { AlertOverview, AlertStatus } from '@repair/contract/alerts';
import { sql } from 'kysely';

import { loadUser } from '#features/accounts/users';
import { addSeconds } from '#platform/clock';
import type { Context } from '#platform/context';
import { olderThan, PAGE_PROBE, readCursor, toPage } from '#platform/paging';

import { ALERT_LIFE_SECONDS, nameOf } from './basics';
import { contactsThatAre } from './contacts';
import { findTooRecent, latestAlertOf } from './record-alert';
import { sentView, summaryView } from './views';

function pageOfAlerts({ db }: Context, cursor: string | undefined) {
  return db
    .selectFrom('safety_alerts as alert')
    .selectAll('alert')
    .where(olderThan(readCursor(cursor), 'alert.created_at', 'alert.id'))
    .orderBy('alert.created_at', 'desc')
    .orderBy('alert.id', 'desc')
    .limit(PAGE_PROBE);
}

export async function listSent(context: Context, userId: string, cursor?: string) {
  const found = await pageOfAlerts(context, cursor).where('user_id', '=', userId).execute();
  const { rows, nextCursor } = toPage(found, (row) => row.created_at);
  return { items: rows.map((row) => summaryView(context, row)), nextCursor };
}

export async function listReceived(
  context: Context,
  userId: string,
  { cursor, onlyOpen = false }: { cursor?: string; onlyOpen?: boolean },
) {
  const mine = await contactsThatAre(context, await loadUser(context, userId));
  const found = await pageOfAlerts(context, cursor)
    .innerJoin('alert_recipients as recipient', 'recipient.alert_id', 'alert.id')
    .innerJoin('users as sender', 'sender.id', 'alert.user_id')
    .select(['recipient.answer', 'sender.display_name', 'sender.phone'])
    .where('recipient.contact_id', '=', sql<string>`any(${mine.map(({ id }) => id)})`)
    .where('alert.created_at', '>', addSeconds(context.clock.now(), -ALERT_LIFE_SECONDS))
    .where('sender.deletion_requested_at', 'is', null)
    .$if(onlyOpen, (all) => all.where('is_latest', '=', true).where('status', '=', 'help_needed'))
    .execute();
  const { rows, nextCursor } = toPage(found, (row) => row.created_at);
  return {
    items: rows.map((row) => ({
      ...summaryView(context, row),
      senderName: nameOf(row),
      myAnswer: row.answer,
    })),
    nextCursor,
  };
}

export async function overview(context: Context, userId: string): Promise<AlertOverview> {
  const latest = await latestAlertOf(context, userId);
  const wait = async (status: AlertStatus) =>
    (await findTooRecent(context, userId, status))?.seconds ?? 0;
  return {
    latest: latest ? await sentView(context, latest) : null,
    waitSeconds: { safe: await wait('safe'), help_needed: await wait('help_needed') },
    calls: (await listReceived(context, userId, { onlyOpen: true })).items,
  };
}
