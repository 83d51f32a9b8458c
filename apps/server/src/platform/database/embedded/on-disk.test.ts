import fs from 'node:fs';
import path from 'node:path';

import { householdRoutes } from '@repair/contract/household';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';

import { createClient } from '#testing/client';
import { runCli, scratchDir, startDemoServer } from '#testing/demo-process';
import { POSTGRES_URL } from '#testing/postgres';
import { folderForTest, stoppedAfterTest } from '#testing/scratch';
import { HOME } from '#testing/world';

import { connect } from '../open';
import { openEmbedded } from './on-disk';

describe.skipIf(POSTGRES_URL)('the embedded database', () => {
  const dataDir = scratchDir();
  let storage;
  const run = async (statement) => (await sql.raw(statement).execute(storage.db)).rows[0];

  beforeAll(async () => {
    storage = await connect(await openEmbedded(dataDir), pino());
    await run('create table fixes as select id, 0 as moves from generate_series(1, 2000) id');
  });
  afterAll(async () => {
    await storage?.close();
    fs.rmSync(dataDir, { recursive: true });
  });

  test('syncs its log to disk before a commit returns', async () => {
    const synced = [];
    const fsync = fs.fsyncSync;
    const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((descriptor) => {
      synced.push(fs.fstatSync(descriptor).ino);
      fsync(descriptor);
    });
    await run('insert into fixes values (0, 0)');
    spy.mockRestore();
    const { name } = await run('select pg_walfile_name(pg_current_wal_lsn()) as name');
    expect(synced).toContain(fs.statSync(path.join(dataDir, 'database/pg_wal', name)).ino);
  });

  test('keeps a busy table small, and takes checkpoints', async () => {
    const measure = () =>
      run(`select pg_relation_size('fixes') as bytes, redo_lsn from pg_control_checkpoint()`);
    const before = await measure();
    for (let round = 0; round < 8; round++) {
      await run('update fixes set moves = moves + 1');
      await storage.maintain(storage.db);
    }
    const after = await measure();
    expect(after.bytes).toBeLessThan(3 * before.bytes);
    expect(after.redo_lsn).not.toBe(before.redo_lsn);
  });

  test('starts after a first start was cut short, admits one process, and outlives a kill', async () => {
    const env = { DATA_DIR: folderForTest() };
    fs.mkdirSync(path.join(env.DATA_DIR, 'database.new'));
    fs.writeFileSync(path.join(env.DATA_DIR, 'database.new/PG_VERSION'), 'half');
    const first = await stoppedAfterTest(startDemoServer({ env }));
    expect(runCli(['demo'], env).stderr).toMatch(/^Another process is using/);

    const ada = await first.person();
    const body = { address: '11 Quillon Ave', ...HOME };
    await ada.call(householdRoutes.save, { body });
    await first.stop('SIGKILL');
    const { url } = await stoppedAfterTest(startDemoServer({ env }));
    expect(await createClient(url, ada.token).call(householdRoutes.get)).toMatchObject(body);
  });
});
