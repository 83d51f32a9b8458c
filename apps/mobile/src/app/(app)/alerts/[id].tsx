import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSentAlert } from '@/api/alerts';
import { AlertGone } from '@/components/alerts/alert-parts';
import { statusLooks } from '@/components/alerts/looks';
import { SendAlertSheet } from '@/components/alerts/send-alert-sheet';
import { SentAlertDetails } from '@/components/alerts/sent-alert-details';
import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { goBack } from '@/components/common/screen-header';
import { QueryView } from '@/components/common/states';
import { Button } from '@/components/ui/button';

export default function SentAlertScreen() {
  const { t } = useTranslation(['alerts', 'common']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSentAlert(id);
  const [closing, setClosing] = useState(false);

  return (
    <Screen
      title={t('sent.title')}
      actions={<EmergencyDialButton compact />}
      onRefresh={query.refetch}
      footer={
        query.data?.open ? (
          <Button
            label={t('status.safe')}
            size="lg"
            {...statusLooks.safe}
            onPress={() => setClosing(true)}
          />
        ) : (
          <Button label={t('common:actions.done')} size="lg" onPress={() => goBack()} />
        )
      }
    >
      <QueryView query={query}>
        {(alert) =>
          alert ? <SentAlertDetails alert={alert} fetchedAt={query.dataUpdatedAt} /> : <AlertGone />
        }
      </QueryView>
      {closing ? <SendAlertSheet status="safe" replace onClose={() => setClosing(false)} /> : null}
    </Screen>
  );
}
