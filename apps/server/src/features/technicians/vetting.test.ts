import { offerRoutes } from '@repair/contract/offers';
import { supportRoutes } from '@repair/contract/support';
import { technicianRoutes } from '@repair/contract/technicians';
import { expect, test } from 'vitest';

import { DAY, HOUR } from '#platform/clock';
import { cancelRequest, holders, readRequest, saying, watchPushes } from '#testing/dispatch';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { BUSINESS, north } from '#testing/world';

const world = useTestServer();
const save = (technician, changes) =>
  technician.call(technicianRoutes.save, { body: { ...BUSINESS, ...changes } });
const goOnDuty = (technician, available = true) =>
  technician.call(technicianRoutes.setAvailability, { body: { available } });
const decide = async (route, technician, body = {}) =>
  (await world.support()).outcome(route, { params: { userId: technician.id }, body });

/** Whether a new request finds anyone. */
async function isMatched(category = 'water_damage') {
  const requester = await world.person();
  const { id, status } = await world.submit(requester, { category });
  await cancelRequest(requester, id);
  return status === 'dispatched';
}

test('insurance is warned of 30, 7 and 1 days before, lasts its last day, and then lapses', async () => {
  const technician = await world.technician({ insuranceExpiry: '2027-02-06', available: false });
  const pushes = await watchPushes(world, technician);
  const warnings = {};
  for (let daysLeft = 30; daysLeft >= 0; daysLeft--) {
    await world.advance(DAY);
    for (const text of await pushes()) (warnings[daysLeft] ??= []).push(text);
  }
  expect(warnings).toEqual({
    30: [saying('in 30 days')],
    7: [saying('in 7 days')],
    1: [saying('in 1 day.')],
  });

  await world.advance(22 * HOUR - 10);
  await goOnDuty(technician);
  await technician.moveTo(north(3));
  const requester = await world.person();
  const { id } = await world.submit(requester);
  const { offer } = await technician.work();
  await pushes();
  await world.advance(10);
  expect(await pushes()).toEqual([saying('Your insurance has expired')]);
  expect(await technician.outcome(offerRoutes.accept, { params: offer })).toBe(
    '409 offer_withdrawn',
  );
  await cancelRequest(requester, id);

  expect((await save(technician, { insuranceExpiry: '2028-02-06' })).insuranceExpired).toBe(true);
  expect(await isMatched()).toBe(false);
  await decide(supportRoutes.approve, technician);
  expect(await isMatched()).toBe(true);
});

test('an old fix is warned of at 10 minutes and ends offers at 15, unless off duty or on site', async () => {
  const onSite = (await world.job({ status: 'on_site' })).technician;
  const [technician, offDuty] = [await world.technician(), await world.technician()];
  await goOnDuty(offDuty, false);
  const [pushes, ...spared] = await Promise.all(
    [technician, offDuty, onSite].map((one) => watchPushes(world, one)),
  );
  const after = (seconds) => world.advance(seconds).then(pushes);
  expect(await after(599)).toEqual([]);
  expect(await after(1)).toEqual([saying('Offers stop at 15')]);
  expect(await after(299)).toEqual([]);
  expect(await after(1)).toEqual([saying('Not receiving offers')]);
  expect(await isMatched()).toBe(false);
  expect(await after(HOUR)).toEqual([]);

  await technician.moveTo(north(3));
  expect(await after(600)).toEqual([saying('Offers stop at 15')]);
  expect(await isMatched()).toBe(true);
  expect(await Promise.all(spared.map((read) => read()))).toEqual([[], []]);
});

