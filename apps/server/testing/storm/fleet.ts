import { setTimeout as pause } from 'node:timers/promises';

import { createClient } from '../client';
import { startDemoServer } from '../demo-process';
import { createRandom } from './random';

const CLOCK_SPEED = 6;
const RETRY_MS = 250;
const PATIENCE_MS = 5 * 60_000;

/** Tries until `attempt` gives something. */
export async function until(what, attempt) {
  for (const deadline = Date.now() + PATIENCE_MS; Date.now() < deadline; await pause(RETRY_MS)) {
    const result = await attempt();
    if (result) return result;
  }
  throw new Error(`Gave up waiting until ${what}.`);
}

/** Server processes on one database, reached as through a load balancer. */
export async function startFleet({ size, env, seed, ledger }) {
  const random = createRandom(`${seed} fleet`);
  const settings = {
    ...env,
    NODE_OPTIONS: `--import=${new URL('fast-clock.js', import.meta.url)}`,
    CLOCK_START: Date.now(),
    CLOCK_SPEED,
  };
  const running = new Set();
  const start = async () => running.add(await startDemoServer({ env: settings }));
  process.once('exit', () => running.forEach((server) => server.stop()));

  async function stop(server, signal, expectedCode) {
    running.delete(server);
    const code = await server.stop(signal);
    if (code !== expectedCode) ledger.fault(`A process ended with ${code}:\n${server.output()}`);
  }

  const anyUrl = () => random.pick([...running])?.url;

  /** Repeats a call until it is answered, as the app does. Gives nothing if it is refused. */
  async function call(person, route, { mayRefuse = [], ...input } = {}) {
    const name = `${route.method} ${route.path}`;
    const { status, body, text } = await until(`${name} is answered`, async () => {
      const url = anyUrl();
      const client = url && createClient(url, person.token);
      const answer = await client?.attempt(route, input).catch(() => undefined);
      if (answer && answer.status !== 503) return answer;
      ledger.counts.repeats++;
    });
    if (status < 300) return body || true;
    if (!mayRefuse.includes(status)) ledger.fault(`${name}: ${status} ${text}`);
  }

  // Together, so that on a new database they race to migrate it.
  await Promise.all(Array.from({ length: size }, start));
  return {
    running,
    anyUrl,
    call,
    async killOne() {
      await stop(random.pick([...running]), 'SIGKILL', null);
      ledger.counts.kills++;
      await start();
    },
    drain: (server) => stop(server, 'SIGTERM', 0),
  };
}
