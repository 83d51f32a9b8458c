import { openURL } from 'expo-linking';

/** Hands an address to the app that owns it, and says whether one took it. */
export const openOutside = (url: string): Promise<boolean> => openURL(url).catch(() => false);
