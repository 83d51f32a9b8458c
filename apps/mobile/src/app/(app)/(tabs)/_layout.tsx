import { Tabs } from 'expo-router/js-tabs';
import { useMemo, useState } from 'react';

import { TabShellContext } from '@/components/common/shell-context';
import { MenuDrawer } from '@/components/shell/menu-drawer';
import { TabBar } from '@/components/shell/tab-bar';
import { TabScene } from '@/components/shell/tab-scene';
import { useHasSidebar } from '@/components/shell/use-has-sidebar';

export default function TabsLayout() {
  const hasSidebar = useHasSidebar();
  const [menuOpen, setMenuOpen] = useState(false);
  const shell = useMemo(
    () => (hasSidebar ? {} : { openMenu: () => setMenuOpen(true) }),
    [hasSidebar],
  );

  return (
    <TabShellContext value={shell}>
      <Tabs
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <TabScene>{children}</TabScene>}
        tabBar={() => (hasSidebar ? null : <TabBar />)}
      />
      {menuOpen && !hasSidebar ? <MenuDrawer onClose={() => setMenuOpen(false)} /> : null}
    </TabShellContext>
  );
}
