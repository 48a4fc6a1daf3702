/** What can happen in a simulated run. A number picks among whatever the phone has at that moment. */
import { DAY, HOUR, MINUTE, SECOND } from '@potty/core/time';
import fc from 'fast-check';

const pick = fc.nat(59);
const step = (weight, kind, fields = {}) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), phone: pick, ...fields }, { noNullPrototype: true }),
});

const action = fc.constantFrom(
  ...['pee_outside', 'poop_outside', 'both_outside', 'pee_accident', 'poop_accident', 'meal', 'water', 'walk'],
  ...['nap_start', 'nap_end', 'crate_in', 'crate_out', 'wake'],
);
const spotName = fc.constantFrom('Kitchen', 'Hall', 'hall', 'Stairs');
const skew = fc.constantFrom(0, 0, 40 * SECOND, -40 * SECOND, 90 * SECOND, 4 * MINUTE, HOUR, -HOUR, 2 * DAY, -2 * DAY);
/** `hold` leaves the request under way, and `hold-reply` its reply. A `late` one times out, and arrives afterwards. */
const fate = fc.constantFrom(
  ...['deliver', 'deliver', 'deliver', 'hold', 'hold-reply', 'hold-reply'],
  ...['drop', 'lose-reply', 'repeat', 'late', 'refuse', 'busy', 'portal'],
);

const anyStep = fc.oneof(
  step(10, 'tap', { action, dog: pick, allDogs: fc.boolean(), spotName }),
  step(3, 'undo'),
  step(2, 'replay', { dog: pick, minutesAgo: fc.nat(30) }),
  step(4, 'edit', { entry: pick, dog: pick, change: fc.constantFrom('note', 'time', 'type', 'dog') }),
  step(2, 'deleteEntry', { entry: pick }),
  step(2, 'addDog'),
  step(1, 'renameDog', { dog: pick }),
  step(1, 'deleteDog', { dog: pick }),
  step(1, 'addSpot', { spotName }),
  step(1, 'deleteSpot', { spotName }),
  step(1, 'retry'),
  step(12, 'sync', { fates: fc.array(fate, { maxLength: 4 }) }),
  step(5, 'release', { request: pick }),
  step(3, 'dieAfter', { writes: fc.nat(6) }),
  step(1, 'restart'),
  step(2, 'wait', { minutes: fc.constantFrom(1, 10, 600) }),
  step(1, 'setClock', { skew }),
  step(1, 'backUp'),
  step(1, 'restore'),
);

export const anyRun = fc.record(
  {
    /** One for each phone. */
    skews: fc.array(skew, { minLength: 2, maxLength: 5 }),
    /** Entries that the family starts with. A storage chunk holds 256. */
    history: fc.constantFrom(0, 0, 0, 3, 3, 3, 254, 510),
    /** Whether the first backup is from before the others joined. */
    earlyBackup: fc.boolean(),
    steps: fc.array(anyStep, { minLength: 1, maxLength: 80, size: 'max' }),
  },
  { noNullPrototype: true },
);
