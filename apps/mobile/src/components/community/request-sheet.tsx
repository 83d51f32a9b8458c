import { CATEGORIES, type Category } from '@repair/contract/categories';
import { newUnitRequest, type Unit } from '@repair/contract/community';
import { MAX_DESCRIPTION_LENGTH } from '@repair/contract/requests';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRaiseRequest } from '@/api/community';
import { ErrorBanner } from '@/components/common/banner';
import { categoryIcons } from '@/components/common/category-icons';
import { EmergencyDisclaimer } from '@/components/common/emergency-dial-button';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-fields';
import { OptionGroup } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { useZodForm } from '@/hooks/use-zod-form';
import { newId } from '@/lib/ids';

const details = newUnitRequest.pick({ description: true });

export function RequestSheet({ unit, onClose }: { unit: Unit; onClose: () => void }) {
  const { t } = useTranslation(['community', 'categories']);
  // One id for the sheet, so that trying again after a lost reply sends no second technician.
  const [id] = useState(newId);
  const [category, setCategory] = useState<Category>();
  const form = useZodForm(details, { description: '' });
  const raise = useRaiseRequest(unit.id);
  const send = form.submit(async (fields) => {
    if (!category) return form.setError('root', { message: t('request.choose') });
    await raise.mutateAsync({ id, category, ...fields });
    onClose();
    router.push(`/requests/${id}`);
  });

  return (
    <Sheet
      open
      holdOpen={category !== undefined}
      onClose={onClose}
      title={t('request.title', { label: unit.label })}
      footer={
        <>
          <ErrorBanner message={form.failure} />
          <Button
            label={t('request.confirm')}
            tone="danger"
            size="lg"
            busy={form.busy}
            onPress={send}
          />
        </>
      }
    >
      <OptionGroup label={t('request.category')} className="flex-row flex-wrap">
        {CATEGORIES.map((option) => (
          <Chip
            key={option}
            role="radio"
            label={t(`categories:${option}`)}
            icon={categoryIcons[option]}
            selected={option === category}
            onPress={() => setCategory(option)}
          />
        ))}
      </OptionGroup>
      <FormTextField
        control={form.control}
        name="description"
        optional
        multiline
        label={t('request.description')}
        hint={t('request.hint')}
        limit={MAX_DESCRIPTION_LENGTH}
      />
      <EmergencyDisclaimer />
    </Sheet>
  );
}
