import { router } from 'expo-router';

import type { ProfileSection } from '@/lib/household/sections';

/** With a section, the editor opens with the cursor in it. */
export const openEditor = (section?: ProfileSection) =>
  router.push({ pathname: '/household/edit', params: section && { section } });
