import type { StoredLog } from '../log/stored-log';

/**
 * The server's memory is not what it was, so nothing on this phone counts as synced any more. It all moves to the
 * outbox. A sync from the start then settles what the server still has, and the rest is uploaded.
 */
export async function prepareToPutBack(storedLog: StoredLog): Promise<void> {
  const { synced, outbox, household } = storedLog;
  for (const { record } of outbox.latest()) {
    outbox.rewrite(record.id, ({ refusals, ...change }) =>
      change.kind === 'entry' ? { ...change, record: { ...change.record, serial: null } } : change,
    );
  }
  for (const record of household?.dogs ?? []) outbox.add({ kind: 'dog', record, putBack: true });
  for (const record of household?.spots ?? []) outbox.add({ kind: 'spot', record, putBack: true });
  for (const chunk of await synced.load(synced.newestFirst().map((summary) => summary.piece))) {
    for (const { syncState, syncError, ...entry } of chunk.values()) {
      outbox.add({ kind: 'entry', record: { ...entry, serial: null }, putBack: true });
    }
  }
  storedLog.cursor = null;
  // The copies must be in storage before the originals go.
  await storedLog.save();
  synced.clear();
  // The old serial numbers must be gone before the household names the new database.
  await storedLog.save();
  storedLog.household = household && { ...household, dogs: [], spots: [] };
  storedLog.entriesChanged = true;
}
