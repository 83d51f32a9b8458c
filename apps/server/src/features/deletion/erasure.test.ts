import { rmSync } from 'node:fs';

import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import { chatRoutes } from '@repair/contract/chat';
import { communityRoutes, planRoutes, residentRoutes } from '@repair/contract/community';
import { deletionRoutes } from '@repair/contract/deletion';
import { householdRoutes } from '@repair/contract/household';
import { mediaRoutes } from '@repair/contract/media';
import { demoPaymentRoutes, disputeRoutes, paymentRoutes } from '@repair/contract/payments';
import { requestRoutes } from '@repair/contract/requests';
import { reviewRoutes } from '@repair/contract/reviews';
import { supportRoutes } from '@repair/contract/support';
import { technicianRoutes } from '@repair/contract/technicians';
import { beforeEach, expect, test } from 'vitest';

import { DAY, HOUR, MINUTE } from '#platform/clock';
import { addContact, personWithApp, sendAlert } from '#testing/alerts';
import { jpeg } from '#testing/photos';
import { useTestServer } from '#testing/test-server';
import { mediaFiles, placesHolding } from '#testing/traces';
import { HOME, north } from '#testing/world';

// Every text that is typed below holds one of these.
const NAME = 'Zenobia Quillfeather';
const ADDRESS = '71 Xanthippe Row';
const NOTE = 'wobblejack';
const AMOUNT = 15_000;

const world = useTestServer();
beforeEach(() => mediaFiles(world).forEach((file) => rmSync(file)));

const tracesOf = ({ phone }, ...more) =>
  placesHolding(world, [phone.slice(2), 'Zenobia', 'Quillfeather', 'Xanthippe', NOTE, ...more]);
const close = (person) => person.call(deletionRoutes.deleteMe);
const on = (id, body?) => ({ params: { id }, body });
const bill = (technician, id) =>
  technician.call(
    paymentRoutes.sendAmount,
    on(id, { lines: [{ label: `Valve for ${NAME}`, amountMinor: AMOUNT }] }),
  );

async function pay(requester, id) {
  const payment = await requester.call(paymentRoutes.pay, on(id, {}));
  await world.stranger.call(demoPaymentRoutes.choose, on(payment.id, { status: 'paid' }));
  await world.advance(2 * MINUTE);
}

async function say(person, threadId, body) {
  const photo = await person.call(mediaRoutes.upload, { query: { threadId }, file: await jpeg() });
  const { id } = await person.call(chatRoutes.send, on(threadId, { body, photoUrl: photo.url }));
  await person.call(chatRoutes.markRead, on(threadId, { messageId: id }));
}

/** A profile, alerts in both directions and a word with support: what any role can have. */
async function liveALife(person) {
  await person.call(accountRoutes.updateMe, { body: { address: ADDRESS, smsOptIn: true } });
  const occupants = [{ label: NAME, ageBand: 'adult', medical: NOTE }];
  const notes = { pets: NOTE, shutoffs: NOTE, hazards: NOTE, accessNote: NOTE };
  await person.call(householdRoutes.save, {
    body: { address: ADDRESS, ...HOME, occupants, ...notes },
  });
  await world.stranger.call(accountRoutes.startSignIn, { body: { phone: person.phone } });

  const friend = await personWithApp(world);
  await addContact(person, NOTE, friend.phone);
  await addContact(person, NOTE, world.newPhone());
  await sendAlert(person, 'help_needed', { note: NOTE, ...HOME });
  await addContact(friend, NAME, person.phone);
  const alert = await sendAlert(friend, 'help_needed');
  await person.call(alertRoutes.answer, on(alert.id, { answer: 'on_it' }));

  const thread = (await person.call(chatRoutes.threads)).items[0];
  await say(person, thread.id, NOTE);
  await say(await world.support(), thread.id, `Hello ${NAME}`);
}

/** Talked over, paid, reviewed, questioned and settled. */
async function finishJob({ id, requester, technician }) {
  await requester.call(mediaRoutes.upload, { query: { requestId: id }, file: await jpeg() });
  await say(requester, id, `${NAME}, ${NOTE}`);
  await say(technician, id, `${NAME}, ${ADDRESS}`);
  for (const step of ['en_route', 'on_site', 'completed']) await technician.setStatus(id, step);
  await bill(technician, id);
  await pay(requester, id);
  await requester.call(reviewRoutes.save, on(id, { stars: 1, text: NAME }));
  await requester.call(paymentRoutes.question, on(id, { reason: NOTE }));
  await (await world.support()).call(disputeRoutes.close, on(id, { reason: `Rang ${NAME}` }));
}

async function expectJobStillOpens(reader, id) {
  const { items } = await reader.call(paymentRoutes.history);
  expect(items.find((entry) => entry.id === id)).toMatchObject({
    status: 'paid',
    amount: { totalMinor: AMOUNT },
  });
  expect(await reader.call(paymentRoutes.bill, on(id))).toMatchObject({
    amount: { lines: [{ label: '', amountMinor: AMOUNT }] },
    payment: { status: 'paid' },
  });
  expect((await reader.call(requestRoutes.get, on(id))).status).toBe('paid');
  expect((await reader.call(chatRoutes.messages, on(id))).items).toEqual([]);
  await reader.call(chatRoutes.threads);
  const payments = world.db.selectFrom('payments').select(['amount_minor', 'status']);
  expect(await payments.execute()).toEqual([{ amount_minor: AMOUNT, status: 'paid' }]);
}

