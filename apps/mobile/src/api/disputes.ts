import { disputeRoutes } from '@repair/contract/payments';
import { useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';

const disputeKey = (id: string) => ['support', 'dispute', id];

export const useDispute = (id: string) =>
  useQuery({
    queryKey: disputeKey(id),
    queryFn: ({ signal }) => call(disputeRoutes.get, { params: { id }, signal }),
  });

export const useDecideDispute = (id: string, how: 'refund' | 'close') =>
  useMutation({
    mutationFn: (reason: string) => call(disputeRoutes[how], { params: { id }, body: { reason } }),
    onSuccess: (dispute) => replaceQueryData(disputeKey(id), dispute),
    onSettled: () => void refreshQueries('support'),
  });
