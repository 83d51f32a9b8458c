import { FIX_STALE_SECONDS, MAX_RADIUS_KM } from '@repair/contract/technicians';
import { sql } from 'kysely';

import { ringsAround, techniciansInRing } from '#features/technicians/grid';
import { addSeconds, calendarDateOf } from '#platform/clock';
import type { Context } from '#platform/context';

import { ENGAGED } from './rows';
import type { RequestRow } from './tables';

// Widening, so that a dense city reads few rows. A ring's best is the best of all.
const RING_METRES = [1500, 6000, 24_000, MAX_RADIUS_KM * 1000];

export type Need = Pick<RequestRow, 'id' | 'requester_id' | 'category' | 'lat' | 'lng'>;

/**
 * The matching rule, as one condition on a technician `near` for each reason to skip them. Matching
 * wants none to hold; support is shown which do.
 */
export const skipConditions = (need: Need, now: Date) => ({
  own: {
    not_approved: sql`vetting <> 'approved'`,
    off_duty: sql`not available`,
    wrong_category: sql`${need.category} <> all(categories)`,
    insurance_expired: sql`insurance_expiry < ${calendarDateOf(now)}`,
    own_request: sql`user_id = ${need.requester_id}`,
    stale_fix: sql`location_at <= ${addSeconds(now, -FIX_STALE_SECONDS)}`,
    outside_radius: sql`near.metres > radius_km * 1000`,
  },
  // These cost a look-up each, so matching tries them last, nearest first.
  ofOffers: {
    busy: sql`(select true from offers where technician_id = near.user_id and ${ENGAGED}) is not null`,
    already_asked: sql`(
      select true from offers where request_id = ${need.id} and technician_id = near.user_id limit 1
    ) is not null`,
  },
});

export interface Candidate {
  technicianId: string;
  metres: number;
}

export async function findCandidate({ db, clock }: Context, need: Need) {
  const { own, ofOffers } = skipConditions(need, clock.now());
  const noneOf = (conditions: object) =>
    sql`not (${sql.join(Object.values(conditions), sql` or `)})`;
  const bestFirst = sql`order by metres, rating_avg desc nulls last, user_id`;
  const { rows } = await sql<Candidate>`
    select best.user_id as "technicianId", best.metres
    from ${ringsAround(need, RING_METRES)}
    cross join lateral (
      select user_id, metres from (
        select user_id, metres, rating_avg from ${techniciansInRing(need)} as near
        where ${noneOf(own)} and near.metres <= ring.metres
        ${bestFirst} offset 0
      ) as near
      where ${noneOf(ofOffers)}
      ${bestFirst} limit 1
    ) as best
    order by ring.ordinality limit 1`.execute(db);
  return rows[0];
}
