import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Heading, Text } from '@/components/ui/text';

export interface StepPlace {
  step: number;
  steps: number;
  onBack: (() => void) | null;
}

interface OnboardingStepProps {
  place: StepPlace;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({ place, title, message, footer, children }: OnboardingStepProps) {
  const { t } = useTranslation('accounts');
  const { step, steps, onBack } = place;
  const progress = t('onboarding.progress', { step, steps });
  return (
    <Screen
      title={t('onboarding.title')}
      subtitle={progress}
      onBack={onBack}
      actions={<EmergencyDialButton compact />}
      width="narrow"
      footer={footer}
    >
      <ProgressBar label={progress} value={step / steps} className="h-1.5" />
      <View className="gap-1 py-2">
        <Heading className="text-2xl">{title}</Heading>
        <Text tone="muted">{message}</Text>
      </View>
      {children}
    </Screen>
  );
}
