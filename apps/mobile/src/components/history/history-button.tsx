import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';

export function HistoryButton() {
  const { t } = useTranslation('history');
  return (
    <IconButton icon={ReceiptText} label={t('link')} onPress={() => router.navigate('/history')} />
  );
}
