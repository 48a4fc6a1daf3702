import { SECOND } from '@potty/core/time';
import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { RootScreen, RootStack } from '@/components/navigation/root-stack';
import { ResumeGate } from '@/components/onboarding/resume-gate';
import { useLog } from '@/lib/hooks/use-log';
import { queryClient } from '@/lib/query-client';
import { startServices } from '@/lib/start-services';
import { phone } from '@/lib/this-phone';
import { prepareLikelyScreens } from './later-screens';

/** Launch, a first tap and the sheets' preparation are over by then. */
const QUIET_AFTER = 2.5 * SECOND;

const MEMBER_ROUTES = [
  '(tabs)',
  'dogs/index',
  'dogs/new',
  'dogs/[id]',
  'entry/[id]',
  'export',
  'family-code',
  'import',
  'paywall',
  'recovery-link',
  'reminders',
  'settings',
];

export function App(): ReactNode {
  const ready = useLog((snapshot) => snapshot.ready);
  const isMember = useLog((snapshot) => snapshot.membership !== null);
  const [unreadable, setUnreadable] = useState<Error | null>(null);
  useEffect(() => void phone.log.open().catch(setUnreadable), []);
  useEffect(() => (ready ? startServices() : undefined), [ready]);
  useEffect(() => {
    const timer = setTimeout(() => prepareLikelyScreens(), QUIET_AFTER);
    return () => clearTimeout(timer);
  }, []);

  // A log that can't be read is not an empty one: Onboarding must not offer to start afresh.
  if (unreadable) throw unreadable;
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <ResumeGate>
        <RootStack>
          <Stack.Protected guard={isMember}>
            {MEMBER_ROUTES.map((name) => (
              <RootScreen key={name} name={name} />
            ))}
          </Stack.Protected>
          <Stack.Protected guard={!isMember}>
            <RootScreen name="onboarding" />
          </Stack.Protected>
        </RootStack>
      </ResumeGate>
    </QueryClientProvider>
  );
}
