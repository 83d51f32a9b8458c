// Writes this version's database for the upgrade test. --final also freezes its migrations.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startDemo } from '#demo/start-demo';
import { openInMemory } from '#platform/database/embedded/in-memory';
import { migrations } from '#platform/database/migrations/index';
import { connect } from '#platform/database/open';
import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';

import { version } from '../../../package.json';
import { scratchDir } from './demo-process';
import { liveIn } from './lived-in';
import { checksumOf, dumpDatabase, dumpMedia, majorVersionOf, RELEASES } from './stored-release';
import { createWorld, SUPPORT_PHONE } from './world';

const final = process.argv.includes('--final');
const now = new Date();
const dataDir = scratchDir();
const settings = readSettings('demo', {
  PORT: '0',
  DATA_DIR: dataDir,
  SUPPORT_PHONES: SUPPORT_PHONE,
});
const log = createLog(settings);
const storage = await connect(await openInMemory(), log);
const server = await startDemo({
  settings,
  log,
  storage,
  people: [],
  baseClock: { now: () => now },
});
const livedIn = await liveIn(createWorld(server.url));
await server.close();

const release = {
  storedAt: now,
  embeddedMajorVersion: await majorVersionOf(storage.db),
  migrations: Object.fromEntries(
    Object.keys(migrations).map((name) => [name, final ? checksumOf(name) : null]),
  ),
  livedIn,
  ...(await dumpDatabase(storage.db)),
  media: dumpMedia(dataDir),
};
await storage.close();
rmSync(dataDir, { recursive: true });
mkdirSync(RELEASES, { recursive: true });
const file = path.join(RELEASES, `${version}.json`);
const oneRowToALine = JSON.stringify(release).replace(/(\[|},)(?={"|"\w+":)/g, '$1\n');
writeFileSync(file, `${oneRowToALine}\n`);
console.log(`Wrote ${file}`);
