/** Packs entries for their upload. */
import type { EntryUpload } from '@potty/core/api';
import { MAX_BODY_BYTES } from '@potty/core/limits';
import type { EntryChange, UnsentEntry } from '../log/change';
import type { Household } from '../log/household';

/** The most that one UTF-16 unit takes. Ids take a third of it, which leaves room for times to become text. */
const BYTES_PER_UNIT = 3;

function toUpload(
  { serial, loggedBy, authorProof, ...entry }: UnsentEntry,
  { memberId, members }: Household,
): EntryUpload {
  const author = loggedBy === memberId ? undefined : members.find((member) => member.id === loggedBy);
  return { ...entry, firstLoggedBy: author && { id: author.id, displayName: author.displayName, proof: authorProof } };
}

/** As many of the first `changes` as one request can carry. */
export function fillBatch(
  changes: readonly EntryChange[],
  household: Household,
): { sent: EntryChange[]; uploads: EntryUpload[] } {
  const uploads: EntryUpload[] = [];
  let bytes = 0;
  for (const { record } of changes) {
    const upload = toUpload(record, household);
    bytes += JSON.stringify(upload).length * BYTES_PER_UNIT;
    if (bytes > MAX_BODY_BYTES && uploads.length > 0) break;
    uploads.push(upload);
  }
  return { sent: changes.slice(0, uploads.length), uploads };
}
