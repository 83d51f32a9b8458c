import { ctx as screens } from 'expo-router/_ctx';
import { useEffect } from 'react';

import { fetchLongList } from '@/components/ui/long-list.web';
import { useIsOnline } from '@/stores/connection';
import { useSession } from '@/stores/session';

async function fetchScreens() {
  // One at a time, to leave a weak connection to whatever the user is doing.
  for (const file of screens.keys()) await screens(file);
  await fetchLongList();
}

/** A browser fetches each screen when it is first opened, which is too late once offline. */
export function useScreensAhead() {
  const isOnline = useIsOnline();
  const isSignedIn = useSession((session) => session.status === 'signed_in');
  useEffect(() => {
    // What fails now is fetched when the connection is back.
    if (isOnline && isSignedIn) fetchScreens().catch(() => undefined);
  }, [isOnline, isSignedIn]);
}
