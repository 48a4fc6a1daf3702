import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactNode } from 'react';
import { useLog } from '@/lib/hooks/use-log';
import { queryClient } from '@/lib/query-client';
import { startServices } from '@/lib/start-services';
import { phone } from '@/lib/this-phone';
import { useColors } from '@/theme';

const MEMBER_ROUTES = [
  '(tabs)',
  'dogs/index',
  'dogs/new',
  'dogs/[id]',
  'entry/[id]',
  'export',
  'family-code',
  'paywall',
  'reminders',
  'settings',
];

export function App(): ReactNode {
  const colors = useColors();
  const ready = useLog((snapshot) => snapshot.ready);
  const isMember = useLog((snapshot) => snapshot.membership !== null);
  const [unreadable, setUnreadable] = useState<Error | null>(null);
  useEffect(() => void phone.log.open().catch(setUnreadable), []);
  useEffect(() => (ready ? startServices() : undefined), [ready]);

  // A log that can't be read is not an empty one: Onboarding must not offer to start afresh.
  if (unreadable) throw unreadable;
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.page } }}>
        <Stack.Protected guard={isMember}>
          {MEMBER_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={!isMember}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </Stack>
    </QueryClientProvider>
  );
}
