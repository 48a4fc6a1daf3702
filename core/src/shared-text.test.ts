import { expect, test } from 'vitest';
import { at, entry, scene } from '../test/reminder-scene';
import { dogStatus } from './dog-status';
import { NOT_SURE_WHO } from './records';
import { sharedText } from './shared-text';

const names = {
  dog: (id) => ({ biscuit: 'Biscuit', juno: 'Juno' })[id] ?? 'Not sure who',
  spot: () => 'Kitchen',
  member: () => 'Sam',
};
const statusOf = (log, now = '21:00', rest = {}) => dogStatus(scene({ log, now, ...rest }));
const linesOf = (day) =>
  sharedText({ now: at('21:00'), dogIds: ['biscuit'], entries: [], statuses: {}, names, warning: null, ...day }).split(
    '\n',
  );

test('each dog has a block, with one line for each entry, oldest first, and its next break', () => {
  const statuses = { biscuit: statusOf('poop 20:30'), juno: statusOf('') };
  const log = [
    entry('poop', at('20:30'), { outcome: 'accident', spotId: 'kitchen', note: 'Soft,\nagain' }),
    entry('pee', at('07:10')),
    entry('wake', at('07:10')),
    entry('no_luck', at('08:10')),
    entry('meal', at('09:00'), { imported: { author: 'Gran' } }),
    entry('vet_visit', at('09:30')),
  ];
  expect(
    linesOf({
      dogIds: ['biscuit', 'juno'],
      entries: log,
      statuses,
    }),
  ).toEqual([
    'Biscuit – Wed, Jun 10, 2026',
    '07:10 Wake-up (Sam)',
    '07:10 Pee – outside (Sam)',
    '08:10 No luck (Sam)',
    '09:00 Meal (imported by Sam, from Gran)',
    '09:30 Vet visit (Sam)',
    '20:30 Poop – accident, Kitchen (Sam): Soft, again',
    'Next break: 21:30',
    '',
    'Juno – Wed, Jun 10, 2026',
    'Nothing logged yet',
    'Next break: none planned',
  ]);
});

const OVERNIGHT = { settings: { overnightMinutes: 180 } };

test.each([
  ['pee 10:00', '11:30', 'due now (11:30)'],
  ['pee 10:00, no_luck 11:02', '11:05', '11:17'],
  ['pee 10:00', '10:05', '11:00', { offDutyUntil: '18:00' }],
  ['pee 21:30', '21:35', '06:30 tomorrow'],
  ['pee 12:00, crate_in 12:05', '12:30', 'right after this crate time'],
  ['pee 12:00, crate_in 12:05, nap_start 12:10', '12:30', 'right after this nap', OVERNIGHT],
  ['pee 21:45, crate_in 21:46', '21:50', '00:45 tomorrow', OVERNIGHT],
])('after %s, at %s the next break is %s', (log, now, words, choices = {}) => {
  expect(linesOf({ statuses: { biscuit: statusOf(log, now, choices) } }).at(-1)).toBe(`Next break: ${words}`);
});

test('an accident of no known dog has a block of its own, and a warning ends the text', () => {
  const puddle = entry('pee', at('12:00'), { dogId: NOT_SURE_WHO, outcome: 'accident', spotId: 'kitchen' });
  expect(linesOf({ entries: [puddle], warning: 'Entries may be missing.' }).slice(3)).toEqual([
    'Not sure who – Wed, Jun 10, 2026',
    '12:00 Pee – accident, Kitchen (Sam)',
    '',
    'Entries may be missing.',
  ]);
});
