import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useService } from '@/api/service';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { openDialer } from '@/lib/dialer';

interface EmergencyDialButtonProps extends Pick<ButtonProps, 'variant' | 'className'> {
  /** For a header: the icon and the number alone. */
  compact?: boolean;
}

export function EmergencyDialButton({ compact, variant, className }: EmergencyDialButtonProps) {
  const { t } = useTranslation();
  const number = useService().emergencyNumber;
  const [numberShown, setNumberShown] = useState(false);
  const name = t('emergency.call', { number });

  const dial = async () => setNumberShown(!(await openDialer(number)));

  return (
    <>
      <Button
        label={compact ? number : name}
        accessibilityLabel={name}
        icon={Phone}
        tone="danger"
        variant={variant ?? (compact ? 'soft' : 'outline')}
        size={compact ? 'md' : 'lg'}
        onPress={dial}
        className={compact ? 'rounded-full py-0' : className}
      />
      <Sheet open={numberShown} onClose={() => setNumberShown(false)} title={t('emergency.title')}>
        <Text selectable tone="danger" className="text-center text-7xl font-bold">
          {number}
        </Text>
        <Text className="pb-4 text-center">{t('emergency.dial_yourself')}</Text>
      </Sheet>
    </>
  );
}

export function EmergencyDisclaimer() {
  const { t } = useTranslation();
  return (
    <Text variant="small" className="text-center">
      {t('emergency.disclaimer', { number: useService().emergencyNumber })}
    </Text>
  );
}
