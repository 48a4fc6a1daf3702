import dayjs from 'dayjs';
import { useStore } from 'zustand';
import { subscription } from '@/lib/billing/premium';

/** "Active until Jul 10, 2026" or "Ended on Jul 10, 2026"; undefined for a member who never subscribed. */
export function usePlanSummary(): string | undefined {
  const { premium, expiresAt } = useStore(subscription.store);
  if (expiresAt === null) return premium ? 'Active' : undefined;
  return `${premium ? 'Active until' : 'Ended on'} ${dayjs(expiresAt).format('MMM D, YYYY')}`;
}
