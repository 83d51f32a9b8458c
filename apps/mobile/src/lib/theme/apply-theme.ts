import { Appearance } from 'react-native';

import type { ThemeChoice } from './tokens';

/** The colour classes follow `Appearance`, as do the keyboard and the system's pickers. */
export function applyTheme(choice: ThemeChoice) {
  Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice);
}
