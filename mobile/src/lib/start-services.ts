import { afterPaint } from './after-paint';
import { keepPremiumCurrent } from './billing/premium';
import { keepAppOffline } from './offline-app';
import { queryClient, queryKeys } from './query-client';
import { startReminders } from './reminders/start-reminders';
import { backOff } from './sync/back-off';
import { uploadOnLeaving } from './sync/upload-on-leaving';
import { phone } from './this-phone';

/** Starts what runs behind the screens, once the first of them has been drawn. Returns the way to stop it. */
export function startServices(): () => void {
  const premium = new Promise<void>(afterPaint).then(() => keepPremiumCurrent());
  const stopUploading = uploadOnLeaving(phone);
  const started = new Promise<void>(afterPaint).then(async () => {
    keepAppOffline();
    startReminders();
    // On web this is a download, and the connection may drop just as the page opens.
    const { keepInSync } = await queryClient.fetchQuery({
      queryKey: queryKeys.syncModule,
      queryFn: () => import('./sync/keep-in-sync'),
      retry: true,
      retryDelay: backOff,
    });
    return keepInSync(phone, queryClient);
  });
  return () => {
    stopUploading();
    for (const service of [premium, started]) void service.then((stop) => stop());
  };
}
