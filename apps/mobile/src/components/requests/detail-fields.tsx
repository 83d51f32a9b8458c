import { MAX_DESCRIPTION_LENGTH } from '@repair/contract/requests';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Section } from '@/components/ui/card';
import { FormTextField } from '@/components/ui/form-fields';
import { CheckboxRow } from '@/components/ui/toggle-rows';
import type { DetailsForm } from '@/hooks/use-details-form';
import { editDraft } from '@/stores/draft';

interface DetailFieldsProps {
  control: DetailsForm['form']['control'];
  /** Null when the place has no access note to share. */
  sharesNote: boolean | null;
}

export const DetailFields = memo(function DetailFields({ control, sharesNote }: DetailFieldsProps) {
  const { t } = useTranslation('requests');
  return (
    <Section title={t('details.title')} hint={t('details.hint')}>
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="accessDetails"
          label={t('details.access')}
          placeholder={t('details.access_example')}
          optional
        />
        {sharesNote !== null ? (
          <CheckboxRow
            label={t('place.share_note')}
            hint={t('place.share_note_hint')}
            value={sharesNote}
            onChange={(shareAccessNote) => editDraft({ shareAccessNote })}
            className="py-0"
          />
        ) : null}
        <FormTextField
          control={control}
          name="description"
          label={t('details.description')}
          limit={MAX_DESCRIPTION_LENGTH}
          multiline
          optional
        />
      </Card>
    </Section>
  );
});
