import { resettable, subscribe } from './resettable';

const listeners = new Set<(state) => void>();

const AppState = resettable(() => ({
  currentState: 'active',
  addEventListener: (type, listener) =>
    subscribe(type === 'change' ? listeners : new Set(), listener),
}));

export function setAppState(state) {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
}

export default AppState;
