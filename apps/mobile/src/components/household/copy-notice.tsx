import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/banner';
import { formatDate, formatTime } from '@/lib/format';
import { useIsOnline } from '@/stores/connection';

/** Says how old the profile on screen is, whenever the server cannot vouch for it. */
export function CopyNotice({ copiedAt, failed }: { copiedAt: number; failed: boolean }) {
  const { t } = useTranslation('household');
  if (useIsOnline() && !failed) return null;
  const title = t('offline_copy', { date: formatDate(copiedAt), time: formatTime(copiedAt) });
  return <Banner tone="primary" icon={History} title={title} />;
}
