import { Navigator } from 'expo-router';
import { Children, type ReactNode } from 'react';
import { Scenes } from './scenes.web';

/** On web the native stack animates nothing, yet measures the page before its first paint. */
export function RootStack({ children }: { children: ReactNode }): ReactNode {
  return <Navigator>{[...Children.toArray(children), <Scenes key="scenes" />]}</Navigator>;
}

export const RootScreen = Navigator.Screen;
