// A server process whose Notifier fails at random. It logs each call to CALL_LOG, and kills itself
// with SIGKILL in the middle of call number DIE_AT, before the outcome can be recorded.
import { appendFileSync } from 'node:fs';

import { pino } from 'pino';

import { startDemo } from '#demo/start-demo';
import { openStorage } from '#platform/database/open';
import { readSettings } from '#platform/settings';
import { sha256 } from '#platform/signatures';

const { CALL_LOG, DIE_AT, SEED, NOW } = process.env;
const OUTCOMES = ['sent', 'sent', 'sent', 'failed', 'throws', 'throws'];
let calls = 0;

async function attempt(channel, to, text) {
  const outcome = OUTCOMES[sha256(`${SEED} ${++calls}`).charCodeAt(0) % OUTCOMES.length];
  appendFileSync(CALL_LOG, `${JSON.stringify({ channel, to, text, outcome })}\n`);
  if (calls === Number(DIE_AT)) process.kill(process.pid, 'SIGKILL');
  if (outcome === 'throws') throw new Error('connection reset');
  return outcome;
}

const settings = readSettings('demo', process.env);
const log = pino({ level: 'error' }, process.stderr);
const notifier = {
  sendPush: (to, title) => attempt('push', to, title),
  sendSms: (to, text) => attempt('sms', to, text),
};
const server = await startDemo({
  settings,
  log,
  storage: await openStorage(settings, log),
  people: [],
  providers: { notifier },
  baseClock: { now: () => new Date(NOW) },
});
process.send(server.url);
process.on('disconnect', () => process.exit());
