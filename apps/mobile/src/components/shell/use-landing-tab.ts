import { router, usePathname } from 'expo-router';
import { useEffect, useState } from 'react';

import { useUser } from '@/stores/session';

import { landingPathOf } from './destinations';

/** When the app opens with no link, a technician starts at Work and an agent at the console. */
export function useLandingTab() {
  const user = useUser();
  const pathname = usePathname();
  const [landing] = useState(user?.onboarded && pathname === '/' ? landingPathOf(user.role) : '/');

  useEffect(() => {
    if (landing !== '/') router.replace(landing);
  }, [landing]);
}
