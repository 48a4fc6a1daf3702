/**
 * Two members live through random days and nights. `REMINDER_RUNS` and `REMINDER_SEED` play more, or others. `SHRINK=1`
 * spends some minutes on making a failure short.
 */
import { MINUTE } from '@potty/core/time';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { CLOCK_CHANGES, moveToZone } from '../../core/test/reminder-scene';
import { changeOffDuty, skipRetry } from '../src/lib/reminders/preferences';
import { REMINDER_BUTTONS } from '../src/lib/reminders/scheduler';
import { expectDueShown, expectNoLongSilence, expectPausesKept, expectRungAsSaid } from './reminder-promises';
import { RemindingPhone } from './reminding-phone';
import { TestWorld } from './test-phones';

vi.mock('../src/lib/after-paint', () => ({ afterPaint: setImmediate }));

const { REMINDER_RUNS = 60, REMINDER_SEED = 20260610, SHRINK } = process.env;

const among = (...values) => fc.noBias(fc.constantFrom(...values));
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const mostly = among(true, true, true, false);

const anySettings = fc
  .record({
    hourlyOn: mostly,
    hourlyMinutes: fc.oneof(among(60, 120), between(5, 720)),
    mealOn: mostly,
    mealMinutes: between(5, 120),
    retryMinutes: between(5, 30),
    nightOn: mostly,
    night: among(['22:00', '06:30'], ['20:15', '05:00'], ['22:45', '09:10'], ['09:00', '15:00']),
    pauseNap: mostly,
    pauseCrate: mostly,
    mealFirst: fc.boolean(),
    overnightMinutes: among(null, 120, 180, 240),
    morningCall: fc.boolean(),
    ringAgain: fc.boolean(),
    checkIn: mostly,
  })
  .map(({ night: [nightStart, nightEnd], ...settings }) => ({ ...settings, nightStart, nightEnd }));

// prettier-ignore
const anyTap = among(
  'pee_outside', 'pee_outside', 'both_outside', 'poop_accident', 'no_luck', 'no_luck', 'meal', 'walk', 'wake',
  'nap_start', 'nap_end', 'crate_in', 'crate_in', 'crate_out',
);
const anyWeekly = fc.record({
  days: fc.subarray([0, 1, 2, 3, 4, 5, 6]),
  from: among('09:00', '19:00', '21:30'),
  to: among('04:00', '07:00', '17:00'),
});

/** How often each is done, what it is given, and what it does. */
const DEEDS = {
  tap: [12, anyTap, ({ phone }, action) => phone.tap(action, { spotName: 'Kitchen' })],
  look: [3, fc.constant(null), () => {}],
  addForgotten: [
    2,
    between(1, 300),
    ({ phone }, ago) => phone.tap('pee_outside', { at: phone.log.now() - ago * MINUTE }),
  ],
  correct: [
    3,
    fc.option(between(1, 120), { freq: 3 }),
    async ({ phone: { log, edits } }, minutes) => {
      const [entry] = await log.read({});
      if (!entry) return;
      const occurredAt = entry.occurredAt - minutes * MINUTE;
      await (minutes ? edits.editEntry(entry.id, { occurredAt }) : edits.deleteEntry(entry.id));
    },
  ],
  pressButton: [
    3,
    among(...REMINDER_BUTTONS),
    ({ scheduler, phone }, button) => scheduler.rung.length > 0 && scheduler.respond(phone.dogId(), button),
  ],
  skipRetry: [
    1,
    fc.constant(null),
    (member) => skipRetry(member.phone.log, member.phone.dogId(), member.home().state.no_luck?.id),
  ],
  set: [1, anySettings, (member, settings) => member.set(settings)],
  goOffDuty: [
    1,
    fc.tuple(fc.option(between(1, 900), { freq: 2 }), fc.option(anyWeekly, { freq: 2 })),
    ({ phone: { log } }, [minutes, weekly]) =>
      changeOffDuty(log, { until: minutes && log.now() + minutes * MINUTE, weekly }),
  ],
  travel: [1, among('America/Chicago', 'Europe/Berlin', 'Asia/Kathmandu'), (_, zone) => moveToZone(zone)],
};

