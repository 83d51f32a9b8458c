import { Stack } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Detour } from '@/components/shell/detours';
import { MenuPanel } from '@/components/shell/menu-panel';
import { useHasSidebar } from '@/components/shell/use-has-sidebar';
import { useLandingTab } from '@/components/shell/use-landing-tab';
import { useScreensAhead } from '@/components/shell/use-screens-ahead';
import { useNoticeLinks } from '@/hooks/use-notice-links';
import { useSession, useUser } from '@/stores/session';

export default function SignedInLayout() {
  useScreensAhead();
  return (
    <>
      <SignedInScreens />
      <Arrivals />
    </>
  );
}

/** Apart from the screens, which would otherwise be drawn again at each change of path. */
function Arrivals() {
  useLandingTab();
  useNoticeLinks();
  return null;
}

function SignedInScreens() {
  const user = useUser();
  const expired = useSession((session) => session.expired);
  const [arrivedSignedOut] = useState(!user);
  const hasSidebar = useHasSidebar();

  // After a deliberate sign-out, the next person does not start where the last one left.
  if (!user) return <Detour to="/sign-in" comeBack={arrivedSignedOut || expired} />;
  if (!user.onboarded) return <Detour to="/onboarding" comeBack />;

  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {hasSidebar ? <MenuPanel /> : null}
      <View style={{ flex: 1 }}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}
