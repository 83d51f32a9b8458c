import {
  type AlertPlace,
  type AlertSummary,
  coordinatesOf,
  mapLink,
} from '@repair/contract/alerts';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/common/states';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { useNow } from '@/hooks/use-now';
import { placeLabel } from '@/lib/alert-text';
import { formatAgo } from '@/lib/format';
import { showToast } from '@/lib/toast';

import { statusLooks } from './looks';

/** Counted on from the server's figure, since a phone's clock may be wrong. */
export const useAgeSeconds = (alert: AlertSummary, fetchedAt: number) =>
  alert.ageSeconds + Math.max(0, useNow() - fetchedAt) / 1000;

interface AlertHeadProps {
  alert: AlertSummary;
  title: string;
  ageSeconds: number;
  children?: ReactNode;
}

export function AlertHead({ alert, title, ageSeconds, children }: AlertHeadProps) {
  const look = statusLooks[alert.status];
  const tone = alert.status === 'safe' || alert.open ? look.tone : 'primary';
  return (
    <Card tone={tone}>
      <View className="flex-row flex-wrap items-center gap-3">
        <IconDisc solid as={look.icon} tone={tone} size={48} />
        <View className="shrink grow basis-[10rem]">
          <Heading size="lg" tone={tone}>
            {title}
          </Heading>
          <Text variant="small" tone="body">
            {formatAgo(0, ageSeconds * 1000)}
          </Text>
        </View>
      </View>
      {alert.note ? <Text selectable>{alert.note}</Text> : null}
      {children}
    </Card>
  );
}

export function PlaceCard({ place, withMap }: { place: AlertPlace | null; withMap?: boolean }) {
  const { t } = useTranslation('alerts');
  const coordinates = place && coordinatesOf(place);
  const openMap = (to: AlertPlace) =>
    openURL(mapLink(to)).catch(() => showToast({ title: t('place.no_maps'), tone: 'danger' }));
  return (
    <Card>
      <View className="gap-0.5">
        <Text variant="small">
          {place?.source === 'current' ? t('place.when_sent') : placeLabel(place)}
        </Text>
        {place ? (
          <Text selectable variant="strong" className="text-lg">
            {place.address ?? coordinates}
          </Text>
        ) : null}
        {place?.address && coordinates ? (
          <Text selectable variant="small">
            {coordinates}
          </Text>
        ) : null}
      </View>
      {place?.homeAddress ? (
        <Text selectable>{t('place.home_is', { address: place.homeAddress })}</Text>
      ) : null}
      {place && withMap ? (
        <Button
          label={t('place.open_map')}
          icon={MapIcon}
          variant="outline"
          onPress={() => void openMap(place)}
        />
      ) : null}
    </Card>
  );
}

export function AlertGone() {
  const { t } = useTranslation(['alerts', 'common']);
  return (
    <EmptyState
      icon={Clock}
      title={t('gone.title')}
      message={t('gone.message')}
      action={<Button label={t('common:actions.go_home')} onPress={() => router.replace('/')} />}
    />
  );
}
