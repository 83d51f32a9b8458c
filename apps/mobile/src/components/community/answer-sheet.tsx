import type { AlertStatus } from '@repair/contract/alerts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useContacts } from '@/api/network';
import { useAnswerCheck } from '@/api/residency';
import { statusLooks } from '@/components/alerts/looks';
import {
  EmergencyDialButton,
  EmergencyDisclaimer,
} from '@/components/common/emergency-dial-button';
import { useAlertPlace } from '@/hooks/use-alert-place';
import { toAlertBody } from '@/hooks/use-send-alert';
import { showToast } from '@/lib/toast';

import { ConfirmChange } from './confirm-change';

interface AnswerSheetProps {
  status: AlertStatus;
  onClose: () => void;
}

/** Gives the building's manager a status, and the user's contacts too if there are any. */
export function AnswerSheet({ status, onClose }: AnswerSheetProps) {
  const { t } = useTranslation(['community', 'alerts']);
  const isAlone = useContacts().data?.length === 0;
  const { placeNow } = useAlertPlace();
  const answer = useAnswerCheck();
  const locateAndAnswer = useMutation({
    mutationFn: async () =>
      answer.mutateAsync(toAlertBody({ status, note: '', place: await placeNow() })),
  });

  function done() {
    onClose();
    showToast({ title: t('answer.sent') });
  }

  return (
    <ConfirmChange
      tone={statusLooks[status].tone}
      title={t(`alerts:status.${status}`)}
      message={t(isAlone ? 'answer.to_manager' : 'answer.to_both')}
      confirmLabel={t(`alerts:send.${status}.confirm`)}
      change={locateAndAnswer}
      onClose={onClose}
      onDone={done}
    >
      {status === 'help_needed' ? (
        <>
          <EmergencyDisclaimer />
          <EmergencyDialButton />
        </>
      ) : null}
    </ConfirmChange>
  );
}
