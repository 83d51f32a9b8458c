import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useWithdrawFromJob } from '@/api/work';
import { ReasonSheet } from '@/components/common/reason-sheet';
import { Button } from '@/components/ui/button';
import { showToast } from '@/lib/toast';
import { forgetJob } from '@/stores/held-job';

const COMMON_REASONS = ['vehicle', 'too_late', 'equipment'] as const;

export function WithdrawButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('technician');
  const withdraw = useWithdrawFromJob();
  const [asking, setAsking] = useState(false);

  async function leave(reason: string) {
    await withdraw.mutateAsync({ requestId, reason });
    forgetJob();
    showToast({ title: t('withdraw.done') });
  }

  return (
    <>
      <Button
        label={t('withdraw.open')}
        tone="danger"
        variant="link"
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <ReasonSheet
          title={t('withdraw.title')}
          message={t('withdraw.message')}
          confirmLabel={t('withdraw.confirm')}
          cancelLabel={t('withdraw.keep')}
          suggestions={COMMON_REASONS.map((reason) => t(`withdraw.reasons.${reason}`))}
          onConfirm={leave}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
