import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CLOCK_CHANGES, entry, moveToZone } from '../test/reminder-scene';
import { dogState } from '../test/dog-state-of';
import { formatDayClock } from './day-clock';
import { dogStatus } from './dog-status';
import { dogStatusText } from './dog-status-text';
import { ENTRY_TYPES } from './records';
import { MAX_LINE_LENGTH } from './reminder-line';
import { comingRings } from './reminder-plan';
import type { ReminderInput } from './reminder-trips';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from './reminder-settings';
import { MINUTE } from './time';

const nextRing = (input: ReminderInput) => comingRings(input)[0] ?? null;

const minutes = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const edge = minutes(0, 95).map((q) => new Date(q * 15 * MINUTE).toISOString().slice(11, 16));

function worlds() {
  return fc
    .record({
      moment: fc.constantFrom(...CLOCK_CHANGES),
      offset: minutes(-900, 900),
      log: fc.array(
        fc.tuple(fc.constantFrom(...ENTRY_TYPES, 'pee', 'meal'), fc.oneof(minutes(0, 90), minutes(0, 900))),
        {
          maxLength: 8,
        },
      ),
      memberId: fc.constantFrom('lee', 'sam'),
      weekly: fc.option(fc.record({ days: fc.subarray([0, 1, 2, 3, 4, 5, 6]), from: edge, to: edge }), { freq: 2 }),
      offDutyIn: fc.option(minutes(-300, 900), { freq: 2 }),
      estimateMinutes: fc.option(minutes(20, 240)),
      choices: fc.record({
        hourlyOn: fc.constantFrom(true, true, false),
        hourlyMinutes: minutes(5, 720),
        mealOn: fc.boolean(),
        mealMinutes: minutes(5, 720),
        nightOn: fc.constantFrom(true, true, false),
        nightStart: edge,
        nightEnd: edge,
        pauseNap: fc.boolean(),
        pauseCrate: fc.boolean(),
        useEstimate: fc.boolean(),
        mealFirst: fc.boolean(),
        morningCall: fc.boolean(),
        ringAgain: fc.boolean(),
        overnightMinutes: fc.constantFrom(null, 120, 180, 240),
      }),
    })
    .map(({ moment: [zone, instant], offset, log, memberId, weekly, offDutyIn, estimateMinutes, choices }) => {
      const now = Date.parse(instant) + offset * MINUTE;
      const entries = log.map(([type, ago], index) => entry(type, now - ago * MINUTE, { id: `e${index}` }));
      const state = dogState(entries, 'biscuit');
      const offDuty = { until: offDutyIn === null ? null : now + offDutyIn * MINUTE, weekly };
      const settings: ReminderSettings = { ...DEFAULT_REMINDER_SETTINGS, ...choices };
      return {
        zone,
        entries,
        input: { state, settings, offDuty, memberId, skippedId: null, houseTrained: false, estimateMinutes, now },
      };
    });
}

const anyWorld = worlds();
type World = typeof anyWorld extends fc.Arbitrary<infer Value> ? Value : never;

function always(check: (world: World) => void) {
  const property = fc.property(anyWorld, (world) => {
    moveToZone(world.zone);
    check(world);
  });
  fc.assert(property, { seed: 20260610, numRuns: 1500 });
}

test('a reminder is after now, and after off duty', () => {
  always(({ input }) => {
    const fireAt = nextRing(input)?.fireAt ?? Infinity;
    expect(fireAt).toBeGreaterThan(input.now);
    expect(fireAt).toBeGreaterThanOrEqual(input.offDuty.until ?? 0);
  });
});

test('the order in which entries arrived makes no difference', () => {
  always(({ input, entries }) => {
    for (const order of [entries.toReversed(), entries.toSorted((a, b) => a.type.localeCompare(b.type))]) {
      expect(nextRing({ ...input, state: dogState(order, 'biscuit') })).toEqual(nextRing(input));
    }
  });
});

test('planning again at any time before it rings gives the same reminder', () => {
  always(({ input }) => {
    const plan = nextRing(input);
    for (const now of plan ? [(input.now + plan.fireAt) / 2, plan.fireAt - 1] : [input.now + 600 * MINUTE]) {
      expect(nextRing({ ...input, now })).toEqual(plan);
    }
  });
});

test('Home says "Time to go out" when a reminder rings', () => {
  always(({ input }) => {
    const plan = nextRing(input);
    if (plan) expect(dogStatus({ ...input, now: plan.fireAt }).due).toBe(true);
  });
});

test('Home names the next reminder exactly when one is planned, in one line', () => {
  always(({ input }) => {
    const status = dogStatus(input);
    const { line } = dogStatusText(status, true);
    expect(line.length, line).toBeLessThanOrEqual(MAX_LINE_LENGTH);
    expect(/^Next reminder (.+?)( · |$)/.exec(line)?.[1]).toBe(
      status.plan ? formatDayClock(status.plan.fireAt, input.now, true) : undefined,
    );
    expect(status.progress ?? 0).toBeGreaterThanOrEqual(0);
    expect(status.progress ?? 0).toBeLessThan(1);
  });
});
