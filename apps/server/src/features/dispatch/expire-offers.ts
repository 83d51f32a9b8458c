import { sql } from 'kysely';

import type { Context } from '#platform/context';
import { handleTogether, type Sweep, SWEEP_BATCH } from '#platform/deadlines';
import type { Work } from '#platform/work';

import { offerEachNext } from './offer-next';
import { setOfferStates } from './offers';
import { tryLockRequests } from './rows';

const dueOffers = ({ db }: Context, now: Date) =>
  db.selectFrom('offers').where('state', '=', sql.lit('live')).where('expires_at', '<=', now);

async function moveOn(work: Work, requestIds: string[]) {
  const requests = await tryLockRequests(work, requestIds);
  const offers = await dueOffers(work, work.now)
    .selectAll()
    .where('request_id', '=', sql<string>`any(${requests.map(({ id }) => id)})`)
    .execute();
  await setOfferStates(work, offers, 'expired');
  const timedOut = new Set(offers.map((offer) => offer.request_id));
  await offerEachNext(
    work,
    requests.filter(({ id }) => timedOut.has(id)),
  );
  return offers.length > 0;
}

export const expireOffers: Sweep = {
  name: 'offer deadlines',
  everyMs: 50,
  async run(context) {
    for (let more = true; more;) {
      const due = await dueOffers(context, context.clock.now())
        .select('request_id')
        .orderBy('expires_at')
        .limit(SWEEP_BATCH)
        .execute();
      const ids = due.map((offer) => offer.request_id);
      more = (await handleTogether(context, ids, moveOn)) && due.length === SWEEP_BATCH;
    }
  },
};
