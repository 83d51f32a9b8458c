import { QueryClient } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: ApiError;
    /** `persist` keeps a copy on the device for as long as the sign-in lasts. */
    queryMeta: { persist?: boolean };
  }
}

const isServerFault = (error: unknown) => error instanceof ApiError && (error.status ?? 0) >= 500;

/** Holds one account's data at a time: the session service empties it between accounts. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // Offline, a call fails and says so. Everything is refetched when the server is back.
      networkMode: 'always',
      retry: (failures, error) => failures < 2 && isServerFault(error),
      gcTime: Infinity,
      refetchOnWindowFocus: false,
    },
    // A request or an alert must never be sent late by itself.
    mutations: { networkMode: 'always', retry: false, gcTime: Infinity },
  },
});

/** Refetches the queries whose key starts with `topic`, or all of them. */
export async function refreshQueries(topic?: string) {
  const queryKey = topic ? [topic] : undefined;
  // Invalidating joins a first fetch that is under way, whose reply may be older than the change.
  await queryClient.cancelQueries({ queryKey, type: 'active' });
  await queryClient.invalidateQueries({ queryKey });
}

/** Puts a mutation's reply in the cache, where an older fetch cannot overwrite it. */
export function replaceQueryData<Data>(queryKey: readonly unknown[], data: Data) {
  void queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
}
