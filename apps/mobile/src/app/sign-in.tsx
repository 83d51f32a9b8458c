import type { Session } from '@repair/contract/accounts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeForm } from '@/components/accounts/code-form';
import { DemoSignIn } from '@/components/accounts/demo-sign-in';
import { PhoneForm } from '@/components/accounts/phone-form';
import { ProviderButton } from '@/components/accounts/provider-button';
import { Welcome } from '@/components/accounts/welcome';
import { Banner } from '@/components/common/banner';
import {
  EmergencyDialButton,
  EmergencyDisclaimer,
} from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { Onward } from '@/components/shell/detours';
import { Text } from '@/components/ui/text';
import { CheckboxRow } from '@/components/ui/toggle-rows';
import { useProviderSignIn } from '@/hooks/use-provider-sign-in';
import { asksToKeepSignIn } from '@/lib/storage/backends';
import { signIn } from '@/services/session';
import { useSession, useUser } from '@/stores/session';

export default function SignInScreen() {
  const { t } = useTranslation('accounts');
  const user = useUser();
  const expired = useSession((session) => session.expired);
  const [phone, setPhone] = useState('');
  const [codeSent, setCodeSent] = useState(false);
  const [keep, setKeep] = useState(false);
  const provider = useProviderSignIn(setKeep);

  if (user) return <Onward user={user} />;

  const enter = (session: Session) => signIn(session, { keep });

  if (codeSent) {
    return (
      <Screen
        key="code"
        title={t('code.title')}
        width="narrow"
        onBack={() => setCodeSent(false)}
        actions={<EmergencyDialButton compact />}
      >
        <CodeForm phone={phone} ticket={provider.ticket} onVerified={enter} />
      </Screen>
    );
  }

  const phoneForm = (
    <PhoneForm
      initialPhone={phone}
      onCodeSent={(typed) => {
        setPhone(typed);
        setCodeSent(true);
      }}
    >
      {asksToKeepSignIn ? (
        <CheckboxRow label={t('sign_in.keep')} value={keep} onChange={setKeep} className="py-0" />
      ) : null}
    </PhoneForm>
  );

  if (provider.ticket) {
    return (
      <Screen
        key="link"
        title={t('provider.link_title')}
        width="narrow"
        onBack={provider.dropTicket}
        actions={<EmergencyDialButton compact />}
      >
        <Text>{t('provider.link_message', { name: provider.name })}</Text>
        {phoneForm}
      </Screen>
    );
  }

  return (
    <Screen title={t('sign_in.title')} headerHidden width="narrow" className="justify-center">
      <Welcome />
      {expired ? <Banner title={t('sign_in.expired')} /> : null}
      <DemoSignIn onSignedIn={enter} />
      {phoneForm}
      <ProviderButton provider={provider} keep={keep} />
      <EmergencyDialButton />
      <EmergencyDisclaimer />
    </Screen>
  );
}
