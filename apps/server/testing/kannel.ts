import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { vi } from 'vitest';

import { send } from './client';
import { scratchDir } from './demo-process';

const PORTS = { admin: 13000, box: 13001, sendsms: 13013, smsc: 10000 };
const CONFIGURATION = `
group = core
admin-port = ${PORTS.admin}
admin-password = admin
admin-interface = 127.0.0.1
smsbox-port = ${PORTS.box}
smsbox-interface = 127.0.0.1

group = smsc
smsc = fake
port = ${PORTS.smsc}
connect-allow-ip = 127.0.0.1

group = smsbox
bearerbox-host = 127.0.0.1
sendsms-port = ${PORTS.sendsms}
sendsms-interface = 127.0.0.1
global-sender = 12345

group = sendsms-user
username = dispatch
password = secret
max-messages = 20
concatenation = true
`;

export const until = (check) => vi.waitUntil(check, { timeout: 60_000, interval: 50 });

const gatewayUrl = (password = 'secret') =>
  `http://127.0.0.1:${PORTS.sendsms}/cgi-bin/sendsms?username=dispatch&password=${password}`;

const read = (url) =>
  send(url).then(
    ({ text }) => text,
    () => '',
  );
const status = () => read(`http://127.0.0.1:${PORTS.admin}/status.txt?password=admin`);

const bytesOf = (encoded) =>
  Buffer.from(
    encoded
      .replaceAll('+', ' ')
      .replace(/%(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16))),
    'latin1',
  );

/** Debian's Kannel and its fake SMSC, whose port listens on every interface. */
export function createKannel() {
  if (Object.keys(os.networkInterfaces()).some((name) => name !== 'lo'))
    throw new Error(
      'Run the Kannel tests in a network namespace of their own: see docs/alerts.md.',
    );
  const directory = scratchDir();
  const file = path.join(directory, 'kannel.conf');
  writeFileSync(file, CONFIGURATION);
  const running = new Map();
  let smscLog = '';

  function run(name, program, args) {
    const child = spawn(program, args, {
      stdio: ['ignore', 'ignore', name === 'smsc' ? 'pipe' : 'ignore'],
    });
    child.stderr?.setEncoding('utf8').on('data', (chunk) => (smscLog += chunk));
    running.set(name, child);
  }

  async function stop(name) {
    const child = running.get(name);
    running.delete(name);
    if (child?.kill('SIGKILL')) await once(child, 'exit');
  }

  return {
    gatewayUrl,
    async startCore() {
      run('core', '/usr/sbin/bearerbox', [file]);
      await until(status);
    },
    async startGateway() {
      run('gateway', '/usr/sbin/smsbox', [file]);
      await until(async () => /smsbox:/.test(await status()) && (await read(gatewayUrl('wrong'))));
    },
    stopGateway: () => stop('gateway'),
    async connectSmsc() {
      const args = ['-H', '127.0.0.1', '-r', `${PORTS.smsc}`, '-m', '0', '1 2 text nop'];
      run('smsc', '/usr/lib/kannel/test/fakesmsc', args);
      await until(async () => /FAKE:\d+ \(online/.test(await status()));
    },
    async disconnectSmsc() {
      await stop('smsc');
      await until(async () => !/FAKE:\d+ \(online/.test(await status()));
    },
    /** The segments that reached the SMSC for a number, as bytes. */
    segmentsFor: (phone) =>
      [...smscLog.matchAll(/Got message \d+: <\S+ (\S+) (text|ucs-2|udh \S+ data) ([^]*?)>\n/g)]
        .filter(([, to]) => to === phone)
        .map(([, , kind, body]) => (kind === 'text' ? Buffer.from(body) : bytesOf(body))),
    async close() {
      for (const name of [...running.keys()].reverse()) await stop(name);
      rmSync(directory, { recursive: true });
    },
  };
}
