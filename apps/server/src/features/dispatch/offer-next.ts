import { MAX_AUTOMATIC_OFFERS } from '@repair/contract/offers';
import { canMove } from '@repair/contract/request-status';

import { openSupportItem, refreshSupport } from '#features/support-items/items';
import { addSeconds, HOUR, MINUTE } from '#platform/clock';
import type { Work } from '#platform/work';

import { type Cause, changeStatuses, type Move } from './change-status';
import { offerToClosest } from './offer-to-closest';
import type { RequestChanges, RequestRow } from './tables';

const ADVISE_AFTER_SECONDS = 10 * MINUTE;
const SEARCH_SECONDS = 2 * HOUR;

const hasOffersLeft = (request: RequestRow) => request.offers_made < MAX_AUTOMATIC_OFFERS;

/** Offers a request that has no offer or technician to the closest candidate, or hands it to support. */
export async function offerNext(work: Work, request: RequestRow, cause: Cause = {}) {
  await offerEachNext(work, [request], cause);
}

/** The same for many, giving those that changed. Where two want one technician, the earlier wins. */
export async function offerEachNext(work: Work, requests: RequestRow[], cause: Cause = {}) {
  const offered = await offerToClosest(work, requests.filter(hasOffersLeft));
  const moves: WaitingMove[] = [];
  for (const request of requests) {
    if (offered.has(request)) {
      const changes = { offers_made: request.offers_made + 1 };
      moves.push({ ...cause, request, status: 'dispatched', changes });
    } else if (request.status !== 'unmatched') {
      const changes = await callInSupport(work, request);
      moves.push({ ...cause, request, status: 'unmatched', changes });
    }
  }
  return markWaiting(work, moves);
}

/** The item stays open, and its deadlines stand, until someone accepts. */
async function callInSupport(work: Work, request: RequestRow): Promise<RequestChanges> {
  const { id: subjectId, requester_id: userId, category } = request;
  const opened = await openSupportItem(work, { kind: 'unmatched', subjectId, userId, category });
  const searchUntil = opened ? addSeconds(work.now, SEARCH_SECONDS) : request.search_until;
  return {
    advise_at: opened ? addSeconds(work.now, ADVISE_AFTER_SECONDS) : request.advise_at,
    search_until: searchUntil && !hasOffersLeft(request) ? work.now : searchUntil,
  };
}

type WaitingMove = Omit<Move, 'path'> & { status: 'dispatched' | 'unmatched' };

const NO_TECHNICIAN = {
  technician_id: null,
  accepted_at: null,
  progress_check_at: null,
  stall: null,
};

function pathOf({ request, status }: WaitingMove): Move['path'] {
  if (request.status === status) return [];
  return canMove(request.status, status) ? [status] : ['matching', status];
}

/** Moves requests to a waiting status from wherever they stand, dropping any technician they had. */
export function markWaiting(work: Work, moves: WaitingMove[]) {
  if (moves.some(({ request, status }) => ![status, 'submitted'].includes(request.status)))
    refreshSupport(work);
  return changeStatuses(
    work,
    moves.map((move) => ({
      ...move,
      path: pathOf(move),
      changes: { ...move.changes, ...NO_TECHNICIAN },
    })),
  );
}
