import type { HistoryEntry } from '@repair/contract/payments';
import { isJob } from '@repair/contract/request-status';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { categoryIcons } from '@/components/common/category-icons';
import { statusTones } from '@/components/requests/status-pill';
import { Icon, IconDisc } from '@/components/ui/icon';
import { StatusPill } from '@/components/ui/status-pill';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { formatDate, formatMoney } from '@/lib/format';

function pathOf({ id, side, status }: HistoryEntry) {
  if (side === 'requester') return `/requests/${id}`;
  return isJob(status) ? '/work' : `/requests/${id}/bill`;
}

function useStanding({ status, amount, refunded }: HistoryEntry) {
  const { t } = useTranslation(['history', 'requests']);
  if (refunded) return { label: t('refunded'), tone: 'info' } as const;
  if (status !== 'completed') {
    return { label: t(`requests:status.${status}`), tone: statusTones[status] };
  }
  return { label: t(amount ? 'unpaid' : 'unbilled'), tone: 'warning' } as const;
}

export function HistoryCard({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation(['history', 'categories']);
  const { amount, address } = entry;
  const standing = useStanding(entry);
  const category = t(`categories:${entry.category}`);
  const date = t(`date.${entry.side}`, { date: formatDate(entry.createdAt) });
  const total = amount && formatMoney(amount.totalMinor, amount.currency);

  return (
    <Tappable
      testID="history-card"
      label={spokenLines(category, standing.label, total, date, address)}
      onPress={() => router.navigate(pathOf(entry))}
      className="flex-row items-center gap-3 rounded-xl border border-line bg-card p-4"
    >
      <IconDisc as={categoryIcons[entry.category]} size={44} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <Text variant="strong" className="shrink">
            {category}
          </Text>
          {total ? <Text variant="strong">{total}</Text> : null}
        </View>
        {address ? (
          <Text variant="small" numberOfLines={1}>
            {address}
          </Text>
        ) : null}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <Text variant="small">{date}</Text>
          <StatusPill {...standing} />
        </View>
      </View>
      <Icon as={ChevronRight} size={18} tone="muted" />
    </Tappable>
  );
}
