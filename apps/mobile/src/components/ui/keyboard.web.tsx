import type { PropsWithChildren } from 'react';

// A browser resizes the page for its keyboard, and the native library would bring in reanimated.
const Unchanged = ({ children }: PropsWithChildren) => children;

export { Unchanged as AboveKeyboard, Unchanged as KeyboardProvider };
