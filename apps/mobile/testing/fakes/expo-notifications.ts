import { randomUUID } from 'node:crypto';

import { Platform } from 'react-native';

import { permissionOf, resettable, subscribe } from '../resettable';

const responseListeners = new Set<(response) => void>();
const tokenListeners = new Set<(token) => void>();

export const fakePush = resettable(() => ({
  /** `granted`, `denied` or `undetermined`. */
  permission: 'granted',
  /** What the user answers at the prompt. */
  answer: 'granted',
  /** Null while the phone is not registered with its push service. */
  token: null,
  handler: null,
  lastResponse: null,
}));

const toNotification = ({ title, body, ...data }) => ({
  request: { identifier: randomUUID(), content: { title, body, data }, trigger: { type: 'push' } },
});

/** A push arrives while the app is open. Gives what the system is told to do with it. */
export const receivePush = (notice) => fakePush.handler.handleNotification(toNotification(notice));

/** The user taps a push, whether or not the app is running. */
export function tapPush(notice) {
  fakePush.lastResponse = { notification: toNotification(notice) };
  responseListeners.forEach((listener) => listener(fakePush.lastResponse));
}

export function issuePushToken(data = randomUUID()) {
  fakePush.token = data;
  const token = { type: Platform.OS, data };
  tokenListeners.forEach((listener) => listener(token));
  return token;
}

export const getPermissionsAsync = permissionOf(fakePush).read;
export const requestPermissionsAsync = permissionOf(fakePush).request;
export const getDevicePushTokenAsync = async () => issuePushToken(fakePush.token ?? undefined);
export const unregisterForNotificationsAsync = async () => void (fakePush.token = null);
export const addPushTokenListener = (listener) => subscribe(tokenListeners, listener);
export const setNotificationHandler = (handler) => void (fakePush.handler = handler);
export const addNotificationResponseReceivedListener = (listener) =>
  subscribe(responseListeners, listener);
export const getLastNotificationResponse = () => fakePush.lastResponse;
export const clearLastNotificationResponse = () => void (fakePush.lastResponse = null);
export const dismissAllNotificationsAsync = async () => undefined;