const anyStep = fc.record({
  wait: fc.oneof(between(1, 15), between(1, 90), between(60, 600)),
  who: among(0, 1),
  isOnline: mostly,
  otherWakes: among(true, false, false),
  deed: fc.oneof(
    ...Object.entries(DEEDS).map(([name, [weight, given]]) => ({
      weight,
      arbitrary: fc.tuple(fc.constant(name), given),
    })),
  ),
});

/** A phone whose app is closed between uses, and which checks everything that it hears. */
class WatchedPhone extends RemindingPhone {
  soundedAt = [];
  afterTravel = [];
  heard = 0;

  async listen() {
    await this.scheduler.advanceTo(this.phone.world.time);
    const reminders = this.scheduler.rung.slice(this.heard);
    this.heard += reminders.length;
    return reminders;
  }

  async checkSinceClosed() {
    const { seen, soundedAt } = this;
    const home = this.home();
    const reminders = await this.listen();
    const rung = reminders.filter(({ kind }) => kind !== 'checkIn');
    soundedAt.push(...rung.map(({ fireAt }) => fireAt));
    for (const reminder of reminders) expectPausesKept(seen, reminder);
    expectNoLongSilence(seen, home.now, soundedAt);
    expectDueShown(seen, home, rung.length > 0);
    expectRungAsSaid(seen, home.now, rung);
  }

  async use([name, given], isOnline) {
    const { phone } = this;
    await this.relaunch();
    await DEEDS[name][2](this, given);
    await this.settle();
    if (isOnline) await phone.account.resume().then(() => phone.sync.now());
    await this.reconciler.run();
    await this.settle();
    this.close();

    const home = this.home();
    this.seen = { ...home, home, at: home.now, entries: await phone.log.read({}) };
    expectDueShown(this.seen, home, false);
    const overdue = await this.listen();
    for (const reminder of overdue) expectPausesKept(this.seen, { ...reminder, fireAt: home.now });
    // In the new zone's night, a break that is overdue may share its minute with one from the old zone's.
    if (name === 'travel') this.afterTravel.push(...overdue);
    if (overdue.length > 0 || ['set', 'goOffDuty', 'travel'].includes(name)) this.soundedAt.push(home.now);
  }
}

test('pauses are kept, no night is silent for too long, a due dog shows, and what Home says rings, once', async () => {
  const kindsHeard = new Set();
  const lives = fc.asyncProperty(
    among(...CLOCK_CHANGES),
    between(0, 1440),
    fc.tuple(anySettings, anySettings),
    fc.array(anyStep, { maxLength: 50, size: 'max' }),
    async ([zone, clockChange], lead, settings, steps) => {
      moveToZone(zone);
      const world = await TestWorld.start(Date.parse(clockChange) - lead * MINUTE);
      try {
        const members = (await world.family()).map((phone) => new WatchedPhone(phone));
        for (const [i, member] of members.entries()) await member.use(['set', settings[i]], true);
        for (const { wait, who, deed, isOnline, otherWakes } of steps) {
          world.advance(wait);
          const [member, other] = [members[who], members[1 - who]];
          const othersDeed = deed[0] === 'travel' ? deed : otherWakes && ['look'];
          await member.checkSinceClosed();
          if (othersDeed) await other.checkSinceClosed();
          await member.use(deed, isOnline);
          if (othersDeed) await other.use(othersDeed, true);
        }
        world.advance(1440);
        for (const member of members) await member.checkSinceClosed();
        for (const { scheduler, afterTravel } of members) {
          const rung = scheduler.rung.filter((reminder) => !afterTravel.includes(reminder));
          expect(new Set(rung.map(({ id }) => id)).size, 'A reminder rang twice').toBe(rung.length);
          for (const { kind } of rung) kindsHeard.add(kind);
        }
      } finally {
        await world.stop();
      }
    },
  );
  await fc.assert(lives, { seed: Number(REMINDER_SEED), numRuns: Number(REMINDER_RUNS), endOnFailure: !SHRINK });
  expect(kindsHeard).toEqual(new Set(['ordinary', 'night', 'checkIn']));
}, 600_000);
