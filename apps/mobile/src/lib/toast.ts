import { hideMessage, showMessage } from 'react-native-flash-message';

import { announce } from './announce';
import type { Tone } from './theme/tokens';

const GLANCE_MS = 3000;
const READ_MS = 6000;

interface Toast {
  title: string;
  message?: string;
  tone?: Tone;
  onPress?: () => void;
}

/** For news that needs no answer. A failed save belongs beside its form, where it stays. */
export function showToast({ title, message, tone = 'success', onPress }: Toast) {
  showMessage({
    message: title,
    description: message,
    type: tone === 'primary' ? 'default' : tone,
    duration: message || tone === 'danger' ? READ_MS : GLANCE_MS,
    onPress,
  });
  announce([title, message].filter(Boolean).join('. '));
}

export const hideToast = () => hideMessage();
