import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Text } from '@/components/ui/text';

interface LocationDisclosureProps {
  open: boolean;
  onAgree: () => void;
  onClose: () => void;
}

/** The app stores require this before the system's own prompt. */
export function LocationDisclosure({ open, onAgree, onClose }: LocationDisclosureProps) {
  const { t } = useTranslation('technician');

  function agree() {
    onClose();
    onAgree();
  }

  return (
    <ConfirmSheet
      open={open}
      title={t('disclosure.title')}
      message={t('disclosure.purpose')}
      confirmLabel={t('disclosure.agree')}
      cancelLabel={t('disclosure.not_now')}
      onConfirm={agree}
      onClose={onClose}
    >
      <Text>{t('disclosure.limits')}</Text>
    </ConfirmSheet>
  );
}
