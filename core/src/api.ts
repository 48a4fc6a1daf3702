/** The bodies and replies of the HTTP API. Parsing turns ISO times into milliseconds; encoding turns them back. */
import * as z from 'zod';
import { WRONG_CLOCKS } from './clocks';
import { findEntryProblem } from './entry-rules';
import { codeField, displayNameField } from './fields';
import { ROSTER_KINDS, type Records, type RosterKind } from './kinds';
import { MAX_BATCH_ENTRIES } from './limits';
import { id, instant, replySchema, uploadSchema } from './record-schemas';
import type { Dog, Entry } from './records';
import { MAX_MOVED_MEMBERS } from './rollback';
import type { OnWire } from './wire';

export { id, instant };

/** A later time has no four-digit year in UTC, so no phone could parse the sync that brought it. */
const LAST_INSTANT = Date.parse('9999-12-31T23:59:59.999Z');

const movedMember = z.object({
  id,
  displayName: displayNameField,
  joinedAt: instant,
  deviceHash: z.base64url().max(64).nullable().default(null),
});
export type MovedMember = z.output<typeof movedMember>;

export const createFamilyBody = z.object({
  displayName: displayNameField,
  /** For a family whose log comes from a server that is gone. */
  movedMembers: z
    .array(movedMember)
    .max(MAX_MOVED_MEMBERS, `At most ${MAX_MOVED_MEMBERS} members can move with a family`)
    .refine((members) => new Set(members.map((member) => member.id)).size === members.length, 'List each member once')
    .optional(),
});
export const joinFamilyBody = z.object({ code: codeField, displayName: displayNameField });
export const renameMemberBody = z.object({ displayName: displayNameField });
export const receiptBody = z.object({ receipt: z.string().default('') });

/** What a `PUT` says of a record. Its address has the ids. */
export type Body<Item> = Omit<Item, 'id' | 'familyId' | 'createdAt' | 'deletedAt'>;

/** `createdAt` keeps a dog added offline in its place in the switcher. It is the server's time when left out. */
export const dogBody = uploadSchema<Body<Dog> & { createdAt?: number }>('dog', {
  id: null,
  createdAt: instant.optional(),
});

/** Who first logged an entry that a phone puts back. `proof` is the `authorProof` that the entry came with. */
const firstLoggedBy = z.object({ id, displayName: displayNameField, proof: z.string().max(64).optional() }).optional();

export type EntryUpload = Omit<Entry, 'loggedBy'> & { firstLoggedBy?: z.output<typeof firstLoggedBy> };

export const entryUpload = uploadSchema<EntryUpload>('entry', {
  occurredAt: instant.refine((time) => time <= LAST_INSTANT, 'A time cannot be after the year 9999'),
  firstLoggedBy,
}).superRefine((entry, context) => {
  const problem = findEntryProblem(entry);
  // Two members' edits, each in order, can add up to this.
  if (problem?.field === 'dogId' && entry.fieldTimes) return;
  if (problem) context.addIssue({ code: 'custom', path: [problem.field], message: problem.message });
});

/** The entries are checked one by one with `entryUpload`, so that a bad one is refused alone. */
export const batchBody = z.object({
  entries: z.array(z.unknown()).max(MAX_BATCH_ENTRIES, `A batch can have at most ${MAX_BATCH_ENTRIES} entries`),
  /** Asks that nothing be saved if the sender's clock is wrong. */
  sentAt: instant.optional(),
});

export const syncQuery = z.object({ since: instant.optional(), deviceTime: instant.optional() });

export const familyReply = z.object({ id: z.string(), code: z.string(), createdAt: instant, createdBy: z.string() });

export const memberReply = z.object({
  id: z.string(),
  familyId: z.string(),
  displayName: z.string(),
  joinedAt: instant,
  removed: z.boolean(),
  removedBy: z.string().nullable(),
  deviceHash: z.string().nullable(),
});

/** `dogs`, `spots` and so on. An earlier server has no list for a later kind. */
const rosterLists = Object.fromEntries<unknown>(
  ROSTER_KINDS.map((kind) => [`${kind}s`, z.array(replySchema(kind)).default([])]),
) as {
  [K in RosterKind as `${K}s`]: z.ZodDefault<z.ZodArray<z.ZodType<Records[K], OnWire<Records[K]>>>>;
};

export const entryReply = replySchema<Records['entry']>('entry');

/** `serverId` names a database for life. `epoch` changes each time that database is found to have gone back in time. */
const serverStamp = { serverId: z.string(), epoch: z.string(), position: z.string(), serverTime: instant };

export const membershipReply = z.object({ family: familyReply, member: memberReply, ...serverStamp });
export const codeReply = z.object({ code: z.string() });
export const receiptReply = z.object({ epoch: z.string(), position: z.string() });

export const errorReply = z.object({
  code: z.string(),
  message: z.string(),
  /** On a 401, and with `rolled_back`. */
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
  /** Comes whenever the members or the code may have changed. */
  receipt: z.string().optional(),
  members: z.array(memberReply),
  ...rosterLists,
  entries: z.array(entryReply),
  /** Comes when the request's `deviceTime` differs from the server's. */
  wrongClock: z.enum(WRONG_CLOCKS).optional(),
  ...serverStamp,
});

export type MembershipReply = z.output<typeof membershipReply>;
export type ErrorReply = z.output<typeof errorReply>;
export type BatchReply = z.output<typeof batchReply>;
