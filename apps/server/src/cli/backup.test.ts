import { execSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readdirSync, rmSync } from 'node:fs';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { openStorage } from '#platform/database/open';
import { createLog } from '#platform/log';
import { readSettings } from '#platform/settings';
import { runCli, startDemoServer } from '#testing/demo-process';
import { checkLivedIn, liveIn } from '#testing/lived-in';
import { blocksUnder } from '#testing/manual';
import { administer, POSTGRES_URL } from '#testing/postgres';
import { databaseForTest, folderForTest, stoppedAfterTest } from '#testing/scratch';
import { dumpDatabase } from '#testing/stored-release';

// Each test starts several processes.
vi.setConfig({ testTimeout: 300_000 });

const start = (env) => stoppedAfterTest(startDemoServer({ env }));

const runIn = (cwd, script, env) =>
  execSync(`set -e\n${script}`, { cwd, env: { PATH: process.env.PATH, ...env } });

async function withDatabase(env, use) {
  const settings = readSettings('demo', env);
  const { db, close } = await openStorage(settings, createLog(settings));
  return use(db).finally(close);
}

test.skipIf(POSTGRES_URL)("the manual's backup restores an embedded install", async () => {
  const [backUp, restore] = blocksUnder('Embedded database');
  const shelf = folderForTest();
  const before = { DATA_DIR: folderForTest() };
  const server = await start(before);
  const livedIn = await liveIn(server);
  expect(await server.stop('SIGTERM')).toBe(0);
  runIn(shelf, backUp, before);
  rmSync(before.DATA_DIR, { recursive: true });

  const after = { DATA_DIR: `${shelf}/restored` };
  runIn(shelf, restore, after);
  await checkLivedIn(await start(after), livedIn);
});

describe.runIf(POSTGRES_URL)('with PostgreSQL', () => {
  /** A database whose owner is no superuser, as a hosted one's is not. */
  async function ownedDatabase() {
    const username = `owner_${randomUUID().replaceAll('-', '')}`;
    await administer(`create role ${username} login password 'owner'`);
    onTestFinished(() => administer(`drop role ${username}`));
    const url = new URL(await databaseForTest());
    await administer(`alter database ${url.pathname.slice(1)} owner to ${username}`);
    return Object.assign(url, { username, password: 'owner' }).href;
  }

  test("the manual's backup, taken while it runs, restores an install", async () => {
    const [backUp, restore] = blocksUnder('PostgreSQL');
    const shelf = folderForTest();
    const before = { DATA_DIR: folderForTest(), DATABASE_URL: await ownedDatabase() };
    const server = await start(before);
    const livedIn = await liveIn(server);
    runIn(shelf, backUp, before);
    await server.stop();
    rmSync(before.DATA_DIR, { recursive: true });

    const after = { DATA_DIR: `${shelf}/restored`, DATABASE_URL: await ownedDatabase() };
    runIn(shelf, restore, after);
    await checkLivedIn(await start(after), livedIn);
  });

  test('copy-to moves an embedded install whole, and only into an empty database', async () => {
    const embedded = { DATA_DIR: folderForTest() };
    const moved = { ...embedded, DATABASE_URL: await ownedDatabase() };
    const copy = (url = moved.DATABASE_URL) => runCli(['copy-to', url], embedded);
    expect(copy().stderr).toMatch(/DATA_DIR: there is no embedded database/);
    expect(readdirSync(embedded.DATA_DIR)).toEqual([]);

    const server = await start(embedded);
    const livedIn = await liveIn(server);
    expect(copy().stderr).toMatch(/Another process is using/);
    await server.stop('SIGTERM');
    expect(copy('mysql://localhost/repairs').stderr).toMatch(/must start with postgres/);
    expect(copy(`${moved.DATABASE_URL}_absent`).stderr).toMatch(/does not exist/);

    const original = await withDatabase(embedded, async (db) => {
      await sql`
        insert into address_points
        select 1, n, n, random() * 90, random() * -180 from generate_series(1, 4500) n`.execute(db);
      return dumpDatabase(db);
    });
    const rules = async (db) =>
      (
        await sql`
          select conname from pg_constraint where contype = 'f' and convalidated
          union all select tgname from pg_trigger where not tgisinternal and tgenabled = 'O'
          order by 1`.execute(db)
      ).rows;
    const rulesBefore = await withDatabase(moved, rules);
    expect(copy()).toMatchObject({ status: 0, stdout: expect.stringMatching(/^Copied \d+ rows/) });
    expect(copy()).toMatchObject({ status: 1, stderr: expect.stringMatching(/is not empty/) });
    expect(await withDatabase(moved, dumpDatabase)).toEqual(original);
    expect(await withDatabase(moved, rules)).toEqual(rulesBefore);
    await checkLivedIn(await start(moved), livedIn);
  });
});
