import type { Point } from '@repair/contract/geo';

export interface Router {
  /** Driving time by road, or undefined if there is no route. `signal` ends the caller's wait. */
  travelSeconds(from: Point, to: Point, signal: AbortSignal): Promise<number | undefined>;
}
