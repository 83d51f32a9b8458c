import type { Point } from '@repair/contract/geo';
import { sql } from 'kysely';

import type { Database } from '#platform/database/tables';

import { readStreetName } from './street-name';
import { houseKey, textKey, toWords } from './words';

export interface AddressPoint extends Point {
  number: string;
  street: string;
  city: string;
  /** The state's two letters. */
  region: string;
  postcode: string;
}

function groupByStreet(points: AddressPoint[]) {
  const groups = new Map<string, { street: object; points: AddressPoint[] }>();
  for (const point of points) {
    const { street, city, region, postcode } = point;
    const name = [street, city, region, postcode].join('\n');
    if (groups.get(name)?.points.push(point)) continue;
    const { key, stem } = readStreetName(toWords(street));
    groups.set(name, {
      street: { street_key: key, stem, city_key: textKey(city), street, city, region, postcode },
      points: [point],
    });
  }
  return [...groups.values()];
}

/** Adds the addresses that are new, and says how many were. Give it a few thousand at a time. */
export async function storeAddressPoints(db: Database, points: AddressPoint[]) {
  const groups = groupByStreet(points);
  const streets = sql`json_to_recordset(${JSON.stringify(groups.map(({ street }, place) => ({ ...street, place })))})
    as given (place integer, street_key text, stem text, postcode text, city_key text, region text,
      street text, city text)`;
  await sql`
    insert into streets (street_key, stem, postcode, city_key, region, street, city)
    select street_key, stem, postcode, city_key, region, street, city from ${streets}
    on conflict do nothing`.execute(db);
  const { rows: stored } = await sql<{ id: number }>`
    select (
      select id from streets
      where (stem, postcode, city_key, region, street_key) =
        (given.stem, given.postcode, given.city_key, given.region, given.street_key)
    ) as id
    from ${streets} order by place`.execute(db);

  const houses = groups.flatMap((group, place) =>
    group.points.map(({ number, lat, lng }) => ({
      street_id: stored[place]?.id,
      number_key: houseKey(toWords(number)),
      number,
      lat,
      lng,
    })),
  );
  const { numAffectedRows } = await sql`
    insert into address_points
    select * from json_populate_recordset(null::address_points, ${JSON.stringify(houses)})
    on conflict do nothing`.execute(db);
  return Number(numAffectedRows);
}
