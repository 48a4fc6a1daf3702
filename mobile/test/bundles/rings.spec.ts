import { describe, expect, test } from 'vitest';
import { afterAPee, clockOf, PLATFORMS, testFamily, today, tomorrow } from './rig/test-family';

const ALARM_USAGE = 4;
const LOW_IMPORTANCE = 4;
const rang = ({ notifications }) => notifications.delivered.map(({ at }) => clockOf(at));
const planned = ({ notifications }) =>
  [...notifications.pending.values()].map(({ trigger }) => clockOf(trigger.timestamp));

describe.each(PLATFORMS)('%s', (platform) => {
  test('a night with two locked phones wakes only the member who asked', async () => {
    const family = await testFamily({ time: today('21:45'), members: ['Sam', 'Lee'] });
    const sam = await family.phoneOnHome(platform);
    const lee = await family.phoneOnHome(platform === 'ios' ? 'android' : 'ios', 1);
    await sam.press('Pee outside');
    await sam.press('Crate in');
    await lee.find(/^Crate out/);
    await sam.press('Wake me');
    await sam.find(platform === 'ios' ? /Silent Mode/ : /alarm volume/);
    for (const phone of [sam, lee]) {
      await phone.lock();
      phone.kill();
    }

    await family.waitUntil(tomorrow('00:52'));
    await sam.notifications.press('No luck');
    await expect.poll(family.logged).toContain('00:52 no_luck');
    await sam.lock();
    sam.kill();
    await lee.runTask('periodic');
    lee.kill();
    await family.waitUntil(tomorrow('06:00'));

    expect(rang(sam)).toEqual(['00:45', '01:07', '03:52']);
    const wakes =
      platform === 'ios'
        ? { content: { sound: true, interruptionLevel: 'timeSensitive' } }
        : { channel: { audioAttributes: { usage: ALARM_USAGE } } };
    expect(sam.notifications.delivered).toMatchObject([wakes, wakes, wakes]);
    expect(rang(lee)).toEqual([]);
  });

  test('a check-in makes no sound', async () => {
    const family = await testFamily();
    const phone = await family.phoneOnHome(platform);
    await phone.press('Nap start');
    await phone.lock();
    await family.waitUntil(today('15:00'));
    const channel = platform === 'ios' ? undefined : { importance: LOW_IMPORTANCE, sound: null, enableVibrate: false };
    expect(phone.notifications.delivered).toMatchObject([
      { channel, content: { sound: false, interruptionLevel: 'passive' } },
    ]);
  });

  test("with the app killed, a notification's button logs once, uploads first and plans the next ring", async () => {
    const { family, phone } = await afterAPee(platform);
    await family.waitUntil(today('11:02'));
    phone.requests.length = 0;
    const pressed = await phone.notifications.press('Poop outside');
    await expect.poll(family.logged).toEqual(['10:00 pee', '11:02 poop']);
    expect(phone.requests.find(({ path }) => !path.startsWith('/hub')).body).toContain('"poop"');
    await phone.lock();
    phone.kill();

    await family.waitUntil(today('11:10'));
    await phone.notifications.press('Poop outside', pressed);
    await phone.lock();
    expect(await family.logged()).toHaveLength(2);
    expect([planned(phone), phone.notifications.onScreen.size]).toEqual([['12:02'], 0]);
  });

  test('a ring whose time passed while the phone was off comes once it is on', async () => {
    const { family, phone } = await afterAPee(platform);
    await family.waitUntil(today('10:55'));
    phone.switchOffFor(10 * 60_000);
    for (const time of ['11:06', '11:30']) {
      await phone.runTask('periodic');
      await family.waitUntil(today(time));
      phone.notifications.onScreen.clear();
      phone.kill();
    }
    expect(rang(phone)).toEqual(['11:05']);
  });
});

describe('android', () => {
  test('a ring that was swiped away does not come back', async () => {
    const { family, phone } = await afterAPee('android');
    await family.waitUntil(today('11:05'));
    phone.notifications.onScreen.clear();
    await phone.runTask('periodic');
    await family.waitUntil(today('11:30'));
    expect(rang(phone)).toEqual(['11:00']);
  });

  test('a ring that is held back still comes, and Home says so and leads to the setting', async () => {
    const { family, phone } = await afterAPee('android');
    phone.notifications.isExact = false;
    await family.waitUntil(today('11:02'));
    await phone.runTask('periodic');
    await family.waitUntil(today('11:50'));
    expect(rang(phone)).toEqual(['11:45']);

    await phone.open();
    await phone.find(/^Android held the 11:00 reminder back for 45 min/);
    await phone.press('Open settings');
    await expect.poll(() => phone.opened).toEqual(['android.settings.REQUEST_SCHEDULE_EXACT_ALARM']);
    await expect.poll(() => phone.app.screen.text).not.toContain('Android held');
  });

  test('a ring that is found overdue comes at once', async () => {
    const { family, phone } = await afterAPee('android');
    phone.notifications.isExact = false;
    await family.waitUntil(today('11:15'));
    await phone.runTask('periodic');
    await family.waitUntil(today('11:50'));
    expect(rang(phone)).toEqual(['11:15']);
  });

  test('the status notification is off until asked for, then stays, quietly, and logs', async () => {
    const { family, phone } = await afterAPee('android');
    const { onScreen } = phone.notifications;
    expect(onScreen.size).toBe(0);
    await phone.open('puppypottylog://settings');
    await phone.press('Status notification');
    await expect
      .poll(() => onScreen.get('status'))
      .toMatchObject({
        channel: { importance: LOW_IMPORTANCE, sound: null },
        content: { title: 'Biscuit · Reminder 11:00', body: 'Last potty 10:00', sticky: true },
      });
    phone.kill();

    await family.waitUntil(today('10:20'));
    const pressed = await phone.notifications.press('Pee outside');
    await family.waitUntil(today('10:21'));
    await phone.notifications.press('Pee outside', pressed);
    expect(await family.logged()).toEqual(['10:00 pee', '10:20 pee']);
    expect(onScreen.get('status').content.title).toBe('Biscuit · Reminder 11:20');

    await phone.open('puppypottylog://settings');
    await phone.press('Status notification');
    await expect.poll(() => onScreen.size).toBe(0);
  });
});
