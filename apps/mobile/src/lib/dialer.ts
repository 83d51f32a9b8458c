import { openURL } from 'expo-linking';

/** Whether the dialer opened. `canOpenURL` is not asked: it says no on phones that can call. */
export const openDialer = (number: string) => openURL(`tel:${number}`).catch(() => false);
