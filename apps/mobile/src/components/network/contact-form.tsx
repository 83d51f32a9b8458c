import { contactByCode, contactByPhone, type NewContact } from '@repair/contract/network';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { useAddContact } from '@/api/network';
import { Button } from '@/components/ui/button';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { Tabs } from '@/components/ui/tabs';
import { useZodForm } from '@/hooks/use-zod-form';

const WAYS = ['phone', 'inviteCode'] as const;
type Way = (typeof WAYS)[number];

const SCHEMAS: Record<Way, z.ZodType<NewContact, NewContact>> = {
  phone: contactByPhone,
  inviteCode: contactByCode,
};
const WORDS = { phone: 'phone', inviteCode: 'code' } as const;
const KEYBOARDS = {
  phone: { keyboardType: 'phone-pad' },
  inviteCode: { autoCapitalize: 'characters', autoCorrect: false },
} as const;

export function ContactForm({ onAdded }: { onAdded?: (label: string) => void }) {
  const { t } = useTranslation('network');
  const [way, setWay] = useState<Way>('phone');
  const form = useZodForm(SCHEMAS[way], { label: '', phone: '', inviteCode: '' });
  const add = useAddContact();
  const save = form.submit(async (contact) => {
    await add.mutateAsync(contact);
    onAdded?.(contact.label);
  });

  return (
    <View className="gap-4">
      <Tabs
        label={t('add.way')}
        tabs={WAYS.map((key) => ({ key, label: t(`add.${WORDS[key]}.tab`) }))}
        value={way}
        onChange={setWay}
      />
      <FormTextField
        control={form.control}
        name="label"
        label={t('add.name.label')}
        hint={t('add.name.hint')}
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus(way)}
      />
      <FormTextField
        key={way}
        control={form.control}
        name={way}
        label={t(`add.${WORDS[way]}.label`)}
        hint={t(`add.${WORDS[way]}.hint`)}
        autoComplete="off"
        onSubmitEditing={save}
        {...KEYBOARDS[way]}
      />
      <FieldError message={form.failure} />
      <Button label={t('add.confirm')} size="lg" busy={form.busy} onPress={save} />
    </View>
  );
}
