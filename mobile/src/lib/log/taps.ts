/** Records taps on Home's buttons and on a notification's, and takes them back. */
import { FUTURE_TIME_MESSAGE } from '@potty/core/entry-time';
import type { Entry } from '@potty/core/records';
import { sessionOf } from '@potty/core/dog-state';
import { checkChosenTime } from '@potty/core/session-times';
import {
  buttonOf,
  dogsForTap,
  findEcho,
  instantOfTap,
  isAccident,
  planTap,
  type PlannedEntry,
  type Tap,
  type TapAction,
} from '@potty/core/taps';
import { DAY } from '@potty/core/time';
import { deleteEntries, deleteSpotsNamed, householdOf, spotNamed } from './edits';
import type { Log } from './log';
import { countEntries, findEntry } from './reads';
import { readRecent, readStatesAt } from './recent';
import {
  addEntry,
  dogName,
  findRow,
  idsOf,
  liveDogIds,
  liveRow,
  writeRow,
  type RowAddress,
  type Writing,
  type WrittenEntry,
} from './rows';

const SLIP_WINDOW = 500;
/** How long a notification might stay on screen before its button is pressed a second time. */
const ONCE_WINDOW = 30 * DAY;

export interface TapRequest {
  action: TapAction;
  dogIds: readonly string[];
  /** With All dogs: leave out those that the tap is not meant for, such as a napping dog for a meal. */
  skipOthers?: boolean;
  /** Now, when left out. Otherwise the tap is saved at exactly this time, or refused. */
  at?: number;
  /** With `at`: the end of a nap or crate time that is already over. */
  until?: number;
  /** For an accident. A name that the family doesn't have yet becomes a new spot. */
  spotName?: string;
  /** A uuid that becomes the id of the tap's entry, so that repeating the request, even after a restart, does nothing. */
  onceId?: string;
}

export interface TapReceipt extends Tap {
  savedAt: number;
  /** The dogs that it was logged for. */
  dogIds: string[];
  skippedDogIds: string[];
  spotName?: string;
  /** Whether the tap added its spot, which Undo then removes unless another entry has it. */
  addedSpot: boolean;
  entries: WrittenEntry[];
  /** Another member's entry that is probably the same event. */
  echo?: Entry;
}

export type TapChanges = Partial<Pick<TapRequest, 'at' | 'until' | 'dogIds'>>;

function addressOf({ entries }: TapReceipt): RowAddress {
  return { ids: entries.filter(({ implied }) => !implied).map(({ id }) => id) };
}

/** Throws the reason why the chosen time cannot be saved. */
async function checkTime(
  { storedLog, now }: Omit<Writing, 'newId'>,
  tap: Tap,
  dogIds: readonly string[],
  without: readonly string[] = [],
): Promise<void> {
  if (Math.max(tap.at, tap.until ?? now) > now) throw new Error(FUTURE_TIME_MESSAGE);
  if (!sessionOf(tap.action)) return;
  const atStart = await readStatesAt(storedLog, dogIds, tap.at, without);
  const atEnd = await readStatesAt(storedLog, dogIds, (tap.until ?? Infinity) - 1, without);
  for (const id of dogIds) {
    checkChosenTime(tap, { name: dogName(storedLog, id), atStart: atStart[id]!, atEnd: atEnd[id]! }, now);
  }
}

function addEntries(writing: Writing, planned: PlannedEntry[], ids: string[], tapId?: string | null): WrittenEntry[] {
  const entries = planned.map((entry, i) => ({ ...entry, id: ids[i]! }));
  for (const { implied, ...entry } of entries) addEntry(writing, { ...entry, tapId });
  return entries;
}

async function writeTap(writing: Writing, request: TapRequest): Promise<TapReceipt> {
  const { storedLog, newId, now } = writing;
  const { action, at, until, spotName, skipOthers } = request;
  if (isAccident(action) && spotName === undefined) throw new Error('Choose where the accident happened.');
  const liveIds = liveDogIds(storedLog, request.dogIds);
  const states = at === undefined ? (await readRecent(storedLog)).states : await readStatesAt(storedLog, liveIds, at);
  const offered = liveIds.map((id) => ({ id, state: states[id] ?? {} }));
  const dogs = skipOthers ? dogsForTap(action, offered) : offered;
  const dogIds = dogs.map((dog) => dog.id);
  if (at !== undefined) await checkTime(writing, { action, at, until }, dogIds);

  const spotCount = storedLog.spots().length;
  const spot = spotName === undefined ? undefined : spotNamed(storedLog, spotName, newId, now);
  const tap: Tap = { action, at: at ?? instantOfTap(action, dogs, now), until, spotId: spot?.id };
  const latest = at === undefined ? states : (await readRecent(storedLog)).states;
  const { memberId } = householdOf(storedLog);
  const planned = dogs.flatMap((dog) => planTap(tap, dog));
  const ids = planned.map((entry) => (entry === planned.at(-1) && request.onceId) || newId());
  return {
    ...tap,
    savedAt: now,
    dogIds,
    skippedDogIds: liveIds.filter((id) => !dogIds.includes(id)),
    spotName: spot?.name,
    addedSpot: storedLog.spots().length > spotCount,
    entries: addEntries(writing, planned, ids, ids.at(-1)),
    echo: dogIds.map((id) => findEcho(tap, latest[id] ?? {}, memberId)).find(Boolean),
  };
}

