import { AGE_BANDS, MAX_OCCUPANTS, type Occupant } from '@repair/contract/household';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect } from 'react';
import { useController, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FormTextField } from '@/components/ui/form-fields';
import { IconButton } from '@/components/ui/icon-button';
import { OptionGroup } from '@/components/ui/option-card';
import { Heading, Text } from '@/components/ui/text';

import type { ProfileForm } from './use-profile-editor';

const NEW_PERSON: Occupant = { label: '', ageBand: 'adult', medical: '' };

interface PersonFieldsProps {
  control: ProfileForm['control'];
  index: number;
  onRemove: () => void;
}

function PersonFields({ control, index, onRemove }: PersonFieldsProps) {
  const { t } = useTranslation('household');
  const age = useController({ control, name: `occupants.${index}.ageBand` }).field;
  const title = t('editor.occupant.title', { number: index + 1 });
  return (
    <View role="group" aria-label={title} className="gap-3 rounded-lg bg-inset px-3 pb-3">
      <View className="-mb-3 -mr-2 flex-row items-center justify-between">
        <Heading size="sm" level={3}>
          {title}
        </Heading>
        <IconButton
          icon={Trash}
          label={t('editor.occupant.remove', { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
      <FormTextField
        control={control}
        name={`occupants.${index}.label`}
        label={t('editor.occupant.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <OptionGroup label={t('editor.occupant.age')} className="flex-row flex-wrap">
        <Text aria-hidden variant="label" className="w-full">
          {t('editor.occupant.age')}
        </Text>
        {AGE_BANDS.map((band) => (
          <Chip
            key={band}
            role="radio"
            label={t(`age_bands.${band}`)}
            selected={age.value === band}
            onPress={() => age.onChange(band)}
          />
        ))}
      </OptionGroup>
      <FormTextField
        control={control}
        name={`occupants.${index}.medical`}
        label={t('editor.occupant.medical')}
        placeholder={t('examples.medical')}
        optional
        multiline
      />
    </View>
  );
}

interface OccupantFieldsProps {
  control: ProfileForm['control'];
  /** Opens with a new person to fill in. */
  startAdding: boolean;
}

export function OccupantFields({ control, startAdding }: OccupantFieldsProps) {
  const { t } = useTranslation('household');
  const { fields, append, remove } = useFieldArray({ control, name: 'occupants' });
  useEffect(() => {
    if (startAdding) append(NEW_PERSON);
  }, [startAdding, append]);

  return (
    <>
      {fields.map(({ id }, index) => (
        <PersonFields key={id} control={control} index={index} onRemove={() => remove(index)} />
      ))}
      {fields.length < MAX_OCCUPANTS ? (
        <Button
          label={t('editor.occupant.add')}
          icon={Plus}
          variant="outline"
          onPress={() => append(NEW_PERSON)}
        />
      ) : null}
    </>
  );
}
