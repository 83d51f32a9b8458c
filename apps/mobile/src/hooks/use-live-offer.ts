import { useEffect, useReducer } from 'react';

import { type TimedOffer, useWork } from '@/api/work';
import { useNow } from '@/hooks/use-now';

const isLive = (offer: TimedOffer) => offer.expiresAt > Date.now();

/** The offer while it can be accepted. With no signal, the server cannot say that it ran out. */
export function useLiveOffer() {
  const offer = useWork().data?.offer;
  const [, recheck] = useReducer((checks: number) => checks + 1, 0);
  const live = offer && isLive(offer) ? offer : null;

  useEffect(() => {
    if (!live) return;
    const timer = setInterval(() => !isLive(live) && recheck(), 250);
    return () => clearInterval(timer);
  }, [live]);
  return live;
}

export function useSecondsLeft({ expiresAt, secondsLeft }: TimedOffer) {
  const now = useNow(250);
  return Math.max(0, Math.min(secondsLeft, Math.ceil((expiresAt - now) / 1000)));
}
