import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createWorld, SUPPORT_PHONE } from './world';

function findCli(directory = process.cwd()) {
  const cli = path.join(directory, 'dist/cli.js');
  if (existsSync(cli)) return cli;
  if (directory === path.dirname(directory)) throw new Error('Run `npm run build` first.');
  return findCli(path.dirname(directory));
}

const environment = (env) => ({
  PATH: process.env.PATH,
  PORT: '0',
  SUPPORT_PHONES: SUPPORT_PHONE,
  ...env,
});

export const scratchDir = () => mkdtempSync(path.join(os.tmpdir(), 'repair-dispatch-'));

/** Runs a command of the built bin to its end. */
export const runCli = (args, env = {}) =>
  spawnSync(process.execPath, [findCli(), ...args], { env: environment(env), encoding: 'utf8' });

/**
 * Runs the built `demo` as a process of its own, and gives its world and `stop`. The database is
 * in memory unless `env` names a DATA_DIR or DATABASE_URL.
 */
export async function startDemoServer({ empty = true, env = {} } = {}) {
  const scratch = env.DATA_DIR ? undefined : scratchDir();
  const flags = [
    ...(empty ? ['--empty'] : []),
    ...(scratch && !env.DATABASE_URL ? ['--in-memory'] : []),
  ];
  const child = spawn(process.execPath, [findCli(), 'demo', ...flags], {
    env: environment({ DATA_DIR: scratch, ...env }),
  });
  const exited = new Promise((resolve) => child.once('exit', resolve));
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const read = (chunk) => {
      output += chunk;
      const address = /(http:\S+)\/app\//.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.once('close', () => reject(new Error(`The demo stopped:\n${output}`)));
  });
  return {
    ...createWorld(url),
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      const code = await exited;
      if (scratch) rmSync(scratch, { recursive: true, force: true });
      return code;
    },
  };
}
