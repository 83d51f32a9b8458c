import type { Point } from '@repair/contract/geo';

export interface Router {
  /** Driving time by road, or undefined if there is no route. */
  travelSeconds(from: Point, to: Point): Promise<number | undefined>;
}
