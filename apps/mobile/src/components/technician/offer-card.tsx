import { OFFER_SECONDS } from '@repair/contract/offers';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimedOffer } from '@/api/work';
import { categoryIcons } from '@/components/common/category-icons';
import { Card } from '@/components/ui/card';
import { Icon, IconDisc } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Heading, Text } from '@/components/ui/text';
import { useSecondsLeft } from '@/hooks/use-live-offer';
import { formatDistance } from '@/lib/format';

const HURRY_SECONDS = 15;

export function OfferCard({ offer }: { offer: TimedOffer }) {
  const { t } = useTranslation(['technician', 'categories']);
  const { category, distanceM, area } = offer;
  const distance =
    distanceM === null
      ? t('offer.no_distance')
      : t('offer.distance', { distance: formatDistance(distanceM / 1000) });

  return (
    <Card testID="offer-card" className="gap-4 border-2 border-info">
      <Countdown offer={offer} />
      <View className="flex-row flex-wrap items-center gap-3">
        <IconDisc solid as={categoryIcons[category]} tone="info" size={56} />
        <Heading size="xl" className="min-w-0 shrink grow basis-[10rem]">
          {t(`categories:${category}`)}
        </Heading>
      </View>
      <View className="gap-2 rounded-lg bg-inset p-3">
        <View className="flex-row items-center gap-3">
          <Icon as={Route} tone="muted" />
          <Text variant="strong" className="flex-1 text-xl">
            {distance}
          </Text>
        </View>
        {area ? (
          <View className="flex-row items-center gap-3">
            <Icon as={MapPin} tone="muted" />
            <Text className="flex-1 text-lg">{area}</Text>
          </View>
        ) : null}
      </View>
      <Text variant="small">{t('offer.privacy')}</Text>
    </Card>
  );
}

function Countdown({ offer }: { offer: TimedOffer }) {
  const { t } = useTranslation('technician');
  const seconds = useSecondsLeft(offer);
  const tone = seconds <= HURRY_SECONDS ? 'danger' : 'info';
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="strong">{t('offer.title')}</Text>
        <Text role="timer" tone={tone} className="text-xl font-bold tabular-nums">
          {t('offer.seconds_left', { seconds })}
        </Text>
      </View>
      <ProgressBar label={t('offer.time_left')} value={seconds / OFFER_SECONDS} tone={tone} />
    </View>
  );
}
