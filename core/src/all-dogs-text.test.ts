import { expect, test } from 'vitest';
import { dogsInScene } from '../test/dogs-scene';
import { allDogsText } from './all-dogs-text';

test.each([
  {
    name: 'every due dog is named, the one that has waited longest first',
    logs: { Ash: 'pee 09:00', Bo: 'pee 08:30', Cleo: 'pee 09:50', Dot: 'wake 09:58', Echo: 'nap_start 09:30' },
    now: '10:01',
    text: ['Time to go out', 'Bo Ash Dot', 'Next reminder 10:50 · 1 napping'],
  },
  {
    name: 'with all of them due, the line has the oldest potty',
    logs: { Ash: 'pee 09:00', Bo: 'pee 08:30', Cleo: 'pee 09:00' },
    now: '10:01',
    text: ['Time to go out', 'Bo Ash Cleo', 'Last potty 1 h 31 min ago'],
  },
  {
    name: 'with none due, the dogs of the next trip are named',
    logs: { Ash: 'pee 09:50', Bo: 'pee 09:18', Cleo: 'pee 09:21' },
    now: '10:00',
    text: ['Next in 18 min', 'Bo Cleo', 'Next reminder 10:18 · last potty 42 min ago'],
  },
  {
    name: 'a house-trained dog is never due',
    logs: { Mum: 'pee 06:00, wake 09:55', Ash: 'pee 09:30', Bo: 'pee 09:30' },
    now: '10:00',
    text: ['Next in 30 min', 'Ash Bo', 'Next reminder 10:30 · last potty 30 min ago'],
  },
  {
    name: 'a retry names those that had no luck',
    logs: { Ash: 'pee 10:00', Bo: 'pee 09:00, no_luck 10:00', Cleo: 'pee 09:00, no_luck 10:00' },
    now: '10:03',
    text: ['Retry in 12 min', 'Bo Cleo', 'Next reminder 10:15 · last potty 1 h 3 min ago'],
  },
  {
    name: 'a sleeping litter says that nothing will ring',
    logs: { Mum: 'pee 07:00', Ash: 'pee 09:00, nap_start 09:30', Bo: 'pee 09:00, nap_start 09:30' },
    now: '10:00',
    text: ['Napping', 'Ash Bo', 'Reminders paused · napping since 09:30'],
  },
  {
    name: 'a forgotten nap is not hidden behind the others',
    logs: { Ash: 'pee 13:30', Bo: 'pee 13:30', Cleo: 'pee 09:00, nap_start 09:30' },
    now: '14:00',
    text: ['Still napping?', 'Cleo', 'Next reminder 14:30 · napping for 4 h 30 min'],
  },
  {
    name: 'a new litter is told how to start',
    logs: { Mum: '', Ash: '', Bo: '' },
    now: '10:00',
    text: ['No potty yet', 'Ash Bo', 'Log a pee or poop to start reminders'],
  },
])('$name', ({ logs, now, text }) => {
  const { headline, named, line } = allDogsText(dogsInScene(logs, now), false);
  expect([headline, named.map(({ name }) => name).join(' '), line]).toEqual(text);
});
