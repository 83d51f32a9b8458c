import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function HistoryRow() {
  const { t } = useTranslation('history');
  return (
    <RowGroup>
      <ListRow icon={ReceiptText} label={t('link')} onPress={() => router.navigate('/history')} />
    </RowGroup>
  );
}
