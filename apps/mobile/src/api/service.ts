import { type ServiceInfo, serviceRoutes } from '@repair/contract/service';
import { queryOptions, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { deviceStorage } from '@/lib/storage/backends';
import { parseStored } from '@/lib/storage/key-value';

const STORAGE_KEY = 'service';

/** For a first start with no signal, when the emergency number is needed all the same. */
const SERVER_DEFAULTS: ServiceInfo = {
  demo: false,
  country: 'US',
  currency: 'USD',
  emergencyNumber: '911',
  mapsKey: null,
};

const lastKnown = (): ServiceInfo => ({
  ...SERVER_DEFAULTS,
  ...parseStored<ServiceInfo>(deviceStorage.getItem(STORAGE_KEY)),
});

const serviceQuery = queryOptions({
  queryKey: ['service'],
  queryFn: async () => {
    const info = await call(serviceRoutes.info);
    deviceStorage.setItem(STORAGE_KEY, JSON.stringify(info));
    return info;
  },
  initialData: lastKnown,
  initialDataUpdatedAt: 0,
  staleTime: 60 * 60 * 1000,
});

/** The operator's settings. There is always an answer, before sign-in and offline too. */
export const useService = () => useQuery(serviceQuery).data;
