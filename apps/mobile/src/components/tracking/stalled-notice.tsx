import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFindSomeoneElse } from '@/api/requests';
import { Banner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';

export function StalledNotice({ requestId, name }: { requestId: string; name: string }) {
  const { t } = useTranslation('tracking');
  const rematch = useFindSomeoneElse(requestId);
  const [isAsking, setAsking] = useState(false);

  function close() {
    setAsking(false);
    rematch.reset();
  }

  return (
    <>
      <Banner
        urgent
        tone="warning"
        title={t('stalled.title', { name })}
        message={t('stalled.message')}
        action={
          <Button
            label={t('stalled.button')}
            tone="warning"
            onPress={() => setAsking(true)}
            className="grow"
          />
        }
      />
      <ConfirmSheet
        open={isAsking}
        onClose={close}
        title={t('stalled.sheet_title')}
        message={t('stalled.sheet_message', { name })}
        confirmLabel={t('stalled.button')}
        cancelLabel={t('stalled.keep')}
        onConfirm={() => rematch.mutate(undefined, { onSuccess: close })}
        busy={rematch.isPending}
        error={rematch.error?.message}
      />
    </>
  );
}
