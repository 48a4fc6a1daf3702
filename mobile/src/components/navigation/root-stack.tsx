import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useColors } from '@/theme';

export function RootStack({ children }: { children: ReactNode }): ReactNode {
  const contentStyle = { backgroundColor: useColors().page };
  return <Stack screenOptions={{ headerShown: false, contentStyle }}>{children}</Stack>;
}

export const RootScreen = Stack.Screen;
