// Gives each connection an empty demo server of its own, for as long as it stays open. A process
// and a database take seconds to start, so one process serves a whole run and reuses its databases.
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import net from 'node:net';

import { pino } from 'pino';

import { startDemo } from '#demo/start-demo';
import { readSettings } from '#platform/settings';

import { builtFile, scratchDir } from '../demo-process';
import { emptyTables } from '../empty-tables';
import { openMemoryStorage } from '../memory-storage';
import { SUPPORT_PHONE } from '../world';

const log = pino({ level: 'error' }, process.stderr);
const spareStorage = [];

async function lend(borrower) {
  const returned = once(borrower.resume(), 'end').catch(() => undefined);
  const storage = spareStorage.pop() ?? (await openMemoryStorage());
  const DATA_DIR = scratchDir();
  const settings = readSettings('demo', { PORT: '0', DATA_DIR, SUPPORT_PHONES: SUPPORT_PHONE });
  const server = await startDemo({ settings, log, storage, people: [], webRoot: builtFile('web') });
  server.startTimers();
  borrower.write(server.url);

  await returned;
  await server.close();
  await emptyTables(storage.db);
  spareStorage.push(storage);
  rmSync(DATA_DIR, { recursive: true, force: true });
  borrower.end();
}

const lender = net.createServer({ allowHalfOpen: true }, lend);
lender.listen(0, '127.0.0.1', () => process.send(lender.address().port));
process.on('disconnect', () => process.exit());
