import { useEffect } from 'react';

import { announce } from '@/lib/announce';
import { i18n } from '@/lib/i18n';
import { useConnection } from '@/stores/connection';

/** Said once from the root, since every screen in the stack has an offline banner of its own. */
export function useOfflineAnnouncement() {
  useEffect(
    () =>
      useConnection.subscribe(({ isOnline }, before) => {
        if (isOnline === before.isOnline) return;
        announce(i18n.t(isOnline ? 'offline.over' : 'offline.title'));
      }),
    [],
  );
}
