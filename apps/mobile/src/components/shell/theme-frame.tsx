import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors, useScheme } from '@/hooks/use-theme';
import { applyTheme } from '@/lib/theme/apply-theme';
import { useThemeChoice } from '@/stores/theme';

/** Gives the chosen theme to the colour classes, the navigators and the status bar. */
export function ThemeFrame({ children }: PropsWithChildren) {
  const choice = useThemeChoice((state) => state.choice);
  const isDark = useScheme() === 'dark';
  const { page, card } = useColors();
  const { left, right } = useSafeAreaInsets();
  const base = isDark ? DarkTheme : DefaultTheme;

  useLayoutEffect(() => applyTheme(choice), [choice]);

  return (
    <ThemeProvider value={{ ...base, colors: { ...base.colors, background: page, card } }}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {/* A class on the view around the whole app stops native scroll views from dragging. */}
      <View style={{ flex: 1, backgroundColor: page, paddingLeft: left, paddingRight: right }}>
        {children}
      </View>
    </ThemeProvider>
  );
}
