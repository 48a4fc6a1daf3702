import { describe, expect, test } from 'vitest';
import { afterAPee, PLATFORMS, testFamily, today } from './rig/test-family';

describe.each(PLATFORMS)('%s', (platform) => {
  test('with the app killed, a press logs once and moves the reminder', async () => {
    const { family, phone } = await afterAPee(platform);
    const { widget } = phone;
    expect(widget.text).toMatch(/^Biscuit .*Reminder 11:00/);
    expect(JSON.stringify(widget.parts('light')[0])).toMatch(/#FFFFFF/i);
    expect(JSON.stringify(widget.parts('dark')[0])).toMatch(/172126/);

    const poop = widget.button('Poop outside for Biscuit');
    for (const time of ['10:30', '10:31']) {
      await family.waitUntil(today(time));
      await widget.press(poop);
      await expect.poll(() => widget.text).toContain('Reminder 11:30');
      await phone.lock();
      phone.kill();
    }
    expect(await family.logged()).toEqual(['10:00 pee', '10:30 poop']);
    expect(phone.notifications.nextDue).toBe(Date.parse(today('11:30')));

    await family.waitUntil(today('11:32'));
    // iOS follows its timeline with no help. Android draws when the app next runs.
    if (platform === 'android') await phone.runTask('periodic');
    expect(widget.text).toContain('Time to go out');
  });

  test('with several dogs it names all who are due, and a press moves no row', async () => {
    const family = await testFamily({ dogs: ['Ash', 'Bo', 'Cleo', 'Dot'] });
    await family.addEntries(
      [0, 1, 2, 3].map((dog) => ({ type: 'pee', dog, at: today(dog === 0 ? '09:30' : '08:30') })),
    );
    const phone = await family.phoneOnHome(platform);
    const { widget } = phone;
    await expect.poll(() => widget.text).toMatch(/^Bo \| Time to go out .* Cleo \| Time to go out .* Also due: Dot$/);
    await phone.lock();

    await widget.press(widget.button('Poop outside for Bo'));
    await phone.lock();
    expect((await family.serverEntries()).slice(4)).toMatchObject([{ type: 'poop', dogId: family.dogIds[1] }]);
    expect(widget.text).toMatch(/^Bo \| Reminder 11:00 .* Cleo \| Time to go out/);
  });

  test("a removed member's widget shows nothing of the family, and its old buttons log nothing", async () => {
    const family = await testFamily({ members: ['Sam', 'Lee'] });
    const lee = await family.phoneOnHome(platform, 1);
    await lee.lock();
    lee.kill();
    const pee = lee.widget.button('Pee outside for Biscuit');
    const { memberId } = await family.server.call(family.tokens[1], 'GET', '/sync');
    await family.server.call(family.tokens[0], 'DELETE', `/members/${memberId}`);

    await lee.runTask('periodic');
    expect(lee.widget.text).toBe('Open Puppy Potty Log to get started.');
    expect(JSON.stringify([lee.widget.timeline, lee.widget.trees])).not.toContain('Biscuit');
    await lee.widget.press(pee);
    await lee.lock();
    expect(await family.logged()).toEqual([]);
  });
});

test("a link without this phone's secret logs nothing, on either system", async () => {
  const { family, phone } = await afterAPee('ios', { members: ['Sam', 'Lee'] });
  const android = await family.phoneOnHome('android', 1);
  const { destination } = phone.widget.button('Poop outside for Biscuit');
  const forged = ['secret=guess&', 'secret=&', 'secret=undefined&', ''].map((secret) =>
    destination.replace(/secret=.*?&/, secret),
  );
  for (const link of forged) await phone.open(link);
  for (const link of [...forged, destination]) await android.open(link);
  await phone.lock();
  await android.lock();
  expect(await family.logged()).toEqual(['10:00 pee']);

  await phone.open(destination);
  await phone.find('Undo');
  await expect.poll(family.logged).toHaveLength(2);
});
