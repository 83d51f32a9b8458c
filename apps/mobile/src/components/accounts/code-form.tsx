import {
  accountRoutes,
  CODE_LENGTH,
  CODE_LIFE_MINUTES,
  type Session,
} from '@repair/contract/accounts';
import { useTranslation } from 'react-i18next';

import { useStartSignIn, useVerifySignIn } from '@/api/accounts';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-fields';
import { Text } from '@/components/ui/text';
import { useZodForm } from '@/hooks/use-zod-form';
import { showToast } from '@/lib/toast';

import { OutboxLink } from './demo-sign-in';

const codeOnly = accountRoutes.verifySignIn.body.pick({ code: true });

interface CodeFormProps {
  phone: string;
  /** A provider sign-in, which the code links to this number's account. */
  ticket?: string;
  onVerified: (session: Session) => void;
}

export function CodeForm({ phone, ticket, onVerified }: CodeFormProps) {
  const { t } = useTranslation('accounts');
  const verify = useVerifySignIn();
  const resend = useStartSignIn();
  const form = useZodForm(codeOnly, { code: '' });
  const submit = form.submit(async ({ code }) =>
    onVerified(await verify.mutateAsync({ phone, code, ticket })),
  );

  const onResent = () => {
    form.reset();
    showToast({ title: t('code.resent') });
  };

  return (
    <>
      <Text>{t('code.sent', { phone, digits: CODE_LENGTH, minutes: CODE_LIFE_MINUTES })}</Text>
      <Card>
        <FormTextField
          control={form.control}
          name="code"
          label={t('code.label')}
          autoFocus
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="go"
          onSubmitEditing={submit}
          // On a phone, NativeWind throws if a text input is aligned by class or by style.
          textAlign="center"
          inputClassName="text-[1.5rem] font-semibold tracking-[6px] web:text-center"
        />
        <FieldError message={form.failure} />
        <Button label={t('sign_in.title')} size="lg" busy={form.busy} onPress={submit} />
        <Button
          label={t('code.resend')}
          variant="link"
          tone="info"
          busy={resend.isPending}
          onPress={() =>
            resend.mutate({ phone }, { onSuccess: onResent, onError: form.showFailure })
          }
        />
      </Card>
      <OutboxLink />
    </>
  );
}
