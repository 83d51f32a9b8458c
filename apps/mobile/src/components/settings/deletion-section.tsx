import type { User } from '@repair/contract/accounts';
import { ERASED_WITHIN_DAYS as days } from '@repair/contract/deletion';
import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup, Section } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { showToast } from '@/lib/toast';
import { deleteAccount } from '@/services/session';

export function DeletionSection({ user: { role } }: { user: User }) {
  const { t } = useTranslation('deletion');
  const [asking, setAsking] = useState(false);
  const deletion = useMutation({
    mutationFn: deleteAccount,
    onSuccess: () => showToast({ title: t('done.title'), message: t('done.message', { days }) }),
  });

  return (
    <Section title={t('section')}>
      <RowGroup>
        <ListRow icon={Trash} tone="danger" label={t('action')} onPress={() => setAsking(true)} />
      </RowGroup>
      <ConfirmSheet
        open={asking}
        onClose={() => setAsking(false)}
        tone="danger"
        title={t('title')}
        confirmLabel={t('action')}
        cancelLabel={t('keep')}
        onConfirm={() => deletion.mutate()}
        busy={deletion.isPending}
        error={deletion.error?.message}
      >
        <Text>{t('effects.account')}</Text>
        <Text>{t('effects.requests')}</Text>
        {role === 'technician' || role === 'manager' ? <Text>{t(`effects.${role}`)}</Text> : null}
        <Text>{t('effects.erasure', { days })}</Text>
        <Text variant="label">{t('message')}</Text>
      </ConfirmSheet>
    </Section>
  );
}
