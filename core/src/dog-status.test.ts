import { expect, test } from 'vitest';
import { at, entry, scene, type Scene } from '../test/reminder-scene';
import { dogState } from '../test/dog-state-of';
import { dogStatus, mostUrgentFirst } from './dog-status';
import { dogStatusText, noLuckLabel } from './dog-status-text';

const status = (given: Scene) => dogStatus(scene(given));
const text = (given: Scene) => dogStatusText(status(given), false);
const RULES_OFF = { hourlyOn: false, mealOn: false };

// prettier-ignore
const SCENES: [name: string, scene: Scene, kindHeadlineLineShort: string][] = [
  ['nothing logged', { log: '', now: '10:00' }, 'empty | No potty yet | Log a pee or poop to start reminders | No potty yet'],
  ['only a meal', { log: 'meal 07:00', now: '07:05' }, 'counting | No potty yet | Next reminder 07:30 · 30 min after meal | in 25 min'],
  ['only a meal, passed', { log: 'meal 07:00', now: '07:30' }, 'due | Time to go out | No potty logged yet | Due now'],
  ['counting down', { log: 'pee 10:00', now: '10:42' }, 'counting | 42 min ago | Next reminder 11:00 · 1 h after last potty | in 18 min'],
  ['past the hour, with the meal time ahead', { log: 'pee 10:00, meal 10:50', now: '11:05' }, 'counting | 1 h 5 min ago | Next reminder 11:20 · 30 min after meal | in 15 min'],
  ['by the estimate', { log: 'pee 10:00', settings: { useEstimate: true }, estimateMinutes: 95, now: '10:00' }, 'counting | Just now | Next reminder 11:35 · estimated gap 1 h 35 min | in 1 h 35 min'],
  ['due', { log: 'pee 10:00', now: '11:06' }, 'due | Time to go out | Last potty 1 h 6 min ago | Due now'],
  ['due, with a later reminder', { log: 'pee 06:35, meal 06:40', settings: { mealFirst: true }, now: '07:10' }, 'due | Time to go out | Next reminder 07:35 · last potty 35 min ago | Due now'],
  ['fed while due', { log: 'pee 08:00, meal 10:50', now: '10:55' }, 'due | Time to go out | Next reminder 11:20 · last potty 2 h 55 min ago | Due now'],
  ['fed while due, then crated', { log: 'pee 08:00, meal 10:50, crate_in 10:52', now: '10:55' }, 'due | Time to go out | Last potty 2 h 55 min ago | Due now'],
  ['just woke', { log: 'pee 10:00, nap_start 10:10, nap_end 12:00', now: '12:02' }, 'justWoke | Time to go out | Last potty 2 h 2 min ago | Due now'],
  ['just woke from a short nap', { log: 'pee 10:00, nap_start 10:05, nap_end 10:20', now: '10:49' }, 'justWoke | Time to go out | Next reminder 11:00 · last potty 49 min ago | Due now'],
  ['woke half an hour ago', { log: 'pee 10:00, nap_start 10:05, nap_end 10:20', now: '10:50' }, 'counting | 50 min ago | Next reminder 11:00 · 1 h after last potty | in 10 min'],
  ['woke and went', { log: 'nap_start 10:05, nap_end 10:20, pee 10:20', now: '10:20' }, 'counting | Just now | Next reminder 11:20 · 1 h after last potty | in 1 h'],
  ['woke in the crate', { log: 'pee 10:00, crate_in 10:05, wake 10:30', now: '10:31' }, 'justWoke | Time to go out | Last potty 31 min ago | Due now'],
  ['woke and settled again', { log: 'pee 10:00, wake 10:30, nap_start 10:35', now: '10:36' }, 'napping | 36 min ago | Reminders paused · napping since 10:35 | Napping'],
  ['no luck', { log: 'pee 10:00, wake 11:01, no_luck 11:02', now: '11:05' }, 'retrying | 1 h 5 min ago | Next reminder 11:17 · retry after no luck | Retry in 12 min'],
  ['no luck, then a nap', { log: 'pee 10:00, no_luck 11:02, nap_start 11:05', now: '11:20' }, 'napping | 1 h 20 min ago | Retry paused · napping since 11:05 | Napping'],
  ['the retry is skipped, and the dog still has not gone', { log: 'pee 10:00, no_luck 11:02', skipped: true, now: '11:05' }, 'due | Time to go out | Last potty 1 h 5 min ago | Due now'],
  ['the retry is skipped, and the dog crated', { log: 'pee 10:00, no_luck 11:02, crate_in 11:03', skipped: true, now: '11:05' }, 'crated | 1 h 5 min ago | Reminders paused · in crate since 11:03 | In crate'],
  ["a partner's retry has passed, in the crate", { log: 'pee 10:00, no_luck 11:02, crate_in 11:03', phone: 'sam', now: '11:20' }, 'due | Time to go out | Last potty 1 h 20 min ago | Due now'],
  ['fell asleep while due', { log: 'pee 10:00, nap_start 11:05', now: '11:10' }, 'dueOnWaking | 1 h 10 min ago | Due on waking · napping since 11:05 | Due on waking'],
  ['house-trained', { log: 'pee 06:00, wake 11:00', houseTrained: true, now: '11:00' }, 'houseTrained | 5 h ago | House-trained · no reminders | House-trained'],
  ['house-trained, after a reminder that was asked for', { log: 'pee 10:00', houseTrained: true, settings: { evenIfHouseTrained: true }, now: '12:00' }, 'waiting | 2 h ago | Log a pee or poop to start reminders | No reminder'],
  ['the retry has rung', { log: 'pee 10:00, no_luck 11:02', now: '11:17' }, 'due | Time to go out | Last potty 1 h 17 min ago | Due now'],
  ['napping, pause off', { log: 'pee 10:00, nap_start 10:10', settings: { pauseNap: false }, now: '10:15' }, 'napping | 15 min ago | Next reminder 11:00 · 1 h after last potty | Napping'],
  ['napping, pause off, due', { log: 'pee 10:00, nap_start 10:10', settings: { pauseNap: false }, now: '11:00' }, 'due | Time to go out | Last potty 1 h ago | Due now'],
  ['in the crate', { log: 'pee 21:45, crate_in 21:50', now: '02:10+1' }, 'crated | 4 h 25 min ago | Reminders paused · in crate for 4 h 20 min | In crate'],
  ['a nap forgotten since yesterday', { log: 'pee 04:00, nap_start 04:00', now: '10:00+1' }, 'due | Time to go out | Last potty 30 h ago | Due now'],
  ['overnight break through the crate', { log: 'pee 21:45, crate_in 21:50', settings: { overnightMinutes: 180 }, now: '22:00' }, 'crated | 15 min ago | Next reminder 00:45 tomorrow · overnight break | In crate'],
  ['the overnight break has rung', { log: 'pee 21:45, crate_in 21:50', settings: { overnightMinutes: 180 }, now: '00:46+1' }, 'due | Time to go out | Next reminder 03:45 · last potty 3 h 1 min ago | Due now'],
  ['back in the crate after the overnight break', { log: 'pee 21:45, crate_out 00:47+1, crate_in 00:55+1', settings: { overnightMinutes: 180 }, now: '00:56+1' }, 'due | Time to go out | Next reminder 03:45 · last potty 3 h 11 min ago | Due now'],
  ['3 a.m.', { log: 'pee 21:30', now: '03:00+1' }, 'night | 5 h 30 min ago | Next reminder 06:30 · after the night | Next 06:30'],
  ['3 a.m., after an unanswered reminder', { log: 'pee 20:30', now: '03:00+1' }, 'due | Time to go out | Last potty 6 h 30 min ago | Due now'],
  ['a shift worker asleep by day', { log: 'pee 08:30', settings: { nightStart: '09:00', nightEnd: '15:00' }, now: '09:00' }, 'night | 30 min ago | Next reminder 15:00 · after the night | Next 15:00'],
  ['off duty', { log: 'pee 10:00', offDutyUntil: '14:00', now: '10:30' }, 'offDuty | 30 min ago | Next reminder 14:00 · off duty until then | Off duty'],
  ['off duty while the dog is due', { log: 'pee 10:00', offDutyUntil: '14:00', now: '11:30' }, 'due | Time to go out | Next reminder 14:00 · off duty until then | Due now'],
  ['off duty into the night', { log: 'pee 19:00', offDutyUntil: '23:00', now: '19:30' }, 'offDuty | 30 min ago | Next reminder 06:30 tomorrow · after off duty | Off duty'],
  ['off duty with nothing planned', { log: '', offDutyUntil: '14:00', now: '10:30' }, 'offDuty | No potty yet | Off duty until 14:00 | Off duty'],
  ['only the meal rule', { log: 'meal 07:00, pee 07:35', settings: { hourlyOn: false }, now: '10:00' }, 'waiting | 2 h 25 min ago | Reminders start after the next meal | After meals'],
  ['reminders off', { log: 'pee 10:00', settings: RULES_OFF, now: '13:00' }, 'off | 3 h ago | Reminders off | Reminders off'],
  ['only the overnight break', { log: 'pee 10:00', settings: { ...RULES_OFF, overnightMinutes: 120 }, now: '13:00' }, 'night | 3 h ago | Next reminder 22:00 · overnight break | Next 22:00'],
  ['only the overnight break, and its night is over', { log: 'pee 05:00', settings: { ...RULES_OFF, overnightMinutes: 120 }, now: '13:00' }, 'off | 8 h ago | Reminders off, except overnight | Reminders off'],
];

