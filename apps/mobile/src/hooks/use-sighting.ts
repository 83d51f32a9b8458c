import type { Point } from '@repair/contract/geo';
import { isTravelling } from '@repair/contract/request-status';
import type { LivePosition } from '@repair/contract/socket';
import { useEffect, useMemo, useState } from 'react';

import type { TimedRequest } from '@/api/requests';
import { useNow } from '@/hooks/use-now';
import { onFrame } from '@/services/socket';

const LIVE_SECONDS = 30;
const STALE_SECONDS = 120;

type Report = Omit<LivePosition, 'requestId'> & { receivedAt: number };

interface Sighting extends Pick<LivePosition, 'etaSeconds' | 'etaSource' | 'ageSeconds'> {
  point: Point;
  freshness: 'live' | 'aging' | 'stale';
}

function reportOf({ technician, receivedAt }: TimedRequest): Report | null {
  if (!technician) return null;
  const { position, positionAgeSeconds: ageSeconds, etaSeconds, etaSource } = technician;
  if (!position || ageSeconds === null || etaSeconds === null || !etaSource) return null;
  return { ...position, ageSeconds, etaSeconds, etaSource, receivedAt };
}

/**
 * Where the technician was last seen. Positions stay out of the request's cache, so that each one
 * redraws only the components that call this.
 */
export function useSighting(request: TimedRequest): Sighting | null {
  const now = useNow();
  const [pushed, setPushed] = useState<Report | null>(null);
  useEffect(
    () =>
      onFrame('tech.location', (frame) => {
        if (frame.requestId === request.id) setPushed({ ...frame, receivedAt: Date.now() });
      }),
    [request.id],
  );

  const fetched = useMemo(() => reportOf(request), [request]);
  const report = pushed && pushed.receivedAt > request.receivedAt ? pushed : fetched;
  if (!report || !isTravelling(request.status)) return null;

  const { lat, lng, etaSeconds, etaSource } = report;
  // A clock that has been set back must not make an old copy look new.
  const ageSeconds = report.ageSeconds + Math.abs(now - report.receivedAt) / 1000;
  const freshness =
    ageSeconds > STALE_SECONDS ? 'stale' : ageSeconds > LIVE_SECONDS ? 'aging' : 'live';
  return { point: { lat, lng }, etaSeconds, etaSource, ageSeconds, freshness };
}
