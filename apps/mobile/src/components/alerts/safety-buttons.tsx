import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { type AlertStatus, alertStatus } from '@repair/contract/alerts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useContacts } from '@/api/network';
import { Button } from '@/components/ui/button';
import { IconDisc } from '@/components/ui/icon';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { toneClasses } from '@/components/ui/tones';

import { statusLooks } from './looks';
import { SendAlertSheet } from './send-alert-sheet';

/** "We Are Safe" and "Help Needed", side by side. */
export function SafetyButtons() {
  const { t } = useTranslation('alerts');
  const [chosen, setChosen] = useState<AlertStatus>();
  // Fetched ahead, for the moment when there is no signal.
  useContacts();

  return (
    <View className="flex-row flex-wrap gap-3">
      {alertStatus.options.map((status) => {
        const { icon, tone } = statusLooks[status];
        return (
          <Tappable
            key={status}
            label={spokenLines(t(`status.${status}`), t('tell_contacts'))}
            onPress={() => setChosen(status)}
            className={cn(
              'grow basis-[8rem] items-center gap-0.5 rounded-xl border px-2 py-4',
              toneClasses[tone].wash,
              toneClasses[tone].border,
            )}
          >
            <IconDisc solid as={icon} tone={tone} size={48} className="mb-1.5" />
            <Text tone={tone} className="text-center text-lg font-bold">
              {t(`status.${status}`)}
            </Text>
            <Text variant="small" tone="body" className="text-center">
              {t('tell_contacts')}
            </Text>
          </Tappable>
        );
      })}
      {chosen ? <SendAlertSheet status={chosen} onClose={() => setChosen(undefined)} /> : null}
    </View>
  );
}

/** Offered after a request for a technician, which tells the family nothing. */
export function TellContactsButton() {
  const { t } = useTranslation('alerts');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        label={t('tell_contacts')}
        icon={statusLooks.help_needed.icon}
        variant="outline"
        size="lg"
        onPress={() => setOpen(true)}
      />
      {open ? <SendAlertSheet status="help_needed" onClose={() => setOpen(false)} /> : null}
    </>
  );
}
