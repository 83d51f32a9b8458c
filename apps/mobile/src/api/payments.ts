import { type Bill, type BillLine, isLive, paymentRoutes } from '@repair/contract/payments';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';

/** Brings the outcome on a network that lets calls through but not the socket. */
const POLL_MS = 5000;

const billKey = (id: string) => ['requests', 'bill', id];
const showBill = (bill: Bill) => replaceQueryData(billKey(bill.requestId), bill);

export const useBill = (id: string) =>
  useQuery({
    queryKey: billKey(id),
    queryFn: ({ signal }) => call(paymentRoutes.bill, { params: { id }, signal }),
    refetchInterval: ({ state }) => isLive(state.data?.payment?.status) && POLL_MS,
  });

// Also after a failure: either it went through unanswered, or the bill has changed.
const onSettled = () => void refreshQueries('requests');

export const useSendAmount = (id: string) =>
  useMutation({
    mutationFn: (body: { lines: BillLine[] }) =>
      call(paymentRoutes.sendAmount, { params: { id }, body }),
    onSuccess(bill) {
      showBill(bill);
      void refreshQueries('work');
    },
    onSettled,
  });

export const useStartPayment = (id: string) =>
  useMutation({
    mutationFn: (expectedMinor: number) =>
      call(paymentRoutes.pay, { params: { id }, body: { expectedMinor } }),
    onSettled,
  });

export const useQuestionAmount = (id: string) =>
  useMutation({
    mutationFn: (reason: string) =>
      call(paymentRoutes.question, { params: { id }, body: { reason } }),
    onSuccess: showBill,
    onSettled,
  });

export const useHistory = () =>
  useInfiniteQuery({
    queryKey: ['requests', 'history'],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(paymentRoutes.history, { query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
  });
