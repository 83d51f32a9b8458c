import type { Device } from '@repair/contract/accounts';
import * as Notifications from 'expo-notifications';

import type { Stop } from '@/lib/listeners';
import { createChannels } from '@/lib/notifications/channels';

let lastToken: string | null = null;

/** The APNs or FCM token. It rejects in an Android build without Firebase. */
export async function readPushDevice(): Promise<Device> {
  // A push that names a channel which does not exist yet arrives quietly.
  await createChannels();
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  lastToken = String(data);
  return { pushToken: lastToken, platform: type === 'ios' ? 'ios' : 'android' };
}

export function onPushTokenChange(listener: () => void): Stop {
  // Reading the token fires this too.
  const subscription = Notifications.addPushTokenListener(({ data }) => {
    if (data !== lastToken) listener();
  });
  return () => subscription.remove();
}

export const dropPushToken = () => Notifications.unregisterForNotificationsAsync();
