import type { Work } from '#platform/work';

import { type Candidate, findCandidates } from './matching';
import { makeOffers, type Pairing } from './offers';
import type { RequestRow } from './tables';

const LOOK_DEEPER_BY = 4;

/** Pairs requests in order, and stops at one whose shortlist was all taken but may go on. */
function pairUp(
  requests: RequestRow[],
  shortlists: Candidate[][],
  depth: number,
  taken: Set<string>,
) {
  const pairings: Pairing[] = [];
  for (const [index, request] of requests.entries()) {
    const shortlist = shortlists[index] ?? [];
    const candidate = shortlist.find(({ technicianId }) => !taken.has(technicianId));
    if (candidate) {
      taken.add(candidate.technicianId);
      pairings.push({ request, ...candidate });
    } else if (shortlist.length === depth) {
      return { pairings, undecided: requests.slice(index) };
    }
  }
  return { pairings, undecided: [] };
}

/** Gives the requests that got an offer. The result is that of serving them one after another. */
export async function offerToClosest(work: Work, requests: RequestRow[]) {
  const offered = new Set<RequestRow>();
  const taken = new Set<string>();
  for (let waiting = requests, depth = 1; waiting.length > 0;) {
    const shortlists = await findCandidates(work, waiting, depth);
    const { pairings, undecided } = pairUp(waiting, shortlists, depth, taken);
    for (const { request } of await makeOffers(work, pairings)) offered.add(request);
    const beaten = pairings.map(({ request }) => request).filter((one) => !offered.has(one));
    waiting = [...beaten, ...undecided];
    if (depth <= taken.size) depth *= LOOK_DEEPER_BY;
  }
  return offered;
}