test.each([
  ['licence', { licenceNo: 'PL-99001' }],
  ['expiry', { insuranceExpiry: '2098-06-30' }],
  ['list of categories', { categories: [...BUSINESS.categories, 'mold'] }],
])('a changed %s waits for support while what was approved keeps working', async (_, change) => {
  const technician = await world.technician();
  expect(await save(technician, change)).toMatchObject({
    ...BUSINESS,
    vetting: 'approved',
    pendingChange: change,
  });
  expect(await world.queue()).toMatchObject([{ kind: 'vetting', technicianId: technician.id }]);
  expect(await isMatched('mold')).toBe(false);
  const { request } = await world.job({ technician, status: 'completed' });
  expect(request.technician).toMatchObject({
    licenceNo: BUSINESS.licenceNo,
    insuredUntil: BUSINESS.insuranceExpiry,
  });

  expect(await decide(supportRoutes.approve, technician, { reviewed: BUSINESS })).toBe(
    '409 details_changed',
  );
  expect(
    await decide(supportRoutes.approve, technician, { reviewed: { ...BUSINESS, ...change } }),
  ).toBe('200');
  expect(await technician.call(technicianRoutes.get)).toMatchObject({
    ...change,
    pendingChange: null,
  });
  expect(await world.queue()).toEqual([]);
  expect(await isMatched('mold')).toBe('categories' in change);
});

test('dropping an approved category, and taking it up again, needs no review', async () => {
  const technician = await world.technician();
  await save(technician, { categories: ['burst_pipe'] });
  expect(await isMatched()).toBe(false);
  expect((await save(technician, { radiusKm: 10 })).pendingChange).toBeNull();
  expect(await isMatched()).toBe(true);
  expect(await world.queue()).toEqual([]);
});

test('a refusal gives its reason, and a refused change leaves the approved details in force', async () => {
  const technician = await world.technician({ approved: false, available: true });
  const pushes = await watchPushes(world, technician);
  expect(await decide(supportRoutes.refuse, technician)).toMatch(/^400/);
  await decide(supportRoutes.refuse, technician, { reason: 'Scan unreadable' });
  expect(await pushes()).toEqual([saying('your application: Scan unreadable')]);
  expect([await isMatched(), await world.queue()]).toEqual([false, []]);

  await save(technician);
  expect(await world.queue()).toMatchObject([{ kind: 'vetting' }]);
  await decide(supportRoutes.approve, technician);
  expect(await decide(supportRoutes.refuse, technician, { reason: 'No' })).toBe(
    '409 nothing_to_review',
  );
  await save(technician, { licenceNo: 'PL-99001' });
  await decide(supportRoutes.refuse, technician, { reason: 'Not registered' });
  expect(await technician.call(technicianRoutes.get)).toMatchObject({
    ...BUSINESS,
    vetting: 'approved',
    vettingNote: 'Not registered',
    pendingChange: null,
  });
  expect(await isMatched()).toBe(true);
});

test('a suspension withdraws an offer and rematches a job, but not one on site', async () => {
  const crew = [];
  for (const km of [1, 2, 3]) crew.push(await world.technician({ at: north(km) }));
  const [offered, travelling, arrived] = crew;
  const socket = await openSocket(offered);
  const requester = await world.person();
  const { id } = await world.submit(requester);
  const offer = await socket.next('offer.new');
  await decide(supportRoutes.suspend, offered, { reason: 'Complaint' });
  expect(await socket.next('offer.expire')).toMatchObject({ id: offer.id });
  expect(await offered.outcome(offerRoutes.accept, { params: offer })).toBe('409 offer_withdrawn');

  await travelling.accept();
  await travelling.setStatus(id, 'en_route');
  await decide(supportRoutes.suspend, travelling);
  expect(await readRequest(requester, id)).toMatchObject({
    status: 'dispatched',
    technician: null,
  });
  expect(await holders(crew)).toEqual([2]);

  await arrived.accept();
  for (const step of ['en_route', 'on_site']) await arrived.setStatus(id, step);
  await decide(supportRoutes.suspend, arrived);
  expect((await arrived.setStatus(id, 'completed')).status).toBe('completed');

  await offered.attempt(technicianRoutes.setAvailability, { body: { available: true } });
  expect(await save(offered)).toMatchObject({ vetting: 'suspended', vettingNote: 'Complaint' });
  expect(await isMatched()).toBe(false);
});
