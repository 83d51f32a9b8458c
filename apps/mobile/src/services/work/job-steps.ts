import type { JobStep } from '@repair/contract/request-status';

import { sendJobStep } from '@/api/work';
import { defineUnsentKind, discardUnsent } from '@/services/unsent';
import { type QueuedWork, useQueue } from '@/stores/unsent';

export const unsentJobSteps = defineUnsentKind<{ requestId: string; status: JobStep }>(
  'job_step',
  ({ payload }, { signal }) => sendJobStep(payload.requestId, payload.status, signal),
);

const laneOf = (requestId: string) => `job_step:${requestId}`;

function discardSteps(isObsolete: (step: QueuedWork) => boolean) {
  useQueue
    .getState()
    .items.filter((work) => work.kind === unsentJobSteps.kind && isObsolete(work))
    .forEach(({ id }) => discardUnsent(id));
}

export function queueJobStep(requestId: string, status: JobStep) {
  discardSteps(({ refusal }) => refusal !== null);
  unsentJobSteps.enqueue({ lane: laneOf(requestId), payload: { requestId, status } });
}

/** Taps on a job that has ended can change nothing any more. */
export const keepOnlyStepsOf = (requestId: string | undefined) =>
  discardSteps(({ lane }) => requestId === undefined || lane !== laneOf(requestId));
