import Check from 'lucide-react-native/icons/check';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { type TimedOffer, useAcceptOffer, useDeclineOffer, useWork } from '@/api/work';
import { Banner, ErrorBanner } from '@/components/common/banner';
import { Button } from '@/components/ui/button';

import { OfferCard } from './offer-card';
import { WorkFrame } from './work-frame';

export function useOfferAnswer() {
  const accept = useAcceptOffer();
  const jobId = useWork().data?.job?.id;
  const { reset } = accept;
  // An acceptance whose reply was lost has gone through after all.
  useEffect(() => {
    if (jobId) reset();
  }, [jobId, accept.error, reset]);
  return { accept, decline: useDeclineOffer() };
}

interface Answering {
  answer: ReturnType<typeof useOfferAnswer>;
}

export function OfferView({ offer, answer }: Answering & { offer: TimedOffer }) {
  const { t } = useTranslation('technician');
  const { accept, decline } = answer;
  const failed = [accept, decline].find((tap) => tap.error && tap.variables === offer.id);

  function pass() {
    accept.reset();
    decline.mutate(offer.id);
  }

  return (
    <WorkFrame
      urgent
      footer={
        <>
          <ErrorBanner message={failed?.error?.message} />
          <Button
            label={t('offer.accept')}
            tone="success"
            size="xl"
            icon={Check}
            busy={accept.isPending}
            disabled={decline.isPending}
            onPress={() => accept.mutate(offer.id)}
          />
        </>
      }
    >
      <OfferCard offer={offer} />
      <Button
        label={t('offer.decline')}
        variant="outline"
        size="lg"
        busy={decline.isPending}
        disabled={accept.isPending}
        onPress={pass}
      />
    </WorkFrame>
  );
}

/** Why an Accept that was tapped did not win the job. */
export function MissedOfferBanner({ answer: { accept } }: Answering) {
  const { t } = useTranslation('technician');
  if (!accept.error) return null;
  const unanswered = accept.error.isTemporary;
  return (
    <Banner
      urgent
      tone="warning"
      title={t(unanswered ? 'offer.unconfirmed.title' : 'offer.lost')}
      message={unanswered ? t('offer.unconfirmed.message') : accept.error.message}
      action={<Button label={t('dismiss')} variant="outline" onPress={accept.reset} />}
    />
  );
}
