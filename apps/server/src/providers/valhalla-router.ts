import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import type { Point } from '@repair/contract/geo';
import type { Logger } from 'pino';

import type { Settings } from '#platform/settings';

import type { Router } from './router';
import { configFile, roadsFolder, tilesFolder, VALHALLA_PACKAGE } from './valhalla-tiles';

interface Actor {
  route(query: object): Promise<{ trip: { summary: { time: number } } }>;
}

/** By default Valhalla moves a point up to 35 km to reach a road, which gives a false time. */
const MAX_METRES_FROM_ROAD = 250;
/** Too far apart, not connected, no road near, no path. */
const NO_ROUTE_CODES = new Set<unknown>([154, 170, 171, 442, 443]);

const toLocation = ({ lat, lng }: Point) => ({
  lat,
  lon: lng,
  search_cutoff: MAX_METRES_FROM_ROAD,
});

async function openActor(folder: string): Promise<Actor> {
  const valhalla: { Actor: new (config: object) => Actor } = createRequire(import.meta.url)(
    VALHALLA_PACKAGE,
  );
  const config: { mjolnir: object } = JSON.parse(await readFile(configFile(folder), 'utf8'));
  return new valhalla.Actor({
    ...config,
    // Its log would quote positions.
    logging: { type: '' },
    mjolnir: { ...config.mjolnir, tile_dir: tilesFolder(folder) },
  });
}

function createRouter(actor: Actor): Router {
  async function route(from: Point, to: Point) {
    try {
      const locations = [from, to].map(toLocation);
      const { trip } = await actor.route({ locations, costing: 'auto', directions_type: 'none' });
      return trip.summary.time;
    } catch (error) {
      if (NO_ROUTE_CODES.has((error as { code?: unknown }).code)) return undefined;
      throw error;
    }
  }

  // One at a time: routes run on the few threads that also read files and resize photos.
  let previous: Promise<unknown> = Promise.resolve();
  return {
    travelSeconds(from, to, signal) {
      const turn = previous.then(() => (signal.aborted ? undefined : route(from, to)));
      previous = turn.catch(() => undefined);
      return turn;
    },
  };
}

/** Undefined until `import roads` has run, or if the optional package does not load. */
export async function openRouter(settings: Settings, log: Logger): Promise<Router | undefined> {
  const folder = roadsFolder(settings);
  if (!existsSync(folder)) return undefined;
  try {
    return createRouter(await openActor(folder));
  } catch (err) {
    log.warn(
      { err },
      `road tiles are unused and ETAs are rough: is ${VALHALLA_PACKAGE} installed?`,
    );
    return undefined;
  }
}
