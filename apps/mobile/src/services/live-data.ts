import { QueryObserver } from '@tanstack/react-query';

import { meQuery } from '@/api/accounts';
import { queryClient, refreshQueries } from '@/api/query-client';
import { onResume } from '@/lib/foreground';
import { type Stop, stopAll } from '@/lib/listeners';
import { onFrame, onReconnect } from '@/services/socket';
import { onBackOnline } from '@/stores/connection';
import { setUser } from '@/stores/session';

const refresh =
  (...topics: string[]) =>
  () =>
    topics.forEach((topic) => void refreshQueries(topic));

const refreshEverything = () => void refreshQueries();

export const refreshAfterAbsence = (): Stop =>
  stopAll(onResume(refreshEverything), onBackOnline(refreshEverything));

/** Frames only say that something changed; the refetch says what is true. */
export const refreshOnFrames = (): Stop =>
  stopAll(
    onReconnect(refreshEverything),
    onFrame('refresh', ({ topic }) => void refreshQueries(topic)),
    onFrame('job.status', refresh('requests', 'work')),
    onFrame('offer.new', refresh('work')),
    onFrame('offer.expire', refresh('work')),
  );

/** A role can change on the server, as when someone buys a manager's plan. */
export const keepUserCurrent = (): Stop =>
  new QueryObserver(queryClient, meQuery).subscribe(({ data }) => data && setUser(data));
