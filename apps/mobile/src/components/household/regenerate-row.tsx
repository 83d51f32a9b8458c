import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRegenerateQr } from '@/api/household';
import { RowGroup } from '@/components/ui/card';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ListRow } from '@/components/ui/list-row';
import { showToast } from '@/lib/toast';

interface RegenerateRowProps {
  edition: number;
  onRegenerated: () => void;
}

export function RegenerateRow({ edition, onRegenerated }: RegenerateRowProps) {
  const { t } = useTranslation('household');
  const regenerate = useRegenerateQr();
  // The warning is about one edition. It closes when that one is gone, even if the reply was lost.
  const [doomed, setDoomed] = useState<number>();

  function warn() {
    regenerate.reset();
    setDoomed(edition);
  }

  function finish() {
    showToast({ title: t('regenerate.done') });
    onRegenerated();
  }

  return (
    <>
      <RowGroup>
        <ListRow
          icon={RefreshCw}
          tone="danger"
          label={t('regenerate.action')}
          hint={t('regenerate.hint')}
          onPress={warn}
        />
      </RowGroup>
      <ConfirmSheet
        open={doomed === edition}
        onClose={() => setDoomed(undefined)}
        tone="danger"
        title={t('regenerate.title')}
        message={t('regenerate.message', { edition })}
        confirmLabel={t('regenerate.confirm')}
        onConfirm={() => regenerate.mutate(undefined, { onSuccess: finish })}
        busy={regenerate.isPending}
        error={regenerate.error?.message}
      />
    </>
  );
}
