import { once } from 'node:events';
import { mkdtemp, readdir, rm, symlink } from 'node:fs/promises';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';

import { SetupError } from '../../errors';
import { randomToken } from '../../signatures';

const LOCK_SUFFIX = '.database-lock';

const answers = (socketPath: string) =>
  new Promise<boolean>((resolve) => {
    const probe = net.connect(socketPath);
    probe.on('error', () => resolve(false));
    probe.on('connect', () => {
      probe.destroy();
      resolve(true);
    });
  });

/**
 * Two processes on one embedded database lose rows in silence. The lock is a listening socket,
 * which stops answering the moment that its owner dies, so a kill leaves nothing stuck.
 */
export async function lockDirectory(directory: string) {
  const ownName = randomToken(6) + LOCK_SUFFIX;
  const server = net.createServer((socket) => socket.destroy()).unref();
  const unlock = async () => {
    server.close();
    await rm(path.join(directory, ownName), { force: true });
  };
  // A socket's path may be only about 100 bytes long.
  const scratch = await mkdtemp(path.join(os.tmpdir(), 'rd-'));
  const shortcut = path.join(scratch, 'd');
  try {
    await symlink(directory, shortcut);
    await once(server.listen(path.join(shortcut, ownName)), 'listening');
    for (const name of await readdir(directory)) {
      if (name === ownName || !name.endsWith(LOCK_SUFFIX)) continue;
      if (await answers(path.join(shortcut, name))) {
        await unlock();
        throw new SetupError(
          `Another process is using ${directory}. Stop it first, or set DATABASE_URL to share a PostgreSQL.`,
        );
      }
      await rm(path.join(directory, name), { force: true });
    }
  } finally {
    await rm(scratch, { recursive: true });
  }
  return unlock;
}
