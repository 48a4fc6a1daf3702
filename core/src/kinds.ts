/**
 * Each kind of record that members edit, described once. The API's schemas, the server's rows, the phone's storage and
 * the merging of edits all follow from it. It is plain data, because Home loads it at launch.
 */
import type { Dog, Entry, Spot } from './records';

/** What a field holds. `record-schemas.ts` has the rule that an upload must meet for each. */
export type ValueName =
  | 'id'
  | 'text'
  | 'time'
  | 'flag'
  | 'integer'
  | 'date'
  | 'color'
  | 'dogName'
  | 'spotName'
  | 'note'
  | 'entryType'
  | 'outcome'
  | 'routine'
  | 'origin'
  | 'fieldTimes';

export interface Field {
  holds: ValueName;
  nullable?: true;
  /** What an upload means by leaving it out. */
  default?: null | false;
  /** A record may lack it, and then says nothing about it. Every field added from now on must be so. */
  optional?: true;
  /** Members edit every field that has no `setBy`. */
  setBy?: 'server' | 'first save' | 'merge';
  /** The server works it out for each reply, so it has no column. */
  derived?: true;
  /** The field that it is edited with, as one. */
  partOf?: string;
}

export interface KindDescription<Name extends string = string> {
  fields: Record<Name, Field>;
  /** The fields that a delete marker must not keep. */
  erasedWhenDeleted?: readonly Name[];
}

export interface Records {
  dog: Dog;
  spot: Spot;
  entry: Entry & {
    familyId: string;
    /** Counts a family's entries from 0 in the order first saved. It never changes, so phones file entries by it. */
    serial: number;
  };
}
export type Kind = keyof Records;
/**
 * The kinds that a family has few of, and that entries refer to. A kind's table, address and list in a sync page are its
 * name and an "s", so a version that doesn't know it can still tell them.
 */
export type RosterKind = Exclude<Kind, 'entry'>;

const COMMON_FIELDS = {
  id: { holds: 'id', setBy: 'first save' },
  familyId: { holds: 'id', setBy: 'server' },
  updatedAt: { holds: 'time', setBy: 'merge' },
  fieldTimes: { holds: 'fieldTimes', setBy: 'merge', optional: true },
} as const;

const FINAL_DELETION = { deletedAt: { holds: 'time', nullable: true, setBy: 'server' } } as const;

export const KINDS = {
  dog: {
    fields: {
      ...COMMON_FIELDS,
      ...FINAL_DELETION,
      name: { holds: 'dogName' },
      birthDate: { holds: 'date', nullable: true, default: null },
      color: { holds: 'color' },
      houseTrained: { holds: 'flag', optional: true },
      archived: { holds: 'flag', optional: true },
      routine: { holds: 'routine', nullable: true, optional: true },
      createdAt: { holds: 'time', setBy: 'first save' },
    },
  },
  spot: {
    fields: { ...COMMON_FIELDS, ...FINAL_DELETION, name: { holds: 'spotName' }, sortOrder: { holds: 'integer' } },
  },
  entry: {
    fields: {
      ...COMMON_FIELDS,
      dogId: { holds: 'id' },
      type: { holds: 'entryType' },
      outcome: { holds: 'outcome', partOf: 'type' },
      spotId: { holds: 'id', nullable: true, default: null, partOf: 'type' },
      note: { holds: 'note', nullable: true, default: null },
      occurredAt: { holds: 'time' },
      deleted: { holds: 'flag', default: false },
      tapId: { holds: 'id', nullable: true, optional: true },
      imported: { holds: 'origin', nullable: true, optional: true, setBy: 'first save' },
      loggedBy: { holds: 'id', setBy: 'server' },
      authorProof: { holds: 'text', setBy: 'server', optional: true, derived: true },
      serial: { holds: 'integer', setBy: 'server' },
    },
    erasedWhenDeleted: ['note'],
  },
} as const satisfies { [K in Kind]: KindDescription<keyof Records[K] & string> };

export const ROSTER_KINDS = Object.keys(KINDS).filter((kind) => kind !== 'entry') as RosterKind[];

const KNOWN_KINDS = new Map<string, KindDescription>(Object.entries(KINDS));

/** A kind from a later version is taken to be like dogs and spots, with fields that this one doesn't know. */
export function describeKind(kind: string): KindDescription {
  return KNOWN_KINDS.get(kind) ?? { fields: { ...COMMON_FIELDS, ...FINAL_DELETION } };
}
