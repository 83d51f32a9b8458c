import { pino } from 'pino';
import { expect, test } from 'vitest';

import { createLog } from './log';
import { readSettings } from './settings';

test('an error is logged without what it quotes, at any level', () => {
  const log = createLog(readSettings('serve', { LOG_LEVEL: 'debug' }));
  const cause = Object.assign(new Error('to +16175550142'), { code: 'ECONNREFUSED' });
  const error = Object.assign(new TypeError('Nan is\n  at 11 Quillon Ave', { cause }), {
    detail: 'Failing row contains (insulin)',
  });
  const logged = log[pino.symbols.serializersSym].err(error);
  expect(logged).toMatchObject({ type: 'TypeError', cause: { code: 'ECONNREFUSED' } });
  expect(logged.stack[0]).toContain('log.test.ts');
  expect(JSON.stringify(logged)).not.toMatch(/Nan|Quillon|insulin|555/);
});