test.each(SCENES)('%s', (_, given, expected) => {
  const { headline, line, short } = text(given);
  expect([status(given).kind, headline, line, short].join(' | ')).toBe(expected);
});

test('a potty tap that closes a nap from a faster clock does not read as just woke', () => {
  const input = scene({ log: '', now: '10:00' });
  const tapped = [
    entry('nap_start', at('10:00:40')),
    entry('nap_end', at('10:00:40') + 1, { updatedAt: input.now }),
    entry('pee', input.now),
  ];
  expect(dogStatus({ ...input, state: dogState(tapped, 'biscuit') }).kind).toBe('counting');
});

test('progress runs from the last potty to the reminder', () => {
  expect(status({ log: 'pee 10:00, meal 10:50', now: '11:00' }).progress).toBe(0.75);
  expect(status({ log: 'pee 10:00', now: '11:00' }).progress).toBeNull();
});

test('No luck promises its retry, unless off duty would delay it', () => {
  expect(noLuckLabel(status({ log: 'pee 10:00', now: '11:30' }))).toBe('No luck · remind in 15 min');
  expect(noLuckLabel(status({ log: 'pee 10:00', offDutyUntil: '14:00', now: '11:30' }))).toBe('No luck');
});

test('a time on another day shows the day', () => {
  expect(text({ log: 'pee 21:30', now: '21:30' })).toMatchObject({
    line: 'Next reminder 06:30 tomorrow · after the night',
    short: 'Next Thu 06:30',
  });
});

