import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ApiError } from '@/api/api-error';
import { signInAfterVisit, useProviderName, visitProvider } from '@/api/provider-sign-in';
import { takeHomecoming } from '@/lib/provider/browser';
import type { Homecoming } from '@/lib/provider/visit';
import { signIn } from '@/services/session';

export type ProviderSignIn = ReturnType<typeof useProviderSignIn>;

/** Signs in through the provider, or gives a `ticket` for a texted code to link it with. */
export function useProviderSignIn(restoreKeep: (keep: boolean) => void) {
  const { t } = useTranslation('accounts');
  const name = useProviderName();
  const { next } = useLocalSearchParams<{ next?: string }>();
  const [ticket, setTicket] = useState<string>();

  const { mutate, isPending, error } = useMutation({
    mutationFn: async (comeHome: () => Promise<Homecoming | null>) => {
      const homecoming = await comeHome();
      if (!homecoming) return;
      const { keep, next } = homecoming.kept;
      restoreKeep(keep);
      const answer = await signInAfterVisit(homecoming).finally(() => router.setParams({ next }));
      if (!answer) return;
      if ('ticket' in answer) setTicket(answer.ticket);
      else signIn(answer, { keep });
    },
  });

  useEffect(() => {
    const homecoming = takeHomecoming();
    if (homecoming) mutate(async () => homecoming);
  }, [mutate]);

  return {
    name,
    ticket,
    busy: isPending,
    failure: error instanceof ApiError ? error.message : error ? t('provider.failed') : undefined,
    start: (keep: boolean) => mutate(() => visitProvider({ keep, next })),
    dropTicket: () => setTicket(undefined),
  };
}
