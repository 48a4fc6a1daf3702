/** Every change to who is in a family goes through here, so that it reaches the receipts that phones keep. */
import { createHash, randomUUID } from 'node:crypto';
import { flag, type MemberRow, type Queries } from '../database/tables';
import type { FamilyChange } from './family-change';
import { retireSecrets } from './retired-secrets';

/** More than one only when several members each put the log on a new server. */
const MAX_PLACES_KEPT = 20;

/** Recognises a member's phone when it comes back, and gives no access. Null for those who are out for good. */
export function deviceHashOf({ tokenHash, awaitedDevice, removedBy }: Partial<MemberRow>): string | null {
  if (removedBy) return null;
  return tokenHash ? createHash('sha256').update(tokenHash).digest('base64url') : (awaitedDevice ?? null);
}

/** Without a token, the member shows as a former one: a name for old entries, and a place to come back to. */
export async function addMember(
  change: FamilyChange,
  person: Pick<MemberRow, 'id' | 'displayName'> & Partial<MemberRow>,
): Promise<MemberRow> {
  const stamp = change.stampRoster();
  const member: MemberRow = {
    familyId: change.family.id,
    tokenHash: null,
    recoveryHash: null,
    awaitedDevice: null,
    joinedWithCode: null,
    joinedAt: change.now,
    removed: flag(!person.tokenHash),
    removedBy: null,
    seniority: stamp,
    namedAt: stamp,
    changedAt: stamp,
    ...person,
  };
  await change.trx.insertInto('members').values(member).execute();
  return member;
}

/** Retires a token or recovery link that it replaces, and closes the sockets of a phone that it puts out. */
export async function updateMember(
  change: FamilyChange,
  member: MemberRow,
  values: Partial<MemberRow>,
): Promise<MemberRow> {
  const differs = (name: keyof MemberRow): boolean => name in values && values[name] !== member[name];
  if (!(Object.keys(values) as (keyof MemberRow)[]).some(differs)) return member;
  const changedAt = change.stampRoster();
  const changes = { ...(differs('displayName') && { namedAt: changedAt }), ...values, changedAt };
  await change.trx
    .updateTable('members')
    .set(changes)
    .where('familyId', '=', change.family.id)
    .where('id', '=', member.id)
    .execute();
  const replaced = (['tokenHash', 'recoveryHash'] as const).filter(differs).map((name) => member[name]);
  await retireSecrets(change, values.awaitedDevice ? [] : replaced);
  if (!member.removed && (differs('removed') || differs('tokenHash'))) change.shutOutIds.add(member.id);
  return { ...member, ...changes };
}

/** The ids of the families that keep a place for this phone. */
export async function familiesAwaiting(queries: Queries, tokenHash: string): Promise<string[]> {
  const places = queries.selectFrom('members').where('awaitedDevice', '=', deviceHashOf({ tokenHash }));
  return (await places.select('familyId').limit(MAX_PLACES_KEPT).execute()).map(({ familyId }) => familyId);
}

/** Lets a phone in: as the member that it was, if their place has been kept. */
export async function admitMember(
  change: FamilyChange,
  person: Pick<MemberRow, 'displayName' | 'tokenHash' | 'joinedWithCode'>,
): Promise<MemberRow> {
  const awaited = await change.trx
    .selectFrom('members')
    .selectAll()
    .where('familyId', '=', change.family.id)
    .where('awaitedDevice', '=', deviceHashOf(person))
    .executeTakeFirst();
  const arrival = { ...person, lastHeardAt: change.now };
  if (!awaited) return addMember(change, { id: randomUUID(), ...arrival });
  return updateMember(change, awaited, { ...arrival, removed: 0, awaitedDevice: null });
}

/** `since` is the stamp of a handover that is being put back. */
export function makeCreator(change: FamilyChange, memberId: string, since?: number): void {
  const { family } = change;
  if (family.createdBy === memberId && (since ?? 0) <= family.creatorSince) return;
  const stamp = change.stampRoster();
  family.createdBy = memberId;
  family.creatorSince = since ?? stamp;
}

/** The longest-standing member; failing that, one whose place is kept. */
export function findHeir({ trx, family }: FamilyChange): Promise<MemberRow | undefined> {
  return trx
    .selectFrom('members')
    .selectAll()
    .where('familyId', '=', family.id)
    .where('removedBy', 'is', null)
    .orderBy('removed')
    .orderBy('seniority')
    .limit(1)
    .executeTakeFirst();
}
