import { useColorScheme } from 'react-native';

import { colors, type Scheme } from '@/lib/theme/tokens';
import { useThemeChoice } from '@/stores/theme';

export function useScheme(): Scheme {
  const choice = useThemeChoice((state) => state.choice);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return choice === 'system' ? system : choice;
}

/** Token values, for what takes no class: SVG, maps, third-party views. */
export const useColors = () => colors[useScheme()];
