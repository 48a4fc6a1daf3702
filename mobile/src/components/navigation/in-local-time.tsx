import { Fragment, type ReactNode } from 'react';
import { useClockSettings } from '@/lib/hooks/use-now';

/**
 * Every time and day on screen depends on the phone's clock settings, and no memo can know that. So a tab, which stays
 * mounted for days, starts afresh when they change. Forms are left alone: they are short-lived and hold typed text.
 */
export function InLocalTime({ children }: { children: ReactNode }): ReactNode {
  return <Fragment key={useClockSettings()}>{children}</Fragment>;
}
