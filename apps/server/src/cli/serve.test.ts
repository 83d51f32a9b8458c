import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { accountRoutes } from '@repair/contract/accounts';
import { planRoutes } from '@repair/contract/community';
import { householdRoutes } from '@repair/contract/household';
import { paymentRoutes } from '@repair/contract/payments';
import { serviceRoutes } from '@repair/contract/service';
import { technicianRoutes } from '@repair/contract/technicians';
import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { addContact, personWithApp, readAlert, sendAlert } from '#testing/alerts';
import { createClient } from '#testing/client';
import { runCli, startServeProcess } from '#testing/demo-process';
import { blocksUnder } from '#testing/manual';
import { POSTGRES_URL } from '#testing/postgres';
import { beginUpload } from '#testing/raw-upload';
import { startRelay } from '#testing/relay';
import { databaseForTest, folderForTest, stoppedAfterTest } from '#testing/scratch';
import { hang } from '#testing/scripted-notifier';
import { openSocket } from '#testing/socket-client';
import { createWorld, HOME, PDF } from '#testing/world';

import { version } from '../../../../package.json';

// Each test starts several processes.
vi.setConfig({ testTimeout: 300_000 });

function writeModule(source) {
  const file = path.join(folderForTest(), 'providers.mjs');
  writeFileSync(file, source);
  return file;
}

async function serve(settingsFor) {
  const relay = await startRelay();
  onTestFinished(relay.close);
  const env = {
    DATA_DIR: folderForTest(),
    DATABASE_URL: POSTGRES_URL && (await databaseForTest()),
    ...settingsFor(relay.url),
  };
  const server = await stoppedAfterTest(startServeProcess(env));
  return { relay, env, server, world: createWorld(server.url, relay.signIn) };
}

describe.skipIf(POSTGRES_URL)('the command', () => {
  test('has --help and --version', () => {
    expect(runCli(['--version']).stdout).toBe(`${version}\n`);
    expect(runCli(['--help']).stdout).toMatch(/demo[^]+serve[^]+import[^]+copy-to/);
  });

  test.each([
    [
      { SMS_GATEWAY_URL: '', SUPPORT_PHONES: ' ', PUBLIC_URL: '' },
      /^SMS_GATEWAY_URL: .*\nSUPPORT_PHONES: .*\nPUBLIC_URL: /,
    ],
    [{ PUBLIC_URL: 'http://repairs.example.org' }, /^PUBLIC_URL: must start with https/],
    [{ PUBLIC_URL: 'http://localhost/repairs' }, /^PUBLIC_URL: must be a bare address/],
    [{ PUBLIC_URL: 'https://repairs.example.org' }, /^TRUST_PROXY: name the address/],
    [{ TRUST_PROXY: 'true', OIDC_ISSUER: 'login' }, /^OIDC_ISSUER: .*\nTRUST_PROXY: must list/],
    [{ OIDC_ISSUER: 'https://login.example.org' }, /^OIDC_CLIENT_ID: /],
    [{ PROVIDERS: 'absent.mjs' }, /^PROVIDERS: absent.mjs could not be loaded/],
    [
      { module: 'export const sendSMS = () => 0, payments = {};' },
      /^PROVIDERS: [^]*sendSMS[^]*payments.refund/,
    ],
  ])('serve refuses %j', ({ module, ...env }, complaint) => {
    const { status, stderr } = runCli(['serve'], {
      PUBLIC_URL: 'http://localhost',
      SMS_GATEWAY_URL: 'http://localhost/sendsms',
      DATA_DIR: folderForTest(),
      PROVIDERS: module && writeModule(module),
      ...env,
    });
    expect(stderr).toMatch(complaint);
    expect(status).toBe(1);
  });
});

