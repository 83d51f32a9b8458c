import { MAX_AUTOMATIC_OFFERS } from '@repair/contract/offers';
import { canMove } from '@repair/contract/request-status';

import { openSupportItem, refreshSupport } from '#features/support-items/items';
import { addSeconds, HOUR, MINUTE } from '#platform/clock';
import type { Work } from '#platform/work';

import { type Cause, changeStatus } from './change-status';
import { findCandidate } from './matching';
import { makeOffer } from './offers';
import { updateRequest } from './rows';
import type { RequestChanges, RequestRow } from './tables';

const ADVISE_AFTER_SECONDS = 10 * MINUTE;
const SEARCH_SECONDS = 2 * HOUR;

/** Offers a request that has no offer or technician to the closest candidate, or hands it to support. */
export async function offerNext(work: Work, request: RequestRow, cause: Cause = {}) {
  if (await offerToClosest(work, request)) {
    return markWaiting(work, request, 'dispatched', {
      ...cause,
      changes: { offers_made: request.offers_made + 1 },
    });
  }
  return markWaiting(work, request, 'unmatched', {
    ...cause,
    changes: await callInSupport(work, request),
  });
}

async function offerToClosest(work: Work, request: RequestRow) {
  if (request.offers_made >= MAX_AUTOMATIC_OFFERS) return false;
  for (;;) {
    const candidate = await findCandidate(work, request);
    if (!candidate) return false;
    if (await makeOffer(work, request, candidate)) return true;
  }
}

/** The item stays open, and its deadlines stand, until someone accepts. */
async function callInSupport(work: Work, request: RequestRow): Promise<RequestChanges> {
  const { id: subjectId, requester_id: userId, category } = request;
  const opened = await openSupportItem(work, { kind: 'unmatched', subjectId, userId, category });
  const searchUntil = opened ? addSeconds(work.now, SEARCH_SECONDS) : request.search_until;
  return {
    advise_at: opened ? addSeconds(work.now, ADVISE_AFTER_SECONDS) : request.advise_at,
    search_until:
      searchUntil && request.offers_made >= MAX_AUTOMATIC_OFFERS ? work.now : searchUntil,
  };
}

/** Moves a request to a waiting status from wherever it stands, dropping any technician it had. */
export function markWaiting(
  work: Work,
  request: RequestRow,
  status: 'dispatched' | 'unmatched',
  move: Cause & { changes?: RequestChanges },
) {
  const changes = {
    ...move.changes,
    technician_id: null,
    accepted_at: null,
    progress_check_at: null,
    stall: null,
  };
  if (request.status === status) return updateRequest(work, request, changes);
  if (request.status !== 'submitted') refreshSupport(work);
  return changeStatus(work, request, status, {
    ...move,
    changes,
    via: canMove(request.status, status) ? [] : ['matching'],
  });
}
