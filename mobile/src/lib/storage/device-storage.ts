import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Storage } from './storage';

/** Keeps the log apart from values that outlive it, such as the entitlement. */
const PREFIX = 'log/';

export const deviceStorage: Storage = {
  async open() {
    const keys = await AsyncStorage.getAllKeys();
    return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
  },

  async read(keys) {
    const values = new Map(await AsyncStorage.multiGet(keys.map((key) => PREFIX + key)));
    return keys.map((key) => values.get(PREFIX + key) ?? null);
  },

  // One call a value: `multiSet` promises neither order nor atomicity.
  async write(writes) {
    for (const [key, value] of writes) {
      await (value === null ? AsyncStorage.removeItem(PREFIX + key) : AsyncStorage.setItem(PREFIX + key, value));
    }
  },
};
