import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useLayoutEffect } from 'react';

import { queryClient } from '@/api/query-client';
import { useLanguage } from '@/hooks/use-language';
import { startApp } from '@/services/start-app';
import { useSession } from '@/stores/session';

/** Starts the app's services. Its children first render knowing the user and the language. */
export function DataProvider({ children }: PropsWithChildren) {
  const isStarting = useSession((session) => session.status === 'starting');
  const hasLanguage = useLanguage();
  useLayoutEffect(() => startApp(), []);
  return isStarting || !hasLanguage ? null : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
