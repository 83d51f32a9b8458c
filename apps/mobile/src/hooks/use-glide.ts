import type { Point } from '@repair/contract/geo';
import { useEffect, useRef, useState } from 'react';
import { AccessibilityInfo, Easing } from 'react-native';

import { between } from '@/lib/map/geometry';

const GLIDE_MS = 1200;
const ease = Easing.inOut(Easing.quad);

/** Follows a point smoothly, or at once for someone who has asked for less motion. */
export function useGlide({ lat, lng }: Point): Point {
  const [shown, setShown] = useState({ lat, lng });
  const reached = useRef(shown);

  useEffect(() => {
    const from = reached.current;
    if (from.lat === lat && from.lng === lng) return;
    const startedAt = Date.now();
    let isCurrent = true;

    function advance(atOnce: boolean) {
      if (!isCurrent) return;
      const fraction = atOnce ? 1 : (Date.now() - startedAt) / GLIDE_MS;
      reached.current = fraction < 1 ? between(from, { lat, lng }, ease(fraction)) : { lat, lng };
      setShown(reached.current);
      if (fraction < 1) requestAnimationFrame(() => advance(false));
    }

    void AccessibilityInfo.isReduceMotionEnabled().then(advance);
    return () => void (isCurrent = false);
  }, [lat, lng]);

  return shown;
}
