import type { Role } from '@repair/contract/route';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { useUser } from '@/stores/session';

import { Screen } from './screen';
import { EmptyState } from './states';

interface RoleGateProps {
  only: Exclude<Role, 'requester'>;
}

/** Gives everyone else a plain refusal. The server checks the role too. */
export function RoleGate({ only, children }: PropsWithChildren<RoleGateProps>) {
  const { t } = useTranslation();
  const user = useUser();
  if (!user) return null;
  if (user.role === only) return children;
  return (
    <Screen title={t('wrong_role.title')}>
      <EmptyState
        icon={Lock}
        title={t(`wrong_role.${only}.title`)}
        message={t(`wrong_role.${only}.message`)}
        action={<Button label={t('actions.go_home')} onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
