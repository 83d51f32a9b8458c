import { useTranslation } from 'react-i18next';

import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';

export default function HomeScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('navigation.index')}>
      <EmergencyDialButton />
    </Screen>
  );
}
