import { type DeviceFix, toFix } from '@/lib/location/reading';
import {
  isLocationSwitchedOn,
  lastReading,
  readLocationPermission,
  requestLocationPermission,
  takeReading,
} from '@/lib/location/sensor';
import { within } from '@/lib/timing';

export type NoFixReason = 'refused' | 'switched_off' | 'no_signal';
export type Located = { fix: DeviceFix; reason?: never } | { fix: null; reason: NoFixReason };

interface LocateOptions {
  /** The longest wait, any permission prompt included. */
  waitMs: number;
  /** How old a last known position may be, when no new one comes in time. */
  maxAgeMs?: number;
  /** Whether to show the permission prompt to someone who has never answered it. */
  ask?: boolean;
}

async function findLocationObstacle(): Promise<NoFixReason | null> {
  if (!(await isLocationSwitchedOn())) return 'switched_off';
  return (await readLocationPermission()) === 'granted' ? null : 'refused';
}

async function takeNewReading(ask: boolean) {
  if (ask && (await readLocationPermission()) === 'undecided') await requestLocationPermission();
  return (await findLocationObstacle()) ? null : takeReading();
}

/** Where the device is, or why that is not known. It never rejects. */
export async function locate(options: LocateOptions): Promise<Located> {
  const { waitMs, maxAgeMs = 60_000, ask = true } = options;
  const reading = await within(waitMs, takeNewReading(ask)).catch(() => null);
  if (reading) return { fix: toFix(reading) };

  const obstacle = await findLocationObstacle().catch(() => null);
  if (obstacle) return { fix: null, reason: obstacle };

  const last = await lastReading().catch(() => null);
  const fix = last && toFix(last);
  return fix && fix.ageMs <= maxAgeMs ? { fix } : { fix: null, reason: 'no_signal' };
}
