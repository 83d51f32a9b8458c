import type { AssignedTechnician } from '@repair/contract/requests';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useService } from '@/api/service';
import { Avatar } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { LabelledValue } from '@/components/ui/labelled-value';
import { StatusPill } from '@/components/ui/status-pill';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Heading, Text } from '@/components/ui/text';
import { formatDate, formatMoney, formatNumber } from '@/lib/format';

import { DoorCode } from './door-code';

interface TechnicianCardProps {
  technician: AssignedTechnician;
  /** During the job only. */
  doorCode: string | null;
}

export function TechnicianCard({ technician, doorCode }: TechnicianCardProps) {
  const { t } = useTranslation(['tracking', 'reviews']);
  const { currency } = useService();
  const { name, rating, ratingCount: count } = technician;
  const score = rating
    ? t('technician.rating', { rating: formatNumber(rating), count })
    : t('technician.unrated');
  const price = (minor: number | null) => (minor === null ? null : formatMoney(minor, currency));
  const facts = [
    ['licence', technician.licenceNo],
    ['insured', formatDate(technician.insuredUntil)],
    ['call_out', price(technician.callOutFeeMinor)],
    ['hourly', price(technician.hourlyRateMinor)],
  ] as const;

  return (
    <Card testID="technician-card">
      <Tappable
        label={spokenLines(
          name,
          t('technician.vetted'),
          technician.businessName,
          score,
          t('reviews:profile.open'),
        )}
        onPress={() => router.push(`/technicians/${technician.id}`)}
        className="flex-row items-center gap-3"
      >
        <Avatar name={name} size={56} tone="info" />
        <View className="flex-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Heading className="max-w-full">{name}</Heading>
            <StatusPill tone="success" icon={BadgeCheck} label={t('technician.vetted')} />
          </View>
          <Text variant="small" tone="body">
            {technician.businessName}
          </Text>
          <View className="flex-row items-center gap-1">
            <Icon as={Star} size={14} tone={rating ? 'star' : 'muted'} filled={!!rating} />
            <Text variant="small" className="shrink">
              {score}
            </Text>
            <Icon as={ChevronRight} size={16} tone="muted" />
          </View>
        </View>
      </Tappable>
      {doorCode ? <DoorCode code={doorCode} hint={t('door_code.hint')} /> : null}
      <View className="flex-row flex-wrap gap-3">
        {facts.map(([fact, value]) =>
          value ? (
            <LabelledValue
              key={fact}
              label={t(`technician.${fact}`)}
              value={value}
              className="min-w-[7rem] shrink grow basis-[40%]"
            />
          ) : null,
        )}
      </View>
    </Card>
  );
}
