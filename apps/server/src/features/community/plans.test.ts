import { randomUUID } from 'node:crypto';

import { accountRoutes } from '@repair/contract/accounts';
import { alertRoutes } from '@repair/contract/alerts';
import {
  communityRoutes,
  demoBillingRoutes,
  planRoutes,
  residentRoutes,
} from '@repair/contract/community';
import { expect, test } from 'vitest';

import { addContact } from '#testing/alerts';
import { manager } from '#testing/community';
import { POSTGRES_URL } from '#testing/postgres';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { north } from '#testing/world';

const world = useTestServer();
const HOUR = 3600;

const buy = (person, body = {}) =>
  person.outcome(planRoutes.buy, { body: { plan: 'small', ...body } });
const restore = (person, receipt?) => person.outcome(planRoutes.restore, { body: { receipt } });
const flip = (person, status) => person.call(demoBillingRoutes.flip, { body: { status } });
const planOf = async (person) => (await person.call(planRoutes.get)).subscription;
const roleOf = async (person) => (await person.call(accountRoutes.me)).role;
const tryToAdd = (mona) => mona.outcome(communityRoutes.addUnit, { body: mona.unitBody() });

/** A store that knows the subscriptions in `sold`, by receipt. */
async function withStore(sold) {
  const store = { down: false, asked: 0, beforeAnswering: async () => undefined };
  async function find(receipt) {
    if (store.down) throw new Error('no route to the store');
    return sold[receipt] ?? null;
  }
  const billing = {
    startPurchase: (_plan, { receipt }) => find(receipt),
    restore: ({ receipt }) => find(receipt),
    async getPlan(_orgId, id) {
      store.asked++;
      const answer = { ...(await find(Object.keys(sold).find((key) => sold[key].id === id))) };
      await store.beforeAnswering();
      return answer;
    },
  };
  await world.restart({ providers: { billing } });
  return store;
}

test('a purchase makes a manager, tells their other devices, and outlives a restart', async () => {
  const person = await world.person();
  const socket = await openSocket(person);
  expect(await person.outcome(communityRoutes.dashboard)).toBe('403 forbidden');
  expect(await restore(person)).toBe('409 nothing_to_restore');
  expect([await buy(person), await buy(person)]).toEqual(['200', '200']);
  expect(await socket.next('refresh')).toEqual({ type: 'refresh', topic: 'me' });
  expect(await roleOf(person)).toBe('manager');
  expect(await buy(await world.support())).toBe('403 forbidden');

  await flip(person, 'past_due');
  const again = await world.startAnother();
  const { billing } = again.context.providers;
  expect(await billing.restore({ userId: person.id })).toMatchObject({ status: 'past_due' });
  await again.close();
  await world.advance(2 * HOUR);
  expect(await planOf(person)).toEqual({
    plan: 'small',
    status: 'past_due',
    unitLimit: 25,
    unitCount: 0,
  });
});

test('with no billing provider there is no plan to be had', async () => {
  await world.restart({ providers: { billing: undefined } });
  const person = await world.person();
  expect(await person.call(planRoutes.get)).toMatchObject({ onSale: false, subscription: null });
  expect([await buy(person), await restore(person)]).toEqual(Array(2).fill('409 plans_not_sold'));
  expect(await roleOf(person)).toBe('requester');
});

test('a technician cannot buy during a job, and otherwise passes their offer on', async () => {
  const { technician: busy } = await world.job();
  expect(await busy.call(planRoutes.get)).toMatchObject({ unfinishedWork: true });
  expect(await buy(busy)).toBe('409 job_in_progress');
  expect(await planOf(busy)).toBeNull();

  const [near, far] = [await world.technician(), await world.technician({ at: north(8) })];
  const { id } = await world.submit(await world.person());
  expect(await buy(near)).toBe('200');
  expect((await far.work()).offer.requestId).toBe(id);
  await far.accept();
  expect((await world.submit(await world.person())).status).toBe('unmatched');
});

test("only the store's word buys a plan, and one subscription serves one account", async () => {
  const paid = { id: 'sub-1', plan: 'small', status: 'active' };
  const store = await withStore({
    first: paid,
    renewed: paid,
    old: { id: 'sub-0', plan: 'large', status: 'cancelled' },
  });
  const people = await Promise.all([1, 2, 3, 4].map(() => world.person()));
  const [ada] = people;
  for (const receipt of [undefined, 'forged', 'old'])
    expect(await buy(ada, { receipt })).toBe('409 purchase_not_confirmed');
  expect(await restore(ada, 'old')).toBe('409 nothing_to_restore');
  store.down = true;
  expect(await buy(ada, { receipt: 'first' })).toBe('503 store_unreachable');
  expect(await roleOf(ada)).toBe('requester');
  store.down = false;

  const outcomes = await Promise.all(
    people.map((person) => buy(person, { plan: 'large', receipt: 'first' })),
  );
  expect([...outcomes].sort()).toEqual(['200', ...Array(3).fill('409 subscription_taken')]);
  const winner = people[outcomes.indexOf('200')];
  const other = people.find((person) => person !== winner);
  expect(await restore(other, 'renewed')).toBe('409 subscription_taken');
  expect(await roleOf(other)).toBe('requester');
  expect(await restore(winner, 'old')).toBe('409 nothing_to_restore');
  expect(await planOf(winner)).toMatchObject({ plan: 'small', status: 'active' });
});

