import { resettable } from '../resettable';

/** Each file is `{encryptionKey, values}`, by its id. */
export const fakeDisk = resettable(() => ({ files: new Map() }));

export function createMMKV({ id, encryptionKey }) {
  function values() {
    const file = fakeDisk.files.get(id);
    if (!file || file.encryptionKey !== encryptionKey) {
      fakeDisk.files.set(id, { encryptionKey, values: new Map() });
    }
    return fakeDisk.files.get(id).values;
  }
  return {
    getString: (key) => values().get(key),
    set: (key, value) => void values().set(key, value),
    remove: (key) => values().delete(key),
    getAllKeys: () => [...values().keys()],
  };
}

export const deleteMMKV = (id) => fakeDisk.files.delete(id);
