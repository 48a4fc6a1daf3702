import type { EntryUpload } from '@potty/core/api';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import type { Entry } from '@potty/core/records';
import { DAY } from '@potty/core/time';
import type { MemberRow } from '../database/tables';
import type { FamilyChange } from '../resources/family-change';
import { addMember } from '../resources/member-rows';
import { findRow } from '../resources/rows';
import type { Signer } from './signer';

/** How long the member who brings a log to a new server is taken at their word. */
const MOVING_TIME = DAY;
/** A name that only a phone vouches for gives way to any that a receipt brings. */
const UNCHECKED_NAME = -1;

type Claim = Pick<EntryUpload, 'id' | 'firstLoggedBy' | 'occurredAt' | 'imported'>;

/** What an entry's `authorProof` signs. The content is left out, since any member may edit that. */
export function authorship({ familyId, id, loggedBy }: { familyId: string; id: string; loggedBy: string }): string {
  return `author ${familyId}.${id}.${loggedBy}`;
}

/** Of an entry that went with its dog the server kept only who uploaded it, which may have been for someone else. */
export function authorOfRevived(
  { firstLoggedBy, imported }: Claim,
  loggedBy: string,
): Pick<Entry, 'loggedBy' | 'imported'> {
  if (!firstLoggedBy || firstLoggedBy.id === loggedBy) return { loggedBy };
  return { loggedBy, imported: imported ?? { author: firstLoggedBy.displayName } };
}

/** Decides who logged an entry that is new to the database. */
export class Authors {
  private readonly members = new Map<string, MemberRow | undefined>();

  constructor(
    private readonly change: FamilyChange,
    private readonly signer: Signer,
    private readonly callerId: string,
  ) {}

  /** The caller, unless another author is proved. A name that cannot be checked is kept as it is for a file's entries. */
  async of(claim: Claim): Promise<Pick<Entry, 'loggedBy' | 'imported'>> {
    if (!claim.firstLoggedBy) return { loggedBy: this.callerId };
    const { id, displayName, proof } = claim.firstLoggedBy;
    const statement = authorship({ familyId: this.change.family.id, id: claim.id, loggedBy: id });
    if (this.signer.hasSigned(statement, proof) || (await this.isMovingIn(claim, id))) {
      if (!(await this.member(id))) {
        this.members.set(id, await addMember(this.change, { id, displayName, namedAt: UNCHECKED_NAME }));
      }
      return { loggedBy: id };
    }
    // A member who lost their token is back under another id.
    const isOwn = id === this.callerId || displayName === (await this.member(this.callerId))?.displayName;
    return { loggedBy: this.callerId, ...(!isOwn && { imported: claim.imported ?? { author: displayName } }) };
  }

  /** A new server can check nothing of a log's past. Whoever joins the family has chosen to trust this copy. */
  private async isMovingIn({ occurredAt }: Claim, authorId: string): Promise<boolean> {
    const { movedBy, createdAt } = this.change.family;
    if (movedBy !== this.callerId || this.change.now > createdAt + MOVING_TIME) return false;
    const joinedAt = (await this.member(authorId))?.joinedAt ?? Infinity;
    return joinedAt <= createdAt && occurredAt <= createdAt + MAX_CLOCK_LEAD;
  }

  private async member(id: string): Promise<MemberRow | undefined> {
    if (!this.members.has(id)) this.members.set(id, await findRow(this.change, 'members', id));
    return this.members.get(id);
  }
}
