import type { Point } from '@repair/contract/geo';
import { sql } from 'kysely';

import type { Database } from '#platform/database/tables';

import { toWords } from './words';

export interface AddressPoint extends Point {
  number: string;
  street: string;
  city: string;
  /** The state's two letters. */
  region: string;
  postcode: string;
}

const toRecord = (point: AddressPoint) => ({
  ...point,
  street_key: toWords(point.street).join(''),
  stem: toWords(point.street).join(''),
  city_key: toWords(point.city).join(''),
  number_key: toWords(point.number).join('-'),
});

/** Adds the addresses that are new, and says how many were. Give it a few thousand at a time. */
export async function storeAddressPoints(db: Database, rows: AddressPoint[]) {
  const given = sql`json_to_recordset(${JSON.stringify(rows.map(toRecord))}) as given (
    street_key text, stem text, postcode text, city_key text, region text, street text, city text,
    number_key text, number text, lat float8, lng float8)`;
  await sql`
    insert into streets (street_key, stem, postcode, city_key, region, street, city)
    select street_key, stem, postcode, city_key, region, street, city from ${given}
    on conflict do nothing`.execute(db);
  const { numAffectedRows } = await sql`
    insert into address_points (street_id, number_key, number, lat, lng)
    select id, number_key, number, lat, lng
    from ${given} join streets using (stem, postcode, city_key, region, street_key)
    on conflict do nothing`.execute(db);
  return Number(numAffectedRows);
}
