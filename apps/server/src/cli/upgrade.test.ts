import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

import { startDemo } from '#demo/start-demo';
import { openEmbedded } from '#platform/database/embedded/on-disk';
import { openStorage, postgresEngine } from '#platform/database/open';
import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';
import { checkLivedIn } from '#testing/lived-in';
import { POSTGRES_URL } from '#testing/postgres';
import { databaseForTest, folderForTest } from '#testing/scratch';
import { checksumOf, loadRelease, majorVersionOf, RELEASES } from '#testing/stored-release';
import { createWorld, SUPPORT_PHONE } from '#testing/world';

async function installRelease({ databaseUrl, dataDir }, release) {
  const engine = databaseUrl ? postgresEngine(databaseUrl) : await openEmbedded(dataDir);
  const db = new Kysely({ dialect: new PostgresDialect({ pool: new pg.Pool(engine.poolConfig) }) });
  if (!databaseUrl) expect(await majorVersionOf(db)).toBe(release.embeddedMajorVersion);
  await loadRelease(db, dataDir, release);
  await db.destroy();
  await engine.close?.();
}

test.each(readdirSync(RELEASES))('the database in %s opens and carries on', async (file) => {
  const release = JSON.parse(readFileSync(path.join(RELEASES, file), 'utf8'));
  for (const [name, checksum] of Object.entries(release.migrations)) {
    if (checksum) expect(checksumOf(name), `${name} is released: add a new one`).toBe(checksum);
  }
  const settings = readSettings('demo', {
    PORT: '0',
    DATA_DIR: folderForTest(),
    DATABASE_URL: POSTGRES_URL && (await databaseForTest()),
    SUPPORT_PHONES: SUPPORT_PHONE,
  });
  await installRelease(settings, release);

  const log = createLog(settings);
  const storage = await openStorage(settings, log);
  const baseClock = { now: () => new Date(release.storedAt) };
  const server = await startDemo({ settings, log, storage, people: [], baseClock });
  onTestFinished(() => server.close().then(storage.close));
  await checkLivedIn(createWorld(server.url), release.livedIn);
});

test.runIf(POSTGRES_URL)('a database from a later version is refused', async () => {
  const settings = readSettings('serve', { DATABASE_URL: await databaseForTest() });
  const open = () => openStorage(settings, createLog(settings));
  const storage = await open();
  await sql`insert into kysely_migration values ('999-later', '2099-01-01')`.execute(storage.db);
  await storage.close();
  await expect(open()).rejects.toThrow(/could not be opened.*999-later/);
});
