import { randomUUID } from 'node:crypto';

const GRANTED = { status: 'granted', granted: true, canAskAgain: true, expires: 'never' };

class EventEmitter {
  listeners = {};

  addListener(event, listener) {
    (this.listeners[event] ??= new Set()).add(listener);
    return { remove: () => this.listeners[event].delete(listener) };
  }

  emit(event, payload) {
    for (const listener of this.listeners[event] ?? []) listener(payload);
  }
}

function fileSystem({ files }) {
  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    get exists() {
      return files.has(this.uri);
    }
    validatePath() {}
    create() {
      if (this.exists) throw new Error(`${this.uri} already exists`);
      files.set(this.uri, []);
    }
    delete() {
      for (const uri of files.keys()) if (uri.startsWith(this.uri)) files.delete(uri);
    }
    write(textOrBytes, options) {
      files.set(this.uri, [...(options?.append ? files.get(this.uri) : []), Buffer.from(textOrBytes)]);
    }
  }
  return { FileSystemFile: Entry, FileSystemDirectory: Entry, cacheDirectory: 'file:///cache/' };
}

function modulesOf(app) {
  const { device } = app;
  const { keychain, registeredTasks } = device;
  const register = (kind) => (name) => void (registeredTasks[kind] = name);
  const only = {
    ios: { ExpoGlassEffect: {}, ExpoUI: {}, ExpoWidgets: device.widget.iosModule() },
    android: { ExpoIntentLauncher: app.later({ startActivity: (action) => void device.opened.push(action) }) },
  };
  return {
    ...only[device.platform],
    ...device.notifications.modules(app),
    ExponentConstants: { manifest: device.config, executionEnvironment: 'bare' },
    ExpoAsset: app.later({ downloadAsync: (url) => url }),
    ExpoFontLoader: { getLoadedFonts: () => [], ...app.later({ loadAsync() {} }) },
    ExpoSplashScreen: {
      hide() {},
      ...app.later({ preventAutoHideAsync() {}, internalPreventAutoHideAsync() {}, internalMaybeHideAsync() {} }),
    },
    ExpoHaptics: app.later({ impactAsync() {}, notificationAsync() {}, selectionAsync() {}, performHapticsAsync() {} }),
    ExpoLocalization: { getCalendars: () => [{ uses24hourClock: true }] },
    ExpoLinking: { getLinkingURL: () => app.launchUrl ?? null },
    ExpoCrypto: { randomUUID },
    ExpoCryptoAES: { EncryptionKey: class {}, SealedData: class {} },
    ExpoNetwork: {},
    ExpoClipboard: {},
    ExpoCamera: app.later({ requestCameraPermissionsAsync: () => GRANTED }),
    ExpoNotificationPermissionsModule: app.later({ getPermissionsAsync: () => GRANTED }),
    FileSystem: fileSystem(device),
    ExpoSharing: app.later({
      shareAsync: (uri) => void device.shared.push({ uri, text: Buffer.concat(device.files.get(uri)).toString() }),
    }),
    ExpoSecureStore: {
      AFTER_FIRST_UNLOCK: 'after first unlock',
      ...app.later({
        setValueWithKeyAsync: (value, key, options) => void keychain.set(key, { value, ...options }),
        deleteValueWithKeyAsync: (key) => void keychain.delete(key),
        getValueWithKeyAsync(key) {
          const item = keychain.get(key);
          const isLockedAway = item && item.keychainAccessible !== 'after first unlock' && app.state !== 'active';
          if (isLockedAway && device.platform === 'ios') throw new Error('User interaction is not allowed.');
          return item?.value ?? null;
        },
      }),
    },
    ExpoTaskManager: {
      EVENT_NAME: 'TaskManager.executeTask',
      ...app.later({
        isTaskRegisteredAsync: (name) => Object.values(registeredTasks).includes(name),
        notifyTaskFinishedAsync: (_name, { eventId }) => void app.tasks.delete(eventId),
      }),
    },
    ExpoBackgroundTask: app.later({ getStatusAsync: () => 2, registerTaskAsync: register('periodic') }),
    ExpoBackgroundNotificationTasksModule: app.later({ registerTaskAsync: register('notification') }),
  };
}

/** What expo-modules-core installs as `globalThis.expo`. */
export function expoGlobal(app) {
  const modules = Object.entries(modulesOf(app)).map(([name, members]) => [
    name,
    Object.assign(new EventEmitter(), { __expo_module_name__: name, ViewPrototypes: {} }, members),
  ]);
  return {
    modules: Object.fromEntries(modules),
    EventEmitter,
    NativeModule: EventEmitter,
    SharedObject: class extends EventEmitter {},
    SharedRef: class extends EventEmitter {},
    uuidv4: randomUUID,
    getViewConfig: () => ({
      validAttributes: {},
      directEventTypes: { topBarcodeScanned: { registrationName: 'onBarcodeScanned' } },
    }),
  };
}
