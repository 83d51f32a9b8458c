import {
  communityRoutes,
  demoBillingRoutes,
  type NewUnit,
  type NewUnitRequest,
  type Plan,
  planRoutes,
  type SubscriptionStatus,
} from '@repair/contract/community';
import { useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries } from '@/api/query-client';
import { rememberRequest } from '@/api/requests';
import { billing } from '@/lib/billing';

/** Residents' own alerts and requests send the manager no frame. */
const POLL_MS = 10_000;

export const useDashboard = () =>
  useQuery({
    queryKey: ['community', 'dashboard'],
    queryFn: ({ signal }) => call(communityRoutes.dashboard, { signal }),
    refetchInterval: POLL_MS,
  });

export const usePlan = () =>
  useQuery({
    queryKey: ['community', 'plan'],
    queryFn: ({ signal }) => call(planRoutes.get, { signal }),
  });

/** A call that failed may have gone through, or been refused over news not yet shown. */
function useChange<Result, Input = void>(
  mutationFn: (input: Input) => Promise<Result>,
  topics = ['community'],
) {
  const refresh = () => Promise.all(topics.map(refreshQueries));
  return useMutation({ mutationFn, onSuccess: refresh, onError: () => void refresh() });
}

const WITH_ROLE = ['community', 'me'];

/** Gives null if the buyer backed out at the store. */
export const useBuyPlan = () =>
  useChange(async (plan: Plan) => {
    const purchase = await billing.startPurchase(plan);
    return purchase && call(planRoutes.buy, { body: { plan, ...purchase } });
  }, WITH_ROLE);

export const useRestorePlan = () =>
  useChange(async () => call(planRoutes.restore, { body: await billing.restore() }), WITH_ROLE);

export const useFlipDemoPlan = () =>
  useChange((status: SubscriptionStatus) => call(demoBillingRoutes.flip, { body: { status } }));

/** Edits the unit with this id, or adds one. */
export const useSaveUnit = (id: string | undefined) =>
  useChange((body: NewUnit) =>
    id
      ? call(communityRoutes.editUnit, { params: { id }, body })
      : call(communityRoutes.addUnit, { body }),
  );

export const useRemoveUnit = (id: string) =>
  useChange(() => call(communityRoutes.removeUnit, { params: { id } }));

export const useInviteResident = (id: string) =>
  useChange(() => call(communityRoutes.invite, { params: { id } }));

export const useRemoveResident = (id: string) =>
  useChange(() => call(communityRoutes.removeResident, { params: { id } }));

export const useRaiseRequest = (id: string) =>
  useChange(async (body: NewUnitRequest) => {
    const request = await call(communityRoutes.raiseRequest, { params: { id }, body });
    rememberRequest(request);
    return request;
  });

export const useStartCheck = (id: string) =>
  useChange(() => call(communityRoutes.startCheck, { body: { id } }));

export const useEndCheck = (id: string) =>
  useChange(() => call(communityRoutes.endCheck, { params: { id } }));
