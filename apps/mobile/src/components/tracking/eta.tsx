import Clock from 'lucide-react-native/icons/clock';
import Radio from 'lucide-react-native/icons/radio';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimedRequest } from '@/api/requests';
import { StatusPill } from '@/components/ui/status-pill';
import { Text } from '@/components/ui/text';
import { useSighting } from '@/hooks/use-sighting';
import { formatDuration } from '@/lib/format';

const SHORTEST_ETA_SECONDS = 60;

/** When the technician should arrive, and how far that can be trusted. */
export function Eta({ request }: { request: TimedRequest }) {
  const { t } = useTranslation('tracking');
  const sighting = useSighting(request);
  if (!sighting) return <StatusPill icon={Clock} label={t('eta.none')} />;

  const { etaSeconds, etaSource, ageSeconds, freshness } = sighting;
  const isRough = etaSource === 'estimate';
  const isStale = freshness === 'stale';
  const duration = formatDuration(Math.max(etaSeconds, SHORTEST_ETA_SECONDS));
  return (
    <View testID="eta" className="flex-row flex-wrap items-end justify-between gap-x-3 gap-y-1">
      <View accessible className="shrink">
        <Text variant="small">
          {t(isStale ? 'eta.last_known' : isRough ? 'eta.rough' : 'eta.label')}
        </Text>
        <Text tone={isStale ? 'muted' : 'info'} className="text-3xl font-bold">
          {isRough ? t('eta.estimate', { duration }) : duration}
        </Text>
      </View>
      <View className="shrink pb-1">
        {freshness === 'live' ? (
          <StatusPill tone="success" icon={Radio} label={t('eta.live')} />
        ) : (
          <StatusPill
            tone={isStale ? 'primary' : 'warning'}
            icon={Clock}
            label={t('eta.age', { age: formatDuration(ageSeconds) })}
          />
        )}
      </View>
    </View>
  );
}
