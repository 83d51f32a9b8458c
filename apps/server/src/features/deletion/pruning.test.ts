import { randomUUID } from 'node:crypto';

import { accountRoutes } from '@repair/contract/accounts';
import { householdRoutes } from '@repair/contract/household';
import { mediaRoutes } from '@repair/contract/media';
import { networkRoutes } from '@repair/contract/network';
import { providerSignInRoutes } from '@repair/contract/provider-sign-in';
import { expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#platform/clock';
import { storeFile } from '#platform/files';
import { family, readAlert, sendAlert } from '#testing/alerts';
import { jpeg } from '#testing/photos';
import { useTestServer } from '#testing/test-server';
import { mediaFiles, placesHolding } from '#testing/traces';
import { HOME } from '#testing/world';

const world = useTestServer();

const rowsOf = (table) => world.db.selectFrom(table).selectAll().execute();

test('a sign-in code goes when it expires, and its text after a day', async () => {
  const phone = world.newPhone();
  await world.stranger.call(accountRoutes.startSignIn, { body: { phone } });
  await world.advance(9 * MINUTE);
  expect(await placesHolding(world, [phone])).toEqual(['outbox', 'sign_in_codes']);
  await world.advance(2 * MINUTE);
  expect(await placesHolding(world, [phone])).toEqual(['outbox']);
  await world.advance(DAY);
  expect(await placesHolding(world, [phone])).toEqual([]);
});

test("an alert's position goes after 30 days, and the alert stays", async () => {
  const { ada } = await family(world);
  const alert = await sendAlert(ada, 'safe', { note: 'All well', ...HOME });
  await world.advance(29 * DAY);
  expect((await readAlert(ada, alert)).place.point).toEqual(HOME);
  await world.advance(DAY);
  expect(await readAlert(ada, alert)).toMatchObject({ note: 'All well', place: null });
  expect(await placesHolding(world, [HOME.lat])).toEqual([]);
});

test('each scan of a QR code goes after 90 days', async () => {
  const ada = await world.person();
  const { qrUrl } = await ada.call(householdRoutes.save, { body: { address: '12 Elm', ...HOME } });
  const scans = async () => (await ada.call(householdRoutes.get)).scans;
  for (const daysUntilNext of [1, 1, 87]) {
    await world.stranger.fetch(qrUrl);
    await world.advance(0);
    await world.advance(daysUntilNext * DAY);
  }
  const all = await scans();
  expect(all).toHaveLength(3);
  await world.advance(DAY);
  expect(await scans()).toEqual(all.slice(0, 2));
  await world.advance(2 * DAY);
  expect(await rowsOf('households')).toMatchObject([{ scanned_at: [], scan_notified_at: null }]);
});

test('lapsed nonces, invites and sessions go, and a session in use stays', async () => {
  const [idle, active] = [await world.person(), await world.person()];
  await idle.call(networkRoutes.invite);
  await world.stranger.call(providerSignInRoutes.start);
  await world.advance(400 * DAY);
  expect([await rowsOf('network_invites'), await rowsOf('provider_nonces')]).toEqual([[], []]);
  await active.call(accountRoutes.me);
  await world.advance(400 * DAY);
  expect(await rowsOf('sessions')).toMatchObject([{ user_id: active.id }]);
});

test('a file whose row never came goes after an hour, and others stay', async () => {
  const { id, requester } = await world.job();
  await requester.call(mediaRoutes.upload, { query: { requestId: id }, file: await jpeg() });
  const inUse = mediaFiles(world);
  expect(inUse).toHaveLength(2);
  await storeFile(world.context, randomUUID(), Buffer.from('left by a crash'));

  await world.advance(HOUR - MINUTE);
  expect(mediaFiles(world)).toHaveLength(3);
  await world.advance(MINUTE);
  expect(mediaFiles(world)).toEqual(inUse);
  expect(await rowsOf('file_checks')).toEqual([]);
});
