import { useIsFocused, usePathname } from 'expo-router';
import type { LucideIcon } from 'lucide-react-native';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useJobEnding } from '@/api/job-ending';
import type { TimedOffer } from '@/api/work';
import { useDestinations } from '@/components/shell/use-destinations';
import { Icon } from '@/components/ui/icon';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { type Tone, toneClasses } from '@/components/ui/tones';
import { useEndedJob } from '@/hooks/use-ended-job';
import { useLiveOffer, useSecondsLeft } from '@/hooks/use-live-offer';
import type { HeldJob } from '@/stores/held-job';
import { useUser } from '@/stores/session';

/** On every screen but Work, so that a technician misses neither an offer nor a cancellation. */
export function WorkAlert() {
  const user = useUser();
  return user?.role === 'technician' && user.onboarded ? <WorkNews /> : null;
}

function WorkNews() {
  const offer = useLiveOffer();
  const ended = useEndedJob();
  const isFocused = useIsFocused();
  if (usePathname() === '/work' || !isFocused) return null;
  if (offer) return <OfferStrip offer={offer} />;
  return ended ? <EndedStrip job={ended} /> : null;
}

function OfferStrip({ offer }: { offer: TimedOffer }) {
  const { t } = useTranslation(['technician', 'categories']);
  return (
    <Strip
      icon={BellRing}
      tone="info"
      title={t('offer.title')}
      detail={t(`categories:${offer.category}`)}
      value={t('offer.seconds_left', { seconds: useSecondsLeft(offer) })}
    />
  );
}

function EndedStrip({ job }: { job: HeldJob }) {
  const { t } = useTranslation(['technician', 'categories']);
  const ending = useJobEnding(job.id).data ?? 'unknown';
  if (ending === 'completed') return null;
  const detail = t(`categories:${job.category}`);
  return <Strip icon={CircleX} tone="danger" title={t(`ended.${ending}.title`)} detail={detail} />;
}

interface StripProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
  value?: string;
}

function Strip({ icon, tone, title, detail, value }: StripProps) {
  const work = useDestinations().find(({ name }) => name === 'work');
  return (
    <Tappable
      label={spokenLines(title, detail, value)}
      onPress={work?.open}
      className={`min-h-16 flex-row items-center gap-3 px-4 py-2 ${toneClasses[tone].fill}`}
    >
      <Icon as={icon} size={24} tone="on-fill" />
      <View className="flex-1">
        <Text variant="strong" tone="on-fill">
          {title}
        </Text>
        <Text variant="small" tone="on-fill">
          {detail}
        </Text>
      </View>
      {value ? (
        <Text variant="strong" tone="on-fill" className="tabular-nums">
          {value}
        </Text>
      ) : null}
      <Icon as={ChevronRight} tone="on-fill" />
    </Tappable>
  );
}
