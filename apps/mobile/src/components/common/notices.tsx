import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { Text } from '@/components/ui/text';
import { useIsOnline } from '@/stores/connection';

import { Banner } from './banner';
import { EmergencyDialButton } from './emergency-dial-button';

export function OfflineBanner() {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Banner
      urgent
      testID="offline-banner"
      tone="warning"
      icon={WifiOff}
      title={t('offline.title')}
      message={t('offline.message')}
      action={<EmergencyDialButton variant="solid" />}
      className="rounded-none border-b border-line px-4 py-2"
    />
  );
}

export function DemoNotice() {
  const { t } = useTranslation();
  if (!useService().demo) return null;
  return (
    <View className="bg-primary-wash px-4 py-0.5">
      <Text
        variant="caption"
        tone="primary"
        maxFontSizeMultiplier={1.2}
        className="text-center font-medium web:text-[12px]"
      >
        {t('demo_notice')}
      </Text>
    </View>
  );
}
