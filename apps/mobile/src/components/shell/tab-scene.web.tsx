import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** A tab that was left would stay behind the one in view, where the keyboard could reach it. */
export function TabScene({ children }: PropsWithChildren) {
  return <View className={useIsFocused() ? 'flex-1' : 'hidden'}>{children}</View>;
}
