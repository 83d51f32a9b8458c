import WifiOff from 'lucide-react-native/icons/wifi-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/stores/connection';

import { EmergencyDialButton } from './emergency-dial-button';

export const OfflineBanner = memo(function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <View
      testID="offline-banner"
      className="flex-row items-center gap-3 border-b border-line bg-warning-wash px-4 py-1"
    >
      <Icon as={WifiOff} tone="warning" />
      <View className="flex-1">
        <Text capped variant="label" tone="warning">
          {t('offline.title')}
        </Text>
        <Text capped variant="caption" tone="body">
          {t('offline.message')}
        </Text>
      </View>
      <EmergencyDialButton compact variant="solid" />
    </View>
  );
});

export const DemoNotice = memo(function DemoNotice() {
  const { t } = useTranslation();
  if (!useService().demo) return null;
  return (
    <View className="bg-primary-wash px-2 py-0.5">
      <Text capped variant="caption" tone="primary" className="text-center font-medium">
        {t('demo_notice')}
      </Text>
    </View>
  );
});
