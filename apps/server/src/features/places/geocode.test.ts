import { placeRoutes } from '@repair/contract/places';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { useTestServer } from '#testing/test-server';

import { storeAddressPoints } from './address-points';
import { describeArea } from './area';

const world = useTestServer();

const ADDRESSES = [
  '12 Quillon Ave, Cambridge, MA 02139',
  '14 Quillon Ave, Cambridge, MA 02139',
  '11-A Quillon Ave, Cambridge, MA 02139',
  '8 Quillon Ave, Cambridge, MA 02139',
  '8-1/2 Quillon Ave, Cambridge, MA 02139',
  '39-E Quillon Ave, Cambridge, MA 02139',
  '12345 Quillon Ave, Cambridge, MA 02139',
  '900 Quillon Ave, Cambridge, MA 02138',
  '5 Tarn St, Cambridge, MA 02139',
  '7 Tarn St, Cambridge, MA 02139',
  '5 Tarn Ct, Cambridge, MA 02139',
  '5 Tarn Street Pl, Cambridge, MA 02139',
  '5 Tarn St N, Cambridge, MA 02139',
  "3 St Odo's Pkwy, Cambridge, MA 02139",
  '21 W 42nd St, Cambridge, MA 02139',
  '1 Lakemoor Hill Rd, Cambridge, MA 02139',
  '4 E St, Cambridge, MA 02139',
  '4 East St, Cambridge, MA 02139',
  '6 County Road, Cambridge, MA 02139',
  '9 County Road 12, Cambridge, MA 02139',
  '2 Border Ln, Cambridge, MA',
  '5 Tarn Ct, Watertown, MA 02472',
];

/** Each address gets a place of its own, about 110 m from the last. */
const placeOf = (address) => ({ lat: 42.36 + ADDRESSES.indexOf(address) / 1000, lng: -71.1 });

async function setUp(extra = []) {
  const points = ADDRESSES.map((address) => {
    const [, number, street, city, region, postcode] = /^(\S+) (.*), (.*), (\w\w) ?(.*)$/.exec(
      address,
    );
    return { number, street, city, region, postcode, ...placeOf(address) };
  });
  await storeAddressPoints(world.db, [...points, ...extra]);
  const person = await world.person();
  return async (address) => {
    const { status, body } = await person.attempt(placeRoutes.geocode, { body: { address } });
    return { status, ...body, ...body.error };
  };
}

const exactly = (start) => ({
  ...placeOf(ADDRESSES.find((address) => address.startsWith(start))),
  precision: 'address',
});

