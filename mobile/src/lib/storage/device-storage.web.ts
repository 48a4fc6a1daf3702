/** IndexedDB, because AsyncStorage on web is localStorage and holds only 5 MB. */
import { openDB } from 'idb';
import { StaleStorageError, type Storage } from './storage';

const NAME = 'puppy-potty-log';
const STORE = 'log';
/** Changes with each write, so that a tab notices when it is about to act on an old view. */
const REVISION = 'revision';

const database = openDB(NAME, 1, { upgrade: (created) => void created.createObjectStore(STORE) });
const otherTabs = new BroadcastChannel(NAME);
let seenRevision = 0;
let persisting: Promise<boolean> | undefined;

export const deviceStorage: Storage = {
  async open() {
    const { store } = (await database).transaction(STORE);
    const [revision = 0, keys] = await Promise.all([store.get(REVISION), store.getAllKeys()]);
    seenRevision = revision;
    return keys.map(String).filter((key) => key !== REVISION);
  },

  async read(keys) {
    const { store } = (await database).transaction(STORE);
    const [revision = 0, ...values] = await Promise.all([REVISION, ...keys].map((key) => store.get(key)));
    if (revision !== seenRevision) throw new StaleStorageError();
    return values.map((value) => value ?? null);
  },

  async write(writes) {
    const transaction = (await database).transaction(STORE, 'readwrite');
    const { store } = transaction;
    const putAll = async (): Promise<void> => {
      if (((await store.get(REVISION)) ?? 0) !== seenRevision) throw new StaleStorageError();
      const requests = writes.map(([key, value]) => (value === null ? store.delete(key) : store.put(value, key)));
      requests.push(store.put(seenRevision + 1, REVISION));
      // Left to itself, it would commit only after this thread had heard back from each request.
      transaction.commit();
      await Promise.all(requests);
    };
    await Promise.all([putAll(), transaction.done]);
    seenRevision += 1;
    otherTabs.postMessage(seenRevision);
    // Keeps the browser from evicting the log. Firefox asks the member, so not before there is one. Plain HTTP lacks it.
    persisting ??= navigator.storage?.persist();
  },

  onOutsideWrite(listener) {
    otherTabs.addEventListener('message', listener);
  },
};
