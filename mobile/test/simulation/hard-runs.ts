/** Runs that a search of thousands is needed to find. */
import { DAY, HOUR, SECOND } from '@potty/core/time';

const sync = (phone, ...fates) => ({ kind: 'sync', phone, fates });
const tap = (phone, action = 'pee_outside') => ({ kind: 'tap', phone, action, dog: 0 });
const setClock = (phone, skew) => ({ kind: 'setClock', phone, skew });
const rollBack = { kind: 'rollBack', phone: 0, backup: 0 };
const run = (skews, steps, earlyBackup = false) => ({ skews, steps, earlyBackup, history: 0 });

export const HARD_RUNS = {
  'a tap from before the clock was set back keeps its time': run(
    [-HOUR, 0],
    [sync(0), tap(0), setClock(0, -2 * DAY), { kind: 'dieAfter', phone: 0, writes: 1 }, tap(0)],
  ),
  'an edited entry that is put back is not taken for a tap from the wrong clock': run(
    [40 * SECOND, -HOUR, -HOUR, 40 * SECOND],
    [
      tap(2, 'wake'),
      sync(2),
      setClock(2, -2 * DAY),
      { kind: 'dieAfter', phone: 2, writes: 2 },
      { kind: 'edit', phone: 2, entry: 0, dog: 0, change: 'type' },
      tap(2, 'meal'),
      rollBack,
    ],
  ),
  'an entry that comes back from a deleted dog on a new server still names its author': {
    ...run(
      [-40 * SECOND, 240 * SECOND, 90 * SECOND, HOUR],
      [
        { kind: 'dieAfter', phone: 1, writes: 0 },
        tap(1),
        { kind: 'loseServer', phone: 0 },
        { kind: 'edit', phone: 3, entry: 58, dog: 1, change: 'dog' },
        { kind: 'deleteDog', phone: 3, dog: 0 },
      ],
    ),
    history: 254,
  },
  'a member who joins again between two rollbacks can still be removed': run(
    [0, 0, 0, 0, 0],
    [rollBack, sync(2), rollBack, { kind: 'remove', phone: 0, member: 1, fates: ['hold'] }, sync(2)],
    true,
  ),
  'an entry that the server took from two fast clocks is put back': run(
    [HOUR, HOUR],
    [sync(1), tap(0), sync(0), rollBack, setClock(0, 0), tap(0)],
  ),
  'a tap from the far future is not moved behind one from the near future': run(
    [90 * SECOND, 2 * DAY, HOUR],
    [tap(1, 'both_outside'), setClock(1, HOUR), { kind: 'edit', phone: 1, entry: 21, dog: 1, change: 'time' }, sync(2)],
    true,
  ),
};
