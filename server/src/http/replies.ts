/** Rows as the API shows them. Written out, because encoding a page of entries with the schemas is far slower. */
import type { dogReply, entryReply, familyReply, memberReply, spotReply } from '@potty/core/api';
import type { Dog, Family, Spot } from '@potty/core/records';
import type * as z from 'zod';
import type { Context } from '../context';
import type { EntryRow, MemberRow } from '../database/tables';

export function iso(time: number): string {
  return new Date(time).toISOString();
}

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

export function showDog(dog: Dog): z.input<typeof dogReply> {
  return {
    id: dog.id,
    familyId: dog.familyId,
    name: dog.name,
    birthDate: dog.birthDate,
    color: dog.color,
    createdAt: iso(dog.createdAt),
    updatedAt: iso(dog.updatedAt),
    deletedAt: dog.deletedAt === null ? null : iso(dog.deletedAt),
  };
}

export function showSpot(spot: Spot): z.input<typeof spotReply> {
  return {
    id: spot.id,
    familyId: spot.familyId,
    name: spot.name,
    sortOrder: spot.sortOrder,
    updatedAt: iso(spot.updatedAt),
    deletedAt: spot.deletedAt === null ? null : iso(spot.deletedAt),
  };
}

export function showEntry(entry: Omit<EntryRow, 'changedAt' | 'moved'>): z.input<typeof entryReply> {
  return {
    id: entry.id,
    familyId: entry.familyId,
    dogId: entry.dogId,
    type: entry.type,
    outcome: entry.outcome,
    spotId: entry.spotId,
    note: entry.note,
    occurredAt: iso(entry.occurredAt),
    loggedBy: entry.loggedBy,
    updatedAt: iso(entry.updatedAt),
    deleted: entry.deleted === 1,
    serial: entry.serial,
  };
}
