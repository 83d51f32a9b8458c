import { rmSync } from 'node:fs';
import path from 'node:path';

import { requestRoutes } from '@repair/contract/requests';
import { runCli, scratchDir } from '@repair/server/testing/demo-process';
import { north } from '@repair/server/testing/world';

import { button, expect, expectAccessible, field, test as base, visibleText } from './support';
import { beginRequest, continueToReview, headline, sendRequest } from './support/requesting';

const { REAL_DATA_DIR } = process.env;
const TYPED = '795 massachusetts avenue apt 2, cambridge';
const CITY_HALL = { lat: 42.367, lng: -71.1056 };

const test = base.extend({
  serverOptions: async ({ serverOptions }, use) => {
    const env = { DATA_DIR: scratchDir() };
    const file = path.resolve(REAL_DATA_DIR, 'addresses-cambridge-ma.csv');
    expect(runCli(['import', 'addresses', file], env).status).toBe(0);
    await use({ ...serverOptions, env });
    rmSync(env.DATA_DIR, { recursive: true, force: true });
  },
});

test.skip(!REAL_DATA_DIR, 'REAL_DATA_DIR names no folder of real data');

test('with location refused, a typed Cambridge address runs to a completed job', async ({
  world,
  open,
}) => {
  const ada = await world.person();
  const at = north(2, CITY_HALL);
  const van = await open(await world.technician({ at }), '/work', { at });
  const page = await open(ada, '/', { at: null });

  await beginRequest(page);
  await field(page, 'Address').fill('794 massachusets avenu, cambridge');
  await button(page, 'Continue').click();
  await expect(visibleText(page, 'Did you mean one of these?')).toBeVisible();
  await expect(field(page, 'Address')).toHaveValue('794 massachusets avenu, cambridge');
  await expectAccessible(page, 'request-near-matches');
  await field(page, 'Address').fill(TYPED);
  await continueToReview(page);
  const id = await sendRequest(page);

  await button(van, 'Accept').click();
  await expect(visibleText(van, TYPED).first()).toBeVisible();
  await button(van, 'On my way').click();
  await expect(headline(page)).toHaveText('Tom Becker is on the way');
  await button(van, 'Arrived').click();
  await button(van, 'Yes, I have arrived').click();
  await expect(headline(page)).toHaveText('Tom Becker has arrived');
  await expect(button(page, 'Cancel request')).toHaveCount(0);
  await button(van, 'Completed').click();
  await button(van, 'Yes, it is finished').click();
  await expect(headline(page)).toHaveText('The work is done');
  await expectAccessible(page, 'tracking-completed');

  expect(await ada.call(requestRoutes.get, { params: { id } })).toMatchObject({
    status: 'completed',
    address: TYPED,
    precision: 'address',
    lat: expect.closeTo(CITY_HALL.lat, 3),
    lng: expect.closeTo(CITY_HALL.lng, 3),
  });
});
