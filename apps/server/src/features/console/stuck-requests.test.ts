import { supportRoutes } from '@repair/contract/support';
import { expect, test } from 'vitest';

import { holders, readRequest, saying, watchPushes } from '#testing/dispatch';
import { useTestServer } from '#testing/test-server';
import { north } from '#testing/world';

const world = useTestServer();
const offerTo = async (technician, id) =>
  (await world.support()).outcome(supportRoutes.offerRequest, {
    params: { id },
    body: { technicianId: technician.id },
  });

test('support sees why each was skipped, and may overlook only radius, an old fix or a refusal', async () => {
  const busy = (await world.job()).technician;
  const never = {
    busy,
    not_approved: await world.technician({ approved: false, available: true }),
    insurance_expired: await world.technician({ insuranceExpiry: '2027-01-05' }),
    wrong_category: await world.technician({ categories: ['mold'] }),
    off_duty: await world.technician({ available: false }),
    own_request: await world.technician(),
  };
  const overlookable = {
    already_asked: await world.technician(),
    stale_fix: await world.technician({ at: { ...north(4), ageMs: 3_600_000 } }),
    outside_radius: await world.technician({ at: north(100) }),
  };
  const outOfReach = await world.technician({ at: north(200) });
  const requester = never.own_request;
  const { id } = await world.submit(requester);
  await overlookable.already_asked.decline();

  const { nearby } = await (await world.support()).call(supportRoutes.request, { params: { id } });
  expect(Object.fromEntries(nearby.map((one) => [one.skipReasons.join(), one.id]))).toEqual(
    Object.fromEntries(
      Object.entries({ ...never, ...overlookable }).map(([reason, one]) => [reason, one.id]),
    ),
  );
  expect(nearby.slice(-3).map(({ distanceM }) => distanceM)).toEqual([4000, 100_000, 3000]);

  for (const technician of [...Object.values(never), outOfReach])
    expect(await offerTo(technician, id)).toBe('409 not_offerable');
  for (const technician of Object.values(overlookable)) {
    expect(await offerTo(technician, id)).toBe('204');
    expect(await offerTo(technician, id)).toBe('409 request_not_stuck');
    expect((await technician.work()).offer).toMatchObject({ requestId: id, secondsLeft: 60 });
    expect(await readRequest(requester, id)).toMatchObject({
      offersMade: 1,
      offeredBySupport: true,
    });
    await world.advance(60);
    expect((await readRequest(requester, id)).status).toBe('unmatched');
  }
});

test('support hands a stalled job to someone else, or cancels it, but cannot open one that is not stuck', async () => {
  const { id, requester, technician } = await world.job();
  const [agent, other] = [await world.support(), await world.technician({ at: north(40) })];
  const params = { id };
  expect(await agent.outcome(supportRoutes.request, { params })).toBe('404 not_found');
  expect(await agent.outcome(supportRoutes.cancelRequest, { params, body: {} })).toBe(
    '404 not_found',
  );
  expect(await offerTo(other, id)).toBe('409 request_not_stuck');

  await world.advance(360);
  const pushes = await watchPushes(world, technician);
  expect(await offerTo(other, id)).toBe('204');
  expect(await pushes()).toEqual([saying('no longer yours')]);
  expect(await holders([technician, other])).toEqual([1]);

  await agent.call(supportRoutes.cancelRequest, {
    params,
    body: { reason: 'Fixed by a neighbour' },
  });
  expect((await readRequest(requester, id)).status).toBe('cancelled');
  expect([await holders([other]), await world.queue()]).toEqual([[], []]);
});