/** What `changes` repeats of the receipt is no change: another member may have edited it since. */
async function moveTap(writing: Writing, receipt: TapReceipt, changes: TapChanges): Promise<TapReceipt> {
  const { storedLog, now } = writing;
  const row = await liveRow(storedLog, addressOf(receipt));
  const { otherEnd } = row;
  const at = changes.at === undefined || changes.at === receipt.at ? row.lead.occurredAt : changes.at;
  const dogIds =
    !changes.dogIds || changes.dogIds === receipt.dogIds ? row.dogIds : liveDogIds(storedLog, changes.dogIds);
  const tap = { action: receipt.action, at, until: changes.until ?? otherEnd?.lead.occurredAt };
  // A time that nobody chose may lie just ahead of this clock.
  await checkTime({ storedLog, now: Math.max(row.lead.occurredAt, now) }, tap, dogIds, idsOf(row));
  const entries = await writeRow(writing, row, { dogIds, occurredAt: at });
  const planned = dogIds.flatMap((id) => planTap(tap, { id, state: {} }));
  const newEnds = planned.filter(({ occurredAt }) => occurredAt === tap.until);
  const ends = otherEnd
    ? await writeRow(writing, otherEnd, { dogIds, occurredAt: tap.until })
    : addEntries(
        writing,
        newEnds,
        newEnds.map(() => writing.newId()),
        row.lead.tapId,
      );
  const moved = { ...tap, savedAt: now, dogIds, skippedDogIds: [], entries: [...entries, ...ends], echo: undefined };
  return { ...receipt, ...moved };
}

export class Taps {
  private readonly lastTaps = new Map<string, { now: number; at: number }>();

  constructor(
    private readonly log: Log,
    private readonly newId: () => string,
  ) {}

  /** Resolves once the tap is in storage; with null when it was a slip of the finger or a repeat of `onceId`. */
  async tap(request: TapRequest): Promise<TapReceipt | null> {
    const now = this.log.now();
    const button = `${buttonOf(request.action)} ${request.dogIds.join()}`;
    const last = this.lastTaps.get(button);
    const times = { now, at: request.at ?? now };
    if (last && Math.max(Math.abs(now - last.now), Math.abs(times.at - last.at)) <= SLIP_WINDOW) return null;
    this.lastTaps.set(button, times);
    try {
      return await this.log.change(async (storedLog) => {
        // Read here, not above: before the log has been opened, the clock's correction is unknown.
        const at = this.log.now();
        if (request.onceId && (await findEntry(storedLog, request.onceId, at - ONCE_WINDOW))) return null;
        return writeTap({ storedLog, newId: this.newId, now: at }, request);
      });
    } catch (error) {
      this.lastTaps.delete(button);
      throw error;
    }
  }

  /** Rejects as `tap` would for that time, and saves nothing. */
  async check({ dogIds, ...tap }: Tap & Pick<TapRequest, 'dogIds'>): Promise<void> {
    // An error thrown inside the log would make it read its storage again.
    const refusal = await this.log.inspect((storedLog) =>
      checkTime({ storedLog, now: this.log.now() }, tap, dogIds).catch((error: Error) => error),
    );
    if (refusal) throw refusal;
  }

  undo(receipt: TapReceipt): Promise<void> {
    return this.log.change(async (storedLog) => {
      const now = this.log.now();
      // An edit since the tap may have given it other ends.
      const row = await findRow(storedLog, addressOf(receipt));
      await deleteEntries(storedLog, [...receipt.entries.map(({ id }) => id), ...(row ? idsOf(row) : [])], now);
      const { addedSpot, spotId, spotName } = receipt;
      if (!addedSpot || !spotId || !spotName) return;
      if (!(await countEntries(storedLog, {})).accidents[spotId]) deleteSpotsNamed(storedLog, spotName, now);
    });
  }

  /** Moves the whole tap to another time or to other dogs. What anyone has added to it since, such as a note, stays. */
  replay(receipt: TapReceipt, changes: TapChanges): Promise<TapReceipt> {
    return this.log.change((storedLog) =>
      moveTap({ storedLog, newId: this.newId, now: this.log.now() }, receipt, changes),
    );
  }
}
