import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spokenLines } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';

/** The four digits that both sides see, so that each knows who is at the door. */
export function DoorCode({ code, hint }: { code: string; hint: string }) {
  const { t } = useTranslation('tracking');
  const digits = [...code];
  return (
    <View className="flex-row flex-wrap items-center gap-3 rounded-xl bg-inset p-3">
      <View className="shrink grow basis-[8rem] gap-0.5">
        <Text variant="label">{t('door_code.title')}</Text>
        <Text variant="small">{hint}</Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={spokenLines(t('door_code.title'), ...digits)}
        testID="door-code"
        className="flex-row gap-1"
      >
        {digits.map((digit, place) => (
          <View key={place} className="min-w-8 rounded-lg border border-line bg-card px-1 py-1.5">
            <Text tone="heading" className="text-center text-2xl font-bold">
              {digit}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
