import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUpdateMe } from '@/api/accounts';
import { type ChosenRole, RoleOptions } from '@/components/accounts/role-options';
import { landingPathOf } from '@/components/shell/destinations';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

export function RoleSheet({ current, onClose }: { current: ChosenRole; onClose: () => void }) {
  const { t } = useTranslation(['settings', 'common']);
  const update = useUpdateMe();
  const [role, setRole] = useState(current);

  const onSuccess = () => {
    onClose();
    router.navigate(landingPathOf(role));
  };

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t('account.role')}
      message={current === 'technician' ? t('account.leaving_work') : undefined}
      confirmLabel={t('common:actions.save')}
      onConfirm={role === current ? onClose : () => update.mutate({ role }, { onSuccess })}
      busy={update.isPending}
      error={update.error?.message}
    >
      <RoleOptions value={role} onChange={setRole} />
    </ConfirmSheet>
  );
}
