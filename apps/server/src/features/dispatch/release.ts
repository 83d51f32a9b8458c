import { isTravelling } from '@repair/contract/request-status';
import { requestErrors } from '@repair/contract/requests';

import { closeSupportItems } from '#features/support-items/items';
import type { Context } from '#platform/context';
import { Refusal } from '#platform/errors';
import { transact, type Work } from '#platform/work';

import { offerNext } from './offer-next';
import { findEngagement, setOfferState } from './offers';
import { lockRequestAs } from './rows';
import type { RequestRow } from './tables';

/** Frees whoever holds a locked request's offer or job. `notice` tells one who had accepted why. */
export async function releaseTechnician(
  work: Work,
  request: RequestRow,
  notice?: 'job_cancelled' | 'job_reassigned',
) {
  const offer = await findEngagement(work, request.id);
  if (!offer) return;
  await setOfferState(work, offer, offer.state === 'live' ? 'withdrawn' : 'left');
  if (offer.state === 'live') return;
  await closeSupportItems(work, request.id, ['stalled']);
  const userId = offer.technician_id;
  for (const topic of ['work', 'requests', 'threads'])
    work.publish(userId, { type: 'refresh', topic });
  if (!notice) return;
  work.notify({
    userId,
    sms: 'either',
    message: `dispatch:notices.${notice}`,
    params: { category: request.category },
    link: '/work',
    channel: 'offers',
    priority: 'urgent',
  });
}

export const withdrawFromJob = (
  context: Context,
  id: string,
  technicianId: string,
  reason: string,
) =>
  transact(context, async (work) => {
    const request = await lockRequestAs(work, id, 'technician_id', technicianId);
    if (request.status === 'cancelled') throw new Refusal(requestErrors.request_cancelled);
    if (!isTravelling(request.status)) throw new Refusal(requestErrors.too_late_to_withdraw);
    await releaseTechnician(work, request);
    await offerNext(work, request, { actorId: technicianId, reason });
  });

export const replaceStalledTechnician = (context: Context, id: string, requesterId: string) =>
  transact(context, async (work) => {
    const request = await lockRequestAs(work, id, 'requester_id', requesterId);
    if (request.stall !== 'stalled') throw new Refusal(requestErrors.not_stalled);
    await releaseTechnician(work, request, 'job_reassigned');
    await offerNext(work, request, { actorId: requesterId });
  });
