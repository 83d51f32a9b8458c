import { cn } from '@gluestack-ui/utils/nativewind-utils';
import type { Category } from '@repair/contract/categories';
import type { Point } from '@repair/contract/geo';
import House from 'lucide-react-native/icons/house';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { Banner } from '@/components/common/banner';
import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Card, Divider } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { toneClasses } from '@/components/ui/tones';
import { useSavedHome } from '@/hooks/use-saved-home';
import { ANY_SHUTOFF, LEAVE_FIRST, POWER_SHUTOFF } from '@/lib/requests/first-minutes';
import { isAwayFrom } from '@/lib/requests/place';

interface FirstMinutesProps {
  category: Category;
  /** Where the emergency is, once known. The home's shutoff note is no use anywhere else. */
  at: Point | null;
}

/** What to do before anyone arrives. It needs no signal. */
export const FirstMinutes = memo(function FirstMinutes({ category, at }: FirstMinutesProps) {
  const { t } = useTranslation('first_minutes');
  const number = useService().emergencyNumber;
  const home = useSavedHome();
  const leaveFirst = LEAVE_FIRST.includes(category);
  const tone = leaveFirst ? 'danger' : 'primary';
  const steps = Object.values(t(`steps.${category}`, { returnObjects: true, number }));
  const shutoffs = ANY_SHUTOFF.includes(category) && !isAwayFrom(home, at) ? home?.shutoffs : '';

  return (
    <Card testID="first-minutes" tone={leaveFirst ? 'danger' : undefined}>
      <View className="flex-row items-center gap-2.5">
        <Icon as={leaveFirst ? LogOut : ShieldAlert} size={22} tone="danger" />
        <Heading
          size={leaveFirst ? 'lg' : 'md'}
          tone={leaveFirst ? 'danger' : 'heading'}
          className="flex-1"
        >
          {leaveFirst ? t('leave_title', { number }) : t('title')}
        </Heading>
      </View>
      <View role="list" className="gap-2">
        {steps.map((step, index) => (
          <View key={step} accessible role="listitem" className="flex-row items-start gap-2.5">
            <View className={cn('min-w-[1.375rem] rounded-full py-[3px]', toneClasses[tone].fill)}>
              <Text variant="caption" tone="on-fill" className="text-center font-bold">
                {index + 1}
              </Text>
            </View>
            <Text
              variant={index === 0 ? 'strong' : 'small'}
              tone="heading"
              className={cn('flex-1', index > 0 && 'pt-px')}
            >
              {step}
            </Text>
          </View>
        ))}
      </View>
      {leaveFirst ? <EmergencyDialButton variant="solid" /> : null}
      {shutoffs ? <Banner icon={House} title={t('shutoffs')} message={shutoffs} /> : null}
      {POWER_SHUTOFF.includes(category) ? (
        <View className="flex-row gap-2.5">
          <Icon as={ZapOff} size={18} tone="warning" className="px-0.5 pt-px" />
          <Text variant="small" tone="warning" className="flex-1">
            {t('power')}
          </Text>
        </View>
      ) : null}
      <Divider />
      <Text variant="small" tone="body">
        {t('danger', { number })}
      </Text>
    </Card>
  );
});
