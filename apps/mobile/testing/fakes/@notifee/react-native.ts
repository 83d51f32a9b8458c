import AppState from '../../app-state';
import { resettable, subscribe } from '../../resettable';

export const AndroidImportance = { DEFAULT: 3, HIGH: 4 };
export const EventType = { DISMISSED: 0, PRESS: 1 };

const foregroundListeners = new Set<(event) => void>();
let backgroundListener;

export const fakeTray = resettable(() => ({ channels: [], shown: [], launchedBy: null }));

/** The user taps one of `fakeTray.shown`, whether or not the app is running. */
export function tapNotice(notification) {
  const event = { type: EventType.PRESS, detail: { notification } };
  if (foregroundListeners.size === 0) fakeTray.launchedBy = event.detail;
  if (AppState.currentState === 'active') foregroundListeners.forEach((listen) => listen(event));
  else backgroundListener(event);
}

export default {
  createChannels: async (channels) => void (fakeTray.channels = channels),
  displayNotification: async (notification) => void fakeTray.shown.push(notification),
  cancelAllNotifications: async () => void (fakeTray.shown = []),
  getInitialNotification: async () => fakeTray.launchedBy,
  onForegroundEvent: (listener) => subscribe(foregroundListeners, listener).remove,
  onBackgroundEvent: (listener) => void (backgroundListener = listener),
};
