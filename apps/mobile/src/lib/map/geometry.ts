import { distanceMetres, EARTH_RADIUS_M, type Point, toRadians } from '@repair/contract/geo';

const METRES_PER_DEGREE = toRadians(1) * EARTH_RADIUS_M;
/** The least ground that a map shows from edge to edge. */
const SMALLEST_SPAN_M = 200;
/** The view closes in once this share of the distance is left. */
const CLOSE_IN_AT = 0.35;
/** How far past the framed ground a marker may stray, as a share of the distance. */
const LEEWAY = 0.06;

export interface Size {
  width: number;
  height: number;
}

/** The short way round, also across the antimeridian. */
const degreesEast = (from: Point, to: Point) => ((to.lng - from.lng + 540) % 360) - 180;

export const between = (from: Point, to: Point, fraction: number): Point => ({
  lat: from.lat + (to.lat - from.lat) * fraction,
  lng: from.lng + degreesEast(from, to) * fraction,
});

/** In metres, on ground small enough to be flat. */
const offset = (from: Point, to: Point) => ({
  east: degreesEast(from, to) * METRES_PER_DEGREE * Math.cos(toRadians(from.lat)),
  north: (to.lat - from.lat) * METRES_PER_DEGREE,
});

/** A view holds still while the marker crosses it, and is redrawn only when it no longer fits. */
export function outgrowsFrame(home: Point, framed: Point, technician: Point) {
  const span = distanceMetres(home, framed);
  if (span > SMALLEST_SPAN_M && distanceMetres(home, technician) < span * CLOSE_IN_AT) return true;
  const [far, now] = [offset(home, framed), offset(home, technician)];
  return (['east', 'north'] as const).some(
    (axis) => Math.abs(now[axis] - far[axis] / 2) > Math.abs(far[axis]) / 2 + span * LEEWAY,
  );
}

/** Fits home and one other point into a view, north up, clear of its edges. */
export function fitView(home: Point, framed: Point, { width, height }: Size, padding: number) {
  const { east, north } = offset(home, framed);
  const centre = between(home, framed, 0.5);
  const metresPerPixel = Math.max(
    Math.abs(east) / Math.max(1, width - 2 * padding),
    Math.max(Math.abs(north), SMALLEST_SPAN_M) / (height - 2 * padding),
  );
  const project = (point: Point) => {
    const from = offset(home, point);
    return {
      x: width / 2 + (from.east - east / 2) / metresPerPixel,
      y: height / 2 - (from.north - north / 2) / metresPerPixel,
    };
  };
  // Google's tiles hold the world in 256 pixels at zoom 0.
  const worldMetres = 360 * METRES_PER_DEGREE * Math.cos(toRadians(centre.lat));
  const zoom = Math.log2(worldMetres / 256 / metresPerPixel);
  return { centre, zoom, project };
}

export type MapFrame = ReturnType<typeof fitView>;
