import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';

import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { Segments } from '@/components/ui/segments';
import { useReturnToStep, useStepAhead } from '@/hooks/use-request-steps';
import { type Step, STEPS } from '@/lib/requests/draft';

interface StepScreenProps {
  step: Step;
  title: string;
  footer?: ReactNode;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function StepScreen({ step, ...screen }: StepScreenProps) {
  const { t } = useTranslation('requests');
  const returnToStep = useReturnToStep();
  const index = STEPS.indexOf(step);
  const previous = STEPS[index - 1];
  useStepAhead(STEPS[index + 1]);

  return (
    <Screen
      {...screen}
      subtitle={t('progress', { step: index + 1, total: STEPS.length })}
      onBack={previous && (() => returnToStep(previous))}
      actions={<EmergencyDialButton compact />}
      pinned={<Segments total={STEPS.length} filled={index + 1} className="px-4 pb-1 pt-2" />}
      className="pt-3"
    />
  );
}
