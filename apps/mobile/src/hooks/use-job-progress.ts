import { canMove, nextJobStep, type RequestStatus } from '@repair/contract/request-status';
import type { RepairRequest } from '@repair/contract/requests';

import { useUnsent } from '@/hooks/use-unsent';
import { unsentJobSteps } from '@/services/work/job-steps';

/** Where a job stands for its technician, counting the taps that the server has not yet had. */
export function useJobProgress(job: RepairRequest) {
  const taps = useUnsent(unsentJobSteps).filter(({ payload }) => payload.requestId === job.id);
  const unsent = [];
  let status: RequestStatus = job.status;
  for (const tap of taps) {
    if (tap.refusal || !canMove(status, tap.payload.status)) continue;
    unsent.push(tap);
    status = tap.payload.status;
  }
  return {
    status,
    nextStep: nextJobStep(status),
    unsent,
    refusal: taps.find((tap) => tap.refusal)?.refusal?.message,
  };
}
