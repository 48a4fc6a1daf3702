/** Records taps on Home's buttons and on a notification's, and takes them back. */
import { FUTURE_TIME_MESSAGE } from '@potty/core/entry-time';
import type { Entry } from '@potty/core/records';
import {
  buttonOf,
  dogsForTap,
  findEcho,
  isAccident,
  planTap,
  type PlannedEntry,
  type Tap,
  type TapAction,
} from '@potty/core/taps';
import { DAY } from '@potty/core/time';
import type { StoredLog } from './stored-log';
import { deleteEntries, householdOf, liveDog, spotNamed } from './edits';
import type { Log } from './log';
import { findEntry } from './reads';
import { readRecent } from './recent';

const SLIP_WINDOW = 500;
/** How long a notification might stay on screen before its button is pressed a second time. */
const ONCE_WINDOW = 30 * DAY;

export interface TapRequest {
  action: TapAction;
  dogIds: readonly string[];
  /** With All dogs: leave out those that the tap is not meant for, such as a napping dog for a meal. */
  skipOthers?: boolean;
  /** Now, when left out. */
  at?: number;
  /** For an accident. A name that the family doesn't have yet becomes a new spot. */
  spotName?: string;
  /** A uuid that becomes the id of the tap's entry, so that repeating the request, even after a restart, does nothing. */
  onceId?: string;
}

export interface TapReceipt extends Tap {
  /** The dogs that it was logged for. */
  dogIds: string[];
  skippedDogIds: string[];
  spotName?: string;
  entries: (PlannedEntry & { id: string })[];
  /** Another member's entry that is probably the same event. */
  echo?: Entry;
}

export class Taps {
  private readonly lastTapAt = new Map<string, number>();

  constructor(
    private readonly log: Log,
    private readonly newId: () => string,
  ) {}

  /** Resolves once the tap is in storage; with null when it was a slip of the finger or a repeat of `onceId`. */
  async tap(request: TapRequest): Promise<TapReceipt | null> {
    const now = this.log.now();
    const button = `${buttonOf(request.action)} ${request.dogIds.join()}`;
    if (Math.abs(now - (this.lastTapAt.get(button) ?? -Infinity)) <= SLIP_WINDOW) return null;
    this.lastTapAt.set(button, now);
    try {
      return await this.log.change(async (storedLog) => {
        // Read here, not above: before the log has been opened, the clock's correction is unknown.
        const at = this.log.now();
        if (request.onceId && (await findEntry(storedLog, request.onceId, at - ONCE_WINDOW))) return null;
        return this.write(storedLog, request, at);
      });
    } catch (error) {
      this.lastTapAt.delete(button);
      throw error;
    }
  }

  undo(receipt: TapReceipt): Promise<void> {
    return this.log.change((storedLog) => this.takeBack(storedLog, receipt));
  }

  /** Takes the whole tap back and makes it again at another time or for other dogs, in one write. */
  replay(receipt: TapReceipt, changes: Partial<Pick<TapRequest, 'at' | 'dogIds'>>): Promise<TapReceipt> {
    const { action, at, dogIds, spotName } = receipt;
    return this.log.change(async (storedLog) => {
      await this.takeBack(storedLog, receipt);
      return this.write(storedLog, { action, at, dogIds, spotName, ...changes }, this.log.now());
    });
  }

  private takeBack(storedLog: StoredLog, { entries }: TapReceipt): Promise<void> {
    const ids = entries.map((entry) => entry.id);
    return deleteEntries(storedLog, ids, this.log.now());
  }

  private async write(storedLog: StoredLog, request: TapRequest, now: number): Promise<TapReceipt> {
    const { action, at = now, spotName, skipOthers } = request;
    if (at > now) throw new Error(FUTURE_TIME_MESSAGE);
    if (isAccident(action) && spotName === undefined) throw new Error('Choose where the accident happened.');
    const { memberId } = householdOf(storedLog);
    const { states } = await readRecent(storedLog);
    const offered = request.dogIds.map((id) => ({ id: liveDog(storedLog, id).id, state: states[id] ?? {} }));
    const dogs = skipOthers ? dogsForTap(action, offered) : offered;
    const spot = spotName === undefined ? undefined : spotNamed(storedLog, spotName, this.newId, now);
    const tap: Tap = { action, at, spotId: spot?.id };

    const planned = dogs.flatMap((dog) => planTap(tap, dog, now));
    const entries = planned.map((entry) => ({
      ...entry,
      id: (entry === planned.at(-1) && request.onceId) || this.newId(),
    }));
    for (const { implied, ...entry } of entries) {
      const record = { ...entry, loggedBy: memberId, updatedAt: now, deleted: false, serial: null };
      storedLog.outbox.add({ kind: 'entry', record });
    }
    return {
      ...tap,
      dogIds: dogs.map((dog) => dog.id),
      skippedDogIds: offered.filter((dog) => !dogs.includes(dog)).map((dog) => dog.id),
      spotName: spot?.name,
      entries,
      echo: dogs.map((dog) => findEcho(tap, dog.state, memberId)).find(Boolean),
    };
  }
}
