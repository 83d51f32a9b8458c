import { sql } from 'kysely';

import type { Context } from '#platform/context';
import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import { transact } from '#platform/work';

import { notifyRequester } from './change-status';
import { findCandidate } from './matching';
import { offerNext } from './offer-next';
import { tryLockRequest, updateRequest } from './rows';

const unmatched = ({ db }: Context) =>
  db.selectFrom('requests').where('status', '=', sql.lit('unmatched'));

/** One at a time, so that whoever has waited longest gets a technician who has come free. */
export const keepSearching: Sweep = {
  name: 'unmatched search',
  everyMs: 3000,
  async run(context) {
    const needs = await unmatched(context)
      .select(['id', 'requester_id', 'category', 'lat', 'lng'])
      .where('search_until', '>', context.clock.now())
      .orderBy('created_at')
      .execute();
    for (const need of needs) {
      if (!(await findCandidate(context, need))) continue;
      await transact(context, async (work) => {
        const request = await tryLockRequest(work, need.id);
        if (request?.status === 'unmatched') await offerNext(work, request);
      });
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
