/** The bodies and replies of the HTTP API. Parsing turns ISO times into milliseconds; encoding turns them back. */
import * as z from 'zod';
import {
  birthDateField,
  codeField,
  colorField,
  displayNameField,
  dogNameField,
  noteField,
  spotNameField,
} from './fields';
import { MAX_BATCH_ENTRIES } from './limits';
import { ENTRY_TYPES, isPotty, OUTCOMES } from './records';

export const id = z.guid({ error: 'An id must be a uuid' }).toLowerCase();

export const instant = z.codec(
  z.iso.datetime({ offset: true, error: 'A time must be ISO 8601, like 2026-06-10T14:00:00.000Z' }),
  z.number().min(0, 'A time cannot be before 1970'),
  { decode: (text) => Date.parse(text), encode: (milliseconds) => new Date(milliseconds).toISOString() },
);

/** A later time has no four-digit year in UTC, so no phone could parse the sync that brought it. */
const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

export const createFamilyBody = z.object({ displayName: displayNameField });
export const joinFamilyBody = z.object({ code: codeField, displayName: displayNameField });
export const renameMemberBody = createFamilyBody;

export const dogBody = z.object({
  name: dogNameField,
  birthDate: birthDateField.nullable().default(null),
  color: colorField,
  updatedAt: instant,
  /** Keeps a dog added offline in its place in the switcher. The server's time when left out. */
  createdAt: instant.optional(),
});

export const spotBody = z.object({ name: spotNameField, sortOrder: z.int32(), updatedAt: instant });

export const entryUpload = z
  .object({
    id,
    dogId: id,
    type: z.enum(ENTRY_TYPES),
    outcome: z.enum(OUTCOMES),
    spotId: id.nullable().default(null),
    note: noteField.nullable().default(null),
    occurredAt: instant.refine((time) => time <= LAST_INSTANT, 'A time cannot be after the year 9999'),
    updatedAt: instant,
    deleted: z.boolean().default(false),
    /** Who first logged an entry that a phone puts back after a backup was restored. */
    firstLoggedBy: z.object({ id, displayName: displayNameField }).optional(),
  })
  .refine((entry) => isPotty(entry) === (entry.outcome !== 'none'), {
    path: ['outcome'],
    error: 'Pee and poop are outside or an accident; other entries have the outcome "none"',
  })
  .refine((entry) => (entry.outcome === 'accident') === (entry.spotId !== null), {
    path: ['spotId'],
    error: 'An accident needs a spot, and no other entry has one',
  });

/** The entries are checked one by one with `entryUpload`, so that a bad one is refused alone. */
export const batchBody = z.object({
  entries: z.array(z.unknown()).max(MAX_BATCH_ENTRIES, `A batch can have at most ${MAX_BATCH_ENTRIES} entries`),
});

export const syncQuery = z.object({ since: instant.optional() });

export const familyReply = z.object({ id: z.string(), code: z.string(), createdAt: instant, createdBy: z.string() });

export const memberReply = z.object({
  id: z.string(),
  familyId: z.string(),
  displayName: z.string(),
  joinedAt: instant,
  removed: z.boolean(),
});

export const dogReply = z.object({
  id: z.string(),
  familyId: z.string(),
  name: z.string(),
  birthDate: z.string().nullable(),
  color: z.string(),
  createdAt: instant,
  updatedAt: instant,
  deletedAt: instant.nullable(),
});

export const spotReply = z.object({
  id: z.string(),
  familyId: z.string(),
  name: z.string(),
  sortOrder: z.number(),
  updatedAt: instant,
  deletedAt: instant.nullable(),
});

export const entryReply = z.object({
  id: z.string(),
  familyId: z.string(),
  dogId: z.string(),
  type: z.enum(ENTRY_TYPES),
  outcome: z.enum(OUTCOMES),
  spotId: z.string().nullable(),
  note: z.string().nullable(),
  occurredAt: instant,
  loggedBy: z.string(),
  updatedAt: instant,
  deleted: z.boolean(),
  /** Counts a family's entries from 0 in the order first saved. It never changes, so phones file entries by it. */
  serial: z.number(),
});

/** `serverId` names a database for life. `epoch` changes each time that database is restored from a backup. */
const serverStamp = { serverId: z.string(), epoch: z.string(), serverTime: instant };

export const membershipReply = z.object({ family: familyReply, member: memberReply, ...serverStamp });
export const codeReply = z.object({ code: z.string() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** On a 401 only. */
  serverId: z.string().optional(),
  epoch: z.string().optional(),
});

export const batchReply = z.object({
  /** One for each entry sent, in order. An entry for a deleted dog is `superseded` with no `entry`. */
  results: z.array(
    z.object({
      id: z.string().nullable(),
      status: z.enum(['saved', 'superseded', 'refused']),
      entry: entryReply.optional(),
      error: errorReply.optional(),
    }),
  ),
  ...serverStamp,
});

export const syncReply = z.object({
  cursor: instant,
  hasMore: z.boolean(),
  /** How many entries changed after `since`, this page's included; for showing progress. */
  total: z.number(),
  /** The caller, so that a token that outlived a reinstall can resume. */
  memberId: z.string(),
  family: familyReply,
  members: z.array(memberReply),
  dogs: z.array(dogReply),
  spots: z.array(spotReply),
  entries: z.array(entryReply),
  ...serverStamp,
});

export type EntryUpload = z.output<typeof entryUpload>;
export type EntryReply = z.output<typeof entryReply>;
export type MembershipReply = z.output<typeof membershipReply>;
export type ErrorReply = z.output<typeof errorReply>;
export type BatchReply = z.output<typeof batchReply>;
export type SyncReply = z.output<typeof syncReply>;
