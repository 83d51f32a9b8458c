import { cn } from '@gluestack-ui/utils/nativewind-utils';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useScheme } from '@/hooks/use-theme';
import { formatDate, locale } from '@/lib/format';

import { ConfirmSheet } from './confirm-sheet';
import { type DateFieldProps, FieldFrame } from './field-frame';
import { Icon } from './icon';
import { spokenLines, Tappable } from './tappable';
import { Text } from './text';

export function DateField({ value, onChange, ...frame }: DateFieldProps) {
  const { t } = useTranslation();
  const scheme = useScheme();
  const [turnedTo, setTurnedTo] = useState<Date | null>(null);
  const shown = value ? formatDate(value) : t('choose_date');

  function choose(date: Date) {
    onChange(lightFormat(date, 'yyyy-MM-dd'));
    setTurnedTo(null);
  }

  function open() {
    const start = value ? parseISO(value) : new Date();
    if (Platform.OS === 'ios') setTurnedTo(start);
    else DateTimePickerAndroid.open({ value: start, onValueChange: (_, date) => choose(date) });
  }

  return (
    <FieldFrame {...frame}>
      <Tappable
        label={spokenLines(frame.label, shown)}
        onPress={open}
        className={cn(
          'flex-row items-center gap-2 rounded-lg border bg-card p-3',
          frame.error ? 'border-danger-ink' : 'border-control',
        )}
      >
        <Text tone={value ? 'heading' : 'muted'} className="flex-1">
          {shown}
        </Text>
        <Icon as={Calendar} tone="muted" />
      </Tappable>
      {turnedTo ? (
        <ConfirmSheet
          open
          title={frame.label}
          confirmLabel={t('actions.done')}
          onConfirm={() => choose(turnedTo)}
          onClose={() => setTurnedTo(null)}
        >
          <DateTimePicker
            value={turnedTo}
            display="spinner"
            locale={locale()}
            themeVariant={scheme}
            onValueChange={(_, date) => setTurnedTo(date)}
            style={{ alignSelf: 'center' }}
          />
        </ConfirmSheet>
      ) : null}
    </FieldFrame>
  );
}
