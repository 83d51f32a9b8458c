import type { Point } from '@repair/contract/geo';

import type { MapFrame, Size } from '@/lib/map/geometry';

export interface Markers {
  home: Point;
  technician?: Point | null;
  /** The technician's position is too old to trust, and is drawn grey. */
  stale?: boolean;
  /** The home's pin is the centre of a ZIP code. */
  approximate?: boolean;
}

export interface MapProps extends Markers {
  frame: MapFrame;
  size: Size;
}
