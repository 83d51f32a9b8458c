import { resettable } from '../resettable';

export const fakeKeychain = resettable(() => ({ isReadable: true, items: new Map() }));

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'after first unlock, this device only';

export function getItem(key) {
  if (!fakeKeychain.isReadable) throw new Error('User interaction is not allowed.');
  return fakeKeychain.items.get(key)?.value ?? null;
}

export function setItem(key, value, { keychainAccessible }) {
  fakeKeychain.items.set(key, { value, keychainAccessible });
}
