import { type SupportItemKind, supportRoutes, type TechnicianFile } from '@repair/contract/support';
import type { Credentials } from '@repair/contract/technicians';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';

/** Positions move and signed links expire without a frame to say so. */
const RECHECK_MS = 30_000;

const fileKey = (userId: string) => ['support', 'technician', userId];
const refreshSupport = () => refreshQueries('support');

export const useQueueCounts = () =>
  useQuery({
    queryKey: ['support', 'counts'],
    queryFn: async ({ signal }) => (await call(supportRoutes.queue, { query: {}, signal })).counts,
  });

export const useSupportQueue = (kind: SupportItemKind) =>
  useInfiniteQuery({
    queryKey: ['support', 'queue', kind],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(supportRoutes.queue, { query: { kind, cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });

export const useTechnicianSearch = (search: string) =>
  useQuery({
    queryKey: ['support', 'search', search],
    queryFn: ({ signal }) => call(supportRoutes.findTechnicians, { query: { search }, signal }),
    placeholderData: keepPreviousData,
  });

export const useTechnicianFile = (userId: string) =>
  useQuery({
    queryKey: fileKey(userId),
    queryFn: ({ signal }) => call(supportRoutes.technician, { params: { userId }, signal }),
    refetchInterval: RECHECK_MS,
  });

const onDecision = {
  onSuccess: (file: TechnicianFile) => replaceQueryData(fileKey(file.id), file),
  onSettled: () => void refreshSupport(),
};

export const useApproveTechnician = (userId: string) =>
  useMutation({
    mutationFn: (reviewed: Credentials) =>
      call(supportRoutes.approve, { params: { userId }, body: { reviewed } }),
    ...onDecision,
  });

export const useTurnDownTechnician = (userId: string, how: 'refuse' | 'suspend') =>
  useMutation({
    mutationFn: (reason: string) =>
      call(supportRoutes[how], { params: { userId }, body: { reason } }),
    ...onDecision,
  });

export const useStuckRequest = (id: string) =>
  useQuery({
    queryKey: ['support', 'request', id],
    queryFn: ({ signal }) => call(supportRoutes.request, { params: { id }, signal }),
    refetchInterval: RECHECK_MS,
  });

export const useOfferRequest = (id: string) =>
  useMutation({
    mutationFn: (technicianId: string) =>
      call(supportRoutes.offerRequest, { params: { id }, body: { technicianId } }),
    onSettled: refreshSupport,
  });

export const useCancelStuckRequest = (id: string) =>
  useMutation({
    mutationFn: (reason: string) =>
      call(supportRoutes.cancelRequest, { params: { id }, body: { reason } }),
    onSettled: refreshSupport,
  });
