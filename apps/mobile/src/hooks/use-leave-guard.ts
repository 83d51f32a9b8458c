import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';

import { guardBrowserExits } from '@/lib/browser-exits';

/** While `unsaved`, holds back every way off the screen until `leave` or `stay` is called. */
export function useLeaveGuard(unsaved: boolean) {
  const navigation = useNavigation();
  const [heldBack, setHeldBack] = useState<NavigationAction>();
  usePreventRemove(unsaved, ({ data }) => setHeldBack(data.action));
  useEffect(
    () => (unsaved ? guardBrowserExits(navigation.goBack) : undefined),
    [unsaved, navigation],
  );

  return {
    asking: heldBack !== undefined,
    stay: () => setHeldBack(undefined),
    leave() {
      setHeldBack(undefined);
      if (heldBack) navigation.dispatch(heldBack);
    },
  };
}
