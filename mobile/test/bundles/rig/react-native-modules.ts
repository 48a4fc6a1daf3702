/** A native module whose other methods do nothing. */
export function inert(members = {}) {
  const isMethod = (name) => typeof name === 'string' && /^[a-z]/.test(name) && name !== 'then';
  return new Proxy(members, { get: (known, name) => (name in known || !isMethod(name) ? known[name] : () => {}) });
}

const WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };
const REACT_NATIVE = { major: 0, minor: 86, patch: 3 };

function asyncStorage(app) {
  const { device } = app;
  const write = (change) => (items, done) => {
    for (const item of items) {
      if (device.writesUntilKilled-- === 0) return device.kill();
      change(item);
    }
    done();
  };
  return app.later({
    getAllKeys: (done) => done(null, [...device.storage.keys()]),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, device.storage.get(key) ?? null]),
      ),
    multiSet: write(([key, value]) => device.storage.set(key, value)),
    multiRemove: write((key) => device.storage.delete(key)),
  });
}

/** Animations run on another thread, which this rig lacks: what is handed to it is dropped. */
function animationModules({ global, own }) {
  const thread = new Proxy({}, { get: (_, name) => () => (/FeatureFlag/.test(name) ? false : own({})) });
  const installs = (proxy) => inert({ installTurboModule: () => Boolean((global[proxy] = thread)) });
  return {
    WorkletsModule: installs('__workletsModuleProxy'),
    ReanimatedModule: installs('__reanimatedModuleProxy'),
    RNGestureHandlerModule: inert(),
    NativeAnimatedModule: inert(),
    NativeAnimatedTurboModule: inert(),
  };
}

export function reactNativeModules(app) {
  const { device } = app;
  /** Android's picker is a dialog, which stays open until the test answers it. */
  const dialog = inert({ open: (options) => new Promise((answer) => (device.dialog = { options, answer })) });
  const constants = (values) => inert({ getConstants: () => app.own(values) });
  const shareText = (message) => device.shared.push({ text: message });
  const linking = inert(
    app.later({ getInitialURL: () => app.launchUrl ?? null, openSettings: () => device.opened.push('app settings') }),
  );
  return {
    ...animationModules(app),
    PlatformConstants: constants({ Version: 35, osVersion: '26.0', reactNativeVersion: REACT_NATIVE }),
    SourceCode: constants({ scriptURL: 'file:///app/main.jsbundle' }),
    DeviceInfo: constants({ Dimensions: { window: WINDOW, screen: WINDOW } }),
    I18nManager: constants({ isRTL: false }),
    StatusBarManager: constants({ HEIGHT: 47 }),
    AppState: inert({
      getConstants: () => ({ initialAppState: app.state }),
      getCurrentAppState: (report) => report({ app_state: app.state }),
    }),
    Appearance: inert({ getColorScheme: () => 'light' }),
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: inert({ now: device.uptime }),
    NativeReactNativeFeatureFlagsCxx: inert(),
    NativeDOMCxx: inert({ getBoundingClientRect: () => [0, 0, 44, 44] }),
    AccessibilityInfo: inert(),
    AccessibilityManager: inert(),
    DeviceEventManager: inert(),
    ExceptionsManager: inert(),
    ImageLoader: inert(),
    KeyboardObserver: inert(),
    SoundManager: inert(),
    RNSModule: inert(),
    IntentAndroid: linking,
    LinkingManager: linking,
    HeadlessJsTaskSupport: { notifyTaskFinished: (id) => app.tasks.delete(id) },
    AndroidWidget: device.platform === 'android' ? device.widget.androidModule(app) : null,
    RNCAsyncStorage: asyncStorage(app),
    RNCDatePicker: dialog,
    RNCTimePicker: dialog,
    RNCMaterialDatePicker: dialog,
    RNCMaterialTimePicker: dialog,
    ShareModule: app.later({ share: ({ message }) => (shareText(message), { action: 'sharedAction' }) }),
    ActionSheetManager: app.later({
      showShareActionSheetWithOptions: ({ message }, _failed, done) => (shareText(message), done(true, 'messages')),
    }),
  };
}
