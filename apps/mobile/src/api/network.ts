import { networkRoutes, type NewContact } from '@repair/contract/network';
import { useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries } from '@/api/query-client';

/** Kept on the device, so that the SMS composer can be filled with no connection. */
export const useContacts = () =>
  useQuery({
    queryKey: ['network', 'contacts'],
    queryFn: async ({ signal }) => (await call(networkRoutes.list, { signal })).items,
    meta: { persist: true },
  });

export const useMemberships = () =>
  useQuery({
    queryKey: ['network', 'memberships'],
    queryFn: ({ signal }) => call(networkRoutes.memberships, { signal }),
  });

export const useInvite = () =>
  useQuery({
    queryKey: ['network', 'invite'],
    queryFn: ({ signal }) => call(networkRoutes.invite, { signal }),
    gcTime: 0,
  });

const useNetworkChange = <Input>(mutationFn: (input: Input) => Promise<unknown>) =>
  useMutation({ mutationFn, onSuccess: () => refreshQueries('network') });

export const useAddContact = () =>
  useNetworkChange((body: NewContact) => call(networkRoutes.add, { body }));

export const useRemoveContact = () =>
  useNetworkChange((id: string) => call(networkRoutes.remove, { params: { id } }));

export const useLeaveNetwork = () =>
  useNetworkChange((id: string) => call(networkRoutes.leave, { params: { id } }));

export const useSetTextsStopped = () =>
  useNetworkChange((stopped: boolean) => call(networkRoutes.setTexts, { body: { stopped } }));
