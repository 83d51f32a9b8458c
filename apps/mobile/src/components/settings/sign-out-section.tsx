import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOutOthers } from '@/api/accounts';
import { RowGroup, Section } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/lib/toast';
import { signOut } from '@/services/session';

export function SignOutSection() {
  const { t } = useTranslation('settings');
  const [asking, setAsking] = useState<'here' | 'others' | null>(null);
  const others = useSignOutOthers();

  const close = () => {
    setAsking(null);
    others.reset();
  };
  const onSuccess = () => {
    close();
    showToast({ title: t('sign_out_others.done') });
  };

  return (
    <Section title={t('security')}>
      <RowGroup>
        <ListRow
          icon={MonitorSmartphone}
          label={t('sign_out_others.action')}
          onPress={() => setAsking('others')}
        />
        <ListRow
          icon={LogOut}
          tone="danger"
          label={t('sign_out.action')}
          onPress={() => setAsking('here')}
        />
      </RowGroup>
      <ConfirmSheet
        open={asking === 'others'}
        onClose={close}
        title={t('sign_out_others.title')}
        message={t('sign_out_others.message')}
        confirmLabel={t('sign_out_others.action')}
        onConfirm={() => others.mutate(undefined, { onSuccess })}
        busy={others.isPending}
        error={others.error?.message}
      />
      <ConfirmSheet
        open={asking === 'here'}
        onClose={close}
        tone="danger"
        title={t('sign_out.title')}
        message={t('sign_out.message')}
        confirmLabel={t('sign_out.action')}
        onConfirm={signOut}
      />
    </Section>
  );
}
