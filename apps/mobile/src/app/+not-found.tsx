import { router } from 'expo-router';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';

import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { Screen } from '@/components/common/screen';
import { EmptyState } from '@/components/common/states';
import { Button } from '@/components/ui/button';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('app_name')} actions={<EmergencyDialButton compact />}>
      <EmptyState
        icon={MapPinOff}
        title={t('not_found.title')}
        message={t('not_found.message')}
        action={<Button label={t('actions.go_home')} onPress={() => router.replace('/')} />}
      />
    </Screen>
  );
}
