import type { ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

export { KeyboardProvider } from 'react-native-keyboard-controller';

interface AboveKeyboardProps {
  children: ReactNode;
  /** Room that the content keeps for the home bar, which the keyboard may cover. */
  closedInset?: number;
}

/** Fills its window and ends where the keyboard begins. Screen and Sheet have one each. */
export function AboveKeyboard({ children, closedInset = 0 }: AboveKeyboardProps) {
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-closedInset}
      pointerEvents="box-none"
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
