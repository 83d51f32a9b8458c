import type { Reading } from '@/lib/location/reading';
import type { Permission } from '@/lib/permission';

const PERMISSIONS = { granted: 'granted', prompt: 'undecided', denied: 'blocked' } as const;

let last: Reading | null = null;
// Safari goes on answering "prompt" after a yes.
let allowedOnThisPage = false;

const askBrowser = (options: PositionOptions) =>
  new Promise<Reading>((resolve, reject) =>
    navigator.geolocation.getCurrentPosition(resolve, reject, options),
  );

export async function readLocationPermission(): Promise<Permission> {
  if (!window.isSecureContext) return 'blocked';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'prompt' && allowedOnThisPage ? 'granted' : PERMISSIONS[state];
}

/** A browser asks only when a position is wanted. The time-out starts once it is allowed. */
export async function requestLocationPermission(): Promise<Permission> {
  allowedOnThisPage = await askBrowser({ maximumAge: Infinity, timeout: 1 }).then(
    () => true,
    (error: GeolocationPositionError) => error.code !== error.PERMISSION_DENIED,
  );
  if (allowedOnThisPage) return 'granted';
  return (await readLocationPermission()) === 'blocked' ? 'blocked' : 'refused';
}

/** A page served over plain HTTP gets no positions. */
export const isLocationSwitchedOn = async () => window.isSecureContext;

export async function takeReading(): Promise<Reading> {
  const { coords } = await askBrowser({ enableHighAccuracy: true, maximumAge: 0, timeout: 30_000 });
  // A browser that has not moved dates its answer from when it first found the place.
  last = { coords, timestamp: Date.now() };
  return last;
}

export const lastReading = async () => last;
