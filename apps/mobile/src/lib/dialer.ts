import { openURL } from 'expo-linking';

/**
 * Whether the dialer is known to have opened, which in a browser it never is. `canOpenURL` is not
 * asked: it says no on phones that can call.
 */
export const openDialer = (number: string) => openURL(`tel:${number}`).catch(() => false);
