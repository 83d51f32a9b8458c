import { randomUUID } from 'node:crypto';

import {
  closeApp,
  currentPath,
  leaveApp,
  network,
  openApp,
  openServices,
  returnToApp,
  setUpServer,
  socketReady,
} from '@testing/app';
import { fakeTray, tapNotice } from '@testing/fakes/@notifee/react-native';
import { fakePush, issuePushToken, receivePush, tapPush } from '@testing/fakes/expo-notifications';
import { waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { signOut } from '@/services/session';

const world = setUpServer();

const notice = (link) => ({ id: randomUUID(), title: 'News', body: 'Open this', link });
const untilCalled = (call, times) => waitFor(() => expect(network.calls(call)).toHaveLength(times));

test('the device is registered while it can show a push, and follows its token', async () => {
  openServices({ as: await world.person() });
  await untilCalled('PUT /me/device', 1);
  expect(fakeTray.channels.map(({ id }) => id)).toEqual([
    'offers',
    'alerts',
    'updates',
    'messages',
  ]);

  returnToApp();
  fakePush.permission = 'denied';
  returnToApp();
  await untilCalled('DELETE /me/device', 1);

  fakePush.permission = 'granted';
  returnToApp();
  await untilCalled('PUT /me/device', 2);
  issuePushToken();
  await untilCalled('PUT /me/device', 3);
});

test('a notice shows once, by socket or push and across a restart, until sign-out', async () => {
  const requester = await world.person();
  await requester.fetch('/me/device', {
    method: 'PUT',
    body: { pushToken: issuePushToken().data, platform: 'ios' },
  });
  openServices({ as: requester });
  await socketReady();
  const { id } = await world.job({ requester });
  const about = () => fakeTray.shown.filter(({ data }) => data.link === `/requests/${id}`);
  await waitFor(() => expect(about()).not.toEqual([]));
  const [first] = about();
  expect(first.android.channelId).toBe('updates');

  closeApp();
  openServices();
  const behaviour = await receivePush({ ...notice(first.data.link), id: first.id });
  expect(behaviour).toMatchObject({ shouldShowBanner: false, shouldShowList: false });
  const other = notice(null);
  await receivePush(other);
  await waitFor(() => expect(fakeTray.shown.at(-1).id).toBe(other.id));
  expect(fakeTray.shown.filter((shown) => shown.id === first.id)).toHaveLength(1);

  signOut();
  await waitFor(() => expect(fakeTray.shown).toEqual([]));
});

test('a tap opens its screen once, from a cold start too, and never leaves the app', async () => {
  const pushed = jest.spyOn(router, 'push');
  tapPush(notice('/settings'));
  openApp({ as: await world.person() });
  await waitFor(() => expect(currentPath()).toBe('/settings'));

  closeApp();
  openApp();
  await waitFor(() => expect(currentPath()).toBe('/'));
  for (const link of ['https://example.org', '//example.org', '/\\example.org', 'tel:911']) {
    tapPush(notice(link));
    returnToApp();
  }
  expect(pushed).toHaveBeenCalledTimes(1);

  await receivePush(notice('/settings'));
  await waitFor(() => expect(fakeTray.shown).toHaveLength(1));
  leaveApp();
  tapNotice(fakeTray.shown[0]);
  returnToApp();
  await waitFor(() => expect(currentPath()).toBe('/settings'));
});
