import type { Query, QueryKey } from '@tanstack/react-query';

import { ApiError } from '@/api/api-error';
import { queryClient } from '@/api/query-client';
import type { Stop } from '@/lib/listeners';
import { accountStorage } from '@/lib/storage/account-storage';

const STORAGE_NAME = 'queries';
const SAVED_ACTIONS = ['success', 'error'];

interface SavedQuery {
  queryKey: QueryKey;
  data: unknown;
  updatedAt: number;
}

/** A copy outlives a refetch that got no answer, but not the server's word that it is not ours. */
function isWorthSaving({ meta, state: { data, error } }: Query) {
  const refused = error instanceof ApiError && !error.isTemporary;
  return !!meta?.persist && data !== undefined && !refused;
}

function save() {
  const queries = queryClient.getQueryCache().findAll({ predicate: isWorthSaving });
  const saved = queries.map(({ queryKey, state }): SavedQuery => {
    return { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
  });
  accountStorage.write(STORAGE_NAME, saved);
}

/** Fills the cache from the open account's storage, at once, and keeps that storage current. */
export function loadSavedQueries(): Stop {
  const cache = queryClient.getQueryCache();
  const saved = accountStorage.read<SavedQuery[]>(STORAGE_NAME) ?? [];
  for (const { queryKey, data, updatedAt } of saved) {
    const options = queryClient.defaultQueryOptions({ queryKey, meta: { persist: true } });
    cache.build(queryClient, options).setData(data, { updatedAt, manual: true });
  }
  return cache.subscribe((event) => {
    const changed =
      event.type === 'updated'
        ? SAVED_ACTIONS.includes(event.action.type)
        : event.type === 'removed';
    if (changed && event.query.meta?.persist) save();
  });
}

export const eraseSavedQueries = () => accountStorage.remove(STORAGE_NAME);
