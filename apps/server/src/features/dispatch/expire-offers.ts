import { sql } from 'kysely';

import { handleDueRows, type Sweep, SWEEP_BATCH } from '#platform/deadlines';

import { offerNext } from './offer-next';
import { findEngagement, setOfferState } from './offers';
import { tryLockRequest } from './rows';

export const expireOffers: Sweep = {
  name: 'offer deadlines',
  everyMs: 100,
  run: (context) =>
    handleDueRows(context, {
      find: (now) =>
        context.db
          .selectFrom('offers')
          .select('request_id')
          .where('state', '=', sql.lit('live'))
          .where('expires_at', '<=', now)
          .orderBy('expires_at')
          .limit(SWEEP_BATCH)
          .execute(),
      async handle(work, { request_id: id }) {
        const request = await tryLockRequest(work, id);
        const offer = request && (await findEngagement(work, id));
        if (!request || offer?.state !== 'live' || offer.expires_at > work.now) return false;
        await setOfferState(work, offer, 'expired');
        await offerNext(work, request);
        return true;
      },
    }),
};
