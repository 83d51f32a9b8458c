import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

import { pathOf, TAB_BAR_SIZE } from './destinations';
import { type DestinationLink, useDestinations } from './use-destinations';

export function TabBar() {
  const { t } = useTranslation();
  const links = useDestinations().slice(0, TAB_BAR_SIZE);
  return (
    <View
      role="tablist"
      aria-label={t('navigation.sections')}
      className="flex-row border-t border-line bg-card"
      style={{ paddingBottom: useSafeAreaInsets().bottom }}
    >
      {links.map(({ open, ...link }) => (
        <TabBarItem key={link.name} {...link} />
      ))}
    </View>
  );
}

const TabBarItem = memo(function TabBarItem(link: Omit<DestinationLink, 'open'>) {
  const ink = link.current ? 'info' : 'muted';
  return (
    <Tappable
      role="tab"
      label={link.spokenLabel}
      aria-selected={link.current}
      onPress={() => router.navigate(pathOf(link.name))}
      className="min-h-15 shrink grow basis-12 items-center justify-center gap-0.5 py-1"
    >
      <View
        className={cn(
          'h-8 w-14 items-center justify-center rounded-full',
          link.current ? 'bg-info-wash' : 'bg-transparent',
        )}
      >
        <Icon as={link.icon} size={22} tone={ink} />
        <CountBadge count={link.count} className="absolute -top-0.5 left-8" />
      </View>
      <Text
        tone={ink}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        className={cn('text-[11px]', link.current ? 'font-bold' : 'font-medium')}
      >
        {link.label}
      </Text>
    </Tappable>
  );
});
