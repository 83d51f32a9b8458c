import { HOME } from '@repair/server/testing/world';

import AppState from '../app-state';
import { permissionOf, resettable } from '../resettable';
import { definedTasks } from './expo-task-manager';

export const fakeLocation = resettable(() => ({
  /** `granted`, `denied` or `undetermined`. */
  permission: 'granted',
  /** What the user answers at the prompt. */
  answer: 'granted',
  isSwitchedOn: true,
  /** `{lat, lng, accuracyM?, ageMs?}`, or null for no signal. */
  position: HOME,
  lastKnown: null,
  /** `{task, options}` while background updates run. */
  updates: null,
}));

const toLocation = ({ lat, lng, accuracyM = 12, ageMs = 0 }) => ({
  coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
  timestamp: Date.now() - ageMs,
});

/** Wakes the background task with a batch of positions, and waits until it has finished. */
export const deliverInBackground = (...positions) =>
  definedTasks.get(fakeLocation.updates.task)({ data: { locations: positions.map(toLocation) } });

export const Accuracy = { Balanced: 3, High: 4 };
export const getForegroundPermissionsAsync = permissionOf(fakeLocation).read;
export const requestForegroundPermissionsAsync = permissionOf(fakeLocation).request;
export const hasServicesEnabledAsync = async () => fakeLocation.isSwitchedOn;

export async function getCurrentPositionAsync() {
  if (!fakeLocation.position) throw new Error('Current location is unavailable.');
  return toLocation(fakeLocation.position);
}

export const getLastKnownPositionAsync = async () =>
  fakeLocation.lastKnown && toLocation(fakeLocation.lastKnown);

export async function startLocationUpdatesAsync(task, options) {
  if (fakeLocation.permission !== 'granted') throw new Error('Not authorized.');
  if (AppState.currentState !== 'active') throw new Error('The app is in the background.');
  fakeLocation.updates = { task, options };
}

export async function stopLocationUpdatesAsync() {
  if (!fakeLocation.updates) throw new Error('Task not found.');
  fakeLocation.updates = null;
}
