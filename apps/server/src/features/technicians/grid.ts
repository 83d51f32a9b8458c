import { EARTH_RADIUS_M, type Point, toRadians } from '@repair/contract/geo';
import { sql } from 'kysely';

const CELLS_PER_DEGREE = 50;
const COLUMNS = 360 * CELLS_PER_DEGREE;

const toDegrees = (radians: number) => (radians * 180) / Math.PI;
const rowOf = (lat: number) => Math.floor((lat + 90) * CELLS_PER_DEGREE);
const columnOf = (lng: number) => Math.floor((lng + 180) * CELLS_PER_DEGREE);

/** Cells are numbered row by row, so each row of a box is one range of the index. */
export const cellOf = ({ lat, lng }: Point) => rowOf(lat) * COLUMNS + (columnOf(lng) % COLUMNS);

/** The cells that cover a circle. A last column past the grid's edge wraps at the antimeridian. */
function boxAround({ lat, lng }: Point, metres: number) {
  // One metre more, since distances are rounded.
  const angle = (metres + 1) / EARTH_RADIUS_M;
  const [south, north] = [lat - toDegrees(angle), lat + toDegrees(angle)];
  const rows = { first_row: rowOf(Math.max(south, -90)), last_row: rowOf(Math.min(north, 90)) };
  if (south <= -90 || north >= 90)
    return { metres, ...rows, first_column: 0, last_column: COLUMNS - 1 };
  const reach = toDegrees(Math.asin(Math.sin(angle) / Math.cos(toRadians(lat))));
  const turn = lng - reach < -180 ? COLUMNS : 0;
  return {
    metres,
    ...rows,
    first_column: columnOf(lng - reach) + turn,
    last_column: columnOf(lng + reach) + turn,
  };
}

/** Bands around a centre, each from the last radius out to its own, for `RINGS` to read. */
export const ringsAround = (centre: Point, radii: number[]) =>
  radii.map((metres, index) => ({ beyond: radii[index - 1] ?? -1, ...boxAround(centre, metres) }));

/** A table `ring`, in order, from the `rings` of a row `need`. */
export const RINGS = sql`
  rows from (
    json_to_recordset(need.rings)
    as (beyond int, metres int, first_row int, last_row int, first_column int, last_column int)
  ) with ordinality as ring`;

/** The technicians in `ring`, each with their distance from `need` in whole `metres`. */
export const TECHNICIANS_IN_RING = sql.raw(`(
  select * from (
    select technicians.*, round(${2 * EARTH_RADIUS_M} * asin(sqrt(least(1,
      sin(radians(lat - need.lat) / 2) ^ 2
      + cos(radians(need.lat)) * cos(radians(lat)) * sin(radians(lng - need.lng) / 2) ^ 2
    )))) as metres
    from generate_series(ring.first_row, ring.last_row) as grid_row
    join (values
      (ring.first_column, least(ring.last_column, ${COLUMNS} - 1)),
      (0, ring.last_column - ${COLUMNS})
    ) as span (west, east) on west <= east
    join lateral (
      select * from technicians
      where cell between grid_row * ${COLUMNS} + west and grid_row * ${COLUMNS} + east
      offset 0
    ) as technicians on true
  ) as measured
  where metres <= ring.metres and metres > ring.beyond
)`);
