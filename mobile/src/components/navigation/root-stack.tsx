import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';
import { useColors, useScheme } from '@/theme';

export function RootStack({ children }: { children: ReactNode }): ReactNode {
  // The stack paints this behind its screens, where a swipe back shows it. The router's own is light in dark mode too.
  const theme = useScheme() === 'dark' ? DarkTheme : DefaultTheme;
  const colors = { ...theme.colors, background: useColors().page };
  return (
    <ThemeProvider value={{ ...theme, colors }}>
      <Stack screenOptions={{ headerShown: false }}>{children}</Stack>
    </ThemeProvider>
  );
}

export const RootScreen = Stack.Screen;
