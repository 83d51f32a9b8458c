import type { Category } from '@repair/contract/categories';
import type { Point } from '@repair/contract/geo';
import { FIX_STALE_SECONDS, MAX_RADIUS_KM } from '@repair/contract/technicians';
import { type RawBuilder, sql } from 'kysely';

import { RINGS, ringsAround, TECHNICIANS_IN_RING } from '#features/technicians/grid';
import { addSeconds, calendarDateOf } from '#platform/clock';
import type { Context } from '#platform/context';

import { ENGAGED } from './rows';
import type { RequestRow } from './tables';

// Widening, so that a dense city reads few rows.
const RING_METRES = [1500, 4000, 10_000, 25_000, MAX_RADIUS_KM * 1000];

export type Need = Point & Partial<Pick<RequestRow, 'id' | 'requester_id' | 'category'>>;

/** A table `need`, numbered from 1, whose rows `RINGS` and `skipConditions` read. */
export function needsTable(needs: Need[], radii: number[]) {
  const rows = needs.map(({ id, requester_id, category, lat, lng }) => {
    return { id, requester_id, category, lat, lng, rings: ringsAround({ lat, lng }, radii) };
  });
  return sql`rows from (
    json_to_recordset(${JSON.stringify(rows)}::json)
    as (id uuid, requester_id uuid, category text, lat float8, lng float8, rings json)
  ) with ordinality as need`;
}

/**
 * The matching rule, as one condition on a technician `near` for each reason to skip them. Matching
 * wants none to hold; support is shown which do.
 */
export const skipConditions = (now: Date) => ({
  // The times are subqueries, or the planner would use them to plan every call afresh.
  ofTechnician: {
    not_approved: sql`vetting <> 'approved'`,
    off_duty: sql`not available`,
    insurance_expired: sql`insurance_expiry < (select ${calendarDateOf(now)}::date)`,
    stale_fix: sql`location_at <= (select ${addSeconds(now, -FIX_STALE_SECONDS)}::timestamptz)`,
  },
  ofNeed: {
    wrong_category: sql`need.category <> all(categories)`,
    own_request: sql`user_id = need.requester_id`,
    outside_radius: sql`near.metres > radius_km * 1000`,
  },
  // These cost a look-up each, so matching tries them last, nearest first.
  ofOffers: {
    busy: sql`(select true from offers where technician_id = near.user_id and ${ENGAGED}) is not null`,
    already_asked: sql`(
      select true from offers where request_id = need.id and technician_id = near.user_id limit 1
    ) is not null`,
  },
});

const noneOf = (conditions: Record<string, RawBuilder<unknown>>) =>
  sql`not (${sql.join(Object.values(conditions), sql` or `)})`;

export interface Candidate {
  technicianId: string;
  metres: number;
}

/** For each need, its best `count` candidates in order, or all if there are fewer. */
export async function findCandidates({ db, clock }: Context, needs: Need[], count: number) {
  const { ofTechnician, ofNeed, ofOffers } = skipConditions(clock.now());
  const bestFirst = sql`order by metres, rating_avg desc nulls last, user_id`;
  // Sorted by ring alone, so that a wider ring is read only if the narrower ones fall short.
  const { rows } = await sql<{ candidates: Candidate[] }>`
    select to_json(array(
      select json_build_object('technicianId', best.user_id, 'metres', best.metres)
      from ${RINGS}
      cross join lateral (
        select user_id, metres from (
          select user_id, metres, rating_avg from ${TECHNICIANS_IN_RING} as near
          where ${noneOf({ ...ofTechnician, ...ofNeed })}
          ${bestFirst} offset 0
        ) as near
        where ${noneOf(ofOffers)}
        ${bestFirst} limit ${sql.lit(count)}
      ) as best
      order by ring.ordinality limit ${sql.lit(count)}
    )) as candidates
    from ${needsTable(needs, RING_METRES)}
    order by need.ordinality`.execute(db);
  return rows.map(({ candidates }) => candidates);
}

/** The trades of the free technicians who would travel to within `metres` of a point. */
export async function findFreeTrades({ db, clock }: Context, centre: Point, metres: number) {
  const { ofTechnician, ofOffers } = skipConditions(clock.now());
  const { rows } = await sql<{ trade: Category }>`
    select distinct unnest(categories) as trade
    from ${needsTable([centre], [MAX_RADIUS_KM * 1000 + metres])}, ${RINGS},
      lateral ${TECHNICIANS_IN_RING} as near
    where near.metres <= radius_km * 1000 + ${metres}
      and ${noneOf({ ...ofTechnician, busy: ofOffers.busy })}`.execute(db);
  return new Set(rows.map(({ trade }) => trade));
}
