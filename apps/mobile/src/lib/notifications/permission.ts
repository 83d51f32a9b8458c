import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

import { createChannels } from '@/lib/notifications/channels';
import { toPermission } from '@/lib/permission';

export const readNotificationPermission = async () => toPermission(await getPermissionsAsync());

export async function requestNotificationPermission() {
  // Android 13 shows no prompt until a channel exists.
  await createChannels();
  return toPermission(await requestPermissionsAsync());
}
