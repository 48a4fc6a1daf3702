import { useEffect, useState, type ReactNode } from 'react';
import { afterPaint } from '@/lib/after-paint';

/** For what starts out of sight: it mounts once the rest of the screen has been drawn. */
export function AfterPaint({ children }: { children: ReactNode }): ReactNode {
  const [painted, setPainted] = useState(false);
  useEffect(() => afterPaint(() => setPainted(true)), []);
  return painted && children;
}
