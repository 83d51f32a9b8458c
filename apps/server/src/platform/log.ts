import { pino } from 'pino';

import type { Settings } from './settings';

/** Messages can quote what a user typed, so only an error's kind and origin are kept. */
function describeError(error: unknown) {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.constructor.name,
    code: 'code' in error ? error.code : undefined,
    constraint: 'constraint' in error ? error.constraint : undefined,
    stack: error.stack?.split('\n').filter((line) => /^\s+at /.test(line)),
  };
}

export const createLog = ({ logLevel }: Settings) =>
  pino({ level: logLevel, serializers: logLevel === 'debug' ? undefined : { err: describeError } });
