import { isJob } from '@repair/contract/request-status';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRequest } from '@/api/requests';
import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { Tracking } from '@/components/tracking/tracking';
import { TrackingActions } from '@/components/tracking/tracking-actions';
import { useUser } from '@/stores/session';

export default function TrackingScreen() {
  const { t } = useTranslation(['tracking', 'categories']);
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useRequest(id);
  const userId = useUser()?.id;
  const request = query.data;

  if (request && isJob(request.status) && request.technician?.id === userId) {
    return <Redirect href="/work" />;
  }
  return (
    <Screen
      title={request ? t(`categories:${request.category}`) : t('title')}
      subtitle={request?.address}
      actions={<EmergencyDialButton compact />}
      onRefresh={query.refetch}
      footer={request ? <TrackingActions request={request} /> : null}
    >
      <QueryView query={query}>{(loaded) => <Tracking request={loaded} />}</QueryView>
    </Screen>
  );
}
