import type { Device } from '@repair/contract/accounts';

import { newId } from '@/lib/ids';
import type { Stop } from '@/lib/listeners';
import { accountStorage } from '@/lib/storage/account-storage';

const STORAGE_NAME = 'push-token';

/** Notices reach a browser over the socket, so its token only tells it from other devices. */
export async function readPushDevice(): Promise<Device> {
  const pushToken = accountStorage.read<string>(STORAGE_NAME) ?? newId();
  accountStorage.write(STORAGE_NAME, pushToken);
  return { pushToken, platform: 'web' };
}

export const onPushTokenChange = (): Stop => () => undefined;
export const dropPushToken = async () => undefined;
