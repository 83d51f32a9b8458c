import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { SetupError } from '#platform/errors';

/** The web build lies beside the bundled command. */
export const WEB_ROOT = path.join(path.dirname(fileURLToPath(import.meta.url)), 'web');

/** A database that hangs must not keep the process alive. Nothing acknowledged is lost. */
const STOP_WITHIN_MS = 25_000;

const LISTEN_FAULTS: Record<string, string> = {
  EADDRINUSE: 'PORT: that port is in use. Stop what uses it, or set another.',
  EACCES: 'PORT: this user may not listen on that port.',
  EADDRNOTAVAIL: 'HOST: that is not an address of this machine.',
};

export function explainListenFault(error: NodeJS.ErrnoException): never {
  const fault = error.syscall === 'listen' && LISTEN_FAULTS[error.code ?? ''];
  throw fault ? new SetupError(fault) : error;
}

export function stopOnSignal(stop: () => Promise<void>) {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      setTimeout(() => process.exit(1), STOP_WITHIN_MS);
      stopping ??= stop().then(() => process.exit());
    });
  }
}
