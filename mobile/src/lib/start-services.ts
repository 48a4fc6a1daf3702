import { keepAppOffline } from './offline-app';
import { queryClient } from './query-client';
import { startReminders } from './reminders/start-reminders';
import { phone } from './this-phone';

/** Starts what runs behind the screens, once the first of them has been drawn. Returns the way to stop it. */
export function startServices(): () => void {
  const started = new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve))).then(async () => {
    keepAppOffline();
    startReminders();
    const { keepInSync } = await import('./sync/keep-in-sync');
    return keepInSync(phone, queryClient);
  });
  return () => void started.then((stop) => stop());
}
