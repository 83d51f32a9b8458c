const resets = [];

/** State for a fake, which is as new at the start of each test. */
export function resettable<State extends object>(initial: () => State): State {
  const state = initial();
  resets.push(() => Object.assign(state, initial()));
  return state;
}

export const resetFakes = () => resets.forEach((reset) => reset());

export function subscribe(listeners: Set<unknown>, listener) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

/** A permission as Expo reports it. `fake.permission` is the state, `fake.answer` the user's reply. */
export const permissionOf = (fake) => ({
  read: async () => ({
    status: fake.permission,
    granted: fake.permission === 'granted',
    canAskAgain: fake.permission !== 'denied',
  }),
  request() {
    if (fake.permission === 'undetermined') fake.permission = fake.answer;
    return permissionOf(fake).read();
  },
});