test('with only a gateway it offers no stand-in, logs nothing private, and drains', async () => {
  const { relay, env, server, world } = await serve((url) => ({
    SMS_GATEWAY_URL: `${url}/sendsms?username=app&password=gateway-secret`,
    LOG_LEVEL: 'debug',
  }));
  const { paths } = await world.stranger.call(serviceRoutes.openApi);
  expect(Object.keys(paths).filter((route) => route.includes('demo'))).toEqual([]);
  expect((await world.stranger.fetch('/demo/outbox')).status).toBe(404);

  const { id, requester: ada, technician } = await world.job({ status: 'completed' });
  const lines = [{ label: 'Valve', amountMinor: 12_000 }];
  await technician.call(paymentRoutes.sendAmount, { params: { id }, body: { lines } });
  expect(await ada.outcome(paymentRoutes.pay, { params: { id } })).toBe('409 payments_unavailable');
  expect(await ada.outcome(planRoutes.buy, { body: { plan: 'small' } })).toBe('409 plans_not_sold');

  const occupants = [{ label: 'Nan', ageBand: 'senior', medical: 'Needs insulin' }];
  const { qrUrl } = await ada.call(householdRoutes.save, {
    body: { address: '11 Quillon Ave', ...HOME, occupants },
  });
  const { pathname } = new URL(qrUrl);
  const headers = { 'x-forwarded-for': '203.0.113.9' };
  expect((await world.stranger.fetch(pathname, { headers })).status).toBe(200);

  const ben = await personWithApp(world);
  await addContact(ada, 'Ben', ben.phone);
  const socket = await openSocket(ada);
  const upload = await beginUpload(technician, technicianRoutes.addDocument.path, PDF.content);
  const gateway = hang();
  relay.beforeAnswer = gateway.answer;
  const alert = await sendAlert(ada, 'help_needed', { note: 'Nan needs insulin', ...HOME });
  const isAlert = ({ to, text }) => to === ben.phone && text.includes('needs help');
  await relay.received(isAlert);

  const exit = server.stop('SIGTERM');
  await socket.closed;
  upload.finish();
  expect(await upload.status).toBe(200);
  gateway.release();
  expect(await exit).toBe(0);

  const entries = server
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries).toContainEqual(
    expect.objectContaining({ route: '/responder/:token', status: 200 }),
  );
  expect(entries.map(({ msg }) => msg)).toContainEqual(expect.stringContaining('TRUST_PROXY'));
  expect(entries.filter(({ level }) => level >= 50)).toEqual([]);
  const secrets = [ada.phone.slice(2), ada.token, path.basename(pathname), 'gateway-secret'];
  for (const secret of [...secrets, 'Quillon', 'insulin', 'Rivera', '42.367', '203.0.113.9']) {
    expect(server.output()).not.toContain(secret);
  }

  const again = await stoppedAfterTest(startServeProcess(env));
  const { deliveries } = await readAlert(createClient(again.url, ada.token), alert);
  expect(deliveries).toContainEqual(expect.objectContaining({ channel: 'sms', state: 'sent' }));
  await again.stop();
  expect(runCli(['demo'], env).stderr).toMatch(/holds real data/);
});

test("the manual's PROVIDERS module sends texts and pushes, and browsers still hear", async () => {
  const [example] = blocksUnder('Your own providers');
  const { relay, world } = await serve((url) => ({
    PROVIDERS: writeModule(example),
    RELAY_URL: url,
  }));
  const [ada, ben, cy] = [await world.person(), await personWithApp(world), await world.person()];
  await cy.call(accountRoutes.registerDevice, { body: { pushToken: 'tab', platform: 'web' } });
  const browser = await openSocket(cy);
  await addContact(ada, 'Ben', ben.phone);
  await addContact(ada, 'Cy', cy.phone);

  await sendAlert(ada, 'help_needed');
  const title = expect.stringContaining('needs help');
  expect(await relay.received(({ channel }) => channel === 'alerts')).toMatchObject({
    path: '/push',
    phones: [{ pushToken: `token-${ben.id}`, platform: 'ios' }],
    title,
  });
  await expect
    .poll(() => browser.frames, { timeout: 60_000 })
    .toContainEqual(expect.objectContaining({ type: 'notice', title }));
});
