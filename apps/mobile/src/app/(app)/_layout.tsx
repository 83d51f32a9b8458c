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
  const user = useUser();
  const expired = useSession((session) => session.expired);
  const [arrivedSignedOut] = useState(!user);
  const hasSidebar = useHasSidebar();
  useLandingTab();
  useScreensAhead();
  useNoticeLinks();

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
