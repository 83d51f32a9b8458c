import type { Point } from '@repair/contract/geo';

/** A position as both phones and browsers report it. */
export interface Reading {
  coords: { latitude: number; longitude: number; accuracy: number | null };
  timestamp: number;
}

export interface DeviceFix extends Point {
  accuracyM: number | null;
  ageMs: number;
}

export const toFix = ({ coords, timestamp }: Reading): DeviceFix => ({
  lat: coords.latitude,
  lng: coords.longitude,
  // iOS reports an unknown accuracy as -1.
  accuracyM: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
  ageMs: Math.max(0, Math.round(Date.now() - timestamp)),
});
