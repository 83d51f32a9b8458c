import { fork } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import path from 'node:path';

import { QUICK_START } from '../demo-process';

/** The global set-up of the app and browser tests. The lender ends when the run does. */
export default async function startLender() {
  const { resolve } = createRequire(path.resolve('package.json'));
  const lender = fork(resolve('@repair/server/testing/lending/lender'), {
    execArgv: [...QUICK_START, '--import', 'tsx'],
  });
  const [port] = await once(lender, 'message');
  process.env.LENDER_PORT = port;
  lender.unref();
  lender.channel.unref();
}