// prettier-ignore
test.each<[Scene, string | null]>([
  [{ log: 'pee 14:00, crate_in 14:05', now: '14:05' }, null],
  [{ log: 'pee 20:30', now: '20:30' }, null],
  [{ log: 'pee 21:30', now: '21:30' }, 'Nothing will ring tonight.'],
  [{ log: 'pee 20:10, crate_in 20:15', now: '20:15' }, 'Nothing will ring tonight.'],
  [{ log: 'pee 21:45, crate_in 21:46', settings: { overnightMinutes: 180 }, now: '21:46' }, 'Rings tonight at 00:45, 03:45 and 06:45.'],
  [{ log: 'pee 19:50, crate_in 20:15', settings: { overnightMinutes: 120 }, now: '20:15' }, 'Rings 6 times tonight, 22:00 to 08:00.'],
])("tonight's plan for %j is %s", (given, sentence) => {
  expect(text(given).tonight).toBe(sentence);
});

test('open sessions show with their durations', () => {
  expect(text({ log: 'crate_in 10:00, nap_start 10:20', now: '11:05' }).session).toBe(
    'In crate for 1 h 5 min, napping for 45 min',
  );
});

test.each([
  ['nap_start 10:00', '12:59', null],
  ['nap_start 10:00', '13:01', 'Still napping after 3 h 1 min?'],
  ['nap_start 04:00', '10:00+1', 'Still napping after 30 h?'],
  ['crate_in 10:00', '13:59', null],
  ['crate_in 10:00', '14:01', 'Still in crate after 4 h 1 min?'],
  ['crate_in 21:50', '07:00+1', null],
  ['crate_in 21:50', '10:30+1', 'Still in crate after 12 h 40 min?'],
])('%s, at %s, asks: %s', (log, now, question) => {
  expect(text({ log, now }).question).toBe(question);
});

test('the most urgent dog comes first', () => {
  const logs = ['pee 09:00', 'pee 10:30', 'pee 11:10', 'pee 11:50', 'pee 08:00, nap_start 08:10', ''];
  const statuses = logs.map((log) => status({ log, now: '12:00' }));
  expect(statuses.toReversed().sort(mostUrgentFirst)).toEqual(statuses);
});
