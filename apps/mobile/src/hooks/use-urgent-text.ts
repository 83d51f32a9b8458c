import { useEffect } from 'react';

import { announceAlert } from '@/lib/announce';

/** Goes with `role="alert"`, which browsers speak by themselves and phones do not. */
export function useUrgentText(text: string | undefined) {
  useEffect(() => {
    if (text) announceAlert(text);
  }, [text]);
}
