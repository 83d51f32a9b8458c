import { spawn, spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { createWorld, SUPPORT_PHONE } from './world';

/** Optimising the embedded database's WebAssembly takes longer than a test's server lives. */
export const QUICK_START = ['--liftoff-only'];

function findCli(directory = process.cwd()) {
  const cli = path.join(directory, 'dist/cli.js');
  if (existsSync(cli)) return cli;
  if (directory === path.dirname(directory)) throw new Error('Run `npm run build` first.');
  return findCli(path.dirname(directory));
}

export const builtFile = (name) => path.join(path.dirname(findCli()), name);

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

/** Runs a command of the built bin until its output gives an address that matches `announcement`. */
async function startCli(args, env, announcement, cli = findCli()) {
  const child = spawn(process.execPath, [...QUICK_START, cli, ...args], { env: environment(env) });
  const exited = new Promise((resolve) => child.once('close', resolve));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  /** The first match in the output, once there is one. */
  const printed = (pattern) =>
    new Promise((resolve, reject) => {
      const check = () => {
        const match = pattern.exec(output);
        if (!match) return;
        child.stdout.off('data', check);
        resolve(match);
      };
      child.stdout.on('data', check);
      check();
      void exited.then(() => reject(new Error(`The server stopped:\n${output}`)));
    });
  const [, url] = await printed(announcement);
  return {
    url,
    pid: child.pid,
    printed,
    output: () => output,
    stop(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

/** Runs the built `serve`. `env` gives it a DATA_DIR, and PROVIDERS or SMS_GATEWAY_URL. */
export const startServeProcess = (env) =>
  startCli(['serve'], { PUBLIC_URL: 'http://localhost', ...env }, /"url":"([^"]+)".*"listening"/);

/**
 * Runs the built `demo` as a process of its own, and gives its world and `stop`. The database is
 * in memory unless `env` names a DATA_DIR or DATABASE_URL.
 */
export async function startDemoServer({ empty = true, env = {}, cli = findCli() } = {}) {
  const scratch = env.DATA_DIR ? undefined : scratchDir();
  const flags = [
    ...(empty ? ['--empty'] : []),
    ...(scratch && !env.DATABASE_URL ? ['--in-memory'] : []),
  ];
  const demo = await startCli(
    ['demo', ...flags],
    { DATA_DIR: scratch, ...env },
    /(http:\S+)\/app\//,
    cli,
  );
  return {
    ...createWorld(demo.url),
    ...demo,
    async stop(signal?: NodeJS.Signals) {
      const code = await demo.stop(signal);
      if (scratch) rmSync(scratch, { recursive: true, force: true });
      return code;
    },
  };
}
