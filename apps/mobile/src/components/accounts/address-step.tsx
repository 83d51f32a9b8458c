import type { UserChanges } from '@repair/contract/accounts';
import { placeRoutes } from '@repair/contract/places';
import { useTranslation } from 'react-i18next';

import { useGeocode } from '@/api/places';
import { AddressSuggestions } from '@/components/common/address-suggestions';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { useZodForm } from '@/hooks/use-zod-form';

import { OnboardingStep, type StepPlace } from './onboarding-step';

interface AddressStepProps {
  place: StepPlace;
  onFinish: (changes?: UserChanges) => Promise<unknown>;
}

export function AddressStep({ place, onFinish }: AddressStepProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const geocode = useGeocode();
  const form = useZodForm(placeRoutes.geocode.body, { address: '' });
  const save = form.submit(async ({ address }) => {
    await geocode.mutateAsync(address);
    await onFinish({ address });
  });

  return (
    <OnboardingStep
      place={place}
      title={t('address.title')}
      message={t('address.message')}
      footer={<Button label={t('address.save')} size="lg" busy={form.busy} onPress={save} />}
    >
      <Card>
        <FormTextField
          control={form.control}
          name="address"
          label={t('address.label')}
          hint={t('address.hint')}
          autoComplete="street-address"
          onSubmitEditing={save}
        />
        <FieldError message={form.failure} />
        <AddressSuggestions
          suggestions={geocode.error?.suggestions}
          onPick={(address) => {
            form.setValue('address', address, { shouldValidate: true });
            geocode.reset();
          }}
        />
      </Card>
      <Button
        label={t('address.skip')}
        variant="link"
        tone="info"
        onPress={() => onFinish().catch(form.showFailure)}
      />
    </OnboardingStep>
  );
}
