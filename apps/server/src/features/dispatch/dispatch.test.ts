import { distanceMetres } from '@repair/contract/geo';
import { offerRoutes } from '@repair/contract/offers';
import { requestRoutes } from '@repair/contract/requests';
import { technicianRoutes } from '@repair/contract/technicians';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { cancelRequest, holders, readRequest, saying } from '#testing/dispatch';
import { POSTGRES_URL } from '#testing/postgres';
import { unreachable, withScriptedNotifier } from '#testing/scripted-notifier';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { HOME, north } from '#testing/world';

const world = useTestServer();
const crew = (count) =>
  Promise.all(
    Array.from({ length: count }, (_, index) => world.technician({ at: north(index + 1) })),
  );

test('matching equals brute force, across the antimeridian and near the poles too', async () => {
  const technicians = await crew(6);
  const offset = fc.record({
    lat: fc.integer({ min: -400, max: 400 }),
    lng: fc.integer({ min: -600, max: 600 }),
  });
  const centres = fc.constantFrom(
    HOME,
    { lat: -17, lng: 179.99 },
    { lat: 66, lng: -179.99 },
    { lat: 89.9, lng: 10 },
  );
  const property = fc.asyncProperty(
    centres,
    fc.array(offset, { minLength: 6, maxLength: 6 }),
    async (centre, offsets) => {
      const spots = offsets.map(({ lat, lng }) => ({
        lat: Math.min(90, centre.lat + lat / 1000),
        lng: ((centre.lng + lng / 1000 + 540) % 360) - 180,
      }));
      await Promise.all(technicians.map((one, index) => one.moveTo(spots[index])));
      const metres = spots.map((spot) => Math.round(distanceMetres(spot, centre)));
      const requester = await world.person();
      const { id } = await world.submit(requester, centre);
      const closest = Math.min(...metres);
      expect((await holders(technicians)).map((index) => metres[index])).toEqual(
        closest <= 25_000 ? [closest] : [],
      );
      await cancelRequest(requester, id);
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 50 });
});

test('distance equal to the radius is in, and a fix 15 minutes old is out', async () => {
  const [edge, stale] = [
    await world.technician({ at: north(5), radiusKm: 5 }),
    await world.technician({ at: { ...north(1), ageMs: 900_000 } }),
  ];
  await world.submit(await world.person());
  expect(await holders([edge, stale])).toEqual([0]);
});

test('five offers go out in order, then the request goes to support', async () => {
  const technicians = await crew(6);
  const requester = await world.person();
  const { id } = await world.submit(requester);
  for (let turn = 0; turn < 5; turn++) {
    expect(await holders(technicians)).toEqual([turn]);
    const { offer } = await technicians[turn].work();
    await world.advance(60);
    expect(await technicians[turn].outcome(offerRoutes.accept, { params: offer })).toBe(
      '409 offer_expired',
    );
  }
  expect((await readRequest(requester, id)).status).toBe('unmatched');
  expect(await world.queue()).toMatchObject([{ kind: 'unmatched', requestId: id }]);
});

test('the higher rating wins a tie, an unrated technician comes last, and closer beats both', async () => {
  const technicians = [];
  for (const [km, rating] of [
    [3, null],
    [3, 4.2],
    [3, 4.9],
    [2.99, 1],
  ]) {
    const one = await world.technician({ at: north(km) });
    await world.db
      .updateTable('technicians')
      .set({ rating_avg: rating })
      .where('user_id', '=', one.id)
      .execute();
    technicians.push(one);
  }
  await world.submit(await world.person());
  for (const turn of [3, 2, 1, 0]) {
    expect(await holders(technicians)).toEqual([turn]);
    await technicians[turn].decline();
  }
});

test('a technician who comes on duty is offered the unmatched request that has waited longest', async () => {
  const technician = await world.technician({ available: false });
  const first = await world.submit(await world.person());
  await world.advance(30);
  const second = await world.submit(await world.person());
  expect([first.status, second.status]).toEqual(['unmatched', 'unmatched']);

  const socket = await openSocket(technician);
  await technician.call(technicianRoutes.setAvailability, { body: { available: true } });
  await world.advance(3);
  expect(await socket.next('offer.new')).toMatchObject({ requestId: first.id });
  await technician.accept();
  expect(await world.queue()).toMatchObject([{ kind: 'unmatched', requestId: second.id }]);
});

test("a request id is stored once; changed content or another account's id is refused", async () => {
  const technicians = await crew(2);
  const [requester, other] = [await world.person(), await world.person()];
  const body = { id: crypto.randomUUID(), category: 'water_damage', description: 'Attic', ...HOME };
  const send = (client, changes) =>
    client.outcome(requestRoutes.submit, { body: { ...body, ...changes } });

  const answers = await Promise.all(Array.from({ length: 8 }, () => world.submit(requester, body)));
  expect(answers).toEqual(Array(8).fill(await readRequest(requester, body.id)));
  expect(await holders(technicians)).toEqual([0]);
  expect(await world.sent(requester.id)).toHaveLength(1);

  for (const changes of [{ description: 'Cellar' }, { category: 'burst_pipe' }, north(1)])
    expect(await send(requester, changes)).toBe('409 id_reused');
  expect(await send(other)).toBe('404 not_found');
  expect((await other.call(requestRoutes.list)).items).toEqual([]);

  await cancelRequest(requester, body.id);
  expect((await world.submit(requester, body)).status).toBe('cancelled');
  expect((await requester.call(requestRoutes.list)).items).toHaveLength(1);
  expect(await holders(technicians)).toEqual([]);
});

test('an offer notice is retried while the offer lasts, and dropped once it has ended', async () => {
  const notifier = await withScriptedNotifier(world);
  const technicians = [];
  for (const km of [1, 2, 3])
    technicians.push(await world.technician({ at: north(km), smsOptIn: true }));
  const requester = await world.person();
  await world.advance(0);
  notifier.push = notifier.sms = unreachable;
  await world.submit(requester);
  await world.advance(60);
  await technicians[1].decline();
  await world.advance(0);

  notifier.calls.length = 0;
  notifier.push = notifier.sms = () => 'sent';
  await world.advance(30);
  await world.advance(0);
  const told = technicians.map(({ id, phone }) => [id, phone].flatMap(notifier.textsTo));
  expect(told).toEqual([[], [], [saying('New job offer'), saying('1.9 mi away')]]);
});

test.runIf(POSTGRES_URL)(
  '50 simultaneous requests give each of 10 technicians one offer',
  async () => {
    const technicians = await crew(10);
    const requesters = await Promise.all(Array.from({ length: 50 }, () => world.person()));
    const requests = await Promise.all(requesters.map((requester) => world.submit(requester)));
    expect(requests.filter(({ status }) => status === 'dispatched')).toHaveLength(10);
    expect(await holders(technicians)).toHaveLength(10);
  },
);
