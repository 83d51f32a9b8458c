import type { RepairRequest } from '@repair/contract/requests';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useRequestLookUp } from '@/api/requests';
import type { Draft } from '@/lib/requests/draft';

interface LookUpOptions {
  paused?: boolean;
  onFound: (request: RepairRequest) => void;
}

/** Asks the server whether an unanswered send arrived. Null when nothing is in doubt. */
export function useDraftLookUp(draft: Draft, { paused = false, onFound }: LookUpOptions) {
  const inDoubt = draft.unconfirmed && !paused;
  const enabled = useIsFocused() && inDoubt;
  const { data, isSuccess, isFetching } = useRequestLookUp(draft.id, enabled);
  const found = enabled ? data : null;

  useEffect(() => {
    if (found) onFound(found);
  }, [found, onFound]);

  if (!inDoubt) return null;
  return isSuccess && !isFetching && !data ? 'not_found' : 'checking';
}
