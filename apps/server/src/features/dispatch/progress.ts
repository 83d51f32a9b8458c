import { distanceMetres } from '@repair/contract/geo';

import { closeSupportItems, openSupportItem } from '#features/support-items/items';
import { findTechnician, positionOf } from '#features/technicians/rows';
import type { TechnicianRow } from '#features/technicians/tables';
import { addSeconds, MINUTE, secondsBetween } from '#platform/clock';
import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { notifyRequester } from './change-status';
import { tryLockRequest } from './rows';
import type { RequestChanges, RequestRow } from './tables';

const CHECK_EVERY_SECONDS = 30;
// More than GPS drifts while a van stands still.
const PROGRESS_METRES = 100;
const NUDGE_SECONDS = 3 * MINUTE;
const STALL_SECONDS = { accepted: 6 * MINUTE, en_route: 10 * MINUTE };

/** Starts the clock against which a technician's approach is judged. */
export function watchProgress(
  now: Date,
  request: RequestRow,
  technician: TechnicianRow,
): RequestChanges {
  const position = positionOf(technician);
  return {
    stall: null,
    progress_at: now,
    progress_check_at: addSeconds(now, CHECK_EVERY_SECONDS),
    closest_m: position ? distanceMetres(position.point, request) : null,
  };
}

function latestProgress(request: RequestRow, since: Date, technician?: TechnicianRow) {
  const position = technician && positionOf(technician);
  if (position) {
    const metres = distanceMetres(position.point, request);
    const closer = metres <= (request.closest_m ?? Infinity) - PROGRESS_METRES;
    if (closer)
      return { progress_at: position.at > since ? position.at : since, closest_m: metres };
  }
  return { progress_at: since, closest_m: request.closest_m };
}

async function announce(
  work: Work,
  request: RequestRow,
  technicianId: string,
  stall: RequestRow['stall'],
) {
  const { id, requester_id: userId, category } = request;
  work.publish(userId, { type: 'refresh', topic: 'requests' });
  if (stall === 'stalled') {
    await openSupportItem(work, { kind: 'stalled', subjectId: id, userId, category });
    notifyRequester(work, request, 'stalled');
  } else {
    await closeSupportItems(work, id, ['stalled']);
  }
  if (stall) {
    work.notify({
      userId: technicianId,
      sms: 'opted_in',
      message: `dispatch:notices.technician_${stall}`,
      link: '/work',
    });
  }
}

async function checkProgress(work: Work, id: string) {
  const request = await tryLockRequest(work, id);
  if (request?.status !== 'accepted' && request?.status !== 'en_route') return false;
  const { technician_id: technicianId, progress_at: since } = request;
  if (!technicianId || !since) return false;

  const progress = latestProgress(request, since, await findTechnician(work, technicianId));
  const idleSeconds = secondsBetween(progress.progress_at, work.now);
  const stallSeconds = STALL_SECONDS[request.status];
  const nudged = request.status === 'accepted' && idleSeconds >= NUDGE_SECONDS;
  const stall = idleSeconds >= stallSeconds ? 'stalled' : nudged ? 'nudged' : null;
  if (stall !== request.stall) await announce(work, request, technicianId, stall);

  // On a whole number of checks since the last progress, so that each limit is met on the dot.
  const progress_check_at = addSeconds(
    work.now,
    CHECK_EVERY_SECONDS - (idleSeconds % CHECK_EVERY_SECONDS),
  );
  await work.db
    .updateTable('requests')
    .set({ ...progress, stall, progress_check_at })
    .where('id', '=', id)
    .execute();
  return true;
}

/** Only tells people. A lost signal looks the same as a parked van, so nobody is reassigned here. */
export const noticeStalledJobs: Sweep = {
  name: 'job progress',
  everyMs: 2000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('requests')
          .select('id')
          .where('progress_check_at', '<=', now)
          .limit(SWEEP_BATCH)
          .execute(),
      handle: (work, { id }) => checkProgress(work, id),
    }),
};
