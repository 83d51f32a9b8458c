import '../../global.css';
import '@/lib/i18n';

import { Stack } from 'expo-router';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastHost } from '@/components/common/toast-host';
import { DataProvider } from '@/components/providers/data-provider';
import { CrashScreen } from '@/components/shell/crash-screen';
import { ThemeFrame } from '@/components/shell/theme-frame';
import { KeyboardProvider } from '@/components/ui/keyboard';
import { useOfflineAnnouncement } from '@/hooks/use-offline-announcement';
import { reportCrash } from '@/lib/crash-reports';

export default function RootLayout() {
  useOfflineAnnouncement();
  return (
    <KeyboardProvider>
      <ThemeFrame>
        <DataProvider>
          <ErrorBoundary FallbackComponent={CrashScreen} onError={reportCrash}>
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }} />
          </ErrorBoundary>
          <ToastHost />
        </DataProvider>
      </ThemeFrame>
    </KeyboardProvider>
  );
}
