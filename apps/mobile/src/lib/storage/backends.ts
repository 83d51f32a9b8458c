import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV, deleteMMKV, type MMKV } from 'react-native-mmkv';

import { type KeyValueStore, parseStored } from '@/lib/storage/key-value';

const VAULT_ID = 'vault';
const VAULT_KEY = 'vault-key';
// The default cannot be read on a locked iPhone, where background location needs the token.
const KEYCHAIN = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Whether sign-in asks "Keep me signed in". A phone always keeps it. */
export const asksToKeepSignIn: boolean = false;

const asKeyValueStore = (mmkv: MMKV): KeyValueStore => ({
  getItem: (key) => mmkv.getString(key) ?? null,
  setItem: (key, value) => mmkv.set(key, value),
  removeItem: (key) => void mmkv.remove(key),
  keys: () => mmkv.getAllKeys(),
});

/** For what belongs to no account and is not private. */
export const deviceStorage = asKeyValueStore(createMMKV({ id: 'device' }));

/** Throws when the keychain cannot be read, which is not the same as finding nothing. */
export const readSecret = <Value>(key: string) =>
  parseStored<Value>(SecureStore.getItem(key, KEYCHAIN));

/** Null erases it. `keep` matters only in a browser. */
export const writeSecret: (key: string, value: unknown, keep: boolean) => void = (key, value) =>
  SecureStore.setItem(key, JSON.stringify(value), KEYCHAIN);

function createVaultKey() {
  // A vault restored from a backup comes without its key, and can never be read.
  deleteMMKV(VAULT_ID);
  const key = btoa(String.fromCharCode(...getRandomValues(new Uint8Array(24))));
  writeSecret(VAULT_KEY, key, true);
  return key;
}

export const openVault: (keep: boolean) => KeyValueStore = () => {
  const encryptionKey = readSecret<string>(VAULT_KEY) ?? createVaultKey();
  return asKeyValueStore(createMMKV({ id: VAULT_ID, encryptionKey, encryptionType: 'AES-256' }));
};

/** A phone has only the one vault, so there is nothing to move. */
export const moveIntoVault: (keyPrefix: string, keep: boolean) => void = () => undefined;
