import { type Offer, offerRoutes, type Work } from '@repair/contract/offers';
import { isJob, type JobStep } from '@repair/contract/request-status';
import { type RepairRequest, requestRoutes } from '@repair/contract/requests';
import { notifyManager, queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { queryClient, refreshQueries, replaceQueryData } from '@/api/query-client';

export interface TimedOffer extends Offer {
  /** By this device's clock, so a countdown is right however old the copy is. */
  expiresAt: number;
}

export interface TimedWork extends Work {
  offer: TimedOffer | null;
}

export const workQuery = queryOptions({
  queryKey: ['work'],
  queryFn: async ({ signal }): Promise<TimedWork> => {
    const { offer, ...rest } = await call(offerRoutes.work, { signal });
    return {
      ...rest,
      offer: offer && { ...offer, expiresAt: Date.now() + offer.secondsLeft * 1000 },
    };
  },
  meta: { persist: true },
});

export const useWork = () => useQuery(workQuery);

function amendWork(changes: Partial<TimedWork>) {
  const work = queryClient.getQueryData(workQuery.queryKey);
  if (work) replaceQueryData(workQuery.queryKey, { ...work, ...changes });
}

const showJob = (job: RepairRequest) =>
  amendWork({ offer: null, job: isJob(job.status) ? job : null });

const refreshWork = () => void refreshQueries('work');

export const useAcceptOffer = () =>
  useMutation({
    mutationFn: (id: string) => call(offerRoutes.accept, { params: { id } }),
    onSuccess: showJob,
    onSettled: refreshWork,
  });

export const useDeclineOffer = () =>
  useMutation({
    mutationFn: (id: string) => call(offerRoutes.decline, { params: { id } }),
    onSuccess: () => amendWork({ offer: null }),
    onSettled: refreshWork,
  });

export const useWithdrawFromJob = () =>
  useMutation({
    mutationFn: ({ requestId, reason }: { requestId: string; reason: string }) =>
      call(requestRoutes.withdraw, { params: { id: requestId }, body: { reason } }),
    onSuccess: () => amendWork({ job: null }),
    onSettled: refreshWork,
  });

/** Not a hook, because status taps are sent from the queue of unsent work. */
export async function sendJobStep(requestId: string, status: JobStep, signal?: AbortSignal) {
  const job = await call(requestRoutes.setStatus, {
    params: { id: requestId },
    body: { status },
    signal,
  });
  if (queryClient.getQueryData(workQuery.queryKey)?.job?.id === job.id) showJob(job);
  refreshWork();
  // Screens hear of the new status a tick later. Leaving the queue first would show the old step.
  await new Promise<void>((resolve) => notifyManager.schedule(resolve));
}
