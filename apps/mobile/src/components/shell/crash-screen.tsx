import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { EmergencyDialButton } from '@/components/common/emergency-dial-button';
import { EmptyState } from '@/components/common/states';
import { Button } from '@/components/ui/button';

/** It stands outside the navigators, so it cannot be a Screen. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <ScrollView role="main" contentContainerClassName="grow py-12">
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={t('crash.title')}
        message={t('crash.message')}
        action={
          <>
            <Button label={t('actions.retry')} size="lg" onPress={resetErrorBoundary} />
            <EmergencyDialButton />
          </>
        }
      />
    </ScrollView>
  );
}
