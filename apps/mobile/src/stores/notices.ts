import { create } from 'zustand';

import { createAccountStore } from '@/stores/account-store';

const REMEMBERED_IDS = 100;

/** What the notices service and the router need to know of each other. */
export const useNoticeRouting = create<{ openPath: string | null; tappedLink: string | null }>(
  () => ({ openPath: null, tappedLink: null }),
);

const useHandled = createAccountStore('notices', { shown: [] as string[], tapped: [] as string[] });

type Handling = 'shown' | 'tapped';

export const wasHandled = (how: Handling, id: string) => useHandled.getState()[how].includes(id);

export const markHandled = (how: Handling, id: string) =>
  useHandled.setState((handled) => ({ [how]: [...handled[how], id].slice(-REMEMBERED_IDS) }));
