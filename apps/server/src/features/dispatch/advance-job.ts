import type { JobStep } from '@repair/contract/request-status';

import { closeSupportItems } from '#features/support-items/items';
import { findTechnician } from '#features/technicians/rows';
import type { Context } from '#platform/context';
import { found } from '#platform/errors';
import { transact } from '#platform/work';

import { changeStatus } from './change-status';
import { findEngagement, setOfferState } from './offers';
import { watchProgress } from './progress';
import { lockRequestAs } from './rows';

export const advanceJob = (context: Context, id: string, technicianId: string, step: JobStep) =>
  transact(context, async (work) => {
    const request = await lockRequestAs(work, id, 'technician_id', technicianId);
    // A tap whose answer was lost is sent again.
    if (request.status === step || (request.status === 'paid' && step === 'completed')) return;

    const changes =
      step === 'en_route'
        ? watchProgress(work.now, request, found(await findTechnician(work, technicianId)))
        : {
            progress_check_at: null,
            stall: null,
            completed_at: step === 'completed' ? work.now : null,
          };
    await changeStatus(work, request, step, { actorId: technicianId, changes });
    if (request.stall) await closeSupportItems(work, id, ['stalled']);
    if (step === 'completed')
      await setOfferState(work, found(await findEngagement(work, id)), 'finished');
  });
