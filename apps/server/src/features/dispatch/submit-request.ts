import { randomUUID } from 'node:crypto';

import { commonErrors } from '@repair/contract/errors';
import type { Place } from '@repair/contract/places';
import { type NewRequest, requestErrors } from '@repair/contract/requests';
import { sql } from 'kysely';

import { findHomeId } from '#features/household/job-notes';
import { geocode } from '#features/places/geocode';
import { MINUTE } from '#platform/clock';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { type Budget, spend } from '#platform/limits';
import { sha256 } from '#platform/signatures';
import { transact, type Work } from '#platform/work';

import { offerNext } from './offer-next';

// Enough for a manager in a storm.
const REQUESTS: Budget = {
  name: 'requests',
  limit: 60,
  windowSeconds: 10 * MINUTE,
  error: requestErrors.too_many_requests,
};

async function locate(
  context: Context,
  { address = '', lat, lng, precision = 'address' }: NewRequest,
): Promise<Place> {
  return lat === undefined || lng === undefined
    ? geocode(context, address)
    : { lat, lng, precision };
}

async function checkRepeat(work: Work, id: string, requesterId: string, contentHash: string) {
  const first = await work.db
    .selectFrom('requests')
    .select('content_hash')
    .where('id', '=', id)
    .where('requester_id', '=', requesterId)
    .executeTakeFirst();
  if (found(first).content_hash !== contentHash) throw new Refusal(commonErrors.id_reused);
}

/** Stores the request and makes its first offer in one transaction, and gives its id. */
export async function submitRequest(
  context: Context,
  requesterId: string,
  input: NewRequest & { unitId?: string },
) {
  const id = input.id ?? randomUUID();
  const { lat, lng, precision } = await locate(context, input);
  const content = {
    category: input.category,
    description: input.description ?? '',
    address: input.address ?? '',
    access_details: input.accessDetails ?? '',
    share_access_note: input.shareAccessNote ?? false,
    unit_id: input.unitId ?? null,
  };
  const content_hash = sha256(JSON.stringify([content, input.lat, input.lng]));
  const household_id = (await findHomeId(context, requesterId, { lat, lng })) ?? null;

  await transact(context, async (work) => {
    const request = await work.db
      .with('request', (db) =>
        db
          .insertInto('requests')
          .values({
            id,
            requester_id: requesterId,
            ...content,
            content_hash,
            household_id,
            lat,
            lng,
            precision,
            status: 'submitted',
            created_at: work.now,
          })
          .onConflict((conflict) => conflict.column('id').doNothing())
          .returningAll(),
      )
      .with('event', (db) =>
        db
          .insertInto('request_events')
          .columns(['request_id', 'status', 'at'])
          .expression(sql`select id, status, created_at from request`),
      )
      .selectFrom('request')
      .selectAll()
      .executeTakeFirst();
    if (!request) return checkRepeat(work, id, requesterId, content_hash);
    await spend(work, REQUESTS, requesterId);
    await offerNext(work, request);
  });
  return id;
}
