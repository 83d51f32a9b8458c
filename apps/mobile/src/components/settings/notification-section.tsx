import type { User } from '@repair/contract/accounts';
import { openSettings } from 'expo-linking';
import Bell from 'lucide-react-native/icons/bell';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/accounts';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { RowGroup, Section } from '@/components/ui/card';
import { SwitchRow } from '@/components/ui/toggle-rows';
import { usePermission } from '@/hooks/use-permission';

export function NotificationSection({ user }: { user: User }) {
  const { t } = useTranslation(['settings', 'accounts']);
  const update = useUpdateMe();
  const { permission, ask } = usePermission('notifications');
  const isSilenced = user.pushOptIn && permission !== null && permission !== 'granted';

  const channel = (choice: 'pushOptIn' | 'smsOptIn') => ({
    value: user[choice],
    busy: update.isPending && choice in update.variables,
    onChange: (value: boolean) => update.mutate({ [choice]: value }),
  });

  return (
    <Section title={t('notifications.title')}>
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label={t('notifications.push')}
          hint={t('notifications.push_hint')}
          {...channel('pushOptIn')}
        />
        <SwitchRow
          icon={MessageSquareText}
          label={t('accounts:texts.label')}
          hint={t('accounts:texts.hint')}
          {...channel('smsOptIn')}
        />
      </RowGroup>
      <ErrorBanner message={update.error?.message} />
      {isSilenced ? (
        <Banner
          tone="warning"
          title={t('notifications.silenced')}
          action={
            <Button
              label={t('accounts:permissions.notifications.allow')}
              variant="outline"
              onPress={permission === 'blocked' ? openSettings : ask}
            />
          }
        />
      ) : null}
    </Section>
  );
}
