import { reviewRoutes } from '@repair/contract/reviews';
import type { RouteInput } from '@repair/contract/route';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { refreshQueries, replaceQueryData } from '@/api/query-client';

const reviewKey = (requestId: string) => ['reviews', 'own', requestId];

/** Null until one is written. */
export const useOwnReview = (id: string) =>
  useQuery({
    queryKey: reviewKey(id),
    queryFn: async ({ signal }) =>
      (await call(reviewRoutes.get, { params: { id }, signal })).review,
  });

export const useSaveReview = (id: string) =>
  useMutation({
    mutationFn: (body: RouteInput<typeof reviewRoutes.save>['body']) =>
      call(reviewRoutes.save, { params: { id }, body }),
    onSuccess(review) {
      replaceQueryData(reviewKey(id), review);
      // The technician's card shows the average.
      void refreshQueries('requests');
    },
  });

export const useTechnicianProfile = (id: string) =>
  useInfiniteQuery({
    queryKey: ['reviews', 'profile', id],
    queryFn: ({ pageParam: cursor, signal }) =>
      call(reviewRoutes.profile, { params: { id }, query: { cursor }, signal }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages[0] && { ...pages[0], items: pages.flatMap((page) => page.items) },
  });
