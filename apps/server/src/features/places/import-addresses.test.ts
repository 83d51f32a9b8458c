import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { SetupError } from '#platform/errors';
import { useTestServer } from '#testing/test-server';

import { openAddressFile } from './address-file';
import { describeSkipped, importAddresses } from './import-addresses';

const world = useTestServer();

const HEADER = 'LON,LAT,NUMBER,STREET,UNIT,CITY,DISTRICT,REGION,POSTCODE';
const CLEAN = `${HEADER}
-71.1,42.36,1200,Quillon Ave,,Cambridge,,MA,02139
-71.11,42.37,11-A,Peña St,,Cambridge,,MA,02138
`;
const STORED = [
  '11-A|Peña St|Cambridge|MA|02138|42.37|-71.11',
  '1200|Quillon Ave|Cambridge|MA|02139|42.36|-71.1',
];

async function load(content, options = {}) {
  const file = path.join(world.dataDir, 'addresses.csv');
  writeFileSync(file, content);
  return importAddresses(world.db, await openAddressFile(file), { country: 'US', ...options });
}

async function stored() {
  const rows = await world.db
    .selectFrom('address_points')
    .innerJoin('streets', 'id', 'street_id')
    .select(['number', 'street', 'city', 'region', 'postcode', 'lat', 'lng'])
    .orderBy('stem')
    .execute();
  return rows.map((row) => Object.values(row).join('|'));
}

test('importing twice changes nothing, and replacing forgets the rest', async () => {
  expect(await load(CLEAN)).toMatchObject({ read: 2, added: 2, repeated: 0 });
  expect(await load(CLEAN)).toMatchObject({ read: 2, added: 0, repeated: 2 });
  expect(await stored()).toEqual(STORED);
  await load(`${HEADER}\n-71.2,42.3,1200,Quillon Ave,,Cambridge,,MA,02139`, { replace: true });
  expect(await stored()).toEqual(['1200|Quillon Ave|Cambridge|MA|02139|42.3|-71.2']);
});

test.each([
  ['a title, empty rows and CRLF', `"Addresses, 2027"\n\n${CLEAN}\n,,,\n`.replaceAll('\n', '\r\n')],
  ['UTF-16 and tabs', Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le')],
  [
    'semicolons, decimal commas and other headings',
    '\ufeff"Zip Code";Street ;number;State;Latitude;Longitude\n2139;Quillon Ave;1.200;Massachusetts;42,36;-71,1\n21381234; Peña  St;11-A;ma;42,37;−71,11',
  ],
  [
    "a spreadsheet's numbers",
    `${HEADER}\n-7.11E+01,４２.３６,"1,200.00",Quillon Ave,,,,,2139.0\n-71.11,42.37,11-A,Peña St,,Cambridge,,MA,02138-1234`,
  ],
])('a file with %s gives the same addresses', async (_, content) => {
  expect(await load(content)).toMatchObject({ read: 2, added: 2 });
  expect(await stored()).toEqual(STORED);
});

test('rows that cannot be trusted are skipped, and counted by reason', async () => {
  const bad = [
    '-71.1,42.36,,Tarn St,,,,,02139',
    '-71.1,42.36,,Tarn Ct,,,,,02139',
    '-71.1,42.36,5,,,,,,02139',
    '-71.1,42.36,1-Dec,Tarn St,,,,,02139',
    '-71.1,42.36,unknown,Tarn St,,,,,02139',
    ',,5,Tarn St,,,,,02139',
    '42.36,-71.1,5,Tarn St,,,,,02139',
    '-71.1,42.36,5,Tarn St,,,,,none',
    '-71,1,42,36,5,Tarn St,,Cambridge,,MA,02139',
    '-71.1,42.36,5,Peña St,,,,,02139',
  ];
  const report = await load(
    Buffer.concat([Buffer.from(CLEAN), Buffer.from(bad.join('\n'), 'latin1')]),
  );
  expect([...report.skipped.keys()]).toEqual([
    ...['no_number', 'no_street', 'number_is_date', 'bad_number', 'bad_position'],
    ...['far_from_postcode', 'bad_postcode', 'extra_cells', 'unreadable_text'],
  ]);
  expect(describeSkipped(report)[0]).toBe('  2 skipped, first at row 4: NUMBER is empty.');
  expect(await stored()).toEqual(STORED);
});

test.each([
  ['LON,LAT,STREET\n-71.1,42.36,Tarn St', /no header with NUMBER/],
  ['', /no header with LON, LAT, NUMBER, STREET/],
  [`${HEADER}\n0,0,5,Tarn St`, /no usable address[^]*LON or LAT/],
  [`${HEADER}\n-71.1,42.36,5,Tarn St\n-71.1,42.36,7,"Tarn St\n`, /quote left open.*line \d/],
])('a file that cannot be used says why and changes nothing (%#)', async (content, message) => {
  await load(CLEAN);
  const error = await load(content, { replace: true }).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(SetupError);
  expect(error.message).toMatch(message);
  expect(await stored()).toEqual(STORED);
});

test('a missing file is named', async () => {
  await expect(openAddressFile(path.join(world.dataDir, 'gone.csv'))).rejects.toThrow(
    /gone\.csv could not be read/,
  );
});