test('a lapse is noticed with no call from the app; an outage or a slow answer changes nothing', async () => {
  const paid = { id: 'sub-1', plan: 'small', status: 'active' };
  const store = await withStore({ receipt: paid });
  const mona = await world.person();
  expect(await restore(mona, 'receipt')).toBe('200');

  paid.status = 'past_due';
  await world.advance(HOUR - 1);
  expect(store.asked).toBe(0);
  store.down = true;
  await world.advance(1);
  expect(await planOf(mona)).toMatchObject({ status: 'active' });
  store.down = false;
  await world.advance(300);
  await world.advance(HOUR);
  expect(await planOf(mona)).toMatchObject({ status: 'past_due' });
  expect(await world.sent(mona.id)).toMatchObject([{ text: expect.stringContaining('overdue') }]);

  store.beforeAnswering = async () => {
    paid.status = 'active';
    await restore(mona, 'receipt');
  };
  await world.advance(HOUR);
  expect(await planOf(mona)).toMatchObject({ status: 'active' });
});

test.each(['past_due', 'cancelled'])('%s is read-only for the manager alone', async (status) => {
  const mona = await manager(world);
  const unit = await mona.addUnit();
  const resident = await mona.moveIn(unit);
  const check = await mona.startCheck();
  await flip(mona, status);

  const body = { ...mona.unitBody(), category: 'fire' };
  for (const route of Object.values(communityRoutes)) {
    const params = { id: route === communityRoutes.endCheck ? check.id : unit.id };
    expect(await mona.outcome(route, { params, body: route.body && body }), route.path).toBe(
      route.method === 'GET' ? '200' : `409 plan_${status}`,
    );
  }
  await world.advance(1);
  await resident.call(residentRoutes.answer, { body: { status: 'safe' } });
  for (const person of [resident, mona]) {
    await addContact(person, 'Mum', world.newPhone());
    await person.call(alertRoutes.send, { body: { status: 'help_needed' } });
    await world.submit(person);
  }
  expect((await mona.dashboard()).units).toMatchObject([{ openRequests: [{}] }]);
  await resident.call(residentRoutes.leave);

  await flip(mona, 'active');
  expect(await tryToAdd(mona)).toBe('200');
});

test('the small plan holds 25 units and the large 250; a shrunk plan loses none', async () => {
  const mona = await manager(world);
  const [first] = await mona.addUnits(25);
  expect(await tryToAdd(mona)).toBe('409 unit_limit_reached');
  expect(await mona.addUnit({ id: first.id, label: first.label })).toEqual(first);

  await buy(mona, { plan: 'large' });
  const extra = await mona.addUnit();
  await buy(mona);
  expect(await planOf(mona)).toMatchObject({ unitCount: 26, unitLimit: 25 });
  expect(await mona.outcome(communityRoutes.startCheck)).toBe('409 plan_over_limit');
  await mona.call(communityRoutes.removeUnit, { params: { id: extra.id } });
  expect(await mona.outcome(communityRoutes.startCheck)).toBe('200');

  await buy(mona, { plan: 'large' });
  await world.db
    .insertInto('units')
    .values(await unitRows(224))
    .execute();
  expect([await tryToAdd(mona), await tryToAdd(mona)]).toEqual(['200', '409 unit_limit_reached']);
  expect((await mona.call(communityRoutes.listUnits)).items).toHaveLength(250);
});

async function unitRows(count) {
  const { id } = await world.db.selectFrom('organisations').select('id').executeTakeFirst();
  const row = () => ({ id: randomUUID(), org_id: id, label: 'Flat', address: 'Here' });
  return Array.from({ length: count }, row);
}

test.runIf(POSTGRES_URL)(
  'units added at once stop at the limit, by the database alone',
  async () => {
    const mona = await manager(world);
    const outcomes = await Promise.all(Array.from({ length: 40 }, () => tryToAdd(mona)));
    expect(outcomes.sort()).toEqual([
      ...Array(25).fill('200'),
      ...Array(15).fill('409 unit_limit_reached'),
    ]);

    await world.db.deleteFrom('units').execute();
    const inserts = await Promise.allSettled(
      (await unitRows(60)).map((row) => world.db.insertInto('units').values(row).execute()),
    );
    expect(inserts.flatMap(({ reason }) => reason?.constraint ?? [])).toEqual(
      Array(35).fill('units_within_limit'),
    );
    expect(await planOf(mona)).toMatchObject({ unitCount: 25 });
  },
);
