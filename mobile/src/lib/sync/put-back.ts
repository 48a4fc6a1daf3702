import type { Contents } from '../log/contents';

/**
 * The server's memory is not what it was, so nothing on this phone counts as synced any more. It all moves to the
 * outbox. A sync from the start then settles what the server still has, and the rest is uploaded.
 */
export async function prepareToPutBack(contents: Contents): Promise<void> {
  const { archive, outbox, household } = contents;
  for (const { record } of outbox.latest()) {
    outbox.rewrite(record.id, ({ refusals, ...change }) =>
      change.kind === 'entry' ? { ...change, record: { ...change.record, serial: null } } : change,
    );
  }
  for (const record of household?.dogs ?? []) outbox.add({ kind: 'dog', record, putBack: true });
  for (const record of household?.spots ?? []) outbox.add({ kind: 'spot', record, putBack: true });
  for (const piece of await archive.load(archive.newestFirst().map((summary) => summary.piece))) {
    for (const { syncState, syncError, ...entry } of piece.values()) {
      outbox.add({ kind: 'entry', record: { ...entry, serial: null }, putBack: true });
    }
  }
  contents.cursor = null;
  // The copies must be in storage before the originals go.
  await contents.save();
  archive.clear();
  // The old serial numbers must be gone before the household names the new database.
  await contents.save();
  contents.household = household && { ...household, dogs: [], spots: [] };
  contents.entriesChanged = true;
}
