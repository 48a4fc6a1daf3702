import { seedFamily } from '../../../../e2e/support/seed-family';
import { TestServer } from '../../../../e2e/support/test-server';
import { Device } from './device';
import { buildWidgetExtension } from './widget';

/** The real server, with a family whose phones share its clock. That clock moves only when told to. */
export async function startFamily({ time = '2026-06-10T10:00Z', bundles, ...people } = {}) {
  let instant = new Date(time).getTime();
  const clock = { now: () => instant, advance: (milliseconds) => (instant += milliseconds) };
  const server = Object.assign(new TestServer(), { now: clock.now, webRoot: undefined });
  await Promise.all([server.start(), buildWidgetExtension()]);
  const family = await seedFamily(server, people);
  const phones = [];

  /** A fresh install. With a member's token in its keychain, it finds its family by itself. */
  function newPhone(platform, token) {
    const phone = new Device(platform, { serverUrl: server.url, clock, bundles });
    if (token) phone.keychain.set('token', { value: token, keychainAccessible: 'after first unlock' });
    phones.push(phone);
    return phone;
  }

  return {
    ...family,
    server,
    phones,
    newPhone,
    async phoneOnHome(platform, member = 0) {
      const phone = newPhone(platform, family.tokens[member]);
      await phone.open();
      await phone.find('Pee outside');
      await phone.waitFor(() => phone.registeredTasks.periodic, 'the background task to be registered');
      return phone;
    },
    /** Each ring on the way is delivered at its own time. */
    async waitUntil(later) {
      const end = new Date(later).getTime();
      while (instant < end) {
        instant = Math.min(end, ...phones.map(({ notifications }) => notifications.nextDue));
        for (const phone of phones) phone.notifications.deliverDue();
        for (const phone of phones) await phone.settle();
      }
    },
    async stop() {
      for (const phone of phones) phone.kill();
      await server.stop();
      await server.database.close();
    },
  };
}
