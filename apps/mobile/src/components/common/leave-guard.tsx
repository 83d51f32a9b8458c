import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { useLeaveGuard } from '@/hooks/use-leave-guard';

/** Asks before a form is left with something typed in it. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation();
  const guard = useLeaveGuard(unsaved);
  return (
    <ConfirmSheet
      open={guard.asking}
      tone="danger"
      title={t('unsaved.title')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keep')}
      onConfirm={guard.leave}
      onClose={guard.stay}
    />
  );
}
