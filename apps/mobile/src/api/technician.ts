import {
  type Technician,
  type TechnicianDetails,
  technicianRoutes,
} from '@repair/contract/technicians';
import { queryOptions, useMutation, useQuery } from '@tanstack/react-query';

import { nullIfNotFound } from '@/api/api-error';
import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';
import type { UploadFile } from '@/lib/upload-file';

/** Null until the business details have been saved. */
export const technicianQuery = queryOptions({
  queryKey: ['technician'],
  queryFn: ({ signal }) => call(technicianRoutes.get, { signal }).catch(nullIfNotFound),
  meta: { persist: true },
});

const remember = (technician: Technician) => replaceQueryData(technicianQuery.queryKey, technician);

export const useTechnician = () => useQuery(technicianQuery);

export const useSaveTechnician = () =>
  useMutation({
    mutationFn: (body: TechnicianDetails) => call(technicianRoutes.save, { body }),
    onSuccess: remember,
  });

export const useAddDocument = () =>
  useMutation({
    mutationFn: (upload: { file: UploadFile; onProgress?: (fraction: number) => void }) =>
      call(technicianRoutes.addDocument, upload),
    onSuccess: () => refreshQueries('technician'),
  });

export const useSetAvailability = () =>
  useMutation({
    mutationFn: (available: boolean) =>
      call(technicianRoutes.setAvailability, { body: { available } }),
    onSuccess: remember,
    // A call with no answer may have gone through.
    onError: () => void refreshQueries('technician'),
  });
