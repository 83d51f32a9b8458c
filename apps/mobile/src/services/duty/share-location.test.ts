import { accountRoutes } from '@repair/contract/accounts';
import { requestRoutes } from '@repair/contract/requests';
import { technicianRoutes } from '@repair/contract/technicians';
import { north } from '@repair/server/testing/world';
import {
  advancePhoneClock,
  closeApp,
  leaveApp,
  network,
  openServices,
  returnToApp,
  setUpServer,
} from '@testing/app';
import { deliverInBackground, fakeLocation } from '@testing/fakes/expo-location';
import { fakeKeychain } from '@testing/fakes/expo-secure-store';
import { waitFor } from '@testing-library/react-native';

import { queryClient } from '@/api/query-client';
import { locate } from '@/lib/location/locate';
import { signOut } from '@/services/session';
import { useSharing } from '@/stores/sharing';

const world = setUpServer();

const posts = () => network.calls('POST /technician/location').length;
const pace = () => fakeLocation.updates?.options.timeInterval ?? null;
const sharing = () => useSharing.getState();

let kilometresOut = 0;

async function openOnDuty() {
  fakeLocation.position = north((kilometresOut += 200));
  const technician = await world.technician({ at: null });
  openServices({ as: technician });
  await waitFor(() => expect(sharing().lastFixAt).not.toBeNull());
  await waitFor(() => expect(pace()).toBe(120_000));
  return technician;
}

test('the pace follows the duty, and nothing is shared off duty', async () => {
  const technician = await openOnDuty();
  expect(fakeLocation.updates.options).toMatchObject({
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
  });

  const { id, requester } = await world.job({ technician, ...north(1, fakeLocation.position) });
  await waitFor(() => expect([sharing().duty, pace()]).toEqual(['on_job', 10_000]));

  await requester.call(requestRoutes.cancel, { params: { id } });
  await waitFor(() => expect([sharing().duty, pace()]).toEqual(['waiting', 120_000]));

  await technician.call(technicianRoutes.setAvailability, { body: { available: false } });
  returnToApp();
  await waitFor(() => expect([sharing().duty, pace()]).toEqual(['off', null]));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const before = posts();
  advancePhoneClock(600);
  returnToApp();
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(posts()).toBe(before);
});

test('with the app closed, the task posts the newest fix with its age, at the pace', async () => {
  const technician = await openOnDuty();
  const start = fakeLocation.position;
  const { id, requester } = await world.job({ technician, ...north(5, start) });
  await waitFor(() => expect([sharing().duty, pace()]).toEqual(['on_job', 10_000]));
  leaveApp();
  closeApp();
  // The fix that the job asked for must arrive before the clock moves, or it would be the newest.
  await waitFor(() => expect(network.isQuiet()).toBe(true));
  await world.advance(60);
  const seen = async () => (await requester.call(requestRoutes.get, { params: { id } })).technician;

  fakeKeychain.isReadable = false;
  await deliverInBackground(north(1, start));
  expect([(await seen()).position, pace()]).toEqual([start, 10_000]);

  fakeKeychain.isReadable = true;
  await deliverInBackground(
    { ...north(2, start), ageMs: 20_000 },
    { ...north(1, start), ageMs: 30_000 },
  );
  expect((await seen()).position).toEqual(north(2, start));
  expect((await seen()).positionAgeSeconds).toBeGreaterThanOrEqual(19);

  await deliverInBackground(north(3, start));
  expect((await seen()).position).toEqual(north(2, start));
  advancePhoneClock(10);
  await deliverInBackground(north(3, start));
  expect((await seen()).position).toEqual(north(3, start));

  await technician.call(accountRoutes.signOut);
  advancePhoneClock(10);
  await deliverInBackground(north(4, start));
  expect(pace()).toBeNull();
});

test('it says why there is no position, recovers on resume, and stops at sign-out', async () => {
  await openOnDuty();
  const working = { ...fakeLocation };
  for (const [fault, problem] of [
    [{ position: null }, 'no_signal'],
    [{ isSwitchedOn: false }, 'switched_off'],
    [{ permission: 'denied' }, 'refused'],
    [{ position: { ...fakeLocation.position, accuracyM: 8000 } }, 'too_rough'],
    [{}, null],
  ]) {
    Object.assign(fakeLocation, working, fault);
    returnToApp();
    await waitFor(() => expect(sharing().problem).toBe(problem));
  }
  await waitFor(() => expect(sharing().worksInBackground).toBe(true));

  signOut();
  await waitFor(() => expect(pace()).toBeNull());
});

test('a one-off fix asks once, and falls back only to a recent position', async () => {
  Object.assign(fakeLocation, { permission: 'undetermined', position: null });
  fakeLocation.lastKnown = { ...north(1), accuracyM: -1, ageMs: 300_000 };

  expect(await locate({ waitMs: 5000, ask: false })).toEqual({ fix: null, reason: 'refused' });
  expect(await locate({ waitMs: 5000 })).toEqual({ fix: null, reason: 'no_signal' });
  const { fix } = await locate({ waitMs: 5000, maxAgeMs: 600_000 });
  expect(fix).toMatchObject({ ...north(1), accuracyM: null });
  expect(fix.ageMs).toBeGreaterThanOrEqual(300_000);
});
