import { router } from 'expo-router';
import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

export function PreviewRow() {
  const { t } = useTranslation('household');
  return (
    <RowGroup>
      <ListRow
        icon={Eye}
        label={t('preview.title')}
        onPress={() => router.push('/household/preview')}
      />
    </RowGroup>
  );
}
