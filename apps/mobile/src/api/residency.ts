import type { NewAlert } from '@repair/contract/alerts';
import { residentRoutes } from '@repair/contract/community';
import { useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries } from '@/api/query-client';

/** Null for someone who belongs to no unit. */
export const useResidency = () =>
  useQuery({
    // Under "alerts", since any alert of the resident's answers a safety check.
    queryKey: ['alerts', 'residency'],
    queryFn: async ({ signal }) => (await call(residentRoutes.get, { signal })).residency,
  });

export const usePreviewInvite = () =>
  useMutation({
    mutationFn: (inviteCode: string) => call(residentRoutes.preview, { body: { inviteCode } }),
  });

function useResidencyChange<Input = void>(mutationFn: (input: Input) => Promise<unknown>) {
  const refresh = () => refreshQueries('alerts');
  return useMutation({ mutationFn, onSuccess: refresh, onError: () => void refresh() });
}

export const useAcceptInvite = (inviteCode: string) =>
  useResidencyChange(() => call(residentRoutes.join, { body: { inviteCode } }));

export const useLeaveUnit = () => useResidencyChange(() => call(residentRoutes.leave));

export const useAnswerCheck = () =>
  useResidencyChange((body: NewAlert) => call(residentRoutes.answer, { body }));
