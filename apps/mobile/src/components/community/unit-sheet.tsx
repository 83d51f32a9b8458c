import { type Unit, unitFields } from '@repair/contract/community';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveUnit } from '@/api/community';
import { ErrorBanner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-fields';
import { Sheet } from '@/components/ui/sheet';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/lib/ids';
import { showToast } from '@/lib/toast';

interface UnitSheetProps {
  /** The unit to edit. Without one, a unit is added. */
  unit?: Unit;
  /** Lends a new unit its address, since most share one. */
  nextTo?: Unit;
  onClose: () => void;
}

export function UnitSheet({ unit, nextTo, onClose }: UnitSheetProps) {
  const { t } = useTranslation(['community', 'common']);
  const [id] = useState(newId);
  const known = unit ?? nextTo;
  const form = useZodForm(unitFields, { label: unit?.label ?? '', address: known?.address ?? '' });
  const saveUnit = useSaveUnit(unit?.id);
  const save = form.submit(async (fields) => {
    const isSameBuilding = fields.address === known?.address;
    const pin = isSameBuilding && known.place?.precision === 'address' ? known.place : null;
    const { label, place } = await saveUnit.mutateAsync({ id, ...fields, ...pin });
    onClose();
    // A new unit may land far down the list.
    if (unit) return;
    showToast({
      title: t('form.added', { label }),
      ...(!place && { tone: 'warning', message: t('unit.place.none.message') }),
    });
  });

  return (
    <Sheet
      open
      holdOpen={form.formState.isDirty}
      onClose={onClose}
      title={t(unit ? 'form.edit' : 'form.add')}
      footer={
        <>
          <ErrorBanner message={form.failure} />
          <Button label={t('common:actions.save')} size="lg" busy={form.busy} onPress={save} />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="label"
        label={t('form.label')}
        hint={t('form.label_hint')}
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('address')}
      />
      <FormTextField
        control={form.control}
        name="address"
        label={t('form.address')}
        hint={t('form.address_hint')}
        autoComplete="street-address"
        onSubmitEditing={save}
      />
    </Sheet>
  );
}
