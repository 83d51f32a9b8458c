import { accountRoutes } from '@repair/contract/accounts';
import { serviceRoutes } from '@repair/contract/service';
import { Validator } from '@seriousme/openapi-schema-validator';
import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { HOUR, MINUTE } from '#platform/clock';
import { readSettings } from '#platform/settings';
import { family, sendAlert } from '#testing/alerts';
import { unreachable, withScriptedNotifier } from '#testing/scripted-notifier';
import { useTestServer } from '#testing/test-server';

const world = useTestServer();

const health = () => world.stranger.call(serviceRoutes.health);
const WELL = { status: 'ok', overdueSeconds: 0, outboxAgeSeconds: 0 };

test.each([
  ['an offer', async () => world.technician().then(() => world.person().then(world.submit))],
  ['an unmatched request', async () => world.submit(await world.person())],
  ['a job', () => world.job()],
  ['a call for help', async () => sendAlert((await family(world)).ada, 'help_needed')],
])('health is behind while the deadline of %s goes unhandled', async (_, arrange) => {
  await arrange();
  await world.advance(0);
  expect(await health()).toEqual(WELL);
  world.context.clock.advance(HOUR);
  expect(await health()).toMatchObject({ status: 'behind', outboxAgeSeconds: 0 });
  await world.advance(0);
  expect(await health()).toEqual(WELL);
});

test('health gives the age of the outbox, and is a 503 when the database fails', async () => {
  const notifier = await withScriptedNotifier(world);
  const { ada } = await family(world);
  notifier.sms = unreachable;
  await sendAlert(ada, 'safe');
  await world.advance(2 * MINUTE);
  expect(await health()).toEqual({ status: 'behind', overdueSeconds: 0, outboxAgeSeconds: 120 });

  await sql`alter table outbox rename to unreadable`.execute(world.db);
  const outcome = await world.stranger.outcome(serviceRoutes.health);
  await sql`alter table unreadable rename to outbox`.execute(world.db);
  expect(outcome).toBe('503 unavailable');
});

test("a client's address is believed only from a listed proxy", async () => {
  async function refusalsFrom(forwardedFor) {
    let refused = 0;
    for (let call = 0; call < 120 && !refused; call++) {
      const { status } = await world.stranger.attempt(accountRoutes.startSignIn, {
        body: { phone: world.newPhone() },
        headers: { 'x-forwarded-for': forwardedFor(call) },
      });
      if (status === 429) refused++;
    }
    return refused;
  }
  const manyClients = (call) => `203.0.113.${call}`;
  expect(await refusalsFrom(manyClients)).toBe(1);
  await world.restart({ env: { TRUST_PROXY: '10.0.0.0/8, loopback' } });
  expect(await refusalsFrom(manyClients)).toBe(0);
  expect(await refusalsFrom((call) => `${manyClients(call)}, 198.51.100.1`)).toBe(1);
  expect(() => readSettings('serve', { TRUST_PROXY: '0.0.0.0/0' })).toThrow(/TRUST_PROXY/);
});

test('the OpenAPI description is valid and has every route', async () => {
  const description = await world.stranger.call(serviceRoutes.openApi);
  expect(await new Validator().validate(description)).toEqual({ valid: true });

  const operations = Object.entries(description.paths).flatMap(([path, methods]) =>
    Object.values(methods).map((operation) => ({ path, ...operation })),
  );
  expect(operations).toHaveLength(world.server.routes.length);
  for (const { path, parameters } of operations) {
    const named = parameters.filter((one) => one.in === 'path').map(({ name }) => `{${name}}`);
    expect(named, path).toEqual(path.match(/{\w+}/g) ?? []);
  }
  const { security, requestBody, responses } = description.paths['/requests'].post;
  expect(security).toEqual([{ token: [] }]);
  const { required, properties } = requestBody.content['application/json'].schema;
  expect(required).toEqual(['category']);
  expect(properties.category.enum).toContain('burst_pipe');
  expect(responses[200].content['application/json'].schema.required).toContain('status');
});
