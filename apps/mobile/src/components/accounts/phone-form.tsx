import { accountRoutes } from '@repair/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useStartSignIn } from '@/api/accounts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { useZodForm } from '@/hooks/use-zod-form';

interface PhoneFormProps {
  initialPhone: string;
  onCodeSent: (phone: string) => void;
  /** Goes between the field and the button. */
  children: ReactNode;
}

export function PhoneForm({ initialPhone, onCodeSent, children }: PhoneFormProps) {
  const { t } = useTranslation('accounts');
  const start = useStartSignIn();
  const form = useZodForm(accountRoutes.startSignIn.body, { phone: initialPhone });
  const send = form.submit(async (body) => {
    await start.mutateAsync(body);
    onCodeSent(body.phone);
  });

  return (
    <Card className="gap-2">
      <FormTextField
        control={form.control}
        name="phone"
        label={t('sign_in.phone')}
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onSubmitEditing={send}
      />
      <FieldError message={form.failure} />
      {children}
      <Button label={t('sign_in.send_code')} size="lg" busy={form.busy} onPress={send} />
    </Card>
  );
}
