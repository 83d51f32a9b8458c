import { sql } from 'kysely';

import type { Context } from '#platform/context';
import { handleDueRows, handleTogether, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { notifyRequester } from './change-status';
import { findCandidates, findFreeTrades, type Need } from './matching';
import { offerEachNext } from './offer-next';
import { tryLockRequest, tryLockRequests, updateRequest } from './rows';

const REGIONS_PER_DEGREE = 2;
// From a region's centre to its corners, at the equator.
const REGION_REACH_METRES = 40_000;
// Few, since the embedded database does nothing else during a statement.
const SEARCHED_AT_ONCE = 20;

const unmatched = ({ db }: Context) =>
  db.selectFrom('requests').where('status', '=', sql.lit('unmatched'));

/** In a storm thousands wait and nobody is free, which one look at each region shows. */
async function withHope<Waiting extends Required<Need>>(context: Context, needs: Waiting[]) {
  const snap = (degrees: number) => Math.round(degrees * REGIONS_PER_DEGREE) / REGIONS_PER_DEGREE;
  const tradesByRegion = new Map<string, Set<string>>();
  const hopeful: Waiting[] = [];
  for (const need of needs) {
    const centre = { lat: snap(need.lat), lng: snap(need.lng) };
    const region = `${centre.lat} ${centre.lng}`;
    const trades =
      tradesByRegion.get(region) ?? (await findFreeTrades(context, centre, REGION_REACH_METRES));
    tradesByRegion.set(region, trades);
    if (trades.has(need.category)) hopeful.push(need);
  }
  return hopeful;
}

async function offerAgain(work: Work, ids: string[]) {
  const locked = await tryLockRequests(work, ids);
  const requests = locked.filter(({ status }) => status === 'unmatched');
  await offerEachNext(work, requests);
  return requests.length > 0;
}

/** Oldest first, so that whoever has waited longest gets a technician who has come free. */
export const keepSearching: Sweep = {
  name: 'unmatched search',
  everyMs: 3000,
  async run(context) {
    const waiting = await unmatched(context)
      .select(['id', 'requester_id', 'category', 'lat', 'lng'])
      .where('search_until', '>', context.clock.now())
      .orderBy('created_at')
      .execute();
    const hopeful = await withHope(context, waiting);
    while (hopeful.length > 0) {
      const needs = hopeful.splice(0, SEARCHED_AT_ONCE);
      const shortlists = await findCandidates(context, needs, 1);
      const ids = needs.filter((_, index) => shortlists[index]?.length).map(({ id }) => id);
      await handleTogether(context, ids, offerAgain);
    }
  },
};

export const adviseTryingElsewhere: Sweep = {
  name: 'unmatched advice',
  everyMs: 5000,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        unmatched(context)
          .select('id')
          .where(sql`least(advise_at, search_until)`, '<=', now)
          .limit(SWEEP_BATCH)
          .execute(),
      async handle(work, { id }) {
        const request = await tryLockRequest(work, id);
        if (request?.status !== 'unmatched') return false;
        const due = (deadline: Date | null) => deadline !== null && deadline <= work.now;
        const searchEnded = due(request.search_until);
        if (!searchEnded && !due(request.advise_at)) return false;
        notifyRequester(work, request, searchEnded ? 'search_ended' : 'still_searching');
        await updateRequest(work, request, {
          try_elsewhere: true,
          advise_at: due(request.advise_at) ? null : request.advise_at,
          search_until: searchEnded ? null : request.search_until,
        });
        return true;
      },
    }),
};
