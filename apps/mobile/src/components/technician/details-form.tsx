import type { Technician } from '@repair/contract/technicians';
import { useEffect } from 'react';
import { Controller, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useService } from '@/api/service';
import { useSaveTechnician } from '@/api/technician';
import { Banner } from '@/components/common/banner';
import { LeaveGuard } from '@/components/common/leave-guard';
import { Screen } from '@/components/common/screen';
import { goBack } from '@/components/common/screen-header';
import { Button } from '@/components/ui/button';
import { Card, Section } from '@/components/ui/card';
import { DateField } from '@/components/ui/date-field';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { useZodForm } from '@/hooks/use-zod-form';
import { formatDistance, locale } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { CategoryPicker } from './category-picker';
import { detailsAsTyped, detailsSchema, readRadius } from './details-schema';

const PRICES = [
  { name: 'callOutFeeMinor', label: 'fields.call_out_fee' },
  { name: 'hourlyRateMinor', label: 'fields.hourly_rate' },
] as const;

export function DetailsForm({ technician }: { technician: Technician | null }) {
  const { t } = useTranslation(['technician', 'common']);
  const { currency } = useService();
  const money = { currency, locale: locale() };
  const saveTechnician = useSaveTechnician();
  const form = useZodForm(detailsSchema(money), detailsAsTyped(technician, money));
  const { control } = form;
  const { isDirty, errors } = useFormState({ control });
  const radiusKm = readRadius(useWatch({ control, name: 'radiusKm' }));
  const isSaved = saveTechnician.isSuccess;
  const hasErrors = Object.keys(errors).length > 0;
  const save = form.submit(saveTechnician.mutateAsync);

  // In an effect, so that the guard has let go before the screen is left.
  useEffect(() => {
    if (!isSaved) return;
    showToast({ title: t('form.saved') });
    goBack('/work');
  }, [isSaved, t]);

  return (
    <Screen
      title={t('form.title')}
      backTo="/work"
      footer={
        <>
          <FieldError message={form.failure ?? (hasErrors ? t('form.check') : undefined)} />
          <Button size="lg" label={t('common:actions.save')} busy={form.busy} onPress={save} />
        </>
      }
    >
      {technician?.vetting === 'approved' ? (
        <Banner title={t('form.reviewed')} message={t('change.meanwhile')} />
      ) : null}
      <Card className="gap-4">
        <FormTextField
          control={control}
          name="businessName"
          label={t('fields.business_name')}
          autoComplete="organization"
          autoCapitalize="words"
        />
        <FormTextField
          control={control}
          name="licenceNo"
          label={t('fields.licence')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
        <Controller
          control={control}
          name="insuranceExpiry"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <DateField
              label={t('fields.insured_until')}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      </Card>
      <Section title={t('form.jobs')}>
        <Card className="gap-4">
          <Controller
            control={control}
            name="categories"
            render={({ field: { value, onChange }, fieldState: { error } }) => (
              <CategoryPicker
                label={t('fields.categories')}
                value={value}
                onChange={onChange}
                error={error?.message}
              />
            )}
          />
          <FormTextField
            control={control}
            name="radiusKm"
            label={t('form.radius')}
            hint={
              radiusKm ? t('form.radius_hint', { distance: formatDistance(radiusKm) }) : undefined
            }
            inputMode="numeric"
          />
        </Card>
      </Section>
      <Section title={t('form.prices')} hint={t('form.prices_hint', { currency })}>
        <Card className="gap-4">
          {PRICES.map(({ name, label }) => (
            <FormTextField
              key={name}
              optional
              control={control}
              name={name}
              label={t(label)}
              inputMode="decimal"
            />
          ))}
        </Card>
      </Section>
      <LeaveGuard unsaved={isDirty && !isSaved} />
    </Screen>
  );
}
