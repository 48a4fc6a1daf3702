import * as SecureStore from 'expo-secure-store';
import type { Identity } from './identity';

const KEY = 'token';
/** The default cannot be read while an iPhone is locked, which is when background syncs run. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const deviceIdentity: Identity = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  forget: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
