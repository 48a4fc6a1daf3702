import { CODE_LENGTH } from '@potty/core/code';
import { flag, type MemberRow } from '../database/tables';
import { regenerateCode } from '../resources/codes';
import type { FamilyChange } from '../resources/family-change';
import { addMember, deviceHashOf, findHeir, makeCreator, updateMember } from '../resources/member-rows';
import { retiredAmong, retireSecrets } from '../resources/retired-secrets';
import { findRows } from '../resources/rows';
import { completeFrom, type ListedMember, type Receipt } from './receipts';

/** Names one removal. An annulled one is retired like a secret, so that no receipt can bring it back. */
const removalOf = ({ id, changedAt }: ListedMember): string => `${id}.${changedAt}`;

/**
 * Brings back what a receipt knows and the database has lost. Removals and retired secrets add up, and names and the
 * creator go by their stamps, so receipts can come in any order and a repeated one changes nothing.
 */
export class ReceiptMerge {
  private stored = new Map<string, MemberRow>();
  private retiredHere = new Set<string>();
  private listed = new Map<string, ListedMember>();
  /** The members in whose name the rollback let in a phone that had been put out. */
  private intruderIds = new Set<string>();

  constructor(
    private readonly change: FamilyChange,
    private readonly receipt: Receipt,
  ) {}

  async run(): Promise<void> {
    const { change, receipt } = this;
    await this.load();
    change.stampAfter(receipt.lastChangeAt);
    if (this.isNews(receipt.code, change.family.code)) await this.replaceRevivedCode();
    await retireSecrets(change, receipt.retired);
    for (const listed of this.listed.values()) await this.mergeMember(listed);
    await this.mergeCreator();
  }

  private async load(): Promise<void> {
    const { change, receipt } = this;
    const secrets = receipt.members.flatMap((member) => [member.tokenHash, member.recoveryHash, removalOf(member)]);
    this.retiredHere = await retiredAmong(change, [receipt.code, ...secrets]);
    for (const member of receipt.members) {
      const isAnnulled = this.retiredHere.has(removalOf(member));
      this.listed.set(member.id, isAnnulled ? { ...member, removed: 0, removedBy: null } : member);
    }
    this.stored = await findRows(change, 'members', [...this.listed.keys()]);
    this.intruderIds = new Set([...this.listed.values()].filter(this.hadIntruder).map(({ id }) => id));
  }

  /** Whether the database has never heard of a secret, so that it must have replaced the current one. */
  private isNews(listed: string | null, current: string | null): boolean {
    return listed !== null && listed !== current && !this.retiredHere.has(listed);
  }

  private readonly hadIntruder = (listed: ListedMember): boolean => {
    const row = this.stored.get(listed.id);
    if (!row?.tokenHash) return false;
    return ![null, listed.id, row.removedBy].includes(listed.removedBy) || this.hasWrongPhone(row, listed);
  };

  /** The phone that a recovery link had replaced, or one that came in by a link that had been replaced. */
  private hasWrongPhone({ tokenHash, joinedWithCode }: MemberRow, listed: ListedMember): boolean {
    if (!listed.tokenHash || listed.tokenHash === tokenHash) return false;
    const cameByLink = joinedWithCode !== null && joinedWithCode.length > CODE_LENGTH;
    return this.isNews(listed.tokenHash, tokenHash) || (cameByLink && this.receipt.retired.includes(joinedWithCode));
  }

  /** Anyone who came in while the dead code worked may be a removed member under a new name, so they are asked again. */
  private async replaceRevivedCode(): Promise<void> {
    const { change, receipt } = this;
    const present = await change.trx
      .selectFrom('members')
      .selectAll()
      .where('familyId', '=', change.family.id)
      .where('removed', '=', 0)
      .where('changedAt', '>=', completeFrom(receipt))
      .execute();
    for (const member of present.filter(({ id }) => this.isStranger(id))) {
      const outside = { removed: 1, tokenHash: null, recoveryHash: null, awaitedDevice: deviceHashOf(member) } as const;
      this.stored.set(member.id, await updateMember(change, member, outside));
    }
    // If both histories made a code, someone who is out now may have seen either.
    const code = await regenerateCode(change, receipt.retired.includes(change.family.code) ? receipt.code : undefined);
    if (code !== receipt.code) await retireSecrets(change, [receipt.code]);
  }

  private async mergeMember(listed: ListedMember): Promise<void> {
    const { change } = this;
    const { id, displayName, namedAt, joinedAt, seniority } = listed;
    let row = this.stored.get(id) ?? (await addMember(change, { id, displayName, namedAt, joinedAt, seniority }));
    if (row.removedBy && row.removedBy !== listed.removedBy && this.mayBeIntruder(row.removedBy)) {
      await retireSecrets(change, [removalOf(row)]);
      row = await updateMember(change, row, { removed: flag(!row.tokenHash), removedBy: null });
    }
    const access = row.tokenHash ? await this.accessOf(row, listed) : await this.placeOf(row, listed);
    await updateMember(change, row, { ...(namedAt > row.namedAt && { displayName, namedAt }), ...access });
  }

  /** An intruder can join again under another name, and hand the creator's role to that. */
  private mayBeIntruder(memberId: string): boolean {
    return this.intruderIds.has(memberId) || (this.intruderIds.size > 0 && this.isStranger(memberId));
  }

  /** The receipt has them neither in the family nor removed from it. */
  private isStranger(memberId: string): boolean {
    const listed = this.listed.get(memberId);
    return !listed || (listed.removed === 1 && !listed.removedBy);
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

  private async accessOf(row: MemberRow, listed: ListedMember): Promise<Partial<MemberRow>> {
    const { tokenHash, recoveryHash, removedBy, displayName } = listed;
    if (removedBy) {
      return { removed: 1, removedBy: this.intruderIds.has(row.id) ? removedBy : (row.removedBy ?? removedBy) };
    }
    if (this.hasWrongPhone(row, listed) && (await this.isFree(tokenHash))) {
      return { tokenHash, recoveryHash, displayName, joinedWithCode: null };
    }
    if (this.isNews(recoveryHash, row.recoveryHash)) return { recoveryHash };
    return this.receipt.retired.includes(row.recoveryHash ?? '') ? { recoveryHash: null } : {};
  }

  private async isFree(tokenHash: string | null): Promise<boolean> {
    const holder = this.change.trx.selectFrom('members').select('id').where('tokenHash', '=', tokenHash);
    return !(await holder.executeTakeFirst());
  }

  /** The later of the two creators, unless they are gone. One who only has to enter the code again keeps the role. */
  private async mergeCreator(): Promise<void> {
    const { change, receipt } = this;
    // An intruder may have passed the role on. The new stamp beats that in every later merge too.
    const isInDoubt = this.intruderIds.size > 0 && change.family.creatorSince > receipt.creatorSince;
    const listedClaim = isInDoubt ? { ...receipt, creatorSince: change.stampRoster() } : receipt;
    const claims = [change.family, listedClaim].sort((a, b) => b.creatorSince - a.creatorSince);
    const rows = await findRows(change, 'members', [change.family.createdBy, receipt.createdBy]);
    const standing = claims.find(({ createdBy }) => {
      const row = rows.get(createdBy);
      const isVouchedFor = this.listed.get(createdBy)?.removedBy === null;
      return row && !row.removedBy && (!row.removed || isVouchedFor || !change.shutOutIds.has(createdBy));
    });
    const creatorId = standing?.createdBy ?? (await findHeir(change))?.id;
    if (creatorId) makeCreator(change, creatorId, standing?.creatorSince);
  }
}
