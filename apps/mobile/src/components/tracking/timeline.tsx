import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { isOpen, type RequestStatus } from '@repair/contract/request-status';
import type { RepairRequest } from '@repair/contract/requests';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { statusTones } from '@/components/requests/status-pill';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Heading, Text } from '@/components/ui/text';
import { toneClasses } from '@/components/ui/tones';
import { formatWhen } from '@/lib/format';

import { MILESTONES } from './status-progress';

interface EntryProps {
  status: RequestStatus;
  /** Absent for a step still to come. */
  at?: string;
  isCurrent: boolean;
  isLast: boolean;
}

export function Timeline({ request }: { request: Pick<RepairRequest, 'status' | 'events'> }) {
  const { t } = useTranslation('tracking');
  const { status, events } = request;
  const ahead = isOpen(status) ? MILESTONES.slice(MILESTONES.indexOf(status) + 1) : [];
  const entries = [...events, ...ahead.map((step) => ({ status: step }))];

  return (
    <Card testID="timeline">
      <Heading size="sm">{t('timeline.title')}</Heading>
      <View role="list">
        {entries.map((entry, index) => (
          <Entry
            key={index}
            {...entry}
            isCurrent={index === events.length - 1}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </Card>
  );
}

function Entry({ status, at, isCurrent, isLast }: EntryProps) {
  const { t } = useTranslation(['tracking', 'requests']);
  const fill = toneClasses[isCurrent ? statusTones[status] : 'primary'].fill;
  return (
    <View accessible role="listitem" className="flex-row gap-3">
      <View className="items-center">
        <View
          className={cn(
            'h-5 w-5 items-center justify-center rounded-full',
            at ? fill : 'border-2 border-control',
          )}
        >
          {isCurrent ? <View className="h-2 w-2 rounded-full bg-on-fill" /> : null}
          {at && !isCurrent ? <Icon as={Check} size={12} tone="on-fill" /> : null}
        </View>
        {isLast ? null : (
          <View className={cn('w-0.5 grow', at && !isCurrent ? 'bg-primary' : 'bg-line')} />
        )}
      </View>
      <View className={cn('flex-1 flex-row flex-wrap justify-between gap-x-3', !isLast && 'pb-4')}>
        <Text variant={isCurrent ? 'label' : 'small'} tone={at ? 'heading' : 'muted'}>
          {t(`requests:status.${status}`)}
        </Text>
        <Text variant="small">{at ? formatWhen(at) : t('timeline.not_yet')}</Text>
      </View>
    </View>
  );
}
