/** Rows as the API shows them. */
import type { familyReply, memberReply } from '@potty/core/api';
import type { Kind, Records } from '@potty/core/kinds';
import type { Family } from '@potty/core/records';
import { iso, valueOnWire, type OnWire } from '@potty/core/wire';
import type * as z from 'zod';
import type { Context } from '../context';
import { readRow, type RowOf } from '../database/record-rows';
import type { MemberRow } from '../database/tables';

export { iso };

export function serverStamp({ identity, now }: Context): { serverId: string; epoch: string; serverTime: string } {
  return { serverId: identity.serverId, epoch: identity.epoch, serverTime: iso(now()) };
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
  };
}

export function showRecord<K extends Kind>(kind: K, row: RowOf<K>): OnWire<Records[K]> {
  return readRow(kind, row, valueOnWire) as OnWire<Records[K]>;
}
