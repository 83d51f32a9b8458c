import { PAGE_SIZE } from '@repair/contract/fields';
import type { Work } from '@repair/contract/offers';
import { sql } from 'kysely';

import { batched, inOrderOf } from '#platform/batcher';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { olderThan, PAGE_PROBE, readCursor, toPage } from '#platform/paging';

import { offerView } from './offer-view';
import { type FullRequest, requestsInFull } from './request-query';
import { ON_JOB } from './rows';
import { requestView } from './views';

const viewsOf = (context: Context, rows: FullRequest[], readerId: string) =>
  Promise.all(rows.map((row) => requestView(context, row, readerId)));

const findInFull = batched(async (context, ids: string[]) => {
  const rows = await requestsInFull(context)
    .where('id', '=', sql<string>`any(${ids})`)
    .execute();
  return inOrderOf(ids, rows, 'id');
});

export async function readRequest(context: Context, id: string, readerId: string) {
  const row = await findInFull(context, id);
  const isMember = row?.requester_id === readerId || row?.technician_id === readerId;
  return requestView(context, found(isMember ? row : undefined), readerId);
}

export async function listRequests(
  context: Context,
  readerId: string,
  query: { cursor?: string; only?: 'current' },
) {
  const cursor = readCursor(query.cursor);
  const latestAs = (member: string) => sql`(
    select id from requests where ${sql.ref(member)} = ${readerId}
    and ${olderThan(cursor, 'created_at')}
    ${query.only ? sql`and status not in ('paid', 'cancelled')` : sql``}
    order by created_at desc, id desc limit ${PAGE_PROBE}
  )`;
  const ids = sql.join(
    (query.only ? ['requester_id'] : ['requester_id', 'technician_id']).map(latestAs),
    sql` union all `,
  );
  const latest = await requestsInFull(context)
    .where('id', '=', sql<string>`any(array(${ids}))`)
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(PAGE_PROBE)
    .execute();
  const { rows, nextCursor } = toPage(latest, (row) => row.created_at);
  return { items: await viewsOf(context, rows, readerId), nextCursor };
}

export async function readWork(context: Context, technicianId: string): Promise<Work> {
  const offer = await context.db
    .selectFrom('offers')
    .innerJoin('requests', 'requests.id', 'request_id')
    .select(['offers.id', 'expires_at', 'distance_m', 'request_id', 'category', 'lat', 'lng'])
    .where('offers.technician_id', '=', technicianId)
    .where('state', '=', sql.lit('live'))
    .where('expires_at', '>', context.clock.now())
    .executeTakeFirst();
  // Asked apart, each has an index; an `or` would walk the technician's whole history.
  const ids = sql<string>`any(array(
    select id from requests where technician_id = ${technicianId} and ${ON_JOB}
    union all
    select id from requests where technician_id = ${technicianId} and status = 'completed' and billed_at is null
  ))`;
  const rows = await requestsInFull(context)
    .where('id', '=', ids)
    .orderBy(sql`completed_at desc nulls first`)
    .limit(PAGE_SIZE)
    .execute();
  const requests = await viewsOf(context, rows, technicianId);
  return {
    offer: offer ? await offerView(context, offer, { ...offer, id: offer.request_id }) : null,
    job: requests.find(({ status }) => status !== 'completed') ?? null,
    unbilled: requests.filter(({ status }) => status === 'completed'),
  };
}
