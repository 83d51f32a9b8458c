import type { Household } from '@repair/contract/household';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useService } from '@/api/service';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';
import { doorSticker } from '@/lib/household/paper';
import { shareDocument } from '@/lib/share-document';
import { showToast } from '@/lib/toast';

export function ShareSheet({ home, onClose }: { home: Household; onClose: () => void }) {
  const { t } = useTranslation('household');
  const { demo } = useService();
  const share = useMutation({
    mutationFn: async () =>
      shareDocument({
        title: t('paper.title'),
        html: await doorSticker(home, demo),
        link: home.qrUrl,
      }),
    onSuccess(outcome) {
      onClose();
      if (outcome === 'copied') showToast({ title: t('share.copied') });
    },
  });

  return (
    <ConfirmSheet
      open
      onClose={onClose}
      title={t('share.title')}
      message={t('share.message')}
      confirmLabel={t('share.action')}
      onConfirm={share.mutate}
      busy={share.isPending}
      error={share.isError ? t('share.failed') : undefined}
    >
      <Text selectable variant="small" tone="body" className="rounded-lg bg-inset p-3">
        {home.qrUrl}
      </Text>
    </ConfirmSheet>
  );
}
