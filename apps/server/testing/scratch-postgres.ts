import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import os from 'node:os';
import path from 'node:path';

const VERSIONS = '/usr/lib/postgresql';

/** The programs of the newest PostgreSQL that Debian's packages have installed, if any. */
export const POSTGRES_BIN = (existsSync(VERSIONS) ? readdirSync(VERSIONS) : [])
  .sort((one, other) => Number(other) - Number(one))
  .map((version) => path.join(VERSIONS, version, 'bin'))
  .find((folder) => existsSync(path.join(folder, 'initdb')));

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function clusterOwner() {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'postgres']));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A new cluster on loopback, as durable as PostgreSQL is by default. It goes when the process does. */
export async function startScratchPostgres() {
  const bin = POSTGRES_BIN;
  if (!bin) throw new Error('PostgreSQL is not installed. Run: apt install postgresql');
  const folder = mkdtempSync(path.join(os.tmpdir(), 'repair-dispatch-postgres-'));
  const owner = clusterOwner();
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const run = (program: string, ...args: string[]) =>
    void execFileSync(path.join(bin, program), ['-D', 'data', ...args], { cwd: folder, ...owner });

  const port = await freePort();
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300`;
  const start = () => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', options);
  const crash = () => run('pg_ctl', 'stop', '-m', 'immediate');
  function remove() {
    process.off('exit', remove);
    if (existsSync(path.join(folder, 'data/postmaster.pid'))) crash();
    rmSync(folder, { recursive: true, force: true });
  }

  process.on('exit', remove);
  run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '--no-sync');
  start();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, crash, start, remove };
}
