import { Navigator } from 'expo-router';
import { Children, type ReactNode } from 'react';
import { ResumeGate } from '@/components/onboarding/resume-gate';
import { Scenes } from './scenes';

/** On web the native stack animates nothing, yet measures the page before its first paint. */
export function RootStack({ children }: { children: ReactNode }): ReactNode {
  return (
    <ResumeGate>
      <Navigator>{[...Children.toArray(children), <Scenes key="scenes" />]}</Navigator>
    </ResumeGate>
  );
}

export const RootScreen = Navigator.Screen;