describe('an address that is loaded', () => {
  const SPELLINGS = {
    '12 Quillon Ave': [
      '12 quillon avenue',
      '  12  QUILLON AV.,CAMBRIDGE,MASS.',
      '12 quillon avenue apt 2, cambridge',
      '12 Quillon Ave #3B Cambridge MA 02139-4307',
      '12 Quillon Ave, Unit B-2, Cambridge, Massachusetts 02139, United States',
      'Apt. 4, 12 Quillon Ave',
      'flat 4 12 quillon ave 021394307',
      '#4, 12 Quillon Ave, 3rd floor rear',
      '2B 12 Quillon Ave',
      '12 Quillon Ave 2 Cambridge',
      'No. 12 Quillon Ave',
      '12 Quillon Ave Apt 10001',
      'Cambridge City Hall, 12 Quillon Ave',
      '12, Quillon Ave',
      '12Quillon Ave',
      'Ada Rivera\r\n12\u00a0Quillon Ave\r\nCambridge, M.A. 02139\r\nU.S.A.',
      '\u202a12 Quillon Ave, Cambridge MA 2139\u202c',
      '12 Quillon, Cambridge',
      '12 Quillon Ave in East Cambridge',
      '12 Quillon Ave, Cambrige',
      '12 Quillon Ave Cambridgeport MA 02139',
      '12 Quillon Ave, Cambridge, Middlesex County, MA',
      '12 Quillon Ave (side door by the garage), Cambridge',
      '12 Quillon Ave, Cambridge, MA 02138',
      'Cambridge, MA 02139, 12 Quillon Ave',
      'Quillon Ave 12, Cambridge',
    ],
    '11-A Quillon': [
      '11A Quillon Ave',
      '11 a quillon ave',
      '11–A Quillon Ave',
      '11 Quillon Ave Apt A',
    ],
    '8-1/2 Quillon': ['8 1/2 Quillon Ave', '8½ Quillon Ave'],
    '39-E Quillon': ['39 E Quillon Ave'],
    '12345 Quillon': ['12345 Quillon Ave', 'Apt 2, 12345 Quillon Ave 02139'],
    '5 Tarn St,': ['5 Tarn Street', '5 Tarn St, North Cambridge'],
    '5 Tarn Ct, Cambridge': ['5 Tarn Court Cambridge', '5 tarn ct 02139'],
    '5 Tarn Ct, Watertown': ['5 Tarn Ct, Watertown', 'Watertown, 5 Tarn Ct'],
    '5 Tarn Street Pl': ['5 Tarn St Place', '5 Tarn St. Pl., Cambridge'],
    '5 Tarn St N': ['5 Tarn Street North', '5 North Tarn St', '5 Tarn St., N., Cambridge MA'],
    '3 St Odo': ['3 Saint Odos Parkway', '3 St. Ödo’s Pky'],
    '21 W 42nd': ['21 West Forty-Second Street', '21 w 42 st', '21 42nd St'],
    '1 Lakemoor': ['One Lake Moor Hill Road', '1 Lakemoor Hill'],
    '4 E St': ['4 E Street'],
    '4 East St': ['4 East Street'],
    '2 Border': ['2 Border Lane 02139', '2 Border Ln, Cambridge, MA 02144'],
  };

  test('is found however it is typed', async () => {
    const find = await setUp();
    for (const address of ADDRESSES) {
      expect
        .soft(await find(address), address)
        .toMatchObject({ ...placeOf(address), precision: 'address' });
    }
    for (const [address, spellings] of Object.entries(SPELLINGS)) {
      for (const typed of spellings)
        expect.soft(await find(typed), typed).toMatchObject(exactly(address));
    }
  });

  test('is found by its town or ZIP code among hundreds of streets of the same name', async () => {
    const namesakes = Array.from({ length: 500 }, (_, index) => ({
      ...{ number: '1', street: 'Quillon Ave', region: 'TX', lat: 31, lng: -99 },
      ...{ city: `Town ${index}`, postcode: String(75000 + index) },
    }));
    await storeAddressPoints(world.db, namesakes);
    const find = await setUp();
    expect(await find('12 Quillon Ave, Cambridge')).toMatchObject(exactly('12 Quillon'));
    expect(await find('12 Quillon Ave 02139')).toMatchObject(exactly('12 Quillon'));
    expect(await find('12 Quillon Ave')).toMatchObject({ code: 'postcode_needed' });
  });
});

