import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { openStep, useStepAhead } from '@/hooks/use-request-steps';

export function NeedHelpButton() {
  const { t } = useTranslation('home');
  useStepAhead('category');
  return (
    <Tappable
      label={spokenLines(t('need_help.title'), t('need_help.hint'))}
      onPress={() => openStep('category')}
      className="min-h-[96px] flex-row items-center gap-[16px] rounded-2xl bg-danger px-[16px] py-2"
    >
      <View className="h-[56px] w-[56px] items-center justify-center rounded-full border-2 border-on-fill">
        <Icon as={Siren} size={30} tone="on-fill" />
      </View>
      <View className="flex-1">
        <Text tone="on-fill" capped className="text-2xl font-bold web:text-[min(1.5rem,28px)]">
          {t('need_help.title')}
        </Text>
        <Text tone="on-fill" capped className="font-medium">
          {t('need_help.hint')}
        </Text>
      </View>
      <Icon as={ChevronRight} size={24} tone="on-fill" className="max-[359px]:hidden" />
    </Tappable>
  );
}
