import { placeRoutes } from '@repair/contract/places';
import { expect, test } from 'vitest';

import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();

const ESTIMATE = { seconds: 360, source: 'estimate' };

async function etaWith(travelSeconds?) {
  await world.restart({ providers: { router: travelSeconds && { travelSeconds } } });
  return (await world.person()).call(placeRoutes.eta, { body: { from: north(4), to: HOME } });
}

test("the ETA is the router's time", async () => {
  expect(await etaWith(async () => 512.6)).toEqual({ seconds: 513, source: 'route' });
});

test.each([
  ['there is no router', undefined],
  ['there is no route', async () => undefined],
  ['the router fails', () => Promise.reject(new Error('broken tile'))],
  ['the router never answers', () => new Promise(() => undefined)],
])('it is the distance at 40 km/h when %s', async (_, travelSeconds) => {
  expect(await etaWith(travelSeconds)).toEqual(ESTIMATE);
});
