import { OFFER_SECONDS } from '@repair/contract/offers';
import { canMove, isWaiting } from '@repair/contract/request-status';
import type { RepairRequest } from '@repair/contract/requests';
import type { NearbyTechnician } from '@repair/contract/support';
import User from 'lucide-react-native/icons/user';
import Wrench from 'lucide-react-native/icons/wrench';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelStuckRequest, useStuckRequest } from '@/api/support';
import { Banner } from '@/components/common/banner';
import { ReasonSheet } from '@/components/common/reason-sheet';
import { Screen } from '@/components/common/screen';
import { QueryView } from '@/components/common/states';
import { JobMap } from '@/components/map/job-map';
import { RequestSummary } from '@/components/requests/request-summary';
import { RequestStatusPill } from '@/components/requests/status-pill';
import { Timeline } from '@/components/tracking/timeline';
import { Button } from '@/components/ui/button';
import { LabelledValue } from '@/components/ui/labelled-value';
import { showToast } from '@/lib/toast';

import { Columns } from './columns';
import { NearbySection } from './nearby-section';

export function StuckRequestScreen({ id }: { id: string }) {
  const { t } = useTranslation('support');
  const query = useStuckRequest(id);
  return (
    <Screen title={t('request.title')} backTo="/console" width="wide" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ request, nearby }) => (
          <Columns
            first={
              <>
                <Summary request={request} />
                <NextMove request={request} nearby={nearby} />
              </>
            }
            second={
              <>
                <JobMap
                  home={request}
                  technician={request.technician?.position}
                  approximate={request.precision === 'postcode'}
                />
                <Timeline request={request} />
                {canMove(request.status, 'cancelled') ? <CancelButton id={id} /> : null}
              </>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function Summary({ request }: { request: RepairRequest }) {
  const { t } = useTranslation('support');
  const { status, requesterName, technician } = request;
  return (
    <RequestSummary request={request} trailing={<RequestStatusPill status={status} />}>
      <LabelledValue icon={User} label={t('request.requester')} value={requesterName} />
      {technician ? (
        <LabelledValue icon={Wrench} label={t('request.technician')} value={technician.name} />
      ) : null}
    </RequestSummary>
  );
}

function NextMove({ request, nearby }: { request: RepairRequest; nearby: NearbyTechnician[] }) {
  const { t } = useTranslation('support');
  const { id, status, stalled, technician } = request;
  if (status === 'unmatched') return <NearbySection requestId={id} nearby={nearby} />;
  if (stalled && technician) {
    const title = t('request.stalled.title', { name: technician.name });
    return (
      <>
        <Banner tone="warning" title={title} message={t('request.stalled.message')} />
        <NearbySection requestId={id} nearby={nearby} />
      </>
    );
  }
  const state = isWaiting(status) ? 'offer_out' : 'settled';
  return (
    <Banner
      urgent
      tone={state === 'settled' ? 'success' : 'info'}
      title={t(`request.${state}.title`)}
      message={t(`request.${state}.message`, { seconds: OFFER_SECONDS })}
    />
  );
}

function CancelButton({ id }: { id: string }) {
  const { t } = useTranslation('support');
  const cancel = useCancelStuckRequest(id);
  const [asking, setAsking] = useState(false);

  async function confirm(reason: string) {
    await cancel.mutateAsync(reason);
    showToast({ title: t('request.cancel.done'), tone: 'primary' });
  }

  return (
    <>
      <Button
        label={t('request.cancel.confirm')}
        tone="danger"
        variant="outline"
        onPress={() => setAsking(true)}
      />
      {asking ? (
        <ReasonSheet
          title={t('request.cancel.title')}
          message={t('request.cancel.message')}
          confirmLabel={t('request.cancel.confirm')}
          cancelLabel={t('request.cancel.keep')}
          onConfirm={confirm}
          onClose={() => setAsking(false)}
        />
      ) : null}
    </>
  );
}
