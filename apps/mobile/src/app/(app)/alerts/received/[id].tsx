import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useReceivedAlert } from '@/api/alerts';
import { AlertGone } from '@/components/alerts/alert-parts';
import { ReceivedAlertDetails } from '@/components/alerts/received-alert-details';
import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';

export default function ReceivedAlertScreen() {
  const { t } = useTranslation('alerts');
  const query = useReceivedAlert(useLocalSearchParams<{ id: string }>().id);

  return (
    <Screen
      title={t('received.title')}
      actions={<EmergencyDialButton compact />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(alert) =>
          alert ? (
            <ReceivedAlertDetails alert={alert} fetchedAt={query.dataUpdatedAt} />
          ) : (
            <AlertGone />
          )
        }
      </QueryView>
    </Screen>
  );
}
