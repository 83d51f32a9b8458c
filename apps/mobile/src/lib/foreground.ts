import { AppState } from 'react-native';

import type { Stop } from '@/lib/listeners';

export const isInForeground = () => AppState.currentState === 'active';

export function onResume(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}
