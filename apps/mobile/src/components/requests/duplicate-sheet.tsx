import type { RepairRequest } from '@repair/contract/requests';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { openTracking } from '@/hooks/use-request-steps';
import { formatWhen } from '@/lib/format';
import { discardDraftIfBlank } from '@/services/send-draft';

interface DuplicateSheetProps {
  first: RepairRequest;
  onSend: () => void;
  onClose: () => void;
}

export function DuplicateSheet({ first, onSend, onClose }: DuplicateSheetProps) {
  const { t } = useTranslation(['requests', 'categories']);

  function trackFirst() {
    onClose();
    discardDraftIfBlank();
    openTracking(first.id);
  }

  return (
    <Sheet
      open
      onClose={onClose}
      title={t('duplicate.title')}
      footer={
        <>
          <Button label={t('duplicate.track')} size="lg" onPress={trackFirst} />
          <Button label={t('duplicate.send')} tone="danger" variant="outline" onPress={onSend} />
        </>
      }
    >
      <Text>
        {t('duplicate.message', {
          category: t(`categories:${first.category}`),
          time: formatWhen(first.createdAt),
        })}
      </Text>
    </Sheet>
  );
}
