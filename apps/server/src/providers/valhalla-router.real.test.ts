import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { estimateTravelSeconds } from '@repair/contract/geo';
import { placeRoutes } from '@repair/contract/places';
import { describe, expect, test } from 'vitest';

import { writeRoadsAsOsm } from '#testing/roads-to-osm';
import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

import { openRouter } from './valhalla-router';
import { buildTiles } from './valhalla-tiles';

const world = useTestServer();

const ACROSS_TOWN = { lat: 42.3884, lng: -71.1191 };

describe.runIf(process.env.WITH_VALHALLA === '1')('with the roads of a city', () => {
  test('an ETA follows the roads, and is an estimate off them', async () => {
    const { settings, log } = world.context;
    const file = path.join(world.dataDir, 'roads.osm.pbf');
    const roads = path.join(process.env.REAL_DATA_DIR, 'roads-cambridge-ma.geojson');
    writeRoadsAsOsm(JSON.parse(readFileSync(roads, 'utf8')), file);
    expect(await openRouter(settings, log)).toBeUndefined();
    await buildTiles(settings, file);

    writeFileSync(file, 'not a map');
    await expect(buildTiles(settings, file)).rejects.toThrow(/must be a whole \.osm\.pbf/);

    await world.restart({ providers: { router: await openRouter(settings, log) } });
    const person = await world.person();
    const eta = (from, to) => person.call(placeRoutes.eta, { body: { from, to } });

    const [there, back] = await Promise.all([eta(HOME, ACROSS_TOWN), eta(ACROSS_TOWN, HOME)]);
    const straight = estimateTravelSeconds(HOME, ACROSS_TOWN);
    for (const { source, seconds } of [there, back]) {
      expect(source).toBe('route');
      expect(seconds).toBeGreaterThan(straight / 2);
      expect(seconds).toBeLessThan(straight * 4);
    }
    expect(there.seconds, 'one-way streets').not.toBe(back.seconds);

    for (const away of [
      north(3),
      north(8),
      north(-30),
      { lat: 0, lng: 0 },
      { lat: 90, lng: 180 },
    ]) {
      const estimate = { source: 'estimate', seconds: estimateTravelSeconds(away, HOME) };
      expect(await eta(away, HOME)).toEqual(estimate);
      expect(await eta(HOME, away)).toEqual(estimate);
    }
  });
});
