import { router, usePathname, useSegments } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useUnreadCount } from '@/api/threads';
import { useUser } from '@/stores/session';

import { type Destination, destinationsOf, pathOf } from './destinations';

export type DestinationLink = ReturnType<typeof useDestinations>[number];

/** The caller's destinations, ready for the tab bar and the menu to draw. */
export function useDestinations() {
  const { t } = useTranslation();
  const user = useUser();
  const pathname = usePathname();
  const segments: string[] = useSegments();
  const counts: Partial<Record<Destination['name'], number>> = { chats: useUnreadCount() };
  // From a stacked screen, navigating would put a second set of tabs on top of it.
  const go = segments.includes('(tabs)') ? router.navigate : router.dismissTo;

  return (user ? destinationsOf(user.role) : []).map(({ name, icon }) => {
    const label = t(`navigation.${name}`);
    const count = counts[name] ?? 0;
    return {
      name,
      icon,
      label,
      count,
      spokenLabel: count > 0 ? t('counted', { label, count }) : label,
      current: pathname === pathOf(name),
      open: () => go(pathOf(name)),
    };
  });
}
