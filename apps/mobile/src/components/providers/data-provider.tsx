import { QueryClientProvider } from '@tanstack/react-query';
import { type PropsWithChildren, useLayoutEffect } from 'react';

import { queryClient } from '@/api/query-client';
import { startApp } from '@/services/start-app';
import { useSession } from '@/stores/session';

/** Starts the app's services. Its children first render knowing who is signed in. */
export function DataProvider({ children }: PropsWithChildren) {
  const isStarting = useSession((session) => session.status === 'starting');
  useLayoutEffect(() => startApp(), []);
  return isStarting ? null : (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
