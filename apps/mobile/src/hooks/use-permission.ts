import { useEffect, useState } from 'react';

import { onResume } from '@/lib/foreground';
import { readLocationPermission, requestLocationPermission } from '@/lib/location/sensor';
import {
  readNotificationPermission,
  requestNotificationPermission,
} from '@/lib/notifications/permission';
import type { Permission } from '@/lib/permission';

const PERMISSIONS = {
  location: { read: readLocationPermission, request: requestLocationPermission },
  notifications: { read: readNotificationPermission, request: requestNotificationPermission },
};

/** Read again on each return to the app, since it can be changed in the system's settings. */
export function usePermission(kind: keyof typeof PERMISSIONS) {
  const { read, request } = PERMISSIONS[kind];
  const [permission, setPermission] = useState<Permission | null>(null);

  useEffect(() => {
    const refresh = () => void read().then(setPermission, () => setPermission('blocked'));
    refresh();
    return onResume(refresh);
  }, [read]);

  return { permission, ask: () => request().then(setPermission, () => setPermission('blocked')) };
}
