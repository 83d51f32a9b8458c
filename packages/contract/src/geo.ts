import { z } from 'zod';

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);
export const point = z.object({ lat: latitude, lng: longitude });
export type Point = z.infer<typeof point>;

export const EARTH_RADIUS_M = 6_371_000;
const ESTIMATE_SPEED_M_PER_S = 40_000 / 3600;

export const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

export function distanceMetres(from: Point, to: Point): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export const estimateTravelSeconds = (from: Point, to: Point) =>
  Math.round(distanceMetres(from, to) / ESTIMATE_SPEED_M_PER_S);
