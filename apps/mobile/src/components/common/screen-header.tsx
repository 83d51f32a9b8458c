import { type Href, router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Heading, Text } from '@/components/ui/text';

import { TabShellContext } from './shell-context';

/** A screen opened by a link has nothing behind it, and goes to `fallback`. */
export function goBack(fallback: Href = '/') {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Where Back leads when the screen was opened by a link; Home by default. */
  backTo?: Href;
  /** Takes over the back button, as for steps or unsaved text. `null` removes it. */
  onBack?: (() => void) | null;
  /** At the right: IconButtons, or a compact EmergencyDialButton. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, backTo, onBack, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const shell = use(TabShellContext);
  const back = onBack === undefined && !shell ? () => goBack(backTo) : onBack;

  return (
    <View className="min-h-14 flex-row items-center gap-1 border-b border-line bg-card px-1">
      {back ? (
        <IconButton icon={ArrowLeft} label={t('actions.back')} onPress={back} />
      ) : shell?.openMenu ? (
        <IconButton icon={Menu} label={t('navigation.menu')} onPress={shell.openMenu} />
      ) : (
        <View className="w-2" />
      )}
      <View className="flex-1 py-1">
        <Heading level={1} numberOfLines={2} capped>
          {title}
        </Heading>
        {subtitle ? (
          <Text variant="caption" numberOfLines={1} capped>
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View className="flex-row items-center pr-2">{actions}</View>
    </View>
  );
}
