import type { JobStep } from '@repair/contract/request-status';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Truck from 'lucide-react-native/icons/truck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { queueJobStep } from '@/services/work/job-steps';

const LOOKS = {
  en_route: { icon: Truck, tone: 'info' },
  on_site: { icon: MapPinCheck, tone: 'info' },
  completed: { icon: CircleCheck, tone: 'success' },
} as const;

export function JobStepButton({ requestId, step }: { requestId: string; step: JobStep }) {
  const { t } = useTranslation('technician');
  const [asked, setAsked] = useState<JobStep | null>(null);

  function take() {
    setAsked(null);
    queueJobStep(requestId, step);
  }

  return (
    <>
      <Button
        {...LOOKS[step]}
        size="lg"
        label={t(`steps.${step}`)}
        onPress={step === 'en_route' ? take : () => setAsked(step)}
      />
      {step === 'en_route' ? null : (
        <ConfirmSheet
          open={asked === step}
          tone={LOOKS[step].tone}
          title={t(`confirm.${step}.title`)}
          message={t(`confirm.${step}.message`)}
          confirmLabel={t(`confirm.${step}.yes`)}
          cancelLabel={t('confirm.not_yet')}
          onConfirm={take}
          onClose={() => setAsked(null)}
        />
      )}
    </>
  );
}
