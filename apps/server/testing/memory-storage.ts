import { openAsBlob } from 'node:fs';

import { PGlite } from '@electric-sql/pglite';
import { pino } from 'pino';

import { embeddedEngine } from '#platform/database/embedded/engine';
import { connect } from '#platform/database/open';

import { builtFile } from './demo-process';

/** From the build's empty database, which loads far faster than a new one is made. */
export async function openMemoryStorage() {
  const archive = builtFile('empty-database.tar.gz');
  const loadDataDir = await openAsBlob(archive, { type: 'application/gzip' });
  return connect(embeddedEngine(await PGlite.create({ loadDataDir })), pino({ level: 'error' }));
}
