import type { MemberRow } from '../database/tables';
import { regenerateCode } from '../resources/codes';
import type { FamilyChange } from '../resources/family-change';
import { addMember, deviceHashOf, findHeir, makeCreator, updateMember } from '../resources/member-rows';
import { retiredAmong, retireSecrets } from '../resources/retired-secrets';
import { findRows } from '../resources/rows';
import { completeFrom, type ListedMember, type Receipt } from './receipts';

/**
 * Brings back what a receipt knows and the database has lost. Removals and retired secrets only ever add up, and names
 * and the creator go by their stamps, so receipts can come in any order and an old one changes nothing.
 */
export class ReceiptMerge {
  private stored = new Map<string, MemberRow>();
  private retiredHere = new Set<string>();

  constructor(
    private readonly change: FamilyChange,
    private readonly receipt: Receipt,
  ) {}

  async run(): Promise<void> {
    const { change, receipt } = this;
    const secrets = receipt.members.flatMap((member) => [member.tokenHash, member.recoveryHash]);
    const ids = receipt.members.map((member) => member.id);
    this.retiredHere = await retiredAmong(change, [receipt.code, ...secrets]);
    this.stored = await findRows(change, 'members', ids);
    change.stampAfter(receipt.lastChangeAt);

    if (this.isNews(receipt.code, change.family.code)) await this.replaceRevivedCode();
    await retireSecrets(change, receipt.retired);
    const oustedIds = new Set(receipt.members.filter((member) => this.wasOusted(member)).map(({ id }) => id));
    for (const listed of receipt.members) await this.mergeMember(listed, oustedIds);
    await this.mergeCreator();
  }

  /** Whether the database has never heard of a secret, so that it must have replaced the current one. */
  private isNews(listed: string | null, current: string | null): listed is string {
    return listed !== null && listed !== current && !this.retiredHere.has(listed);
  }

  /** Whether the rollback let in a phone that had been put out, by a removal or by a recovery link. */
  private wasOusted({ id, removedBy, tokenHash }: ListedMember): boolean {
    const row = this.stored.get(id);
    if (!row?.tokenHash || (row.removedBy ?? id) !== id) return false;
    return (removedBy ?? id) !== id || this.isNews(tokenHash, row.tokenHash);
  }

  /** Anyone who came in while the dead code worked may be a removed member under a new name, so they are asked again. */
  private async replaceRevivedCode(): Promise<void> {
    const { change, receipt } = this;
    const vouchedIds = new Set(receipt.members.filter((member) => !member.removed).map(({ id }) => id));
    const present = await change.trx
      .selectFrom('members')
      .selectAll()
      .where('familyId', '=', change.family.id)
      .where('removed', '=', 0)
      .where('changedAt', '>=', completeFrom(receipt))
      .execute();
    for (const member of present.filter(({ id }) => !vouchedIds.has(id))) {
      const outside = { removed: 1, tokenHash: null, recoveryHash: null, awaitedDevice: deviceHashOf(member) } as const;
      this.stored.set(member.id, await updateMember(change, member, outside));
    }
    // If both histories made a code, someone who is out now may have seen either.
    await regenerateCode(change, receipt.retired.includes(change.family.code) ? receipt.code : undefined);
  }

  private async mergeMember(listed: ListedMember, oustedIds: Set<string>): Promise<void> {
    const { change } = this;
    const { id, displayName, namedAt, joinedAt, seniority } = listed;
    const row = this.stored.get(id) ?? (await addMember(change, { id, displayName, namedAt, joinedAt, seniority }));
    const access = row.tokenHash ? await this.accessOf(row, listed, oustedIds) : await this.placeOf(row, listed);
    await updateMember(change, row, { ...(namedAt > row.namedAt && { displayName, namedAt }), ...access });
  }

  /** For a member whose token the database lacks. The receipt keeps their place, but only the code lets them in. */
  private async placeOf(row: MemberRow, listed: ListedMember): Promise<Partial<MemberRow>> {
    const removedBy = row.removedBy ?? listed.removedBy;
    if (removedBy) {
      await retireSecrets(this.change, [listed.tokenHash]);
      return { removedBy, awaitedDevice: null };
    }
    return this.isNews(listed.tokenHash, null) || !row.awaitedDevice ? { awaitedDevice: deviceHashOf(listed) } : {};
  }

  private async accessOf(row: MemberRow, listed: ListedMember, oustedIds: Set<string>): Promise<Partial<MemberRow>> {
    const { tokenHash, recoveryHash, removedBy } = listed;
    if (removedBy) return { removed: 1, removedBy: oustedIds.has(row.id) ? removedBy : (row.removedBy ?? removedBy) };
    // Someone who was already out could not have removed anyone.
    const isVoid = !listed.removed && oustedIds.has(row.removedBy ?? '');
    const standing = isVoid ? ({ removed: 0, removedBy: null } as const) : {};
    if (this.isNews(tokenHash, row.tokenHash) && (await this.isFree(tokenHash))) {
      return { ...standing, tokenHash, recoveryHash };
    }
    if (this.isNews(recoveryHash, row.recoveryHash)) return { ...standing, recoveryHash };
    return this.receipt.retired.includes(row.recoveryHash ?? '') ? { ...standing, recoveryHash: null } : standing;
  }

  private async isFree(tokenHash: string): Promise<boolean> {
    const holder = this.change.trx.selectFrom('members').select('id').where('tokenHash', '=', tokenHash);
    return !(await holder.executeTakeFirst());
  }

  /** The later of the two creators, unless they are gone. One who only has to enter the code again keeps the role. */
  private async mergeCreator(): Promise<void> {
    const { change, receipt } = this;
    const claims = [change.family, receipt].sort((a, b) => b.creatorSince - a.creatorSince);
    const rows = await findRows(change, 'members', [change.family.createdBy, receipt.createdBy]);
    const standing = claims.find(({ createdBy }) => {
      const row = rows.get(createdBy);
      const isVouchedFor = receipt.members.some((member) => member.id === createdBy && !member.removed);
      return row && !row.removedBy && (!row.removed || isVouchedFor || !change.shutOutIds.has(createdBy));
    });
    const creatorId = standing?.createdBy ?? (await findHeir(change))?.id;
    if (creatorId) makeCreator(change, creatorId, standing?.creatorSince);
  }
}
