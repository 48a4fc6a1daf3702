import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useFreePlan, usePremium } from '@/lib/billing/premium';

/** Guards a route: a free member gets the Paywall in its place, and comes back to `route` after buying. */
export function PremiumOnly({ route, children }: { route: string; children: ReactNode }): ReactNode {
  const premium = usePremium();
  if (useFreePlan()) return <Redirect href={{ pathname: '/paywall', params: { next: route } }} />;
  return premium ? children : null;
}
