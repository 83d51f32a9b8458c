import { reasonText } from '@repair/contract/fields';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { Chip } from '@/components/ui/chip';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-fields';
import type { Tone } from '@/components/ui/tones';
import { useZodForm } from '@/hooks/use-zod-form';

const reasonForm = z.object({ reason: reasonText });

interface ReasonSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  tone?: Tone;
  /** Common reasons, each of which fills the field with one tap. */
  suggestions?: string[];
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an act that needs a reason. Mount it to open it. */
export function ReasonSheet({ suggestions, onConfirm, ...sheet }: ReasonSheetProps) {
  const { t } = useTranslation();
  const form = useZodForm(reasonForm, { reason: '' });
  const confirm = form.submit(async ({ reason }) => {
    await onConfirm(reason);
    sheet.onClose();
  });

  return (
    <ConfirmSheet
      open
      holdOpen
      tone="danger"
      onConfirm={confirm}
      busy={form.busy}
      error={form.failure}
      {...sheet}
    >
      {suggestions ? (
        <View className="flex-row flex-wrap gap-2">
          {suggestions.map((reason) => (
            <Chip
              key={reason}
              label={reason}
              onPress={() => form.setValue('reason', reason, { shouldValidate: true })}
            />
          ))}
        </View>
      ) : null}
      <FormTextField multiline control={form.control} name="reason" label={t('reason')} />
    </ConfirmSheet>
  );
}
