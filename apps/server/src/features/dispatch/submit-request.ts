import { randomUUID } from 'node:crypto';

import { commonErrors } from '@repair/contract/errors';
import type { Place } from '@repair/contract/places';
import { type NewRequest, requestErrors } from '@repair/contract/requests';
import { sql } from 'kysely';

import { findHomeIds } from '#features/household/job-notes';
import { geocode } from '#features/places/geocode';
import { batched, inOrderOf } from '#platform/batcher';
import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spendEach } from '#platform/limits';
import { sha256 } from '#platform/signatures';
import { transactTogether, type Work } from '#platform/work';

import { offerEachNext } from './offer-next';
import { newInFull, requestsInFull } from './request-query';
import type { RequestRow } from './tables';

// Enough for a manager in a storm.
const REQUESTS: Budget = {
  name: 'requests',
  limit: 60,
  windowSeconds: 10 * MINUTE,
  error: requestErrors.too_many_requests,
};

type Submission = NewRequest & { unitId?: string };
type Draft = Awaited<ReturnType<typeof draftOf>>;

async function locate(
  context: Context,
  { address = '', lat, lng, precision = 'address' }: NewRequest,
): Promise<Place> {
  return lat === undefined || lng === undefined
    ? geocode(context, address)
    : { lat, lng, precision };
}

async function draftOf(context: Context, requesterId: string, input: Submission) {
  const { lat, lng, precision } = await locate(context, input);
  const content = {
    category: input.category,
    description: input.description ?? '',
    address: input.address ?? '',
    access_details: input.accessDetails ?? '',
    share_access_note: input.shareAccessNote ?? false,
    unit_id: input.unitId ?? null,
  };
  return {
    id: input.id ?? randomUUID(),
    requester_id: requesterId,
    content_hash: sha256(JSON.stringify([content, input.lat, input.lng])),
    lat,
    lng,
    precision,
    ...content,
  };
}

/** Gives the rows that are new. */
async function insertRequests(work: Work, drafts: Draft[]) {
  const homeIds = await findHomeIds(
    work,
    drafts.map((point) => ({ ownerId: point.requester_id, point })),
  );
  // A manager who lives in the building is at the same point as every unit in it.
  const values = drafts.map((draft, index) => ({
    ...draft,
    household_id: draft.unit_id ? null : homeIds[index],
  }));
  const columns = sql.raw(`id, requester_id, content_hash, lat, lng, precision, category,
    description, address, access_details, share_access_note, unit_id, household_id`);
  const { rows } = await sql<RequestRow & { name: string }>`
    with request as (
      insert into requests (${columns}, status, created_at)
      select ${columns}, 'submitted', ${work.now}
      from json_populate_recordset(null::requests, ${JSON.stringify(values)})
      on conflict (id) do nothing
      returning *
    ), event as (
      insert into request_events (request_id, status, at) select id, status, created_at from request
    )
    select *, (select display_name from users where id = requester_id) as name from request`.execute(
    work.db,
  );
  return rows;
}

/** Gives what stands under each draft's id: the draft itself, or an earlier request. */
async function storeAndOffer(work: Work, drafts: Draft[]) {
  const ids = drafts.map(({ id }) => id);
  const fresh = await insertRequests(work, drafts);
  await spendEach(
    work,
    REQUESTS,
    fresh.map((request) => request.requester_id),
  );
  const offered = await offerEachNext(work, fresh);
  const stored =
    fresh.length === drafts.length
      ? offered.map((request, index) => newInFull(request, fresh[index]?.name ?? ''))
      : await requestsInFull(work)
          .where('id', '=', sql<string>`any(${ids})`)
          .execute();
  return inOrderOf(ids, stored, 'id');
}

const store = batched(
  (context, drafts: Draft[]) => transactTogether(context, drafts, storeAndOffer),
  { maxSize: 100, atOnce: 2 },
);

/** Stores the request and makes its first offer in one transaction. */
export async function submitRequest(context: Context, requesterId: string, input: Submission) {
  const draft = await draftOf(context, requesterId, input);
  const outcome = found(await store(context, draft));
  if ('error' in outcome) throw outcome.error;
  const stored = found(outcome.result?.requester_id === requesterId ? outcome.result : undefined);
  if (stored.content_hash !== draft.content_hash) throw new Refusal(commonErrors.id_reused);
  return stored;
}
