import { deviceIdentity } from './identity/device-identity';
import { newId } from './identity/new-id';
import { createPhone, type Phone } from './phone';
import { deviceStorage } from './storage/device-storage';

/** The one phone that screens, notifications and the background task share. */
export const phone: Phone = createPhone({
  storage: deviceStorage,
  identity: deviceIdentity,
  transport: async (request) => (await import('./api/http-transport')).httpTransport(request),
  clock: { now: () => Date.now(), uptime: () => performance.now() },
  newId,
});
