import type { UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ApiError } from '@/api/api-error';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

interface ConfirmPartingProps {
  kind: 'remove' | 'leave';
  id: string;
  name: string;
  change: UseMutationResult<unknown, ApiError, string>;
  onClose: () => void;
}

/** Asks before a contact is removed, or a network left. */
export function ConfirmParting({ kind, id, name, change, onClose }: ConfirmPartingProps) {
  const { t } = useTranslation('network');
  function close() {
    change.reset();
    onClose();
  }
  return (
    <ConfirmSheet
      open
      tone="danger"
      title={t(`${kind}.title`, { name })}
      message={t(`${kind}.message`)}
      confirmLabel={t(`${kind}.confirm`)}
      onConfirm={() => change.mutate(id, { onSuccess: close })}
      onClose={close}
      busy={change.isPending}
      error={change.error?.message}
    />
  );
}
