import { type User, userChanges } from '@repair/contract/accounts';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/accounts';
import { useGeocode } from '@/api/places';
import { AddressSuggestions } from '@/components/common/address-suggestions';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { FormTextField } from '@/components/ui/form-fields';
import { useZodForm } from '@/hooks/use-zod-form';

const AUTOFILL = { displayName: 'name', address: 'street-address' } as const;
const WORDS = { displayName: 'name', address: 'address' } as const;

interface DetailSheetProps {
  detail: keyof typeof AUTOFILL;
  user: User;
  onClose: () => void;
}

export function DetailSheet({ detail, user, onClose }: DetailSheetProps) {
  const { t } = useTranslation(['settings', 'common']);
  const update = useUpdateMe();
  const geocode = useGeocode();
  const form = useZodForm(userChanges, { [detail]: user[detail] });
  const save = form.submit(async (changes) => {
    // Better found wanting now than in an emergency.
    if (changes.address) await geocode.mutateAsync(changes.address);
    await update.mutateAsync(changes);
    onClose();
  });

  return (
    <ConfirmSheet
      open
      holdOpen
      onClose={onClose}
      title={t(`details.${WORDS[detail]}.title`)}
      confirmLabel={t('common:actions.save')}
      onConfirm={save}
      busy={form.busy}
      error={form.failure}
    >
      <FormTextField
        control={form.control}
        name={detail}
        labelHidden
        label={t(`details.${WORDS[detail]}.title`)}
        hint={t(`details.${WORDS[detail]}.hint`)}
        autoComplete={AUTOFILL[detail]}
        onSubmitEditing={save}
      />
      {detail === 'address' ? (
        <AddressSuggestions
          suggestions={geocode.error?.suggestions}
          onPick={(address) => {
            form.setValue('address', address, { shouldValidate: true });
            geocode.reset();
          }}
        />
      ) : null}
    </ConfirmSheet>
  );
}
