import { requestRoutes } from '@repair/contract/requests';
import { useQuery } from '@tanstack/react-query';

import { nullIfNotFound } from '@/api/api-error';
import { call } from '@/api/client';

type JobEnding = 'completed' | 'cancelled' | 'removed';

async function findEnding(id: string, signal: AbortSignal): Promise<JobEnding> {
  const request = await call(requestRoutes.get, { params: { id }, signal }).catch(nullIfNotFound);
  if (request?.status === 'completed' || request?.status === 'paid') return 'completed';
  return request?.status === 'cancelled' ? 'cancelled' : 'removed';
}

/** Why a job is no longer the technician's. */
export const useJobEnding = (id: string) =>
  useQuery({ queryKey: ['work', 'ending', id], queryFn: ({ signal }) => findEnding(id, signal) });
