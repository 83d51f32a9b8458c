import { sql } from 'kysely';

import type { Database } from '#platform/database/tables';

import type { StreetRow } from './tables';

/** The towns and ZIP code that a typed address may be in. */
export interface Scope {
  postcode: string | undefined;
  townKeys: string[];
}

// Every look-up reads a bounded number of rows, however many are loaded.
const MAX_NAMESAKES = 200;
const MAX_STREETS_TO_COMPARE = 5000;
const NEIGHBOURS_PER_STREET = 3;

const anyOf = <Value>(values: Value[]) => sql<Value>`any(${[...new Set(values)]})`;
const streets = (db: Database) => db.selectFrom('streets').selectAll();

/** `complete` is false if the name is so common that only those in the scope were read. */
export async function findStreets(db: Database, stems: string[], { postcode, townKeys }: Scope) {
  const named = streets(db).where('stem', '=', anyOf(stems)).limit(MAX_NAMESAKES);
  const everywhere = await named.execute();
  if (everywhere.length < MAX_NAMESAKES) return { rows: everywhere, complete: true };
  const inPostcode = postcode ? await named.where('postcode', '=', postcode).execute() : [];
  const inTown = await named.where('city_key', '=', anyOf(townKeys)).execute();
  const rows = new Map([...inPostcode, ...inTown].map((row) => [row.id, row]));
  return { rows: [...rows.values()], complete: false };
}

/** Streets to compare a misspelt name with: the area's, or else those that begin alike. */
export async function findStreetsAround(db: Database, stem: string, { postcode, townKeys }: Scope) {
  const some = streets(db).limit(MAX_STREETS_TO_COMPARE);
  const inPostcode = postcode ? await some.where('postcode', '=', postcode).execute() : [];
  if (inPostcode.length > 0) return inPostcode;
  const inTown = await some.where('city_key', '=', anyOf(townKeys)).execute();
  if (inTown.length > 0) return inTown;
  const start = [...stem].slice(0, 2).join('');
  return some.where('stem', '>=', start).where('stem', '<', `${start}~`).execute();
}

export async function hasPointsIn(db: Database, postcode: string) {
  return Boolean(await streets(db).where('postcode', '=', postcode).limit(1).executeTakeFirst());
}

export const findHouses = (db: Database, on: StreetRow[], numberKeys: string[]) =>
  db
    .selectFrom('address_points')
    .selectAll()
    .where('street_id', '=', anyOf(on.map(({ id }) => id)))
    .where('number_key', '=', anyOf(numberKeys))
    .execute();

/** The houses of a street whose numbers are closest to this one, itself first. */
export function findNeighbours(db: Database, street: StreetRow, numberKey: string) {
  const leadingNumber = (key: unknown) => sql`substring(${key} from '[0-9]{1,9}')::integer`;
  const apart = sql<number>`abs(${leadingNumber(sql.ref('number_key'))} - ${leadingNumber(sql`${numberKey}::text`)})`;
  return db
    .selectFrom('address_points')
    .select(['number', 'number_key', apart.as('apart')])
    .where('street_id', '=', street.id)
    .orderBy(sql`number_key <> ${numberKey}`)
    .orderBy('apart')
    .orderBy('number_key')
    .limit(NEIGHBOURS_PER_STREET)
    .execute();
}
