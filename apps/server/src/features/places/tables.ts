import type { Generated, Selectable } from 'kysely';

/** `postcode`, `city` and `region` are empty where the source left them out. */
interface StreetsTable {
  id: Generated<number>;
  street_key: string;
  stem: string;
  postcode: string;
  city_key: string;
  region: string;
  street: string;
  city: string;
}

export type StreetRow = Selectable<StreetsTable>;

declare module '#platform/database/tables' {
  interface Tables {
    streets: StreetsTable;
    address_points: {
      street_id: number;
      number_key: string;
      number: string;
      lat: number;
      lng: number;
    };
  }
}
