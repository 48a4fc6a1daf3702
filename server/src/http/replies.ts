/** Rows as the API shows them. */
import type { entryReply, familyReply, memberReply } from '@potty/core/api';
import type { Kind, Records } from '@potty/core/kinds';
import type { Family } from '@potty/core/records';
import { iso, valueOnWire, type OnWire } from '@potty/core/wire';
import type * as z from 'zod';
import type { Context } from '../context';
import { readRow, type RowOf } from '../database/record-rows';
import type { FamilyRow, MemberRow } from '../database/tables';
import { deviceHashOf } from '../resources/member-rows';
import { authorship } from '../rollback/authors';
import { epochOf, showPosition } from '../rollback/positions';
import type { Signer } from '../rollback/signer';

export { iso };

export function serverStamp(
  { identity, now }: Context,
  family: FamilyRow,
): Record<'serverId' | 'epoch' | 'position' | 'serverTime', string> {
  return {
    serverId: identity.serverId,
    epoch: epochOf(identity, family),
    position: showPosition(identity, family),
    serverTime: iso(now()),
  };
}

export function showFamily(family: Family): z.input<typeof familyReply> {
  return { id: family.id, code: family.code, createdAt: iso(family.createdAt), createdBy: family.createdBy };
}

export function showMember(member: MemberRow): z.input<typeof memberReply> {
  return {
    id: member.id,
    familyId: member.familyId,
    displayName: member.displayName,
    joinedAt: iso(member.joinedAt),
    removed: member.removed === 1,
    removedBy: member.removedBy,
    deviceHash: deviceHashOf(member),
  };
}

export function showRecord<K extends Kind>(kind: K, row: RowOf<K>): OnWire<Records[K]> {
  return readRow(kind, row, valueOnWire) as OnWire<Records[K]>;
}

export function showEntry(signer: Signer, row: RowOf<'entry'>): z.input<typeof entryReply> {
  return Object.assign(showRecord('entry', row), { authorProof: signer.sign(authorship(row)) });
}
