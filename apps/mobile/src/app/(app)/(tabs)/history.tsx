import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { useHistory } from '@/api/payments';
import { PagedList } from '@/components/common/paged-list';
import { Screen } from '@/components/common/screen';
import { EmptyState, QueryView } from '@/components/common/states';
import { HistoryCard } from '@/components/history/history-card';

export default function HistoryScreen() {
  const { t } = useTranslation(['history', 'common']);
  const query = useHistory();
  return (
    <Screen title={t('common:navigation.history')} scroll={false}>
      <QueryView query={query}>
        {(entries) =>
          entries.length > 0 ? (
            <PagedList
              query={query}
              items={entries}
              renderItem={(entry) => <HistoryCard entry={entry} />}
            />
          ) : (
            <EmptyState icon={ReceiptText} title={t('empty.title')} message={t('empty.message')} />
          )
        }
      </QueryView>
    </Screen>
  );
}
