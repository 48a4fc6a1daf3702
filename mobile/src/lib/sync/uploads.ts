/** Chooses what to upload next. */
import type { EntryUpload } from '@potty/core/api';
import { MAX_BATCH_ENTRIES, MAX_BODY_BYTES } from '@potty/core/limits';
import { failureOf, type Change, type UnsentEntry } from '../log/change';
import type { StoredLog, Household } from '../log/stored-log';

/** Upper bounds: the bytes of an entry without its texts, and of one UTF-16 unit in JSON. */
const ENTRY_BYTES = 2000;
const BYTES_PER_UNIT = 3;

export type EntryChange = Change & { kind: 'entry' };

export function waitingChanges(storedLog: StoredLog): Change[] {
  return storedLog.outbox.latest().filter((change) => failureOf(change) === null);
}

function toUpload({ serial, loggedBy, ...entry }: UnsentEntry, { memberId, members }: Household): EntryUpload {
  const author = loggedBy === memberId ? undefined : members.find((member) => member.id === loggedBy);
  return { ...entry, firstLoggedBy: author && { id: author.id, displayName: author.displayName } };
}

/** As many of the first `changes` as one request can carry. */
export function fillBatch(
  changes: readonly EntryChange[],
  household: Household,
): { sent: EntryChange[]; uploads: EntryUpload[] } {
  const uploads: EntryUpload[] = [];
  let bytes = 0;
  for (const { record } of changes.slice(0, MAX_BATCH_ENTRIES)) {
    const upload = toUpload(record, household);
    const units = (upload.note?.length ?? 0) + (upload.firstLoggedBy?.displayName.length ?? 0);
    bytes += ENTRY_BYTES + units * BYTES_PER_UNIT;
    if (bytes > MAX_BODY_BYTES) break;
    uploads.push(upload);
  }
  return { sent: changes.slice(0, uploads.length), uploads };
}
