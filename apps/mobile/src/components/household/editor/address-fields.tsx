import type { Household } from '@repair/contract/household';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useGeocode } from '@/api/places';
import { AddressSuggestions } from '@/components/common/address-suggestions';
import { Banner } from '@/components/common/banner';
import { FormTextField } from '@/components/ui/form-fields';

import type { ProfileForm } from './use-profile-editor';

/** Why the saved address was not found, with its near matches. */
function Unplaced({ address, onPick }: { address: string; onPick: (address: string) => void }) {
  const { t } = useTranslation('household');
  const { mutate: geocode, error } = useGeocode();
  useEffect(() => geocode(address), [geocode, address]);
  return (
    <>
      <Banner
        tone="warning"
        title={t('editor.pin.unplaced')}
        message={error?.kind === 'refused' ? error.message : undefined}
      />
      <AddressSuggestions suggestions={error?.suggestions} onPick={onPick} />
    </>
  );
}

interface AddressFieldsProps {
  form: ProfileForm;
  saved: Household | null;
  pinned: boolean;
  autoFocus: boolean;
}

export function AddressFields({ form, saved, pinned, autoFocus }: AddressFieldsProps) {
  const { t } = useTranslation('household');
  const { control, setValue } = form;
  const address = useWatch({ control, name: 'address' });
  const precision = saved?.address === address && !pinned ? saved.precision : undefined;
  const pick = (match: string) =>
    setValue('address', match, { shouldDirty: true, shouldValidate: true });
  return (
    <>
      <FormTextField
        control={control}
        name="address"
        labelHidden
        label={t('fields.address')}
        hint={t('editor.address_hint')}
        autoComplete="street-address"
        autoFocus={autoFocus}
      />
      {address ? null : <AddressSuggestions onPick={pick} />}
      {precision === 'postcode' ? <Banner title={t('editor.pin.approximate')} /> : null}
      {precision === null ? <Unplaced address={address} onPick={pick} /> : null}
    </>
  );
}
