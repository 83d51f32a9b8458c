import { readFileSync } from 'node:fs';
import path from 'node:path';

import { placeRoutes } from '@repair/contract/places';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';

import { useTestServer } from '#testing/test-server';

import { openAddressFile } from './address-file';
import { importAddresses } from './import-addresses';

const world = useTestServer({ keepTables: ['streets', 'address_points'] });

const dataFile = (name) => path.join(process.env.REAL_DATA_DIR, name);
const ADDRESS_FILE = dataFile('addresses-cambridge-ma.csv');
const ROWS = parse(readFileSync(ADDRESS_FILE), { columns: true });

const SPELLED_OUT = {
  ...{ St: 'Street', Ave: 'Avenue', Rd: 'Road', Pl: 'Place', Ct: 'Court', Ter: 'Terrace' },
  ...{ Pk: 'Park', Dr: 'Drive', Sq: 'Square', Ln: 'Lane', Cir: 'Circle', Pkwy: 'Parkway' },
};

const habits = fc.record({
  row: fc.noBias(fc.nat(ROWS.length - 1)).map((index) => ROWS[index]),
  number: fc.constantFrom(
    (number) => number,
    (number) => number.replace(/-([A-Z])/, '$1').replace('-1/2', ' 1/2'),
    (number) => number.replace(/-([A-Z])/, ' $1').replace('-1/2', '½'),
  ),
  street: fc.constantFrom(
    (street) => street,
    (street) => street.replace(/\b(St|Ave|Rd|Mt)\b/g, '$1.'),
    (street) => street.replace(/\w+$/, (suffix) => SPELLED_OUT[suffix] ?? suffix),
    (street) => street.replace(/^Mt/, 'Mount').replace(/^St /, 'Saint ').replace('Third', '3rd'),
    (street) => street.replace('Massachusetts', 'Mass'),
  ),
  flat: fc.constantFrom('@', '@ apt 2', '@, Unit 3B', '@ #12', 'Apt. 4, @', '@, 2nd floor'),
  area: fc.constantFrom(
    ...['', ',Cambridge', ',Cambridge,MA', ',ZIP', ',Cambridge,MA ZIP', ',MA ZIP'],
    ...[',Cambridge,Massachusetts ZIP-1234', ',Cambridge,MA ZIP,USA'],
  ),
  separator: fc.constantFrom(', ', ' ', ',', '\n'),
  letters: fc.constantFrom('toString', 'toLowerCase', 'toUpperCase'),
});

function retype({ row, number, street, flat, area, separator, letters }) {
  const firstLine = flat.replace('@', `${number(row.NUMBER)} ${street(row.STREET)}`);
  return (firstLine + area.replaceAll(',', separator).replace('ZIP', row.POSTCODE || '02139'))[
    letters
  ]();
}

let report;
beforeAll(async () => {
  await world.restart();
  report = await importAddresses(world.db, await openAddressFile(ADDRESS_FILE), { country: 'US' });
});

async function geocoder() {
  const person = await world.person();
  return (address) => person.attempt(placeRoutes.geocode, { body: { address } });
}

test('every address of the city is loaded', () => {
  expect(report).toMatchObject({ read: 21_504, added: 21_504 });
});

test('of 500 retyped addresses at least 99% are found, and none at a wrong place', async () => {
  const find = await geocoder();
  const missed = [];
  for (const habit of fc.sample(habits, { seed: 2, numRuns: 500 })) {
    const typed = retype(habit);
    const { status, body } = await find(typed);
    const { LAT, LON } = habit.row;
    if (status === 422) missed.push(typed);
    else expect(body, typed).toEqual({ lat: Number(LAT), lng: Number(LON), precision: 'address' });
  }
  expect(missed.length, missed.join(' | ')).toBeLessThanOrEqual(5);
});

test('addresses from all over the country are refused or get their own ZIP centre', async () => {
  const find = await geocoder();
  for (const { text, parts } of JSON.parse(
    readFileSync(dataFile('messy-addresses.json'), 'utf8'),
  )) {
    const { status, body } = await find(text);
    expect([200, 422], text).toContain(status);
    if (status === 200) {
      expect.soft(body.precision, text).toBe('postcode');
      expect.soft((await find(parts.ZipCode.padStart(5, '0'))).body, text).toEqual(body);
    }
    for (const suggestion of body.error?.suggestions ?? []) {
      expect((await find(suggestion)).body.precision, suggestion).toBe('address');
    }
  }
});
