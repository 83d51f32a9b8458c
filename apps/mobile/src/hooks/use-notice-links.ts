import { router, usePathname } from 'expo-router';
import { useEffect } from 'react';

import { useNoticeRouting } from '@/stores/notices';

/** Opens the screen of a tapped notice. Use it once, where the signed-in screens are mounted. */
export function useNoticeLinks() {
  const openPath = usePathname();
  const tappedLink = useNoticeRouting((routing) => routing.tappedLink);

  useEffect(() => {
    useNoticeRouting.setState({ openPath });
    return () => useNoticeRouting.setState({ openPath: null });
  }, [openPath]);

  useEffect(() => {
    if (!tappedLink) return;
    useNoticeRouting.setState({ tappedLink: null });
    if (tappedLink !== openPath) router.push(tappedLink);
  }, [tappedLink, openPath]);
}
