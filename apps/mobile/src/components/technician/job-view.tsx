import { isTravelling } from '@repair/contract/request-status';
import type { RepairRequest } from '@repair/contract/requests';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '@/components/common/banner';
import { JobMap } from '@/components/map/job-map';
import { BillRow, SendAmountButton } from '@/components/payments/bill-links';
import { RequestPhotos } from '@/components/photos/request-photos';
import { RequestSummary } from '@/components/requests/request-summary';
import { RequestStatusPill } from '@/components/requests/status-pill';
import { DoorCode } from '@/components/tracking/door-code';
import { Timeline } from '@/components/tracking/timeline';
import { useJobProgress } from '@/hooks/use-job-progress';

import { HomeNotesCard } from './home-notes-card';
import { JobActions } from './job-actions';
import { JobStepButton } from './job-step-button';
import { TripLocationWarning } from './location-warning';
import { WithdrawButton } from './withdraw-button';
import { WorkFrame } from './work-frame';

export function JobView({ job }: { job: RepairRequest }) {
  const { t } = useTranslation('technician');
  const { status, nextStep, unsent, refusal } = useJobProgress(job);
  const travelling = isTravelling(status);
  const onSite = job.status === 'on_site';
  const steps = unsent.map(({ payload }) => t(`steps.${payload.status}`)).join(', ');
  const isStuck = unsent[0]?.state === 'waiting';

  return (
    <WorkFrame
      footer={
        <>
          <ErrorBanner message={refusal} />
          {unsent.length > 0 ? (
            <Banner
              testID="unsent-steps"
              urgent={isStuck}
              tone={isStuck ? 'warning' : 'info'}
              icon={isStuck ? CloudOff : undefined}
              title={t('unsent.title', { steps })}
              message={t(isStuck ? 'unsent.waiting' : 'unsent.sending')}
            />
          ) : null}
          {onSite ? <SendAmountButton requestId={job.id} variant="outline" /> : null}
          {nextStep ? <JobStepButton requestId={job.id} step={nextStep} /> : null}
        </>
      }
    >
      {travelling ? <TripLocationWarning /> : null}
      {job.stalled && travelling ? (
        <Banner urgent tone="warning" title={t('job.stalled')} message={t('job.stalled_hint')} />
      ) : null}
      <RequestSummary request={job} trailing={<RequestStatusPill status={job.status} />}>
        <JobActions job={job} />
      </RequestSummary>
      {onSite ? <BillRow requestId={job.id} /> : null}
      {job.doorCode ? (
        <DoorCode code={job.doorCode} hint={t('job.door_code', { name: job.requesterName })} />
      ) : null}
      {job.home ? <HomeNotesCard home={job.home} /> : null}
      <RequestPhotos request={job} />
      <JobMap
        home={job}
        technician={job.technician?.position}
        approximate={job.precision === 'postcode'}
      />
      <Timeline request={job} />
      {travelling ? <WithdrawButton requestId={job.id} /> : null}
    </WorkFrame>
  );
}
