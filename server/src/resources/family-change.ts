import type { Context } from '../context';
import type { Announce } from '../database/database';
import type { FamilyRow, Queries } from '../database/tables';
import { familyOf, type Caller } from '../http/auth';

/**
 * One transaction on one locked family. Its stamps are handed out under that lock, so they increase in commit
 * order whichever process writes, and a cursor can never pass a change that is still to commit.
 */
export class FamilyChange {
  /** Changes to this row are saved by `finish`. */
  readonly family: FamilyRow;
  removedMemberId?: string;
  private readonly previousChangeAt: number;

  constructor(
    readonly trx: Queries,
    family: FamilyRow,
    readonly now: number,
  ) {
    this.family = { ...family };
    this.previousChangeAt = family.lastChangeAt;
  }

  /** The stamp for one changed entry, or for a change to the family itself. */
  stamp(): number {
    this.family.lastChangeAt = Math.max(this.now, this.family.lastChangeAt + 1);
    return this.family.lastChangeAt;
  }

  /** The stamp for one changed member, dog or spot. */
  stampRoster(): number {
    this.family.rosterChangedAt = this.stamp();
    return this.family.rosterChangedAt;
  }

  takeSerial(): number {
    return this.family.nextSerial++;
  }

  async finish(announce: Announce): Promise<void> {
    const { id, createdBy, lastChangeAt, rosterChangedAt, nextSerial } = this.family;
    if (lastChangeAt === this.previousChangeAt) return;
    await this.trx
      .updateTable('families')
      .set({ createdBy, lastChangeAt, rosterChangedAt, nextSerial })
      .where('id', '=', id)
      .execute();
    announce({ familyId: id, removedMemberId: this.removedMemberId });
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
