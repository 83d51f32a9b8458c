import type { Database } from '#platform/database/tables';

import { fitLocality, type LocalityFit, MAX_TOWN_WORDS } from './locality';
import { type Reading, readingsOf } from './readings';
import { isShortFor, readStreetName, stemsOf } from './street-name';
import { findStreets, type Scope } from './streets';
import type { StreetRow } from './tables';
import { parseAddress, type TypedAddress } from './typed-address';
import { keyOf, textKey, toWords, type Word } from './words';
import type { ZipCode, ZipCodes } from './zip-codes';

/** A stored street that one reading of the address names. */
export interface Candidate extends LocalityFit {
  reading: Reading;
  street: StreetRow;
  /** No part of the street's name was left out. */
  exact: boolean;
}

/** A typed address, and what the data has to say about it. */
export interface Search extends TypedAddress {
  zips: ZipCodes;
  /** The typed ZIP code's entry, if it is a known one. */
  zip: ZipCode | undefined;
  scope: Scope;
  readings: Reading[];
  /** Every street that shares a stem with some reading. */
  namesakes: StreetRow[];
  candidates: Candidate[];
}

/** The keys of every run of words that could be the name of a town or state. */
export const placeKeys = (words: Word[]) =>
  words.flatMap((_, start) => {
    const run = words.slice(start, start + MAX_TOWN_WORDS);
    return run.map((_word, index) => keyOf(run.slice(0, index + 1)));
  });

function candidatesFor(reading: Reading, streets: StreetRow[], zips: ZipCodes): Candidate[] {
  const { key } = readStreetName(reading.street);
  const stems = stemsOf(reading.street);
  return streets
    .filter(({ stem }) => stems.includes(stem))
    .flatMap((street) => {
      const exact = street.street_key === key;
      if (!exact && !isShortFor(reading.street, readStreetName(toWords(street.street)))) return [];
      return { reading, street, exact, ...fitLocality(reading, street, zips) };
    })
    .filter(({ continuesStreet }) => !continuesStreet);
}

export async function search(db: Database, zips: ZipCodes, address: string): Promise<Search> {
  const typed = parseAddress(address);
  const postcode = typed.postcode?.code;
  const zip = postcode ? zips.byCode.get(postcode) : undefined;
  const scope = {
    postcode,
    townKeys: [...placeKeys(typed.words), ...(zip ? [textKey(zip.city)] : [])],
  };
  const readings = readingsOf(typed.words);
  const stems = readings.flatMap(({ street }) => stemsOf(street));
  const { rows: namesakes, complete } = await findStreets(db, stems, scope);
  const candidates = readings
    .flatMap((reading) => candidatesFor(reading, namesakes, zips))
    // Among namesakes that were not all read, only a town or ZIP code can single one out.
    .filter(({ namesTown }) => complete || namesTown || postcode);
  return { ...typed, zips, zip, scope, readings, namesakes, candidates };
}
