import { userChanges } from '@repair/contract/accounts';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { FormSwitchRow, FormTextField } from '@/components/ui/form-fields';
import { useZodForm } from '@/hooks/use-zod-form';

import { OnboardingStep, type StepPlace } from './onboarding-step';

const detailsSchema = userChanges.pick({ displayName: true, smsOptIn: true }).required();
type Details = z.infer<typeof detailsSchema>;

interface NameStepProps {
  place: StepPlace;
  details: Details;
  onChange: (details: Details) => void;
  onDone: () => void;
}

export function NameStep({ place, details, onChange, onDone }: NameStepProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const form = useZodForm(detailsSchema, details);
  const submit = form.submit((checked) => {
    onChange(checked);
    onDone();
  });
  const keepAndGoBack = () => {
    onChange(form.getValues());
    place.onBack?.();
  };

  return (
    <OnboardingStep
      place={{ ...place, onBack: place.onBack && keepAndGoBack }}
      title={t('name.title')}
      message={t('name.message')}
      footer={<Button label={t('common:actions.continue')} size="lg" onPress={submit} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="displayName"
          label={t('name.label')}
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={submit}
        />
      </Card>
      <RowGroup>
        <FormSwitchRow
          control={form.control}
          name="smsOptIn"
          label={t('texts.label')}
          hint={t('texts.hint')}
        />
      </RowGroup>
    </OnboardingStep>
  );
}
