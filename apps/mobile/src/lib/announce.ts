import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say something that changed without a tap. */
export function announce(text: string) {
  AccessibilityInfo.announceForAccessibility(text);
}

export const announceAlert = announce;