describe('an address that is not', () => {
  const REFUSALS = [
    ['13 Quillon Ave, Cambridge', 'address_not_found', '12 Quillon Ave'],
    ['12B Quillon Ave 02139', 'address_not_found', '12 Quillon Ave'],
    ['11 Quillon Ave', 'address_not_found', '11-A Quillon Ave'],
    ['14 1/2 Quillon Ave', 'address_not_found', '14 Quillon Ave'],
    ['12 Quillon St 02139', 'address_not_found', '12 Quillon Ave'],
    ['12 Qiullon Ave, Cambridge MA 02139', 'address_not_found', '12 Quillon Ave'],
    ['12 Quilon Ave', 'postcode_needed', '12 Quillon Ave'],
    ['12 Quillon Harbor Blvd 02139', 'address_not_found'],
    ['7 Tarn Street Pl', 'address_not_found'],
    ['7 Tarn St S', 'postcode_needed'],
    ['7 Tarn St, N, Cambridge', 'address_not_found'],
    ['6 County Road 12', 'address_not_found'],
    ['7 Tarn, Cambridge', 'address_ambiguous', '7 Tarn St'],
    ['5 Tarn Ct', 'address_ambiguous', '5 Tarn Ct'],
    ['12 Quillon Ave, Watertown MA 02472', 'address_not_found'],
    ['12 Quillon Ave, Somerville', 'postcode_needed'],
    ['Somerville, 12 Quillon Ave', 'postcode_needed'],
    ['12 Quillon Ave, Cambridge, MD', 'postcode_needed'],
    ['12 Quillon Ave, Cambridge Springs', 'postcode_needed'],
    ['12 Quillon Ave, Cambridge, MA 01240', 'postcode_mismatch', '12 Quillon Ave'],
    ['1 Nowhere Rd, Springfield, IL 10001', 'postcode_mismatch'],
    ['12 Quillon Ave 00000', 'postcode_unknown', '12 Quillon Ave'],
    ['12 Quillon Ave 1240', 'postcode_needed', '12 Quillon Ave'],
    ['Lindenweg 1, 10117 Berlin', 'postcode_needed'],
    ['2/900 Quillon Ave', 'address_not_found', '900 Quillon Ave'],
    ['Somerville MA, 12 Quillon Ave', 'postcode_needed'],
    ['21 42', 'postcode_needed'],
    ['PO Box 11418', 'postcode_needed'],
    ['Apt 12, Quillon Ave', 'house_number_needed'],
    ['Cambridge, MA 02139', 'house_number_needed'],
    ['?!', 'house_number_needed'],
  ];

  test('is refused, with near matches that are found when sent back', async () => {
    const find = await setUp();
    for (const [typed, code, likeliest] of REFUSALS) {
      const answer = await find(typed);
      expect.soft(answer, typed).toMatchObject({ status: 422, code, field: 'address' });
      if (likeliest) expect.soft(answer.suggestions?.[0], typed).toContain(likeliest);
      for (const address of answer.suggestions ?? []) expect(ADDRESSES).toContain(address);
    }
  });

  test("gets its ZIP code's centre only where no points are loaded", async () => {
    const find = await setUp();
    for (const typed of [
      '12 Quillon Ave, Somerville, MA 02143',
      '12 Quillon Ave 02143-1234',
      '9 Any Rd, MA 2143',
    ]) {
      expect(await find(typed), typed).toMatchObject({
        precision: 'postcode',
        lat: expect.closeTo(42.383, 2),
        lng: expect.closeTo(-71.103, 2),
      });
    }
    expect(await find('9 Any Rd, MA 02139')).toMatchObject({ status: 422 });
  });

  test('gets no American ZIP centre in another country', async () => {
    await world.restart({ env: { COUNTRY: 'DE' } });
    expect(await (await setUp())('Lindenweg 1, 10001')).toMatchObject({ status: 422 });
  });
});

test('no text makes the server fail', async () => {
  const find = await setUp();
  const piece = fc.oneof(
    fc.constantFrom(
      '12',
      '5 ',
      'Tarn ',
      'St',
      ', ',
      '#',
      'apt ',
      '-',
      '1/2',
      ' 02139',
      '9'.repeat(40),
    ),
    fc.string({ unit: 'binary', maxLength: 4 }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(piece, { maxLength: 30 }), async (pieces) => {
      expect([200, 400, 422]).toContain((await find(pieces.join(''))).status);
    }),
    { seed: 2, numRuns: 150 },
  );
});

test('an area is named by the nearest ZIP code, if one is near', async () => {
  expect(await describeArea(world.context, { lat: 42.366, lng: -71.104 })).toBe(
    'Cambridge, MA 02139',
  );
  expect(await describeArea(world.context, { lat: 40, lng: -60 })).toBeNull();
});
