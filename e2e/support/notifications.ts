/**
 * A `prepare` for a phone. Headless Chromium shows no notifications, so those of the page and of its worker are
 * recorded instead. `answer` is what the member replies when asked.
 */
export function recordNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  return (context) =>
    context.addInitScript(
      (given) => {
        window.notifications = [];
        window.Notification = class {
          static get permission() {
            window.permissionWasRead = true;
            return given.permission;
          }
          static set permission(value) {
            given.permission = value;
          }
          static requestPermission = async () => (given.permission = given.answer);
          shownAt = new Date();
          closed = false;

          constructor(_title, options) {
            Object.assign(this, options);
            window.notifications.push(this);
          }

          close() {
            this.closed = true;
          }
        };
        // The blank page before the app has no workers.
        if (!isSecureContext) return;
        Object.assign(ServiceWorkerRegistration.prototype, {
          async showNotification(title, options) {
            const tapped = new MessageEvent('message', { data: options.data });
            const onclick = () => navigator.serviceWorker.dispatchEvent(tapped);
            new Notification(title, { ...options, onclick, throughWorker: true });
          },
          getNotifications: async () => window.notifications.filter((each) => each.throughWorker && !each.closed),
        });
      },
      { permission, answer },
    );
}

/** Reminders start a moment after the first screen, and each run reads the permission. */
export function remindersStarted(page) {
  return page.waitForFunction(() => window.permissionWasRead);
}

/** "11:00 Biscuit may need to go out. …" for each notification that the page has shown. */
export function rung(page) {
  return page.evaluate(() =>
    window.notifications.map(({ shownAt, body }) => `${shownAt.toTimeString().slice(0, 5)} ${body}`),
  );
}

export function stillOnScreen(page) {
  return page.evaluate(() => window.notifications.filter(({ closed }) => !closed).length);
}

export function clickLastNotification(page) {
  return page.evaluate(() => window.notifications.at(-1).onclick());
}
