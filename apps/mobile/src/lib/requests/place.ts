import { distanceMetres, type Point } from '@repair/contract/geo';
import type { Place } from '@repair/contract/places';

import type { Located } from '@/lib/location/locate';

export const LOCATION_WAIT_MS = 5000;
export const WORST_ACCURACY_M = 100;
const NEAR_HOME_M = 200;

export type PlaceKind = 'home' | 'here' | 'typed';

export interface SavedHome {
  address: string;
  /** Null when the address was not found. */
  pin: Place | null;
  shutoffs: string;
  hasAccessNote: boolean;
}

interface PlaceOptions {
  kinds: PlaceKind[];
  /** Null while locating, and when only the person can say which place is meant. */
  suggested: PlaceKind | null;
  /** The phone's position, if it is exact enough to send someone to. */
  here: Place | null;
}

export const isAwayFrom = (home: SavedHome | null, point: Point | null, doubtM = 0) =>
  Boolean(home?.pin && point && distanceMetres(home.pin, point) - doubtM > NEAR_HOME_M);

/** The places that a request could be for. `located` is null while the phone is still looking. */
export function placeOptions(located: Located | null, home: SavedHome | null): PlaceOptions {
  const fix = located?.fix ?? null;
  const accuracyM = fix?.accuracyM ?? Infinity;
  const here: Place | null =
    fix && accuracyM <= WORST_ACCURACY_M
      ? { lat: fix.lat, lng: fix.lng, precision: 'address' }
      : null;

  if (home?.pin) {
    const isAway = isAwayFrom(home, fix, here ? 0 : accuracyM);
    const kinds: PlaceKind[] = isAway && here ? ['home', 'here', 'typed'] : ['home', 'typed'];
    return { kinds, suggested: located && !isAway ? 'home' : null, here };
  }
  if (here) return { kinds: ['here', 'typed'], suggested: 'here', here };
  return { kinds: ['typed'], suggested: located ? 'typed' : null, here };
}

export const pickPlace = ({ kinds, suggested }: PlaceOptions, chosen: PlaceKind | null) =>
  chosen && kinds.includes(chosen) ? chosen : suggested;
