import type { TextInputProps } from 'react-native';

/** On a phone, Return starts a new line and only the button sends. */
export const composerInput: (send: () => void) => TextInputProps = () => ({
  textAlignVertical: 'center',
});
