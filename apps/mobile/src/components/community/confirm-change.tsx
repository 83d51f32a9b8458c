import type { UseMutationResult } from '@tanstack/react-query';
import type { ComponentProps } from 'react';

import type { ApiError } from '@/api/api-error';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

type ConfirmChangeProps = Omit<
  ComponentProps<typeof ConfirmSheet>,
  'open' | 'onConfirm' | 'busy' | 'error'
> & {
  change: UseMutationResult<unknown, ApiError, void>;
  /** In place of closing, once the change is made. */
  onDone?: () => void;
};

export function ConfirmChange({ change, onDone, ...sheet }: ConfirmChangeProps) {
  // The promise outlives this sheet, which the change itself may take off the screen.
  const confirm = () => void change.mutateAsync().then(onDone ?? sheet.onClose, () => undefined);
  return (
    <ConfirmSheet
      open
      {...sheet}
      onConfirm={confirm}
      busy={change.isPending}
      error={change.error?.message}
    />
  );
}
