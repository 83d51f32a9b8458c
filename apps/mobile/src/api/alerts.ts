import { alertRoutes, type Answer, type NewAlert, type SentAlert } from '@repair/contract/alerts';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { nullIfNotFound } from '@/api/api-error';
import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';

const sentKey = (id: string) => ['alerts', 'sent', id];
const receivedKey = (id: string) => ['alerts', 'received', id];

const remember = (alert: SentAlert) => replaceQueryData(sentKey(alert.id), alert);

export const useAlertOverview = () =>
  useQuery({
    queryKey: ['alerts', 'overview'],
    queryFn: ({ signal }) => call(alertRoutes.overview, { signal }),
  });

/** Null if the server has no such alert. */
export const lookUpAlert = (id: string, signal?: AbortSignal) =>
  call(alertRoutes.get, { params: { id }, signal }).catch(nullIfNotFound);

export const useSentAlert = (id = '') =>
  useQuery({
    queryKey: sentKey(id),
    queryFn: ({ signal }) => lookUpAlert(id, signal),
    enabled: id !== '',
  });

/** Null once it has ended for this person. */
export const useReceivedAlert = (id: string) =>
  useQuery({
    queryKey: receivedKey(id),
    queryFn: ({ signal }) =>
      call(alertRoutes.getReceived, { params: { id }, signal }).catch(nullIfNotFound),
  });

export const useAlertHistory = (side: 'sent' | 'received') =>
  useInfiniteQuery({
    queryKey: ['alerts', 'history', side],
    queryFn: ({ signal, pageParam: cursor }) =>
      side === 'sent'
        ? call(alertRoutes.list, { query: { cursor }, signal })
        : call(alertRoutes.listReceived, { query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });

export const usePostAlert = () =>
  useMutation({
    mutationFn: (body: NewAlert & { id: string }) => call(alertRoutes.send, { body }),
    onSuccess: remember,
    // A refusal too can change things: it may reopen a call for help.
    onSettled: () => void refreshQueries('alerts'),
  });

export const useRetryAlert = (id: string) =>
  useMutation({
    mutationFn: () => call(alertRoutes.retry, { params: { id } }),
    onSuccess: () => refreshQueries('alerts'),
  });

export const useAnswerAlert = (id: string) =>
  useMutation({
    mutationFn: (answer: Answer) => call(alertRoutes.answer, { params: { id }, body: { answer } }),
    onSuccess: () => refreshQueries('alerts'),
  });
