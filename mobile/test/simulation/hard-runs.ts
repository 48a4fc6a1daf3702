/** Runs that a search of thousands is needed to find. */
import { DAY, HOUR, SECOND } from '@potty/core/time';

const sync = (phone, ...fates) => ({ kind: 'sync', phone, fates });
const tap = (phone, action = 'pee_outside') => ({ kind: 'tap', phone, action, dog: 0 });
const setClock = (phone, skew) => ({ kind: 'setClock', phone, skew });
const rollBack = { kind: 'rollBack', phone: 0, backup: 0 };
const run = (skews, steps, earlyBackup = false) => ({ skews, steps, earlyBackup, history: 0 });

export const HARD_RUNS = {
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
