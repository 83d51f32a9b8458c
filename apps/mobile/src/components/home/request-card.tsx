import { isTravelling } from '@repair/contract/request-status';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { TimedRequest } from '@/api/requests';
import { categoryIcons } from '@/components/common/category-icons';
import { statusTones } from '@/components/requests/status-pill';
import { Eta } from '@/components/tracking/eta';
import { SavedCopyNote } from '@/components/tracking/saved-copy-note';
import { StatusProgress } from '@/components/tracking/status-progress';
import { Icon, IconDisc } from '@/components/ui/icon';
import { spokenLines, Tappable } from '@/components/ui/tappable';
import { Text } from '@/components/ui/text';
import { useStatusWords } from '@/hooks/use-status-words';
import { formatWhen } from '@/lib/format';

export function RequestCard({ request }: { request: TimedRequest }) {
  const { t } = useTranslation(['home', 'categories', 'tracking']);
  const { id, status, address, technician } = request;
  const { headline } = useStatusWords(request);
  const category = t(`categories:${request.category}`);
  const warning = request.stalled
    ? t('tracking:stalled.title', { name: technician?.name })
    : request.tryElsewhere && t('tracking:try_elsewhere.title');

  return (
    <Tappable
      testID="request-card"
      label={spokenLines(headline, category, address, warning)}
      onPress={() => router.push(`/requests/${id}`)}
      className="gap-3 rounded-xl border border-line bg-card p-4"
    >
      <View className="flex-row items-center gap-3">
        <IconDisc as={categoryIcons[request.category]} tone={statusTones[status]} size={44} solid />
        <View className="flex-1 gap-0.5">
          <Text variant="strong" className="font-bold">
            {headline}
          </Text>
          <Text variant="small" numberOfLines={2}>
            {t('request_line', { category, detail: address || formatWhen(request.createdAt) })}
          </Text>
        </View>
        <Icon as={ChevronRight} tone="muted" />
      </View>
      <StatusProgress status={status} />
      {isTravelling(status) ? <Eta request={request} /> : null}
      {warning ? (
        <Text variant="label" tone="warning">
          {warning}
        </Text>
      ) : null}
      <SavedCopyNote request={request} />
    </Tappable>
  );
}
