import { randomBytes } from 'node:crypto';
import type { Context } from '../context';
import type { Announce } from '../database/database';
import type { FamilyRow, Queries } from '../database/tables';
import { familyOf, type Caller } from '../http/auth';

const unguessable = (): string => randomBytes(12).toString('base64url');

/**
 * One transaction on one locked family. Its stamps are handed out under that lock, so they increase in commit
 * order whichever process writes, and a cursor can never pass a change that is still to commit.
 */
export class FamilyChange {
  /** Changes to this row are saved by `finish`, but for `code` and `erasing`. */
  readonly family: FamilyRow;
  /** The members whose phones lose access by this change. */
  readonly shutOutIds = new Set<string>();
  private readonly previousMark: string;

  constructor(
    readonly trx: Queries,
    family: FamilyRow,
    readonly now: number,
  ) {
    this.family = { ...family };
    this.previousMark = family.mark;
  }

  /** The stamp for one changed entry. */
  stamp(): number {
    if (this.family.mark === this.previousMark) this.family.mark = unguessable();
    this.family.lastChangeAt = Math.max(this.now, this.family.lastChangeAt + 1);
    return this.family.lastChangeAt;
  }

  /** The stamp for one changed member, dog or spot, or for a change to the family itself. */
  stampRoster(): number {
    this.family.rosterChangedAt = this.stamp();
    return this.family.rosterChangedAt;
  }

  /** From here on, stamps are later than one that a lost history gave out. */
  stampAfter(lostStamp: number): void {
    if (lostStamp <= this.family.lastChangeAt) return;
    this.family.lastChangeAt = lostStamp;
    this.stamp();
  }

  /** Tells all of the family's phones that the database went back in time. */
  startEpoch(): void {
    this.family.epoch = unguessable();
    this.family.restoredAt = this.now;
    this.stamp();
  }

  takeSerial(): number {
    return this.family.nextSerial++;
  }

  async finish(announce: Announce): Promise<void> {
    const { id, code, erasing, ...columns } = this.family;
    if (columns.mark === this.previousMark) return;
    const saved = await this.trx.updateTable('families').set(columns).where('id', '=', id).executeTakeFirst();
    // The family is gone if its last member just left.
    if (saved.numUpdatedRows)
      await this.trx.insertInto('marks').values({ familyId: id, id: this.previousMark }).execute();
    for (const removedMemberId of this.shutOutIds) announce({ familyId: id, removedMemberId });
    if (this.shutOutIds.size === 0) announce({ familyId: id });
  }
}

/** Takes a family's lock until the transaction ends. An update that changes nothing does so on both databases. */
export function lockFamily(trx: Queries, by: 'id' | 'code', value: string): Promise<FamilyRow | undefined> {
  return trx
    .updateTable('families')
    .set((row) => ({ lastChangeAt: row.ref('lastChangeAt') }))
    .where(by, '=', value)
    .returningAll()
    .executeTakeFirst();
}

/** Runs a member's write. The family hears of it after the commit, if anything was stamped. */
export function changeFamily<T>(
  context: Context,
  caller: Caller,
  work: (change: FamilyChange) => Promise<T>,
): Promise<T> {
  return context.database.write(async (trx, announce) => {
    await lockFamily(trx, 'id', caller.familyId);
    const change = new FamilyChange(trx, await familyOf(trx, caller), context.now());
    const result = await work(change);
    await change.finish(announce);
    return result;
  });
}
