import './page.css';

import { colors, type ThemeChoice } from './tokens';

/** A browser's colour scheme cannot be overridden, so a choice is pinned on the root element. */
export function applyTheme(choice: ThemeChoice) {
  const root = document.documentElement;
  root.removeAttribute('style');
  if (choice === 'system') return;
  root.style.colorScheme = choice;
  for (const [token, value] of Object.entries(colors[choice])) {
    root.style.setProperty(`--${token}`, value);
  }
}
