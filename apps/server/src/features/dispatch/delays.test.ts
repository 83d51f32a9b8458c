import { requestRoutes } from '@repair/contract/requests';
import { expect, test } from 'vitest';

import { holders, readRequest, saying, watchPushes } from '#testing/dispatch';
import { openSocket } from '#testing/socket-client';
import { useTestServer } from '#testing/test-server';
import { north } from '#testing/world';

const world = useTestServer();
const findSomeoneElse = (client, id) =>
  client.outcome(requestRoutes.findSomeoneElse, { params: { id } });

test('a technician who does not move is nudged at 3 minutes, and can be replaced at 6', async () => {
  const { id, requester, technician, request } = await world.job();
  const next = await world.technician({ at: north(8) });
  const toTechnician = await watchPushes(world, technician);
  const toRequester = await watchPushes(world, requester);

  await world.advance(179);
  await technician.moveTo(north(2.95));
  expect(await toTechnician()).toEqual([]);
  await world.advance(1);
  expect(await toTechnician()).toEqual([saying('Are you on your way?')]);
  await world.advance(179);
  expect(await findSomeoneElse(requester, id)).toBe('409 not_stalled');
  expect([await toTechnician(), await toRequester(), await world.queue()]).toEqual([[], [], []]);

  const socket = await openSocket(requester);
  await world.advance(1);
  expect(await socket.next('refresh')).toMatchObject({ topic: 'requests' });
  expect(await toTechnician()).toEqual([saying('You seem delayed')]);
  expect(await toRequester()).toEqual([saying('Your technician seems delayed')]);
  expect(await world.queue()).toMatchObject([{ kind: 'stalled', requestId: id }]);
  expect(await readRequest(requester, id)).toMatchObject({ status: 'accepted', stalled: true });

  expect(await findSomeoneElse(technician, id)).toBe('404 not_found');
  expect(await findSomeoneElse(requester, id)).toBe('200');
  expect(await findSomeoneElse(requester, id)).toBe('409 not_stalled');
  expect(await toTechnician()).toEqual([saying('Do not go there')]);
  expect(await toRequester()).toEqual([saying('Finding another technician')]);
  expect(await technician.outcome(requestRoutes.get, { params: { id } })).toBe('404 not_found');
  expect(await world.queue()).toEqual([]);

  const again = await next.accept();
  expect(again).toMatchObject({ id, stalled: false, technician: { id: next.id } });
  expect(again.doorCode).not.toBe(request.doorCode);
  expect(again.events.slice(0, request.events.length)).toEqual(request.events);
});

test('en route, 10 minutes without getting closer is a stall, and getting closer ends it', async () => {
  const { id, requester, technician } = await world.job({ status: 'en_route' });
  const stalled = async () => (await readRequest(requester, id)).stalled;
  await world.advance(300);
  await technician.moveTo(north(2));
  await world.advance(300);
  await technician.moveTo(north(2.5));
  await world.advance(299);
  expect(await stalled()).toBe(false);
  await world.advance(1);
  expect(await stalled()).toBe(true);
  expect(await world.queue()).toMatchObject([{ kind: 'stalled', requestId: id }]);

  await technician.moveTo(north(1));
  await world.advance(30);
  expect(await stalled()).toBe(false);
  expect(await world.queue()).toEqual([]);
});

test('lost GPS never reassigns a job, and arriving clears the stall', async () => {
  const { id, requester, technician } = await world.job({ status: 'en_route' });
  const spare = await world.technician({ at: north(1) });
  for (let round = 0; round < 6; round++) {
    await world.advance(600);
    await spare.moveTo(north(1));
  }
  expect(await readRequest(requester, id)).toMatchObject({
    status: 'en_route',
    technician: { id: technician.id, positionAgeSeconds: 3600 },
  });
  expect(await holders([spare])).toEqual([]);

  expect((await technician.setStatus(id, 'on_site')).stalled).toBe(false);
  await world.advance(3600);
  expect(await world.queue()).toEqual([]);
});

test('the requester is told to try elsewhere at 10 minutes, and when the search ends', async () => {
  const requester = await world.person();
  const { id } = await world.submit(requester);
  const pushes = await watchPushes(world, requester);
  const after = async (seconds) => {
    await world.advance(seconds);
    return [(await readRequest(requester, id)).tryElsewhere, ...(await pushes())];
  };
  expect(await after(599)).toEqual([false]);
  expect(await after(1)).toEqual([true, saying('after 10 minutes')]);
  expect(await after(6599)).toEqual([true]);
  expect(await after(1)).toEqual([true, saying('search has ended')]);

  const late = await world.technician();
  expect(await after(60)).toEqual([true]);
  expect(await holders([late])).toEqual([]);
  expect(await world.queue()).toMatchObject([{ kind: 'unmatched', requestId: id }]);
});

test('five refusals end the search at once', async () => {
  const technicians = [];
  for (const km of [1, 2, 3, 4, 5]) technicians.push(await world.technician({ at: north(km) }));
  const requester = await world.person();
  const { id } = await world.submit(requester);
  const pushes = await watchPushes(world, requester);
  for (const technician of technicians) await technician.decline();
  await world.advance(5);
  expect(await pushes()).toEqual([saying('Support is finding'), saying('search has ended')]);
  expect(await readRequest(requester, id)).toMatchObject({ offersMade: 5, tryElsewhere: true });
});
