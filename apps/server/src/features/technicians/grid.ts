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

/** A table `ring` with a row for each radius, in order, for `techniciansInRing` to read. */
export const ringsAround = (centre: Point, radii: number[]) => sql`
  rows from (
    json_to_recordset(${JSON.stringify(radii.map((metres) => boxAround(centre, metres)))}::json)
    as (metres int, first_row int, last_row int, first_column int, last_column int)
  ) with ordinality as ring`;

/** The technicians in the cells of `ring`, each with `metres` to the centre, to the nearest metre. */
export function techniciansInRing({ lat, lng }: Point) {
  const columns = sql.lit(COLUMNS);
  return sql`(
    select technicians.*, round(${sql.lit(2 * EARTH_RADIUS_M)} * asin(sqrt(least(1,
      sin(radians(lat - ${lat}) / 2) ^ 2
      + cos(radians(${lat}::float8)) * cos(radians(lat)) * sin(radians(lng - ${lng}) / 2) ^ 2
    )))) as metres
    from generate_series(ring.first_row, ring.last_row) as grid_row
    join (values
      (ring.first_column, least(ring.last_column, ${columns} - 1)),
      (0, ring.last_column - ${columns})
    ) as span (west, east) on west <= east
    join lateral (
      select * from technicians
      where cell between grid_row * ${columns} + west and grid_row * ${columns} + east
      offset 0
    ) as technicians on true
  )`;
}
