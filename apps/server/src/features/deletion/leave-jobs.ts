import { canMove, OPEN_STATUSES } from '@repair/contract/request-status';

import { cancelRequest } from '#features/dispatch/cancel-request';
import { changeStatus } from '#features/dispatch/change-status';
import { lockDuty, passOn } from '#features/dispatch/duty';
import { findEngagement, setOfferState } from '#features/dispatch/offers';
import { lockRequest } from '#features/dispatch/rows';
import type { RequestRow } from '#features/dispatch/tables';
import { updateTechnician } from '#features/technicians/rows';
import { found } from '#platform/errors';
import type { Work } from '#platform/work';

export async function cancelOwnRequests(work: Work, userId: string) {
  const open = await work.db
    .selectFrom('requests')
    .select('id')
    .where('requester_id', '=', userId)
    .where('status', 'in', OPEN_STATUSES)
    .execute();
  for (const { id } of open) {
    const request = found(await lockRequest(work, id));
    if (canMove(request.status, 'cancelled'))
      await cancelRequest(work, request, { actorId: userId });
  }
}

/** Only its technician can move a job on from on site, so it would otherwise stay open for ever. */
async function endJobOnSite(work: Work, request: RequestRow, technicianId: string) {
  await changeStatus(work, request, 'completed', {
    actorId: technicianId,
    changes: { completed_at: work.now },
  });
  await setOfferState(work, found(await findEngagement(work, request.id)), 'finished');
  work.notify({
    userId: request.requester_id,
    sms: 'either',
    message: 'deletion:notices.technician_gone',
    link: `/requests/${request.id}`,
  });
}

export async function leaveDuty(work: Work, userId: string) {
  const { technician, request } = await lockDuty(work, userId);
  if (!technician) return;
  await updateTechnician(work, userId, {
    available: false,
    vetting: 'suspended',
    pending_change: null,
    insurance_warn_on: null,
    lat: null,
    lng: null,
    cell: null,
    location_at: null,
  });
  if (request?.status === 'on_site') await endJobOnSite(work, request, userId);
  else await passOn(work, request, { actorId: userId });
}
