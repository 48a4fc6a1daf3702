import { expect, test } from 'vitest';
import { at, entry } from '../test/reminder-scene';
import { sharedText } from './shared-text';

const names = { dog: (id) => ({ biscuit: 'Biscuit', juno: 'Juno' })[id], spot: () => 'Kitchen', member: () => 'Sam' };

test('each dog has a block, with one line for each entry, oldest first', () => {
  const log = [
    entry('poop', at('20:30'), { outcome: 'accident', spotId: 'kitchen', note: 'Soft,\nagain' }),
    entry('pee', at('07:10')),
    entry('wake', at('07:10')),
  ];
  expect(sharedText(at('00:00'), ['biscuit', 'juno'], log, names).split('\n')).toEqual([
    'Biscuit – Wed, Jun 10, 2026',
    '07:10 Wake-up (Sam)',
    '07:10 Pee – outside (Sam)',
    '20:30 Poop – accident, Kitchen (Sam): Soft, again',
    '',
    'Juno – Wed, Jun 10, 2026',
    'Nothing logged yet',
  ]);
});
