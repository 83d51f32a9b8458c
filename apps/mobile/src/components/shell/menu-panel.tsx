import { cn } from '@gluestack-ui/utils/nativewind-utils';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/common/brand-mark';
import {
  EmergencyDialButton,
  EmergencyDisclaimer,
} from '@/components/common/emergency-dial-button';
import { Avatar } from '@/components/ui/avatar';
import { CountBadge } from '@/components/ui/count-badge';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { RowText } from '@/components/ui/row-text';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useUser } from '@/stores/session';

import { type DestinationLink, useDestinations } from './use-destinations';

/** The drawer on a phone, which passes `onClose`, and the sidebar on a wide screen. */
export function MenuPanel({ onClose }: { onClose?: () => void }) {
  const { t } = useTranslation();
  const user = useUser();
  const links = useDestinations();
  const insets = useSafeAreaInsets();

  return (
    <View
      className="w-[300px] max-w-[85%] border-r border-line bg-card"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <ScrollView contentContainerClassName="grow gap-3 p-3">
        <View className="min-h-12 flex-row items-center gap-3 pl-2">
          <BrandMark size={32} />
          <Text variant="strong" className="flex-1 font-bold">
            {t('app_name')}
          </Text>
          {onClose ? <IconButton icon={X} label={t('actions.close')} onPress={onClose} /> : null}
        </View>
        {user ? (
          <View className="flex-row items-center gap-3 rounded-xl bg-inset p-3">
            <Avatar name={user.displayName} />
            <RowText label={user.displayName} hint={t(`roles.${user.role}`)} />
          </View>
        ) : null}
        <View role="navigation" aria-label={t('navigation.sections')} className="grow gap-1">
          {links.map((link) => (
            <MenuLink key={link.name} link={link} onOpened={onClose} />
          ))}
        </View>
        <EmergencyDialButton />
        <EmergencyDisclaimer />
      </ScrollView>
    </View>
  );
}

function MenuLink({ link, onOpened }: { link: DestinationLink; onOpened?: () => void }) {
  return (
    <Tappable
      label={link.spokenLabel}
      aria-current={link.current ? 'page' : undefined}
      accessibilityState={{ selected: link.current }}
      onPress={() => {
        onOpened?.();
        link.open();
      }}
      className={cn(
        'flex-row items-center gap-3 rounded-lg px-3 py-2',
        link.current ? 'bg-info-wash' : 'bg-transparent',
      )}
    >
      <Icon as={link.icon} size={22} tone={link.current ? 'info' : 'muted'} />
      <Text
        tone={link.current ? 'info' : 'heading'}
        className={cn('flex-1', link.current ? 'font-bold' : 'font-medium')}
      >
        {link.label}
      </Text>
      <CountBadge count={link.count} />
    </Tappable>
  );
}
