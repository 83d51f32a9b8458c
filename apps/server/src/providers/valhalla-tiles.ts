import { execFile } from 'node:child_process';
import { mkdir, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { SetupError } from '#platform/errors';
import type { Settings } from '#platform/settings';

export const VALHALLA_PACKAGE = '@valhallajs/valhallajs';

/** By default these name files under /data. */
const UNUSED_INPUTS = [
  ...['tile-extract', 'traffic-extract', 'admin', 'landmarks', 'timezone', 'transit-dir'].map(
    (name) => `--mjolnir-${name}=`,
  ),
  '--additional-data-elevation=',
];
const MAX_LOG_BYTES = 256 * 1024 * 1024;

export const roadsFolder = ({ dataDir }: Settings) => path.join(dataDir, 'roads');
export const configFile = (folder: string) => path.join(folder, 'valhalla.json');
export const tilesFolder = (folder: string) => path.join(folder, 'tiles');

function findCommand() {
  try {
    return path.join(
      createRequire(import.meta.url).resolve(VALHALLA_PACKAGE),
      '../bin/valhalla-cli.js',
    );
  } catch {
    throw new SetupError(
      `Routing needs an optional package. Install it beside this one: npm install ${VALHALLA_PACKAGE}@3.9.2`,
    );
  }
}

async function run(program: string, args: string[], advice: string) {
  try {
    return (await promisify(execFile)(program, args, { maxBuffer: MAX_LOG_BYTES })).stdout;
  } catch (error) {
    const lastLines = String(error).trim().split('\n').slice(-2).join('\n');
    throw new SetupError(`${advice}\n${lastLines}`, { cause: error });
  }
}

/** Built beside the old tiles and then swapped in, so that a failure leaves those in use. */
export async function buildTiles(settings: Settings, file: string) {
  await stat(file).catch((error: Error) => {
    throw new SetupError(`${file} could not be read: ${error.message}`);
  });
  const command = findCommand();
  const folder = roadsFolder(settings);
  const scratch = `${folder}.new`;
  await rm(scratch, { recursive: true, force: true });
  await mkdir(tilesFolder(scratch), { recursive: true, mode: 0o700 });
  try {
    const config = await run(
      process.execPath,
      [command, 'build_config', `--mjolnir-tile-dir=${tilesFolder(scratch)}`, ...UNUSED_INPUTS],
      'Valhalla could not write its settings. It needs Python 3, on Linux or an Arm Mac.',
    );
    await writeFile(configFile(scratch), config);
    // Run directly, because the package's command reports a crash as success.
    const binaries = await run(
      process.execPath,
      [command, 'print_bin_path'],
      'Valhalla did not start.',
    );
    await run(
      path.join(binaries.trim(), 'valhalla_build_tiles'),
      ['--config', configFile(scratch), path.resolve(file)],
      `No tiles could be built from ${file}. It must be a whole .osm.pbf file with roads in it.`,
    );
    const built = await readdir(tilesFolder(scratch), { recursive: true });
    if (!built.some((name) => name.endsWith('.gph')))
      throw new SetupError(`${file} holds no roads.`);
    await rm(folder, { recursive: true, force: true });
    await rename(scratch, folder);
  } finally {
    await rm(scratch, { recursive: true, force: true });
  }
}
