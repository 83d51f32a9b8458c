import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BrandMark } from '@/components/common/brand-mark';
import { Heading, Text } from '@/components/ui/text';

export function Welcome() {
  const { t } = useTranslation(['common', 'accounts']);
  return (
    <View className="items-center gap-1 py-2">
      <BrandMark size={64} />
      <Heading level={1} size="xl" className="max-w-full pt-2 text-center">
        {t('app_name')}
      </Heading>
      <Text tone="muted" className="text-center">
        {t('accounts:sign_in.tagline')}
      </Text>
    </View>
  );
}
