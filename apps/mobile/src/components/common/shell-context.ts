import { createContext } from 'react';

interface TabShell {
  /** Absent on a wide screen, where the menu is always in view. */
  openMenu?: () => void;
}

/** Null outside the tabs, where a screen has a back button and reaches the bottom edge. */
export const TabShellContext = createContext<TabShell | null>(null);
