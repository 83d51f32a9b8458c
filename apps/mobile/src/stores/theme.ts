import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/lib/storage/backends';
import type { ThemeChoice } from '@/lib/theme/tokens';

/** It belongs to the device, so it outlasts a sign-out. */
export const useThemeChoice = create(
  persist((): { choice: ThemeChoice } => ({ choice: 'system' }), {
    name: 'theme',
    storage: createJSONStorage(() => deviceStorage),
  }),
);

export const chooseTheme = (choice: ThemeChoice) => useThemeChoice.setState({ choice });
