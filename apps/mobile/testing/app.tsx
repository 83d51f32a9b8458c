import '@/services/background';

import path from 'node:path';

import { borrowServer } from '@repair/server/testing/lending/borrow-server';
import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { store } from 'expo-router/build/global-state/router-store';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';

import { DataProvider } from '@/components/providers/data-provider';
import { signIn, suspendSession } from '@/services/session';
import { onReconnect } from '@/services/socket';

import { setAppState } from './app-state';
import { serverAddress } from './fakes/expo-constants';
import { relayTo } from './network';

export { network } from './network';

/**
 * Runs the real server for this file's tests, and gives its world: `person`, `technician`, `job`,
 * `advance`, `sent` and so on. The tests share its data.
 */
export function setUpServer() {
  const world = {};
  let relay;
  beforeAll(async () => {
    Object.assign(world, await borrowServer());
    relay = await relayTo(world.url);
    serverAddress.url = relay.url;
  });
  afterAll(async () => {
    relay?.close();
    await world.stop?.();
  });
  return world;
}

function storeSignIn(person) {
  if (!person) return;
  signIn(person);
  suspendSession();
}

/** Starts the real app at a route. With `as`, that person from the world signed in earlier. */
export function openApp({ as = undefined, at = '/' } = {}) {
  storeSignIn(as);
  const routes = getMockContext(path.join(__dirname, '../src/app'));
  return render(<ExpoRoot context={routes} location={at} />);
}

/** Starts the app's services around one component, or none, without the router. */
export function openServices({ as = undefined, children = null } = {}) {
  storeSignIn(as);
  return render(<DataProvider>{children}</DataProvider>);
}

/** Closes the app, leaving only what is on the phone's disk. Opening it again is a cold start. */
export const closeApp = () => screen.unmount();

/** Waits for the socket's next connection. Call it straight after opening the app. */
export const socketReady = () =>
  new Promise((resolve) => {
    const stop = onReconnect(() => resolve(stop()));
  });

export const currentPath = () => store.getRouteInfo().pathname;

export const leaveApp = () => act(() => setAppState('background'));
export const returnToApp = () => act(() => setAppState('active'));

/** Moves `Date.now` on, but not timers. The server has a clock of its own: `world.advance`. */
export function advancePhoneClock(seconds) {
  const offset = Date.now() - new Date().getTime() + seconds * 1000;
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offset);
}
