import { QueryObserver } from '@tanstack/react-query';

import { householdQuery } from '@/api/household';
import { queryClient } from '@/api/query-client';
import type { Stop } from '@/lib/listeners';

/** Keeps the offline copy current, even if the Household tab is never opened. */
export const keepHouseholdCopy = (): Stop =>
  new QueryObserver(queryClient, householdQuery).subscribe(() => undefined);
