import { rmSync } from 'node:fs';

import { onTestFinished } from 'vitest';

import { scratchDir } from './demo-process';
import { createScratchDatabase } from './postgres';

export function folderForTest() {
  const folder = scratchDir();
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function databaseForTest() {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  return url;
}

export async function stoppedAfterTest(starting) {
  const server = await starting;
  onTestFinished(() => server.stop());
  return server;
}
