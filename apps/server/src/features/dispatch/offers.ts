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

/** False if another request, a suspension or going off duty got to the technician first. */
export async function makeOffer(
  work: Work,
  request: RequestRow,
  candidate: Candidate,
  offeredBy?: string,
) {
  const offer = {
    id: randomUUID(),
    expires_at: addSeconds(work.now, OFFER_SECONDS),
    distance_m: candidate.metres,
  };
  // KEY SHARE waits for `lockTechnician` but not for position writes; the unique index does the rest.
  const { numAffectedRows } = await sql`
    insert into offers (id, request_id, technician_id, offered_by, state, created_at, expires_at, distance_m)
    select ${offer.id}, ${request.id}, user_id, ${offeredBy ?? null}, 'live', ${work.now}, ${offer.expires_at}, ${offer.distance_m}
    from technicians
    where user_id = ${candidate.technicianId} and available and vetting = 'approved'
    for key share
    on conflict (technician_id) where ${ENGAGED} do nothing`.execute(work.db);
  if (!numAffectedRows) return false;

  const view = await offerView(work, offer, request);
  work.publish(candidate.technicianId, { type: 'offer.new', ...view });
  work.notify({
    userId: candidate.technicianId,
    sms: 'either',
    message: 'dispatch:notices.offer',
    params: { category: request.category, km: view.distanceM / 1000, seconds: OFFER_SECONDS },
    link: '/work',
    channel: 'offers',
    priority: 'urgent',
    expiresAt: offer.expires_at,
    topic: `offer:${offer.id}`,
  });
  return true;
}

/** The request's live offer or accepted one: it never has more than one of the two. */
export const findEngagement = ({ db }: Work, requestId: string) =>
  db
    .selectFrom('offers')
    .selectAll()
    .where('request_id', '=', requestId)
    .where(ENGAGED)
    .executeTakeFirst();

export async function setOfferState(work: Work, offer: OfferRow, state: OfferRow['state']) {
  await work.db.updateTable('offers').set({ state }).where('id', '=', offer.id).execute();
  if (offer.state !== 'live') return;
  await dropWaiting(work, [`offer:${offer.id}`], 'expired');
  if (state !== 'accepted')
    work.publish(offer.technician_id, { type: 'offer.expire', id: offer.id });
}
