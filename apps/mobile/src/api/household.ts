import { type Household, type HouseholdChanges, householdRoutes } from '@repair/contract/household';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { nullIfNotFound } from '@/api/api-error';
import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';

/** Null until the profile has been saved. */
export const householdQuery = queryOptions({
  queryKey: ['household'],
  queryFn: ({ signal }) => call(householdRoutes.get, { signal }).catch(nullIfNotFound),
  meta: { persist: true },
});

export const useHousehold = () => useQuery(householdQuery);

export const fetchHousehold = () => call(householdRoutes.get);

export const useResponderPreview = () =>
  useQuery({
    queryKey: ['household', 'preview'],
    queryFn: ({ signal }) => call(householdRoutes.preview, { signal }),
    // An earlier page would show fields that have since been switched off.
    gcTime: 0,
  });

const useHouseholdChange = <Input = void>(mutationFn: (input: Input) => Promise<Household>) =>
  useMutation({
    mutationFn,
    onSuccess: (household) => replaceQueryData(householdQuery.queryKey, household),
    // A call with no answer may have gone through.
    onError: () => void refreshQueries('household'),
  });

export const useSaveHousehold = () =>
  useHouseholdChange((body: HouseholdChanges) => call(householdRoutes.save, { body }));

export const useConfirmHousehold = () => useHouseholdChange(() => call(householdRoutes.confirm));

export const useRegenerateQr = () => useHouseholdChange(() => call(householdRoutes.regenerateQr));

export const useConfirmSticker = () =>
  useHouseholdChange(() => call(householdRoutes.confirmSticker));
