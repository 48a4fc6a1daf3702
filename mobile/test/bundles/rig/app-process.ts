import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { format } from 'node:util';
import vm from 'node:vm';
import { expoGlobal } from './expo-modules';
import { networkModules } from './network';
import { inert, reactNativeModules } from './react-native-modules';
import { Screen } from './screen';

const scripts = new Map();

function bundleIn(folder, platform) {
  const { fileMetadata } = JSON.parse(readFileSync(join(folder, 'metadata.json'), 'utf8'));
  const filename = join(folder, fileMetadata[platform].bundle);
  if (!scripts.has(filename)) scripts.set(filename, new vm.Script(readFileSync(filename, 'utf8'), { filename }));
  return scripts.get(filename);
}

/** One run of a release bundle in a JavaScript world of its own, until it is killed. */
export class AppProcess {
  global = vm.createContext(vm.constants.DONT_CONTEXTIFY);
  /** Native code makes its values in the app's own world, and libraries check that. */
  own = (value) => this.global.JSON.parse(JSON.stringify(value));
  screen = new Screen(this.own);
  state = 'background';
  isAlive = true;
  /** Metro's ids of the modules that have run, in order. */
  modulesRun = [];
  /** Ids of the background tasks under way. Out of sight and with none of them, timers stand still. */
  tasks = new Set();
  sockets = new Map();
  /** Native calls that are yet to be answered. */
  calls = 0;
  #timers = new Map();
  #lastTimerId = 0;
  #ticker = setInterval(() => this.fireTimers(), 1);
  #callable = {};

  constructor(device) {
    this.device = device;
  }

  start() {
    const { device, global } = this;
    const turboModules = { ...reactNativeModules(this), ...networkModules(this) };
    const setTimer =
      (repeats) =>
      (work, delay, ...args) => {
        const timer = { work: () => work(...args), due: device.uptime() + (delay || 0), every: repeats && delay };
        this.#timers.set(++this.#lastTimerId, timer);
        return this.#lastTimerId;
      };
    const clearTimer = (id) => void this.#timers.delete(id);
    const fault = (...parts) => device.faults.push(format(...parts).slice(0, 400));
    Object.assign(global, {
      RN$Bridgeless: true,
      RN$registerCallableModule: (name, load) => (this.#callable[name] = load),
      RN$LegacyInterop_UIManager_getConstants: () => ({}),
      RN$LegacyInterop_UIManager_getConstantsForViewManager: () => ({}),
      RN$LegacyInterop_UIManager_getDefaultEventTypes: () => ({}),
      RN$handleException: (error) => (fault(error), true),
      HermesInternal: { hasPromise: () => true, enablePromiseRejectionTracker() {} },
      nativeModuleProxy: turboModules,
      nativeFabricUIManager: this.screen.fabric,
      nativeRuntimeScheduler: this.#reactScheduler(),
      __nativeComponentRegistry__hasComponent: () => true,
      expo: expoGlobal(this),
      console: inert({ warn: fault, error: fault }),
      TextEncoder,
      atob,
      btoa,
      setTimeout: setTimer(false),
      setInterval: setTimer(true),
      requestAnimationFrame: (work) => global.setTimeout(() => work(device.uptime()), 0),
      clearTimeout: clearTimer,
      clearInterval: clearTimer,
      cancelAnimationFrame: clearTimer,
      Date: class extends global.Date {
        static now = device.now;
        constructor(...args) {
          super(...(args.length > 0 ? args : [device.now()]));
        }
      },
    });
    this.#countModules();
    bundleIn(device.bundles, device.platform).runInContext(global);
  }

  /** Calls into the bundle as React Native's own native code does. */
  call(module, method, ...args) {
    if (this.isAlive) this.#callable[module]()[method](...args);
  }

  emit(event, payload) {
    this.call('RCTDeviceEventEmitter', 'emit', event, payload);
  }

  /** Makes native methods asynchronous. A process that has been killed never hears back. */
  later(methods) {
    const answerLater =
      (work) =>
      async (...args) => {
        const never = new Promise(() => {});
        this.calls++;
        try {
          await new Promise(setImmediate);
          return await (this.isAlive ? work(...args) : never);
        } finally {
          setImmediate(() => this.calls--);
          if (!this.isAlive) await never;
        }
      };
    return Object.fromEntries(Object.entries(methods).map(([name, work]) => [name, answerLater(work)]));
  }

  runTask(id, begin) {
    this.tasks.add(id);
    begin();
    return this.device.waitFor(() => !this.isAlive || !this.tasks.has(id), 'the end of a background task');
  }

  kill() {
    this.isAlive = false;
    clearInterval(this.#ticker);
    for (const socket of this.sockets.values()) socket.terminate();
  }

  fireTimers() {
    if (this.state !== 'active' && this.tasks.size === 0) return;
    for (const [id, timer] of [...this.#timers].sort(([, a], [, b]) => a.due - b.due)) {
      if (timer.due > this.device.uptime() || !this.#timers.has(id)) continue;
      if (timer.every) timer.due = this.device.uptime() + timer.every;
      else this.#timers.delete(id);
      timer.work();
    }
  }

  #reactScheduler() {
    const { run } = this.later({
      run(task) {
        while (typeof task.work === 'function') task.work = task.work(false);
      },
    });
    return inert({
      unstable_scheduleCallback(_priority, work) {
        const task = { work };
        run(task);
        return task;
      },
      unstable_cancelCallback: (task) => (task.work = null),
      unstable_now: this.device.uptime,
    });
  }

  /** Metro defines each module through `__d`, and runs it when it is first needed. */
  #countModules() {
    let define;
    const counted = (run, id, needs) => define((...args) => (this.modulesRun.push(id), run(...args)), id, needs);
    Object.defineProperty(this.global, '__d', { get: () => counted, set: (metro) => (define = metro) });
  }
}
