import type { Technician } from '@repair/contract/technicians';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Ban from 'lucide-react-native/icons/ban';
import CircleX from 'lucide-react-native/icons/circle-x';
import FileUp from 'lucide-react-native/icons/file-up';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnbilledSection } from '@/components/payments/unbilled-section';
import { Button } from '@/components/ui/button';
import { Card, RowGroup } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Heading, Text } from '@/components/ui/text';

import { BusinessSection, editDetails } from './business-section';
import { DocumentSection } from './document-section';
import { standingOf } from './standing';
import { WorkFrame } from './work-frame';

const LOOKS = {
  new: { icon: BadgeCheck, tone: 'info' },
  needs_document: { icon: FileUp, tone: 'warning' },
  pending: { icon: Hourglass, tone: 'info' },
  refused: { icon: CircleX, tone: 'danger' },
  suspended: { icon: Ban, tone: 'danger' },
} as const;

const STEPS = ['details', 'document', 'review'] as const;

/** For a technician who may not take jobs yet, or any more. Null before the first save. */
export function ApplicationView({ technician }: { technician: Technician | null }) {
  const { t } = useTranslation('technician');
  const standing = technician ? standingOf(technician) : 'new';
  if (standing === 'approved') return null;

  if (technician) {
    return (
      <WorkFrame>
        <StandingCard standing={standing} reason={technician.vettingNote} />
        <UnbilledSection />
        <DocumentSection documents={technician.documents} />
        <BusinessSection technician={technician} />
      </WorkFrame>
    );
  }
  return (
    <WorkFrame footer={<Button size="lg" label={t('vetting.start')} onPress={editDetails} />}>
      <StandingCard standing={standing} reason={null} />
      <RowGroup>
        {STEPS.map((step, index) => (
          <ListRow
            key={step}
            label={t(`vetting.steps.${step}.title`)}
            hint={t(`vetting.steps.${step}.hint`)}
            leading={
              <View className="min-h-8 min-w-8 items-center justify-center rounded-full bg-primary-wash">
                <Text variant="label">{index + 1}</Text>
              </View>
            }
          />
        ))}
      </RowGroup>
    </WorkFrame>
  );
}

interface StandingCardProps {
  standing: keyof typeof LOOKS;
  reason: string | null;
}

function StandingCard({ standing, reason }: StandingCardProps) {
  const { t } = useTranslation('technician');
  const { icon, tone } = LOOKS[standing];
  return (
    <Card aria-live="polite">
      <View className="flex-row items-center gap-3">
        <IconDisc as={icon} tone={tone} size={48} />
        <Heading size="lg" className="flex-1">
          {t(`vetting.${standing}.title`)}
        </Heading>
      </View>
      {reason ? <Text variant="strong">{t('vetting.reason', { reason })}</Text> : null}
      <Text>{t(`vetting.${standing}.message`)}</Text>
      {tone === 'danger' ? (
        <Button
          variant="outline"
          label={t('vetting.ask_support')}
          onPress={() => router.push('/threads/support')}
        />
      ) : null}
    </Card>
  );
}
