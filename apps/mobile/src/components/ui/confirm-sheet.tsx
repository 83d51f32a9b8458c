import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { FieldError } from './field-error';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';
import type { Tone } from './tones';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  /** Names the act, such as "Sign out"; never "OK". */
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  /** The sheet stays open, so that it can show `busy` and then `error`. */
  onConfirm: () => void;
  busy?: boolean;
  error?: string;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  tone,
  onConfirm,
  busy,
  error,
  children,
  ...sheet
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <FieldError message={error} />
          <Button label={confirmLabel} tone={tone} size="lg" busy={busy} onPress={onConfirm} />
          <Button
            label={cancelLabel ?? t('actions.cancel')}
            variant="outline"
            onPress={sheet.onClose}
          />
        </>
      }
    >
      {message ? <Text>{message}</Text> : null}
      {children}
    </Sheet>
  );
}
