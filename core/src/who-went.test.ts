import { expect, test } from 'vitest';
import { dogsInScene } from '../test/dogs-scene';
import { dogsToAskAbout } from './who-went';

const CRATED = 'pee 21:45, crate_in 21:46';

test.each([
  ['crated from the night, with the adult up', { Mum: '', Ash: CRATED }, '07:00+1', 'Mum Ash'],
  ['the same before the night is over', { Mum: '', Ash: CRATED }, '03:00+1', 'Ash'],
  ['asleep for the night', { Mum: '', Ash: 'pee 21:45, nap_start 21:46' }, '03:00+1', 'Ash'],
  ['only just put to bed', { Mum: '', Ash: CRATED }, '22:15', null],
  ['crated by day past its interval', { Mum: '', Ash: 'pee 09:00, crate_in 09:05' }, '12:00', 'Mum Ash'],
  ['napping by day', { Ash: 'pee 09:00', Bo: 'pee 09:00, nap_start 09:05' }, '10:30', null],
  ['all crated, and one has woken', { Ash: `${CRATED}, wake 02:55+1`, Bo: CRATED }, '03:00+1', 'Ash'],
  ['all crated from the night', { Ash: CRATED, Bo: CRATED }, '07:00+1', null],
  ['a house-trained dog in its crate', { Mum: 'crate_in 08:00', Ash: 'pee 09:00' }, '10:30', null],
])('%s', (_name, logs, now, ticked) => {
  const asked = dogsToAskAbout(dogsInScene(logs, now));
  expect(asked && asked.map(({ name }) => name).join(' ')).toBe(ticked);
});
