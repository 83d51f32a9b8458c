import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { scratchDir } from './demo-process';

/** An initialised embedded database, which loads far faster than a new one is made. */
export default async function setup({ provide }) {
  if (process.env.TEST_DATABASE_URL) return undefined;
  const directory = scratchDir();
  const file = path.join(directory, 'empty.tar');
  const pglite = await PGlite.create();
  writeFileSync(file, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await pglite.close();
  provide('emptyDatabase', file);
  return () => rmSync(directory, { recursive: true });
}