test('nothing is left of a requester', async () => {
  const requester = await world.person({ displayName: NAME });
  await liveALife(requester);
  const details = { address: ADDRESS, description: NOTE, accessDetails: NOTE };
  const job = await world.job({ requester, ...details });
  await finishJob(job);
  const stuck = await world.submit(requester, { ...details, category: 'lockout' });
  await (await world.support()).call(supportRoutes.cancelRequest, on(stuck.id, { reason: NAME }));
  expect((await tracesOf(requester)).length).toBeGreaterThan(12);

  await close(requester);
  await world.advance(10 * MINUTE);

  expect(await tracesOf(requester, HOME.lat)).toEqual([]);
  expect(mediaFiles(world)).toHaveLength(1);
  await expectJobStillOpens(job.technician, job.id);
  expect(await job.technician.call(reviewRoutes.profile, on(job.technician.id))).toMatchObject({
    rating: null,
    ratingCount: 0,
  });
});

test('nothing is left of a technician', async () => {
  const at = north(2);
  const business = { businessName: `${NAME} Ltd`, licenceNo: NOTE };
  const technician = await world.technician({ displayName: NAME, at, ...business });
  const file = { name: `${NAME}.pdf`, content: Buffer.from(`%PDF-1.4 ${NAME}, ${ADDRESS}`) };
  await technician.call(technicianRoutes.addDocument, { file });
  await liveALife(technician);
  const left = await world.job({ technician });
  await say(left.requester, left.id, `Hurry, ${NAME}`);
  await technician.call(requestRoutes.withdraw, on(left.id, { reason: NOTE }));
  await left.requester.call(requestRoutes.cancel, on(left.id, {}));
  const job = await world.job({ technician, description: 'A leak under the sink' });
  await finishJob(job);
  const suspension = { params: { userId: technician.id }, body: { reason: NOTE } };
  await (await world.support()).call(supportRoutes.suspend, suspension);
  expect(await tracesOf(technician)).toContain('media');

  await close(technician);
  await world.advance(10 * MINUTE);

  expect(await tracesOf(technician, at.lat)).toEqual([]);
  await expectJobStillOpens(job.requester, job.id);
  const request = await job.requester.call(requestRoutes.get, on(job.id));
  expect(request).toMatchObject({ description: 'A leak under the sink', ...HOME });
  expect(request.technician.name).toBe('Deleted account');
  expect((await job.requester.fetch(request.photos[0].url)).status).toBe(200);
  expect(mediaFiles(world)).toHaveLength(1);
});

async function building(manager, resident, address) {
  await manager.call(planRoutes.buy, { body: { plan: 'small' } });
  const body = { label: address, address, ...HOME };
  const unit = await manager.call(communityRoutes.addUnit, { body });
  const { invite } = await manager.call(communityRoutes.invite, on(unit.id));
  await resident.call(residentRoutes.join, { body: { inviteCode: invite.code } });
  await manager.call(communityRoutes.startCheck, { body: {} });
  await resident.call(residentRoutes.answer, { body: { status: 'help_needed' } });
  return unit;
}

test('nothing is left of a manager', async () => {
  const manager = await world.person({ displayName: NAME });
  const resident = await world.person();
  const unit = await building(manager, resident, ADDRESS);
  await liveALife(manager);
  const technician = await world.technician();
  const { id } = await manager.call(
    communityRoutes.raiseRequest,
    on(unit.id, { category: 'water_damage', description: NOTE }),
  );
  await technician.accept();
  await finishJob({ id, requester: manager, technician });
  expect(await tracesOf(manager)).toContain('units');

  await close(manager);
  expect(await resident.call(residentRoutes.get)).toEqual({ residency: null });
  await world.advance(10 * MINUTE);

  expect(await tracesOf(manager)).toEqual([]);
  expect(mediaFiles(world)).toHaveLength(1);
  await expectJobStillOpens(technician, id);
});

test("a resident leaves their manager's dashboard at once", async () => {
  const manager = await world.person();
  const resident = await world.person({ displayName: NAME });
  await building(manager, resident, '12 Elm Street');

  await close(resident);

  const { units } = await manager.call(communityRoutes.dashboard);
  expect(units).toMatchObject([{ resident: null, safety: null }]);
  await world.advance(10 * MINUTE);
  expect(await tracesOf(resident)).toEqual([]);
});

test('erasure waits for a job to be paid and its dispute closed', async () => {
  const technician = await world.technician({ displayName: NAME });
  const { id, requester } = await world.job({ technician, status: 'completed' });
  await bill(technician, id);
  await close(technician);

  await world.advance(DAY);
  expect(await tracesOf(technician)).toContain('users');
  await pay(requester, id);
  await requester.call(paymentRoutes.question, on(id, { reason: 'Too much' }));
  await world.advance(DAY);
  expect(await tracesOf(technician)).toContain('users');
  await (await world.support()).call(disputeRoutes.close, on(id, { reason: 'It is right' }));
  await world.advance(HOUR);
  expect(await tracesOf(technician)).toEqual([]);
});

test('erasure comes by day 30 though a job is never settled', async () => {
  const requester = await world.person({ displayName: NAME });
  await world.job({ requester, status: 'completed', address: ADDRESS });
  await close(requester);

  await world.advance(29 * DAY);
  expect(await tracesOf(requester)).toEqual(['requests', 'users']);
  await world.advance(DAY);
  expect(await tracesOf(requester)).toEqual([]);
});
