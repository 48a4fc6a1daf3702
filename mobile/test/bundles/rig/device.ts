import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { root } from '../../../../scripts/run.js';
import config from '../../../app.config';
import { AppProcess } from './app-process';
import { Notifications } from './notifications';
import { Widget } from './widget';

/** The app ignores a touch on what has only just appeared. */
const TIME_TO_SEE = 450;
const PATIENCE = 6_000;

/** A phone with the app installed: what outlives the app's process, and what its owner can do. */
export class Device {
  config = config;
  storage = new Map();
  keychain = new Map();
  files = new Map();
  registeredTasks = {};
  isOnline = true;
  /** The process dies just before the storage write that takes this to below zero. */
  writesUntilKilled = Infinity;
  /** What the app sent to the server, handed to the share sheet, opened in the settings, and logged as going wrong. */
  requests = [];
  shared = [];
  opened = [];
  faults = [];
  app = null;

  /** `bundles` is a folder that `expo export` wrote. */
  constructor(platform, { serverUrl, clock, bundles = `${root}dist/phones` }) {
    Object.assign(this, { platform, serverUrl, clock, bundles, now: clock.now, bootedAt: clock.now() - 86_400_000 });
    this.notifications = new Notifications(this);
    this.widget = new Widget(this);
  }

  /** Unlike the clock, it also runs by itself, so that timers fire. */
  uptime = () => this.now() + performance.now() - this.bootedAt;

  startProcess() {
    if (this.app) return this.app;
    this.app = new AppProcess(this);
    this.app.start();
    return this.app;
  }

  /** Brings the app to the front, by its icon or by a link. */
  async open(url) {
    const app = this.startProcess();
    app.state = 'active';
    app.emit('appStateDidChange', { app_state: 'active' });
    if (!app.hasScreen) {
      Object.assign(app, { hasScreen: true, launchUrl: url });
      app.global.RN$AppRegistry.runApplication('main', { rootTag: 1, initialProps: {}, fabric: true });
    } else if (url) app.emit('url', { url });
    await this.waitFor(() => app.screen.text, 'a first screen');
  }

  /** Timers stop at once, as on Android, and the socket drops. Calls under way still finish. */
  async lock() {
    this.app.state = 'background';
    this.app.emit('appStateDidChange', { app_state: 'background' });
    await this.settle();
    for (const socket of this.app?.sockets.values() ?? []) socket.terminate();
  }

  kill() {
    this.app?.kill();
    this.app = null;
  }

  switchOffFor(milliseconds) {
    this.kill();
    this.clock.advance(milliseconds);
    this.bootedAt += this.uptime();
    this.notifications.afterReboot();
  }

  /** Runs the `periodic` or the `notification` task to its end, starting the app with no screen if need be. */
  async runTask(kind, data = null) {
    const app = this.startProcess();
    const executionInfo = { eventId: randomUUID(), taskName: this.registeredTasks[kind] };
    const { ExpoTaskManager } = app.global.expo.modules;
    await app.runTask(executionInfo.eventId, () =>
      ExpoTaskManager.emit(ExpoTaskManager.EVENT_NAME, { data, executionInfo }),
    );
  }

  /** Waits until the app has no native call under way. */
  async settle() {
    this.app?.fireTimers();
    await new Promise(setImmediate);
    await this.waitFor(() => !this.app?.calls, 'the app to be idle');
  }

  /** Resolves with the first truthy answer. */
  async waitFor(ask, what, patience = PATIENCE) {
    for (const start = performance.now(); performance.now() - start < patience; await sleep(1)) {
      const answer = ask();
      if (answer) return answer;
      if (this.faults.length > 0) break;
    }
    throw new Error(`Gave up waiting for ${what}. ${this.faults[0] ?? ''}\nOn screen: ${this.app?.screen.text}`);
  }

  find(name) {
    return this.waitFor(() => this.app.screen.named(name), `"${name}"`);
  }

  async press(name) {
    await this.find(name);
    await this.settle();
    this.clock.advance(TIME_TO_SEE);
    await this.settle();
    this.app.screen.touch(await this.find(name), this.uptime());
  }

  async type(name, text) {
    this.app.screen.send(await this.find(name), 'topChange', { text, eventCount: 1 });
  }

  /** Chooses an instant in the system's date or time picker. */
  async pick(name, timestamp) {
    if (this.platform === 'ios')
      return this.app.screen.send(await this.find(name), 'topChange', { timestamp, utcOffset: 0 });
    this.dialog = null;
    await this.press(name);
    const { answer } = await this.waitFor(() => this.dialog, 'the picker');
    answer({ action: 'timeSetAction', timestamp, utcOffset: 0 });
  }

  /** Holds a QR code before the camera, which reports it again and again. */
  async scan(data) {
    const { screen } = this.app;
    const camera = await this.waitFor(() => screen.views.find(({ type }) => type.includes('ExpoCamera')), 'the camera');
    for (let frame = 0; frame < 3; frame++) screen.send(camera, 'topBarcodeScanned', { type: 'qr', data, frame });
  }
}
