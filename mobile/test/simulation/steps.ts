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

const fates = fc.array(fate, { maxLength: 4 });

const anyStep = fc.oneof(
  step(40, 'tap', { action, dog: pick, allDogs: fc.boolean(), spotName }),
  step(6, 'logUnknownType', { dog: pick }),
  step(10, 'undo'),
  step(8, 'replay', { dog: pick, minutesAgo: fc.nat(30) }),
  step(28, 'edit', { entry: pick, dog: pick, change: fc.constantFrom('note', 'time', 'type', 'dog') }),
  step(6, 'deleteEntry', { entry: pick }),
  step(6, 'addDog'),
  step(8, 'editDog', { dog: pick, field: fc.constantFrom('name', 'color', 'birthDate') }),
  step(3, 'deleteDog', { dog: pick }),
  step(4, 'addSpot', { spotName }),
  step(4, 'deleteSpot', { spotName }),
  step(4, 'retry'),

  step(56, 'sync', { fates }),
  step(3, 'remove', { phone: fc.constant(0), member: pick, fates }),
  step(2, 'newCode', { fates }),
  step(2, 'rename'),
  step(20, 'release', { request: pick }),

  step(12, 'dieAfter', { writes: fc.nat(6) }),
  step(4, 'restart'),
  step(8, 'wait', { minutes: fc.constantFrom(1, 10, 600) }),
  step(4, 'setClock', { skew }),

  step(4, 'backUp'),
  step(8, 'rollBack', { backup: pick }),
  step(1, 'restore', { backup: pick }),
  step(1, 'loseServer'),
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
