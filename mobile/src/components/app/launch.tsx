import { ExpoRoot } from 'expo-router';
import { hide as hideSplash, preventAutoHideAsync as keepSplash } from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { phone } from '@/lib/this-phone';
import { SchemeProvider } from '@/theme';
import { routes } from './routes';

// Storage is read while React starts. `App` opens the log again, and reports a failure then.
const logRead = phone.log.open().catch(() => undefined);
void keepSplash();

/** Mounts with the first screen, or the crash screen. On Android that waits for the link that opened the app. */
function SplashEnd({ children }: { children?: ReactNode }): ReactNode {
  useEffect(() => void hideSplash(), []);
  return children;
}

/** Starts the router once the log is read, so that one render draws Home. The router's own entry would take three. */
export function Launch(): ReactNode {
  const [started, setStarted] = useState(false);
  useEffect(() => void logRead.then(() => setStarted(true)), []);
  return <SchemeProvider>{started && <ExpoRoot context={routes} wrapper={SplashEnd} />}</SchemeProvider>;
}
