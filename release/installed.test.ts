import { execFile } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';

import { chromium } from '@playwright/test';
import { startDemoServer } from '@repair/server/testing/demo-process';
import { checkLivedIn, liveIn } from '@repair/server/testing/lived-in';
import { blocksUnder } from '@repair/server/testing/manual';
import { folderForTest, stoppedAfterTest } from '@repair/server/testing/scratch';
import { expect, onTestFinished, test } from 'vitest';

import { version } from '../package.json';
import { findBrowser } from '../scripts/find-browser.js';

const ROOT = path.join(import.meta.dirname, '..');
// What `npm run` leaves behind would tie an inner npm to this checkout.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^npm_(package|lifecycle|config_(local|loglevel))/.test(name),
  ),
);

const run = async (cwd, program, ...args) =>
  (
    await promisify(execFile)(program, args, {
      cwd,
      env: { BROTLI_QUALITY: '1', npm_config_fetch_retries: '5', ...env },
    })
  ).stdout;

async function packed(folder) {
  await run(ROOT, 'npm', 'pack', '--pack-destination', folder);
  return path.join(folder, `repair-dispatch-${version}.tgz`);
}

/** A repository of the files as they are now, committed or not. */
async function committed(folder) {
  const git = (...args) => run(ROOT, 'git', '--git-dir', folder, '--work-tree', ROOT, ...args);
  await run(folder, 'git', 'init', '--bare');
  await git('add', '--all');
  await git('-c', 'user.name=test', '-c', 'user.email=test@localhost', 'commit', '-m', 'Snapshot');
  return `git+file://${folder}`;
}

async function openWebApp(url) {
  const browser = await chromium.launch({ executablePath: findBrowser() });
  onTestFinished(() => browser.close());
  const page = await browser.newPage();
  page.setDefaultTimeout(120_000);
  await page.goto(url);
  await page.getByRole('button', { name: /Try as requester/ }).click();
  await page.getByRole('button', { name: /Need Help Now/ }).waitFor();
}

test.each([
  ['npm pack', packed],
  ['a git URL', committed],
])('installed from %s, the demo does the main job', async (_, makeSource) => {
  const home = folderForTest();
  writeFileSync(path.join(home, 'package.json'), '{}');
  const source = await makeSource(folderForTest());
  await run(home, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  const cli = path.join(home, 'node_modules/.bin/repair-dispatch');
  expect(await run(home, cli, '--version')).toBe(`${version}\n`);

  const DATA_DIR = path.join(home, 'data');
  const server = await stoppedAfterTest(startDemoServer({ cli, env: { DATA_DIR } }));
  await checkLivedIn(server, await liveIn(server));
  await openWebApp((await stoppedAfterTest(startDemoServer({ cli, empty: false }))).url);

  writeFileSync(path.join(home, 'providers.mjs'), blocksUnder('Your own providers')[0]);
  await run(
    home,
    path.join(ROOT, 'node_modules/.bin/tsc'),
    ...['--noEmit', '--strict', '--checkJs', '--module', 'nodenext', '--types', 'node'],
    ...['--typeRoots', path.join(ROOT, 'node_modules/@types'), 'providers.mjs'],
  );
});
