import { type NearbyTechnician, supportErrors, supportMayOverlook } from '@repair/contract/support';
import { MAX_RADIUS_KM } from '@repair/contract/technicians';
import { sql } from 'kysely';

import { type Need, needsTable, skipConditions } from '#features/dispatch/matching';
import { markWaiting } from '#features/dispatch/offer-next';
import { makeOffers } from '#features/dispatch/offers';
import { releaseTechnician } from '#features/dispatch/release';
import { requestsInFull } from '#features/dispatch/request-query';
import type { RequestRow } from '#features/dispatch/tables';
import { requestView } from '#features/dispatch/views';
import { RINGS, TECHNICIANS_IN_RING } from '#features/technicians/grid';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

const MAX_LISTED = 30;
// The last is past anyone's radius, which support may overlook.
const RING_METRES = [3000, 12_000, 48_000, 2 * MAX_RADIUS_KM * 1000];

/** Those of the right trade first, then the closest. */
async function findNearby({ db, clock }: Context, need: Need, onlyId?: string) {
  const { ofTechnician, ofNeed, ofOffers } = skipConditions(clock.now());
  const reasons = Object.entries({ ...ofTechnician, ...ofNeed, ...ofOffers }).map(
    ([reason, holds]) => sql`case when ${holds} then ${sql.lit(reason)} end`,
  );
  const limit = sql.lit(onlyId ? 1 : MAX_LISTED);
  // Sorted by ring alone, so that a wider ring is read only if the narrower ones fall short.
  const closest = (otherTrade: boolean) => sql`(
    select near.*, ${sql.lit(otherTrade)} as other_trade
    from ${RINGS} cross join lateral (
      select * from ${TECHNICIANS_IN_RING} as near
      where (${ofNeed.wrong_category}) = ${sql.lit(otherTrade)} ${onlyId ? sql`and user_id = ${onlyId}` : sql``}
      order by metres limit ${limit}
    ) as near
    order by ring.ordinality limit ${limit}
  )`;
  const { rows } = await sql<NearbyTechnician>`
    select user_id as id, (select display_name from users where users.id = user_id) as name,
      business_name as "businessName", metres as "distanceM",
      array_remove(array[${sql.join(reasons)}], null) as "skipReasons"
    from ${needsTable([need], RING_METRES)}
    cross join lateral (${closest(false)} union all ${closest(true)} limit ${limit}) as near
    order by other_trade, metres`.execute(db);
  return rows;
}

/** Support sees only requests that have come to its queue. */
export async function checkInQueue({ db }: Context, requestId: string) {
  found(
    await db
      .selectFrom('support_items')
      .select('id')
      .where('subject_id', '=', requestId)
      .executeTakeFirst(),
  );
}

export async function readStuckRequest(context: Context, id: string, agentId: string) {
  await checkInQueue(context, id);
  const row = found(await requestsInFull(context).where('id', '=', id).executeTakeFirst());
  return {
    request: await requestView(context, row, agentId),
    nearby: isStuck(row) ? await findNearby(context, row) : [],
  };
}

const isStuck = (request: RequestRow) =>
  request.status === 'unmatched' || request.stall === 'stalled';

const cannotOffer = (reason: string) =>
  new Refusal({ ...supportErrors.not_offerable, messageKey: `console:not_offerable.${reason}` });

export async function offerByHand(
  work: Work,
  request: RequestRow,
  technicianId: string,
  agentId: string,
) {
  if (!isStuck(request)) throw new Refusal(supportErrors.request_not_stuck);
  const [chosen] = await findNearby(work, request, technicianId);
  if (!chosen) throw cannotOffer('not_nearby');
  const obstacle = chosen.skipReasons.find((reason) => !supportMayOverlook(reason));
  if (obstacle) throw cannotOffer(obstacle);

  await releaseTechnician(work, request, 'job_reassigned');
  const pairing = { request, technicianId, metres: chosen.distanceM };
  const [made] = await makeOffers(work, [pairing], agentId);
  if (!made) throw cannotOffer('busy');
  await markWaiting(work, [{ request, status: 'dispatched', actorId: agentId }]);
}
