import { canMove } from '@repair/contract/request-status';
import { requestErrors } from '@repair/contract/requests';

import { closeSupportItems } from '#features/support-items/items';
import { Refusal } from '#platform/errors';
import type { Work } from '#platform/work';

import { type Cause, changeStatus } from './change-status';
import { releaseTechnician } from './release';
import type { RequestRow } from './tables';

/** `request` must be locked. Cancelling twice is harmless. */
export async function cancelRequest(work: Work, request: RequestRow, cause: Cause) {
  if (request.status === 'cancelled') return;
  if (!canMove(request.status, 'cancelled')) throw new Refusal(requestErrors.too_late_to_cancel);
  await releaseTechnician(work, request, 'job_cancelled');
  await closeSupportItems(work, request.id, ['unmatched']);
  await changeStatus(work, request, 'cancelled', {
    ...cause,
    changes: { progress_check_at: null, stall: null },
  });
}
