import type { TextInputProps } from 'react-native';

/** At a keyboard, Enter sends and Shift+Enter starts a new line. */
export const composerInput = (send: () => void): TextInputProps => ({
  numberOfLines: 1,
  onKeyPress(event) {
    const { key, shiftKey, isComposing } = event.nativeEvent as KeyboardEvent;
    if (key !== 'Enter' || shiftKey || isComposing) return;
    event.preventDefault();
    send();
  },
});
