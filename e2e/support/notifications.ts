/**
 * A `prepare` for a phone. Headless Chromium shows no notifications, so the page gets a `Notification` that records
 * them. `answer` is what the member replies when asked.
 */
export function recordNotifications({ permission = 'granted', answer = 'granted' } = {}) {
  return (context) =>
    context.addInitScript(
      (given) => {
        window.notifications = [];
        window.Notification = class {
          static permission = given.permission;
          static requestPermission = async () => (Notification.permission = given.answer);
          shownAt = new Date();
          closed = false;

          constructor(_title, { body }) {
            this.body = body;
            window.notifications.push(this);
          }

          close() {
            this.closed = true;
          }
        };
      },
      { permission, answer },
    );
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
