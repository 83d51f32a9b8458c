import { type KeyValueStore, parseStored } from '@/lib/storage/key-value';

export const asksToKeepSignIn: boolean = true;

const asKeyValueStore = (storage: Storage): KeyValueStore => ({
  getItem: (key) => storage.getItem(key),
  setItem: (key, value) => storage.setItem(key, value),
  removeItem: (key) => storage.removeItem(key),
  keys: () => Object.keys(storage),
});

export const deviceStorage = asKeyValueStore(localStorage);
const tabStorage = asKeyValueStore(sessionStorage);

/** Without "Keep me signed in" everything lasts for the tab, so two tabs can be two people. */
export const openVault = (keep: boolean) => (keep ? deviceStorage : tabStorage);

export const readSecret = <Value>(key: string) =>
  parseStored<Value>(tabStorage.getItem(key) ?? deviceStorage.getItem(key));

export function writeSecret(key: string, value: unknown, keep: boolean) {
  if (value === null) openVault(keep).removeItem(key);
  else openVault(keep).setItem(key, JSON.stringify(value));
}

/** Takes over what was stored under the other answer to "Keep me signed in". */
export function moveIntoVault(keyPrefix: string, keep: boolean) {
  const other = openVault(!keep);
  for (const key of other.keys().filter((name) => name.startsWith(keyPrefix))) {
    openVault(keep).setItem(key, other.getItem(key) ?? 'null');
    other.removeItem(key);
  }
}
