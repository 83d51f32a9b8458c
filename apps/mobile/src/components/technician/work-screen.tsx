import { useTechnician } from '@/api/technician';
import { useWork } from '@/api/work';
import { QueryView } from '@/components/common/states';
import { useLiveOffer } from '@/hooks/use-live-offer';

import { ApplicationView } from './application-view';
import { DutyView } from './duty-view';
import { JobView } from './job-view';
import { MissedOfferBanner, OfferView, useOfferAnswer } from './offer-view';
import { WorkFrame } from './work-frame';

/** Shows the one thing that matters now: the job, else the offer, else duty, else vetting. */
export function WorkScreen() {
  const technician = useTechnician();
  const work = useWork();
  const offer = useLiveOffer();
  // Kept here because the offer's card is gone by the time a refusal has to be explained.
  const answer = useOfferAnswer();

  if (work.data?.job) return <JobView key={work.data.job.id} job={work.data.job} />;
  if (offer) return <OfferView offer={offer} answer={answer} />;
  if (technician.data === undefined) {
    return (
      <WorkFrame>
        <QueryView query={technician}>{() => null}</QueryView>
      </WorkFrame>
    );
  }
  if (technician.data?.vetting !== 'approved') {
    return <ApplicationView technician={technician.data} />;
  }
  return <DutyView technician={technician.data} news={<MissedOfferBanner answer={answer} />} />;
}
