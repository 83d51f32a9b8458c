import { createListeners } from '@/lib/listeners';
import { moveIntoVault, openVault } from '@/lib/storage/backends';
import { type KeyValueStore, parseStored } from '@/lib/storage/key-value';

/** Raise it when a stored shape changes: what an older app stored is then dropped. */
const STORED_STATE_VERSION = 1;
const ANY_ACCOUNT = 'account:';

let opened: { vault: KeyValueStore; prefix: string } | null = null;
const switches = createListeners();

function removeAccountKeys(vault: KeyValueStore, shouldRemove: (key: string) => boolean) {
  for (const key of vault.keys()) {
    if (key.startsWith(ANY_ACCOUNT) && shouldRemove(key)) vault.removeItem(key);
  }
}

/** The signed-in account's private storage. With nobody signed in it is empty and keeps nothing. */
export const accountStorage = {
  /** Also erases what any other account left behind. */
  open(accountId: string, keep: boolean) {
    const prefix = `${ANY_ACCOUNT}${accountId}:${STORED_STATE_VERSION}:`;
    const vault = openVault(keep);
    removeAccountKeys(vault, (key) => !key.startsWith(prefix));
    opened = { vault, prefix };
    switches.emit();
  },

  /** Gathers what an expired sign-in left, for `open` to hand back to its owner or erase. */
  gatherLeftovers: (keep: boolean) => moveIntoVault(ANY_ACCOUNT, keep),

  close() {
    opened = null;
    switches.emit();
  },

  erase() {
    if (!opened) return;
    const { vault, prefix } = opened;
    removeAccountKeys(vault, (key) => key.startsWith(prefix));
  },

  onSwitch: switches.add,

  read: <Value>(name: string) => parseStored<Value>(opened?.vault.getItem(opened.prefix + name)),

  write(name: string, value: unknown) {
    try {
      opened?.vault.setItem(opened.prefix + name, JSON.stringify(value));
    } catch {
      // Full storage must not stop an emergency: the app carries on from memory.
    }
  },

  remove: (name: string) => opened?.vault.removeItem(opened.prefix + name),
};
