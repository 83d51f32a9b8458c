import { cn } from '@gluestack-ui/utils/nativewind-utils';
import Phone from 'lucide-react-native/icons/phone';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Sheet } from '@/components/ui/sheet';
import { Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { openDialer } from '@/lib/dialer';

interface EmergencyDialButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  /** A pill, for a header or a banner. */
  compact?: boolean;
}

export const EmergencyDialButton = memo(function EmergencyDialButton({
  compact,
  variant,
  className,
}: EmergencyDialButtonProps) {
  const { t } = useTranslation();
  const number = useService().emergencyNumber;
  const [numberShown, setNumberShown] = useState(false);
  const name = t('emergency.call', { number });
  const isSolid = variant === 'solid';
  const ink = isSolid ? 'on-fill' : 'danger';

  const dial = async () => setNumberShown(!(await openDialer(number)));

  return (
    <>
      {compact ? (
        <Tappable label={name} onPress={dial} className={cn('min-h-14 justify-center', className)}>
          <View
            className={cn(
              'min-h-10 flex-row items-center gap-1.5 rounded-full px-3.5',
              isSolid ? 'bg-danger' : 'bg-danger-wash',
            )}
          >
            <Icon as={Phone} size={18} tone={ink} />
            <Text capped tone={ink} className="font-bold">
              {isSolid ? name : number}
            </Text>
          </View>
        </Tappable>
      ) : (
        <Button
          label={name}
          icon={Phone}
          tone="danger"
          variant={variant ?? 'outline'}
          size="lg"
          onPress={dial}
          className={className}
        />
      )}
      <Sheet open={numberShown} onClose={() => setNumberShown(false)} title={t('emergency.title')}>
        <Text selectable tone="danger" className="text-center text-7xl font-bold">
          {number}
        </Text>
        <Text className="pb-4 text-center">{t('emergency.dial_yourself')}</Text>
      </Sheet>
    </>
  );
});

export function EmergencyDisclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="small" className="text-center">
      {t('emergency.disclaimer', { number: useService().emergencyNumber })}
    </Text>
  );
}
