import { type AlertPlace, sourceOfFix } from '@repair/contract/alerts';
import { useEffect, useRef, useState } from 'react';

import { useHousehold } from '@/api/household';
import { locate } from '@/lib/location/locate';
import { useUser } from '@/stores/session';

const WAIT_MS = 3000;
const LOOK_AGAIN_MS = 10_000;
const OLDEST_FIX_MS = 24 * 60 * 60 * 1000;

async function takeFix(ask: boolean) {
  const { fix } = await locate({ waitMs: WAIT_MS, maxAgeMs: OLDEST_FIX_MS, ask });
  return fix && { ...fix, takenAt: Date.now() - fix.ageMs };
}

function placeOf(fix: Awaited<ReturnType<typeof takeFix>>): AlertPlace | null {
  if (!fix) return null;
  const ageSeconds = Math.max(0, Math.round((Date.now() - fix.takenAt) / 1000));
  const { lat, lng, accuracyM } = fix;
  return {
    source: sourceOfFix(ageSeconds),
    address: null,
    point: { lat, lng },
    accuracyM,
    ageSeconds,
  };
}

/** Starts looking as the sheet opens, so that confirming seldom waits, and never over 3 seconds. */
export function useAlertPlace() {
  const typedAddress = useUser()?.address;
  const address = useHousehold().data?.address ?? typedAddress;
  const home: AlertPlace | null = address
    ? { source: 'home', address, point: null, ageSeconds: 0 }
    : null;
  const [found, setFound] = useState<AlertPlace | null>();
  const best = useRef<ReturnType<typeof takeFix>>(Promise.resolve(null));

  useEffect(() => {
    best.current = takeFix(true);
    void best.current.then((fix) => setFound(placeOf(fix)));
    const timer = setInterval(async () => {
      const fix = await takeFix(false);
      if (!fix) return;
      best.current = Promise.resolve(fix);
      setFound(placeOf(fix));
    }, LOOK_AGAIN_MS);
    return () => clearInterval(timer);
  }, []);

  return {
    looking: found === undefined,
    place: found ?? home,
    placeNow: async () => placeOf(await best.current) ?? home,
  };
}
