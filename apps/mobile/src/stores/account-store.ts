import { create } from 'zustand';

import { accountStorage } from '@/lib/storage/account-storage';

/**
 * A zustand store of JSON data that belongs to the signed-in account. It survives a restart and a
 * 401, is erased at sign-out, and is never seen by another account.
 */
export function createAccountStore<State extends object>(name: string, initial: State) {
  const load = (): State => ({ ...initial, ...accountStorage.read<State>(name) });
  const useStore = create<State>(() => initial);
  useStore.setState(load(), true);
  useStore.subscribe((state) => accountStorage.write(name, state));
  accountStorage.onSwitch(() => useStore.setState(load(), true));
  return useStore;
}
