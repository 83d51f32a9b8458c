import { chatRoutes } from '@repair/contract/chat';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { call } from '@/api/client';
import { useUser } from '@/stores/session';

/** The first is always the caller's own support thread. */
export const useThreads = () =>
  useInfiniteQuery({
    queryKey: ['threads', 'list'],
    queryFn: ({ pageParam, signal }) =>
      call(chatRoutes.threads, { query: { cursor: pageParam || undefined }, signal }),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    enabled: useUser() !== null,
    meta: { persist: true },
  });

/** Offline, the stored list stands in for it. */
export function useThread(id: string) {
  const listed = useThreads().data?.find((thread) => thread.id === id);
  const { data, error } = useQuery({
    queryKey: ['threads', id],
    queryFn: ({ signal }) => call(chatRoutes.thread, { params: { id }, signal }),
  });
  return { thread: data ?? listed, isGone: error?.status === 404 };
}

/** Unread messages in one thread, or in all of them. */
export const useUnreadCount = (threadId?: string) =>
  (useThreads().data ?? [])
    .filter(({ id }) => threadId === undefined || id === threadId)
    .reduce((total, { unread }) => total + unread, 0);
