import { randomInt } from 'node:crypto';

import { offerErrors } from '@repair/contract/offers';
import { requestErrors } from '@repair/contract/requests';

import { closeSupportItems } from '#features/support-items/items';
import { insuranceExpired } from '#features/technicians/credentials';
import { findTechnician } from '#features/technicians/rows';
import type { Context } from '#platform/context';
import { found, Refusal } from '#platform/errors';
import { transact, type Work } from '#platform/work';

import { changeStatus } from './change-status';
import { offerNext } from './offer-next';
import { setOfferState } from './offers';
import { watchProgress } from './progress';
import { lockRequest } from './rows';
import type { OfferRow, RequestRow } from './tables';

/** An offer changes only under its request's lock, so it is read again once that is held. */
async function lockOffer(work: Work, id: string, technicianId: string) {
  const query = work.db
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', id)
    .where('technician_id', '=', technicianId);
  const request = found(await lockRequest(work, found(await query.executeTakeFirst()).request_id));
  return { request, offer: await query.executeTakeFirstOrThrow() };
}

function whyTooLate(offer: OfferRow, request: RequestRow) {
  if (offer.state === 'live' || offer.state === 'expired') return offerErrors.offer_expired;
  if (offer.state === 'declined') return offerErrors.offer_declined;
  return request.status === 'cancelled'
    ? requestErrors.request_cancelled
    : offerErrors.offer_withdrawn;
}

function newDoorCode(previous: string | null): string {
  const code = String(randomInt(10_000)).padStart(4, '0');
  return code === previous ? newDoorCode(previous) : code;
}

/** Gives the request's id. */
export const acceptOffer = (context: Context, id: string, technicianId: string) =>
  transact(context, async (work) => {
    const { request, offer } = await lockOffer(work, id, technicianId);
    if (offer.state === 'accepted' || offer.state === 'finished') return request.id;
    if (offer.state !== 'live' || offer.expires_at <= work.now)
      throw new Refusal(whyTooLate(offer, request));
    const technician = found(await findTechnician(work, technicianId));
    if (insuranceExpired(technician, work.now)) throw new Refusal(offerErrors.offer_withdrawn);

    await setOfferState(work, offer, 'accepted');
    await closeSupportItems(work, request.id, ['unmatched']);
    await changeStatus(work, request, 'accepted', {
      actorId: technicianId,
      changes: {
        technician_id: technicianId,
        accepted_at: work.now,
        door_code: newDoorCode(request.door_code),
        advise_at: null,
        search_until: null,
        try_elsewhere: false,
        ...watchProgress(work.now, request, technician),
      },
    });
    return request.id;
  });

export const declineOffer = (context: Context, id: string, technicianId: string) =>
  transact(context, async (work) => {
    const { request, offer } = await lockOffer(work, id, technicianId);
    if (offer.state === 'accepted' || offer.state === 'finished')
      throw new Refusal(offerErrors.offer_accepted);
    if (offer.state !== 'live') return;
    await setOfferState(work, offer, 'declined');
    await offerNext(work, request);
  });
