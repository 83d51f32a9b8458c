import { isBillable } from '@repair/contract/payments';
import { isJob, isOpen, isTravelling, isWaiting } from '@repair/contract/request-status';
import { useTranslation } from 'react-i18next';

import type { TimedRequest } from '@/api/requests';
import { TellContactsButton } from '@/components/alerts/safety-buttons';
import { Banner } from '@/components/common/banner';
import { BillRow } from '@/components/payments/bill-links';
import { RequestPhotos } from '@/components/photos/request-photos';
import { FirstMinutes } from '@/components/requests/first-minutes';
import { RequestSummary } from '@/components/requests/request-summary';

import { LiveMap } from './live-map';
import { StalledNotice } from './stalled-notice';
import { StatusCard } from './status-card';
import { TechnicianCard } from './technician-card';
import { Timeline } from './timeline';

export function Tracking({ request }: { request: TimedRequest }) {
  const { t } = useTranslation('tracking');
  const { id, status, technician } = request;
  const isAwaitingHelp = isWaiting(status) || isTravelling(status);

  return (
    <>
      <StatusCard request={request} />
      {request.tryElsewhere && isWaiting(status) ? (
        <Banner
          urgent
          tone="warning"
          title={t('try_elsewhere.title')}
          message={t('try_elsewhere.message')}
        />
      ) : null}
      {request.stalled && technician ? (
        <StalledNotice requestId={id} name={technician.name} />
      ) : null}
      {isBillable(status) || status === 'paid' ? <BillRow requestId={id} /> : null}
      {isTravelling(status) ? <LiveMap key={technician?.id} request={request} /> : null}
      {technician && status !== 'cancelled' ? (
        <TechnicianCard
          technician={technician}
          doorCode={isJob(status) ? request.doorCode : null}
        />
      ) : null}
      {isAwaitingHelp ? <FirstMinutes category={request.category} at={request} /> : null}
      {isOpen(status) ? <TellContactsButton /> : null}
      <Timeline request={request} />
      <RequestSummary request={request} />
      <RequestPhotos request={request} canAdd={isOpen(status)} />
    </>
  );
}
