import { isOpen } from '@repair/contract/request-status';
import { type NewRequest, type RepairRequest, requestRoutes } from '@repair/contract/requests';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { nullIfNotFound } from '@/api/api-error';
import { call } from '@/api/client';
import { queryClient, refreshQueries, replaceQueryData } from '@/api/query-client';

/** Keeps an open request moving on a network that lets calls through but not the socket. */
const POLL_MS = 30_000;

export interface TimedRequest extends RepairRequest {
  /** By this device's clock, so a position's age is right however old the copy is. */
  receivedAt: number;
}

const stamp = (request: RepairRequest): TimedRequest => ({ ...request, receivedAt: Date.now() });

const fetchRequest = (id: string, signal?: AbortSignal) =>
  call(requestRoutes.get, { params: { id }, signal }).then(stamp);

const currentRequestsQuery = queryOptions({
  queryKey: ['requests', 'current'],
  queryFn: async ({ signal }) => {
    const { items } = await call(requestRoutes.list, { query: { only: 'current' }, signal });
    return items.map(stamp);
  },
  refetchInterval: ({ state }) => state.data?.some(({ status }) => isOpen(status)) && POLL_MS,
  meta: { persist: true },
});

const requestQuery = (id: string) =>
  queryOptions({
    queryKey: ['requests', 'one', id],
    queryFn: ({ signal }) => fetchRequest(id, signal),
  });

/** The caller's own requests that are open or await payment, newest first. */
export const useCurrentRequests = () => useQuery(currentRequestsQuery);

/** The newer of its own copy and the saved list's, so that it also opens with no signal. */
export function useRequest(id: string) {
  const { data: own, error, refetch } = useQuery(requestQuery(id));
  const listed = useCurrentRequests().data?.find((request) => request.id === id);
  const data = own && own.receivedAt >= (listed?.receivedAt ?? 0) ? own : listed;
  return { data, error, refetch };
}

/** Shows a request that the server has just answered with, on every screen. */
export function rememberRequest(answer: RepairRequest) {
  const request = stamp(answer);
  const { queryKey } = currentRequestsQuery;
  const others = queryClient.getQueryData(queryKey)?.filter(({ id }) => id !== request.id) ?? [];
  replaceQueryData(requestQuery(request.id).queryKey, request);
  replaceQueryData(queryKey, isOpen(request.status) ? [request, ...others] : others);
  void refreshQueries('requests');
}

export const submitRequest = (body: NewRequest) => call(requestRoutes.submit, { body });

/** Null if the server has no such request. */
export const lookUpRequest = (id: string, signal?: AbortSignal) =>
  fetchRequest(id, signal).catch(nullIfNotFound);

/** After a send that got no answer. Like every query, it runs again when the signal returns. */
export const useRequestLookUp = (id: string, enabled: boolean) =>
  useQuery({
    queryKey: ['requests', 'look-up', id],
    queryFn: ({ signal }) => lookUpRequest(id, signal),
    refetchInterval: POLL_MS,
    enabled,
  });

const useRequestAction = (
  route: typeof requestRoutes.cancel | typeof requestRoutes.findSomeoneElse,
  id: string,
) =>
  useMutation({
    mutationFn: () => call(route, { params: { id } }),
    onSuccess: rememberRequest,
    // Either it went through unanswered, or the job has moved on.
    onError: () => void refreshQueries('requests'),
  });

export const useCancelRequest = (id: string) => useRequestAction(requestRoutes.cancel, id);

export const useFindSomeoneElse = (id: string) =>
  useRequestAction(requestRoutes.findSomeoneElse, id);
