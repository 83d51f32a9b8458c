import type { Point } from '@repair/contract/geo';
import { isTravelling, type RequestStatus } from '@repair/contract/request-status';
import { type Fix, MAX_FIX_ACCURACY_M, technicianErrors } from '@repair/contract/technicians';
import { sql } from 'kysely';

import { estimateEta } from '#features/places/eta';
import { cellOf } from '#features/technicians/grid';
import { withDetails } from '#features/technicians/rows';
import { createBatcher } from '#platform/batcher';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';

import { ON_JOB } from './rows';

interface TimedFix extends Point {
  id: string;
  atMs: number;
}

interface Job extends Point {
  id: string;
  requester_id: string;
  status: RequestStatus;
}

interface Outcome {
  id: string;
  stored: boolean;
  available: boolean;
  job: Job | null;
}

async function storeFixes({ db }: Context, fixes: TimedFix[]) {
  const newest = new Map(
    fixes.toSorted((one, other) => one.atMs - other.atMs).map((fix) => [fix.id, fix]),
  );
  // In id order, so that two processes lock rows in the same order.
  const batch = [...newest.values()]
    .sort((one, other) => (one.id < other.id ? -1 : 1))
    .map((fix) => ({ ...fix, cell: cellOf(fix) }));
  const { rows } = await sql<Outcome>`
    with fix as (
      select *, to_timestamp("atMs" / 1000) as at
      from json_to_recordset(${JSON.stringify(batch)}::json)
        as fix (id uuid, lat float8, lng float8, cell int, "atMs" float8)
    ), stored as (
      update technicians
      set lat = fix.lat, lng = fix.lng, cell = fix.cell, location_at = fix.at, fix_warnings = 0
      from fix where user_id = fix.id and (location_at is null or location_at <= fix.at)
      returning user_id
    )
    select fix.id, available, fix.id in (select user_id from stored) as stored, (
      select to_json(job) from (
        select id, requester_id, status, lat, lng from requests where technician_id = fix.id and ${ON_JOB}
      ) as job
    ) as job
    from fix join technicians on user_id = fix.id`.execute(db);
  const outcomes = new Map(rows.map((row) => [row.id, row]));
  return fixes.map((fix) => {
    const outcome = outcomes.get(fix.id);
    return outcome && { ...outcome, stored: outcome.stored && newest.get(fix.id) === fix };
  });
}

async function share(context: Context, job: Job, { lat, lng, ageMs = 0 }: Fix) {
  const eta = await estimateEta(context, { lat, lng }, job);
  const position = {
    lat,
    lng,
    ageSeconds: Math.floor(ageMs / 1000),
    etaSeconds: eta.seconds,
    etaSource: eta.source,
  };
  context.bus.publish('frame', {
    to: job.requester_id,
    frame: { type: 'tech.location', requestId: job.id, ...position },
  });
}

/** Stores fixes in batches, and passes each on to the requester until the technician is on site. */
export function createTracker(context: Context) {
  const store = createBatcher((fixes: TimedFix[]) => storeFixes(context, fixes), { restMs: 4 });

  return async function reportFix(id: string, fix: Fix) {
    if ((fix.accuracyM ?? 0) > MAX_FIX_ACCURACY_M)
      throw new Refusal(technicianErrors.fix_too_vague);
    const atMs = context.clock.now().getTime() - Math.round(fix.ageMs ?? 0);
    const { stored, available, job } = withDetails(
      await store({ id, lat: fix.lat, lng: fix.lng, atMs }),
    );
    if (!job || !isTravelling(job.status)) return available ? 'waiting' : 'off';
    if (stored) await share(context, job, fix);
    return 'on_job';
  };
}
