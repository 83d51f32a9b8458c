import { accountRoutes } from '@repair/contract/accounts';
import { deletionRoutes } from '@repair/contract/deletion';
import { householdRoutes } from '@repair/contract/household';
import { networkRoutes } from '@repair/contract/network';
import { requestRoutes } from '@repair/contract/requests';
import { SIGNED_OUT_CLOSE_CODE } from '@repair/contract/socket';
import { expect, test } from 'vitest';

import { DAY } from '#platform/clock';
import { addContact, family, linkSentTo, readAlert, sendAlert } from '#testing/alerts';
import { POSTGRES_URL } from '#testing/postgres';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { placesHolding } from '#testing/traces';
import { HOME, north } from '#testing/world';

const world = useTestServer();

const close = (person) => person.call(deletionRoutes.deleteMe);
const read = (person, id) => person.call(requestRoutes.get, { params: { id } });
const saveHome = (person, address) =>
  person.call(householdRoutes.save, { body: { address, ...HOME } });
const textsTo = async (to) => (await world.sent(to)).map(({ text }) => text).join('\n');

test('sign-ins, sockets, the QR code and alert links stop at once', async () => {
  const { ada, mum } = await family(world);
  const onTablet = await world.person({ phone: ada.phone });
  const sockets = await Promise.all([ada, onTablet].map(openSocket));
  const { qrUrl } = await saveHome(ada, '12 Elm Street');
  await sendAlert(ada, 'help_needed');
  const links = [qrUrl, await linkSentTo(world, mum.phone)];
  const statuses = () =>
    Promise.all(links.map(async (link) => (await world.stranger.fetch(link)).status));
  expect(await statuses()).toEqual([200, 200]);

  await close(ada);

  expect(await statuses()).toEqual([404, 404]);
  for (const { closed } of sockets) expect(await closed).toBe(SIGNED_OUT_CLOSE_CODE);
  for (const device of [ada, onTablet])
    expect(await device.outcome(accountRoutes.me)).toBe('401 signed_out');
  expect(await placesHolding(world, [ada.phone, mum.phone])).toEqual([]);
  await world.advance(DAY);
  expect(await world.sent(mum.phone)).toHaveLength(1);
});

test('their request is cancelled unless the technician is on site', async () => {
  const underWay = await world.job({ status: 'on_site' });
  const { requester } = underWay;
  const coming = await world.job({ status: 'en_route', requester });
  await world.submit(requester, { category: 'lockout' });
  expect(await world.queue()).toMatchObject([{ kind: 'unmatched' }]);

  await close(requester);

  expect((await coming.technician.work()).job).toBeNull();
  expect((await read(coming.technician, coming.id)).status).toBe('cancelled');
  expect(await world.queue()).toEqual([]);
  await world.advance(DAY);
  expect((await underWay.technician.work()).job).toMatchObject({ status: 'on_site', ...HOME });
  await underWay.technician.setStatus(underWay.id, 'completed');
});

test("a technician's offer or job goes to the next one, and no more come", async () => {
  const [offered, travelling, last] = [
    await world.technician({ at: north(1) }),
    await world.technician({ at: north(2) }),
    await world.technician({ at: north(3) }),
  ];
  const requester = await world.person();
  const { id } = await world.submit(requester);

  await close(offered);
  await travelling.accept();
  await travelling.setStatus(id, 'en_route');
  await close(travelling);
  await last.accept();

  expect((await read(requester, id)).technician.id).toBe(last.id);
  expect((await world.submit(await world.person())).status).toBe('unmatched');
});

test('a job whose technician is on site is ended, and the requester is told why', async () => {
  const { id, requester, technician } = await world.job({ status: 'on_site' });
  await close(technician);
  expect((await read(requester, id)).status).toBe('completed');
  expect(await textsTo(requester.id)).toContain('If the work is not finished, send a new request.');
});

test("an applicant leaves support's queue", async () => {
  const applicant = await world.technician({ approved: false });
  expect(await world.queue()).toMatchObject([{ kind: 'vetting' }]);
  await close(applicant);
  expect(await world.queue()).toEqual([]);
});

test("they leave other people's networks, whose owners are told", async () => {
  const { ada, ben } = await family(world);
  const alert = await sendAlert(ada, 'safe');
  await world.sent();

  await close(ben);

  expect((await ada.call(networkRoutes.list)).items).toMatchObject([{ label: 'Mum' }]);
  expect(await textsTo(ada.id)).toContain('Someone has left your network');
  const { recipients } = await readAlert(ada, alert);
  expect(recipients.map(({ label }) => label)).toEqual(['Former contact', 'Mum']);
});

test('the number is free for a new account, which inherits only its opt-out', async () => {
  const { ada, ben } = await family(world);
  await saveHome(ben, '12 Elm Street');
  await ben.call(networkRoutes.setTexts, { body: { stopped: true } });
  await close(ben);

  const newcomer = await world.person({ phone: ben.phone, displayName: 'Noor Haddad' });
  expect(newcomer.id).not.toBe(ben.id);
  expect(await newcomer.outcome(householdRoutes.get)).toBe('404 not_found');
  expect(await newcomer.call(networkRoutes.memberships)).toEqual({ items: [], textsStopped: true });
  const home = await saveHome(newcomer, '9 Oak Lane');
  await addContact(ada, 'Noor', newcomer.phone);

  await world.advance(30 * DAY);

  expect(await placesHolding(world, ['12 Elm Street'])).toEqual([]);
  expect(await newcomer.call(accountRoutes.me)).toEqual(newcomer.user);
  expect((await newcomer.call(householdRoutes.get)).qrUrl).toBe(home.qrUrl);
  expect(await newcomer.call(networkRoutes.memberships)).toMatchObject({
    items: [{ ownerName: 'Ada Rivera' }],
    textsStopped: true,
  });
});

test.runIf(POSTGRES_URL)('calls that race a deletion leave nothing behind', async () => {
  const [ada, ben] = [await world.person(), await world.person({ displayName: 'Ben Okafor' })];
  await addContact(ada, 'Ben', ben.phone);
  await addContact(ben, 'Ada Rivera', ada.phone);
  const outcomes = await Promise.all([
    ada.outcome(deletionRoutes.deleteMe),
    ada.outcome(deletionRoutes.deleteMe),
    ada.outcome(accountRoutes.updateMe, { body: { address: '12 Elm Street' } }),
    ada.outcome(householdRoutes.save, { body: { address: '12 Elm Street', ...HOME } }),
    ada.outcome(requestRoutes.submit, { body: { category: 'fire', ...HOME } }),
    ben.outcome(deletionRoutes.deleteMe),
  ]);
  expect(outcomes.filter((outcome) => outcome.startsWith('5'))).toEqual([]);

  await world.advance(DAY);

  const traces = [ada.phone, ben.phone, 'Rivera', 'Okafor', 'Elm Street', HOME.lat];
  expect(await placesHolding(world, traces)).toEqual([]);
  expect(await world.queue()).toEqual([]);
});
