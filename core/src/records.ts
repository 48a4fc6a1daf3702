/** The records that a family shares. Times are milliseconds since 1970; `api.ts` turns them into ISO text. */

export const ENTRY_TYPES = [
  'pee',
  'poop',
  'meal',
  'water',
  'nap_start',
  'nap_end',
  'crate_in',
  'crate_out',
  'walk',
  'wake',
  'no_luck',
] as const;
export type EntryType = (typeof ENTRY_TYPES)[number];

export const OUTCOMES = ['outside', 'accident', 'none'] as const;
export type Outcome = (typeof OUTCOMES)[number];

export const SEEDED_SPOT_NAMES = ['Living room', 'Bedroom', 'Entryway', 'Kitchen'] as const;

/** When each field of a record was last edited. `others` stands for every field that is not named. */
export interface FieldTimes {
  others: number;
  [field: string]: number;
}

/** A record that members edit. `kinds.ts` describes its fields. */
export interface Versioned {
  /** The latest edit of any field. */
  updatedAt: number;
  /** Left out while all fields date from `updatedAt`. */
  fieldTimes?: FieldTimes;
}

export interface Family {
  id: string;
  code: string;
  createdAt: number;
  createdBy: string;
}

export interface Member {
  id: string;
  familyId: string;
  displayName: string;
  joinedAt: number;
  /** Also true while a member whom the server lost has yet to enter the code again. */
  removed: boolean;
  /** Who ended the membership for good: the creator, or the member. */
  removedBy?: string | null;
  /** Lets a new server recognise the member's phone. It gives no access. */
  deviceHash?: string | null;
}

/** The reminder settings that a member saved on a dog for the whole family. Times of day are `HH:MM`. */
export interface Routine {
  hourlyMinutes: number;
  mealMinutes: number;
  retryMinutes: number;
  nightOn: boolean;
  nightStart: string;
  nightEnd: string;
  pauseNap: boolean;
  pauseCrate: boolean;
  mealFirst: boolean;
}

export interface Dog extends Versioned {
  id: string;
  familyId: string;
  name: string;
  /** `YYYY-MM-DD` */
  birthDate: string | null;
  /** `#RRGGBB` */
  color: string;
  houseTrained?: boolean;
  archived?: boolean;
  routine?: Routine | null;
  createdAt: number;
  deletedAt: number | null;
}

export interface Spot extends Versioned {
  id: string;
  familyId: string;
  name: string;
  sortOrder: number;
  deletedAt: number | null;
}

/** The `dogId` of an accident that nobody saw made. No dog has it. */
export const NOT_SURE_WHO = '00000000-0000-0000-0000-000000000000';

/** What happened, to which dog and when: the part of an entry that a member can change. */
export interface EntryFacts {
  dogId: string;
  type: EntryType;
  outcome: Outcome;
  spotId: string | null;
  note: string | null;
  occurredAt: number;
}

export interface Entry extends EntryFacts, Versioned {
  id: string;
  loggedBy: string;
  /** The server's signature on `loggedBy`, for the day that it must be given the entry back. */
  authorProof?: string;
  /** Shared by the entries that one tap wrote. */
  tapId?: string | null;
  /** Set when `loggedBy` brought it in from a file, which may name an author. */
  imported?: { author: string | null } | null;
  deleted: boolean;
}

export function isPotty(entry: { type: EntryType }): boolean {
  return entry.type === 'pee' || entry.type === 'poop';
}
