import type { Identity } from './identity';

const KEY = 'puppy-potty-log/token';

export const deviceIdentity: Identity = {
  read: async () => localStorage.getItem(KEY),
  write: async (token) => localStorage.setItem(KEY, token),
  forget: async () => localStorage.removeItem(KEY),
};
