import { distance } from 'fastest-levenshtein';

import type { Database } from '#platform/database/tables';

import { fitLocality } from './locality';
import type { Reading } from './readings';
import type { Search } from './search';
import { readStreetName } from './street-name';
import { findNeighbours, findStreetsAround } from './streets';
import type { StreetRow } from './tables';

const MAX_SUGGESTIONS = 5;
const MAX_STREETS = 8;
const MAX_READINGS = 16;
const MAX_SLIPS = 2;
const LETTERS_PER_SLIP = 4;

/** What each difference from the typed address costs. The cheapest are suggested. */
const COST = {
  otherEnding: 1,
  slip: 1,
  wordsLeftOver: 3,
  otherArea: 2,
  samePlot: 0.5,
  otherHouse: 2.5,
};

function spellingCost(typed: string, { stem, street_key }: StreetRow) {
  if (typed === stem) return 0;
  if (typed.length >= LETTERS_PER_SLIP && street_key.startsWith(typed))
    return MAX_SLIPS * COST.slip;
  // Two letters swapped count as two slips.
  const allowed = Math.min(MAX_SLIPS, Math.ceil(typed.length / LETTERS_PER_SLIP));
  if (/\d/.test(typed) || Math.abs(typed.length - stem.length) > allowed) return undefined;
  const slips = distance(typed, stem);
  return slips <= allowed ? slips * COST.slip : undefined;
}

/** "2/795" and "2-795" are most likely flat 2 of house 795. */
const withoutLeadingFlat = (house: string) => house.replace(/^\d{1,2}-(?=\d{3,}$)/, '');

function similarStreets({ zips, postcode }: Search, reading: Reading, streets: StreetRow[]) {
  const { key, stem, suffix } = readStreetName(reading.street);
  return streets.flatMap((street) => {
    const spelling = street.street_key === key ? 0 : spellingCost(stem, street);
    if (spelling === undefined) return [];
    const fit = fitLocality(reading, street, zips);
    const sameEnding =
      street.street_key === key || (spelling > 0 && street.street_key.endsWith(suffix));
    const elsewhere = postcode
      ? street.postcode !== postcode.code && !fit.namesTown
      : fit.pointsElsewhere;
    const cost =
      spelling +
      (sameEnding ? 0 : COST.otherEnding) +
      (fit.continuesStreet ? COST.wordsLeftOver : 0) +
      (elsewhere ? COST.otherArea : 0);
    return { street, house: withoutLeadingFlat(reading.house), cost, elsewhere };
  });
}

const byCost = (a: { cost: number }, b: { cost: number }) => a.cost - b.cost;

const formatAddress = (number: string, { street, city, region, postcode }: StreetRow) =>
  [`${number} ${street}`, city, `${region} ${postcode}`.trim()].filter(Boolean).join(', ');

/** Stored addresses like the typed one, written out in full, likeliest first. */
export async function nearMatches(db: Database, search: Search): Promise<string[]> {
  const readings = search.readings.slice(0, MAX_READINGS);
  const [first] = readings;
  if (!first) return [];
  const around = await findStreetsAround(db, readStreetName(first.street).stem, search.scope);
  const pool = [...new Map([...search.namesakes, ...around].map((row) => [row.id, row])).values()];
  const streets = readings
    .flatMap((reading) => similarStreets(search, reading, pool))
    .sort(byCost)
    .filter(({ street }, index, all) => all.findIndex((other) => other.street === street) === index)
    .slice(0, MAX_STREETS);

  const matches = [];
  for (const { street, house, cost, elsewhere } of streets) {
    for (const { number, number_key, apart } of await findNeighbours(db, street, house)) {
      const address = formatAddress(number, street);
      const houseCost = apart === 0 ? COST.samePlot : COST.otherHouse + apart / (apart + 100);
      if (number_key === house) matches.push({ address, cost });
      // Another house on another street, or in another town, is no help.
      else if (!elsewhere && cost === streets[0]?.cost)
        matches.push({ address, cost: cost + houseCost });
    }
  }
  return [...new Set(matches.sort(byCost).map(({ address }) => address))].slice(0, MAX_SUGGESTIONS);
}
