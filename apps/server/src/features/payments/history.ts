import type { HistoryEntry } from '@repair/contract/payments';
import { sql } from 'kysely';

import type { RequestRow } from '#features/dispatch/tables';
import type { Context } from '#platform/context';
import { maskContacts } from '#platform/masking/mask-contacts';
import { olderThan, PAGE_PROBE, readCursor, toPage } from '#platform/paging';

type Row = Pick<HistoryEntry, 'id' | 'status' | 'category' | 'address' | 'side' | 'amount'> &
  Pick<RequestRow, 'created_at'> & { refunded: boolean };

function addressFor({ side, status, address }: Omit<Row, 'created_at'>) {
  if (side === 'requester') return address;
  return status === 'cancelled' ? '' : maskContacts(address);
}

/** One statement, which reads no more than a page from each of the two indexes. */
export async function readHistory({ db }: Context, readerId: string, cursorText?: string) {
  const cursor = readCursor(cursorText);
  const latestAs = (side: HistoryEntry['side']) => sql`(
    select id, status, category, address, created_at, ${sql.lit(side)} as side from requests
    where ${sql.ref(`${side}_id`)} = ${readerId} and ${olderThan(cursor, 'created_at')}
    order by created_at desc, id desc limit ${sql.lit(PAGE_PROBE)}
  )`;
  const latest = await sql<Row>`
    select latest.*,
      (
        select json_build_object('totalMinor', amount_minor, 'currency', currency)
        from bills where request_id = latest.id
      ) as amount,
      (
        select true from payments where request_id = latest.id and status = 'refunded'
      ) is not null as refunded
    from (${latestAs('requester')} union all ${latestAs('technician')}) as latest
    order by created_at desc, id desc limit ${sql.lit(PAGE_PROBE)}`.execute(db);

  const { rows, nextCursor } = toPage(latest.rows, (row) => row.created_at);
  const items = rows.map(({ created_at, ...row }): HistoryEntry => ({
    ...row,
    address: addressFor(row),
    createdAt: created_at.toISOString(),
  }));
  return { items, nextCursor };
}
