import { SECOND } from '@potty/core/time';
import { type ReactNode, useEffect, useState } from 'react';
import { Screen } from '@/components/controls/screen';
import { phone } from '@/lib/this-phone';

const LONGEST_WAIT = 3 * SECOND;

/**
 * Holds the navigator back while a token that outlived its log, as on iOS after a reinstall, gets its family back.
 * Started any sooner, it would take the member for a stranger and drop the link that opened the app.
 */
export function ResumeGate({ children }: { children: ReactNode }): ReactNode {
  const [open, setOpen] = useState(() => phone.log.store.getState().membership !== null);
  useEffect(() => {
    if (open) return;
    const letThrough = (): void => setOpen(true);
    // Sync goes on trying after a failure.
    phone.account.resume().then(letThrough, letThrough);
    const timer = setTimeout(letThrough, LONGEST_WAIT);
    return () => clearTimeout(timer);
  }, [open]);
  return open ? children : <Screen onBack={null} />;
}
