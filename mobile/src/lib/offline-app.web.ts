/** Installs the worker that lets the page open with the server down. Browsers have it on HTTPS and localhost only. */
export function keepAppOffline(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // It fails when the server is unreachable, and the next launch tries again.
  navigator.serviceWorker.register('/service-worker.js').catch(() => undefined);
}
