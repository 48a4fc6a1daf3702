import { describe, expect, test } from 'vitest';
import { afterAPee, PLATFORMS, testFamily, today } from './rig/test-family';

describe.each(PLATFORMS)('%s', (platform) => {
  test('a new member scans the invite, and a tap leaves the phone although it is pocketed at once', async () => {
    const family = await testFamily();
    const phone = family.newPhone(platform);
    await phone.open();
    await phone.type('Your name', 'Lee');
    await phone.press('Join family');
    await phone.press('Scan QR code');
    await phone.scan(`https://potty.test/join?code=${family.code}`);
    await phone.press('Pee outside');
    await phone.lock();
    expect(await family.logged()).toEqual(['10:00 pee']);
    expect(phone.requests.filter(({ path }) => path === '/families/join')).toHaveLength(1);

    // The token that the app stored can be read while the phone is locked.
    phone.kill();
    await family.waitUntil(today('10:20'));
    await family.addEntries([{ type: 'poop', at: today('10:15') }]);
    await phone.runTask('periodic');
    expect(phone.notifications.nextDue).toBe(Date.parse(today('11:15')));
  });

  test('storage that comes up empty is fetched again as the same member, with or without a screen', async () => {
    const { family, phone } = await afterAPee(platform);
    const { nextDue } = phone.notifications;
    phone.storage.clear();
    phone.isOnline = false;
    await phone.runTask('periodic');
    expect(phone.notifications.nextDue).toBe(nextDue);
    phone.isOnline = true;
    await phone.runTask('periodic');
    expect(phone.widget.text).toContain('Last potty 10:00');

    phone.kill();
    phone.storage.clear();
    await phone.open();
    await phone.find(/Next reminder 11:00/);
    expect(phone.keychain.get('token').value).toBe(family.tokens[0]);
    expect((await family.server.call(family.tokens[0], 'GET', '/sync')).members).toHaveLength(1);
  });

  test('a kill before any write of a tap leaves all of that tap or none, and the earlier log', async () => {
    const { family, phone } = await afterAPee(platform);
    const before = new Map(phone.storage);
    const outcomes = [];
    phone.isOnline = false;
    for (let writes = 0, wasKilled = true; wasKilled; writes++) {
      phone.kill();
      phone.storage = new Map(before);
      await phone.open();
      await phone.press('Both outside');
      phone.writesUntilKilled = writes;
      await phone.lock();
      wasKilled = !phone.app;
      phone.writesUntilKilled = Infinity;
      phone.kill();

      phone.isOnline = true;
      const known = (await family.logged()).length;
      await phone.runTask('periodic');
      outcomes.push((await family.logged()).length - known);
      expect(phone.widget.text).toContain('Last potty 10:00');
      phone.isOnline = false;
    }
    expect(outcomes.join('')).toMatch(/^0+2+$/);
  });

  test("the system's picker sets the night, and the share sheet gets today's log and an export", async () => {
    const { phone } = await afterAPee(platform);
    await phone.open();
    await phone.press('Family');
    await phone.press(/^Reminders/);
    await phone.pick('Night starts', Date.parse(today('10:30')));
    await expect.poll(() => new Date(phone.notifications.nextDue).toJSON()).toBe('2026-06-11T06:30:00.000Z');
    await phone.press('Back');

    await phone.press('History');
    await phone.press('Share today');
    await expect.poll(() => phone.shared).toEqual([{ text: expect.stringMatching(/10:00.*Pee/) }]);
    await phone.press('Insights');
    await phone.press(/^Export/);
    await phone.press('Subscribe');
    await phone.press('Export CSV');
    await expect
      .poll(() => phone.shared[1])
      .toEqual({ uri: expect.stringMatching(/\.csv$/), text: expect.stringContaining('Biscuit') });
  });
});
