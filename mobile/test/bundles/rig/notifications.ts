const IOS_KEEPS = 64;

/** The system's side of expo-notifications, as its Kotlin and Swift sources behave. It outlives the app's process. */
export class Notifications {
  pending = new Map();
  onScreen = new Map();
  channels = new Map();
  categories = new Map();
  /** Everything that was ever put on screen, in order. */
  delivered = [];
  /** Without exact alarms, Android may hold a ring back by three quarters of the time for which it was set. */
  isExact = true;

  constructor(device) {
    this.device = device;
    this.isAndroid = device.platform === 'android';
  }

  get nextDue() {
    return Math.min(...[...this.pending.values()].map((request) => this.#arrival(request)));
  }

  deliverDue() {
    for (const request of [...this.pending.values()]) {
      if (this.#arrival(request) > this.device.now()) continue;
      this.pending.delete(request.identifier);
      this.#deliver(request);
    }
  }

  /** Android's screen is cleared, and the library forgets each ring whose time has passed. */
  afterReboot() {
    if (!this.isAndroid) return this.deliverDue();
    this.onScreen.clear();
    for (const [id, { trigger }] of this.pending) if (trigger.timestamp < this.device.now()) this.pending.delete(id);
  }

  /** Presses a button on the newest notification that has it, or on the one given. */
  async press(title, notification = [...this.onScreen.values()].findLast((shown) => this.#button(shown, title))) {
    const { device } = this;
    const { identifier, options } = this.#button(notification, title);
    const response = { actionIdentifier: identifier, notification: this.#serialized(notification) };
    if (!this.isAndroid) this.onScreen.delete(notification.identifier);
    const app = device.startProcess();
    app.lastResponse = response;
    app.global.expo.modules.ExpoNotificationsEmitter.emit('onDidReceiveNotificationResponse', response);
    if (options.opensAppToForeground) await device.open();
    else if (this.isAndroid && app.state !== 'active') await device.runTask('notification', response);
    return notification;
  }

  modules(app) {
    return {
      ExpoNotificationScheduler: app.later({
        scheduleNotificationAsync: (identifier, content, trigger) =>
          this.#schedule({ identifier, content, trigger, setAt: this.device.now() }),
        cancelScheduledNotificationAsync: (id) => void this.pending.delete(id),
        getAllScheduledNotificationsAsync: () =>
          [...this.pending.values()].map((each) => this.#serialized(each).request),
      }),
      ExpoNotificationPresenter: app.later({
        getPresentedNotificationsAsync: () => [...this.onScreen.values()].map((each) => this.#serialized(each)),
        dismissNotificationAsync: (id) => void this.onScreen.delete(id),
      }),
      ExpoNotificationChannelManager: app.later({
        // A channel's sound and importance are fixed once it is made.
        setNotificationChannelAsync: (id, channel) => void this.channels.set(id, this.channels.get(id) ?? channel),
        getNotificationChannelAsync: (id) => this.channels.get(id) ?? null,
      }),
      ExpoNotificationCategoriesModule: app.later({
        setNotificationCategoryAsync: (id, buttons) => void this.categories.set(id, buttons),
      }),
      ExpoNotificationsHandlerModule: app.later({
        handleNotificationAsync: (request, { shouldShowBanner }) => shouldShowBanner && this.#show(request),
      }),
      ExpoNotificationsEmitter: {
        getLastNotificationResponse: () => app.lastResponse ?? null,
        clearLastNotificationResponse: () => (app.lastResponse = null),
      },
      NotificationsServerRegistrationModule: app.later({ getRegistrationInfoAsync: () => null }),
      ExpoNotificationChannelGroupManager: {},
      ExpoPushTokenManager: {},
      ExpoTopicSubscriptionModule: {},
      ExpoBadgeModule: {},
    };
  }

  #arrival({ trigger: { timestamp }, setAt }) {
    return this.isExact ? timestamp : Math.ceil(timestamp + 0.75 * (timestamp - setAt));
  }

  #schedule(request) {
    const { identifier, trigger } = request;
    if (trigger?.type !== 'date') return this.#deliver(request);
    this.pending.delete(identifier);
    const hasPassed = trigger.timestamp < this.device.now();
    if (hasPassed && !this.isAndroid) throw new Error('Time interval must be greater than 0');
    if (!hasPassed && (this.isAndroid || this.pending.size < IOS_KEEPS)) this.pending.set(identifier, request);
  }

  /** With the app in front, its handler decides. The request stands in for the id that the handler sends back. */
  #deliver(request) {
    const { app } = this.device;
    if (app?.state !== 'active') return this.#show(request);
    const notification = this.#serialized({ ...request, at: this.device.now() });
    const { ExpoNotificationsEmitter, ExpoNotificationsHandlerModule } = app.global.expo.modules;
    ExpoNotificationsEmitter.emit('onDidReceiveNotification', notification);
    ExpoNotificationsHandlerModule.emit('onHandleNotification', { id: request, notification });
  }

  #show(request) {
    const shown = { ...request, at: this.device.now(), channel: this.channels.get(request.trigger?.channelId) };
    this.onScreen.delete(request.identifier);
    this.onScreen.set(request.identifier, shown);
    this.delivered.push(shown);
  }

  #button({ content }, title) {
    return this.categories.get(content.categoryIdentifier)?.find(({ buttonTitle }) => buttonTitle === title);
  }

  /** Android hands `data` over as text, and counts in milliseconds where iOS counts in seconds. */
  #serialized({ identifier, content: { data, ...content }, trigger, at }) {
    const extra = this.isAndroid ? { dataString: JSON.stringify(data) } : { data };
    return {
      date: this.isAndroid ? at : at / 1000,
      request: { identifier, trigger, content: { ...content, ...extra } },
    };
  }
}
