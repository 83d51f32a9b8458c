import { pino } from 'pino';

import type { Settings } from './settings';

/** Messages can quote what a user typed, so only an error's kind and origin are kept. */
function describeError(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const lines = error.stack?.replace(error.message, '').split('\n');
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: lines?.filter((line) => /^\s+at /.test(line)),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

/** Only the demo, at the debug level, logs whole errors. */
export const createLog = ({ logLevel, demo }: Settings) =>
  pino({
    level: logLevel,
    serializers: demo && logLevel === 'debug' ? undefined : { err: describeError },
  });
