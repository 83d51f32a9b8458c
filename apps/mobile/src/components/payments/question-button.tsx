import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useQuestionAmount } from '@/api/payments';
import { ReasonSheet } from '@/components/common/reason-sheet';
import { Button } from '@/components/ui/button';

export function QuestionButton({ requestId }: { requestId: string }) {
  const { t } = useTranslation('payments');
  const question = useQuestionAmount(requestId);
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button variant="outline" label={t('question.title')} onPress={() => setAsking(true)} />
      {asking ? (
        <ReasonSheet
          tone="primary"
          title={t('question.title')}
          message={t('question.message')}
          confirmLabel={t('question.confirm')}
          onConfirm={question.mutateAsync}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
