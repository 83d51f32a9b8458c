import { randomUUID } from 'node:crypto';

import { OFFER_SECONDS } from '@repair/contract/offers';
import { sql } from 'kysely';

import { addSeconds } from '#platform/clock';
import { dropWaiting } from '#platform/outbox/queue';
import type { Work } from '#platform/work';

import type { Candidate } from './matching';
import { offerView } from './offer-view';
import { ENGAGED } from './rows';
import type { OfferRow, RequestRow } from './tables';

export interface Pairing extends Candidate {
  request: RequestRow;
}

const topicOf = (offer: Pick<OfferRow, 'id'>) => `offer:${offer.id}`;

async function announceOffer(work: Work, offer: OfferRow, request: RequestRow) {
  const view = await offerView(work, offer, request);
  work.publish(offer.technician_id, { type: 'offer.new', ...view });
  work.notify({
    userId: offer.technician_id,
    sms: 'either',
    message: 'dispatch:notices.offer',
    params: { category: request.category, km: view.distanceM / 1000, seconds: OFFER_SECONDS },
    link: '/work',
    channel: 'offers',
    priority: 'urgent',
    expiresAt: offer.expires_at,
    topic: topicOf(offer),
  });
}

/** Gives those made: another request, a suspension or going off duty may get to a technician first. */
export async function makeOffers(work: Work, pairings: Pairing[], offeredBy?: string) {
  if (pairings.length === 0) return [];
  const wanted = pairings.map(({ request, technicianId, metres }) => ({
    id: randomUUID(),
    request_id: request.id,
    technician_id: technicianId,
    distance_m: metres,
  }));
  // KEY SHARE waits for `lockTechnician` but not for position writes. A technician whom another
  // transaction is making an offer is passed over, since two batches that waited could deadlock.
  const { rows } = await sql<OfferRow>`
    insert into offers (id, request_id, technician_id, offered_by, state, created_at, expires_at, distance_m)
    select id, request_id, technician_id, ${offeredBy ?? null}, 'live', ${work.now},
      ${addSeconds(work.now, OFFER_SECONDS)}, distance_m
    from json_populate_recordset(null::offers, ${JSON.stringify(wanted)})
    where (
      select pg_try_advisory_xact_lock(uuid_hash_extended(user_id, 0)) from technicians
      where user_id = technician_id and available and vetting = 'approved' for key share
    )
    on conflict (technician_id) where ${ENGAGED} and technician_id is not null do nothing
    returning *`.execute(work.db);

  const offers = new Map(rows.map((offer) => [offer.request_id, offer]));
  for (const { request } of pairings) {
    const offer = offers.get(request.id);
    if (offer) await announceOffer(work, offer, request);
  }
  return pairings.filter(({ request }) => offers.has(request.id));
}

/** The request's live offer or accepted one: it never has more than one of the two. */
export const findEngagement = ({ db }: Work, requestId: string) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('request_id', '=', requestId)
    .where(ENGAGED)
    .executeTakeFirst();

export const setOfferState = (work: Work, offer: OfferRow, state: OfferRow['state']) =>
  setOfferStates(work, [offer], state);

export async function setOfferStates(work: Work, offers: OfferRow[], state: OfferRow['state']) {
  await work.db
    .updateTable('offers')
    .set({ state })
    .where('id', '=', sql<string>`any(${offers.map(({ id }) => id)})`)
    .execute();
  const wereLive = offers.filter((offer) => offer.state === 'live');
  if (wereLive.length > 0) await dropWaiting(work, wereLive.map(topicOf), 'expired');
  if (state === 'accepted') return;
  for (const { id, technician_id } of wereLive)
    work.publish(technician_id, { type: 'offer.expire', id });
}
