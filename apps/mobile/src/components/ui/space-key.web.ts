import type { KeyboardEvent } from 'react';

const TOGGLES = '[role=switch], [role=checkbox], [role=radio], [role=tab]';

/** react-native-web lets the space bar press buttons only. */
export const pressOnSpace = (onPress?: () => void) => ({
  onKeyDown(event: KeyboardEvent<HTMLElement>) {
    if (event.key !== ' ' || !event.currentTarget.matches(TOGGLES)) return;
    event.preventDefault();
    onPress?.();
  },
});
