import type { RepairRequest } from '@repair/contract/requests';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useBill } from '@/api/payments';
import { categoryIcons } from '@/components/common/category-icons';
import { IconDisc } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { StatusPill } from '@/components/ui/status-pill';
import { spokenLines } from '@/components/ui/tappable';
import { useStatusWords } from '@/hooks/use-status-words';
import { formatMoney } from '@/lib/format';

/** Finished work is no emergency, so it takes one row. */
export function UnpaidCard({ request }: { request: RepairRequest }) {
  const { t } = useTranslation(['payments', 'categories']);
  const { headline } = useStatusWords(request);
  const category = t(`categories:${request.category}`);
  const amount = useBill(request.id).data?.amount;
  const due = amount && t('pay', { amount: formatMoney(amount.totalMinor, amount.currency) });
  return (
    <ListRow
      testID="request-card"
      label={headline}
      hint={category}
      accessibilityLabel={spokenLines(headline, category, due)}
      leading={<IconDisc as={categoryIcons[request.category]} tone="success" />}
      trailing={due ? <StatusPill label={due} tone="warning" /> : undefined}
      onPress={() => router.push(`/requests/${request.id}`)}
      className="rounded-xl border border-line bg-card px-4"
    />
  );
}
