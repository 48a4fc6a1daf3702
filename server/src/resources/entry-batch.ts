import type { batchReply, EntryUpload } from '@potty/core/api';
import type { Records } from '@potty/core/kinds';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import { isBehind, merge, timeOf, withoutErased, withTimes } from '@potty/core/merge';
import { NOT_SURE_WHO } from '@potty/core/records';
import type * as z from 'zod';
import { fromRow, toRow, type RowOf } from '../database/record-rows';
import { flag, type DroppedEntryRow, type EntryRow } from '../database/tables';
import { showEntry } from '../http/replies';
import { authorOfRevived, Authors } from '../rollback/authors';
import type { Signer } from '../rollback/signer';
import { storeEntries } from './entry-rows';
import { dropLeftovers } from './erasing';
import type { FamilyChange } from './family-change';
import { findRows } from './rows';
import { withBelievableTimes } from './versions';

export type EntryResult = z.input<typeof batchReply>['results'][number];

export function refused(id: string | null, code: string, message: string): EntryResult {
  return { id, status: 'refused', error: { code, message } };
}

function asMarker<Version extends EntryUpload>(entry: Version): Version {
  return withoutErased('entry', { ...entry, deleted: true });
}

/** Merges a batch's entries in order into what is stored, then writes the changed ones together. */
export class EntryBatch {
  private dogs = new Map<string, { deletedAt: number | null }>();
  private spots = new Map<string, unknown>();
  private stored = new Map<string, EntryRow>();
  private dropped = new Map<string, DroppedEntryRow>();
  private readonly changed = new Map<string, EntryRow>();
  private readonly authors: Authors;

  constructor(
    private readonly change: FamilyChange,
    callerId: string,
    private readonly signer: Signer,
    /** How slow this server's clock is known to be. */
    private readonly clockLag: number,
  ) {
    this.authors = new Authors(change, signer, callerId);
  }

  async load(uploads: EntryUpload[]): Promise<void> {
    const ids = uploads.map((upload) => upload.id);
    const spotIds = uploads.flatMap((upload) => upload.spotId ?? []);
    if (this.change.family.erasing && ids.length > 0) await dropLeftovers(this.change, ids);
    this.spots = await findRows(this.change, 'spots', spotIds);
    this.stored = await findRows(this.change, 'entries', ids);
    this.dropped = await findRows(this.change, 'droppedEntries', ids);
    const dogIds = [...uploads, ...this.stored.values()].map((entry) => entry.dogId);
    this.dogs = await findRows(this.change, 'dogs', dogIds);
    this.dogs.set(NOT_SURE_WHO, { deletedAt: null });
  }

  async apply(upload: EntryUpload): Promise<EntryResult> {
    const { id } = upload;
    const { now } = this.change;
    const row = this.stored.get(id);
    if (!this.dogs.has(upload.dogId)) return refused(id, 'unknown_dog', "The entry's dog is not in this family");
    if (this.hasLostItsDog(upload) && !row) return { id, status: 'superseded' };
    if (upload.spotId && !this.spots.has(upload.spotId)) {
      return refused(id, 'unknown_spot', "The entry's spot is not in this family");
    }
    const isNewTime = !upload.deleted && !this.hasLostItsDog(upload) && upload.occurredAt !== row?.occurredAt;
    const isRevival = !upload.deleted && row?.deleted === 1;
    if ((isNewTime || isRevival) && upload.occurredAt > now + this.clockLag + MAX_CLOCK_LEAD) {
      return refused(id, 'future_time', "The entry's time is in the future. Check this device's clock");
    }
    const stored = row && fromRow('entry', row);
    const { firstLoggedBy, ...version } = withoutErased('entry', upload);
    const sent = withBelievableTimes('entry', version, stored, now);
    return stored ? this.mergeInto(stored, sent) : this.add({ ...sent, firstLoggedBy });
  }

  async save(): Promise<void> {
    const { trx, family } = this.change;
    await storeEntries(trx, [...this.changed.values()]);
    const revived = [...this.dropped.keys()].filter((id) => this.changed.has(id));
    if (revived.length === 0) return;
    await trx.deleteFrom('droppedEntries').where('familyId', '=', family.id).where('id', 'in', revived).execute();
  }

  private mergeInto(stored: Records['entry'], sent: EntryUpload): EntryResult {
    const merged = merge('entry', stored, sent);
    const status = this.hasLostItsDog(merged) || isBehind('entry', sent, stored) ? 'superseded' : 'saved';
    if (merged === stored) return this.result(status, toRow('entry', stored));
    const moved = this.stored.get(stored.id)?.moved === 1 || stored.dogId !== merged.dogId;
    // Moving an entry to a deleted dog deletes it, and the marker tells the phones that hold it.
    return this.result(status, this.keep(this.hasLostItsDog(merged) ? asMarker(merged) : merged, moved));
  }

  /** An entry that went with its dog comes back only if it was moved to another after its last edit. */
  private async add(sent: EntryUpload): Promise<EntryResult> {
    const dropped = this.dropped.get(sent.id);
    if (dropped && timeOf(sent, 'dogId') <= dropped.updatedAt) {
      const marker = withTimes(asMarker({ ...sent, ...dropped }), { others: dropped.updatedAt });
      return this.result('superseded', toRow('entry', marker));
    }
    const entry = {
      ...sent,
      familyId: this.change.family.id,
      ...(dropped ? authorOfRevived(sent, dropped.loggedBy) : await this.authors.of(sent)),
      serial: dropped?.serial ?? this.change.takeSerial(),
    };
    return this.result('saved', this.keep(entry, dropped !== undefined));
  }

  private keep(entry: Records['entry'], moved: boolean): EntryRow {
    const row = { ...toRow('entry', entry), moved: flag(moved), changedAt: this.change.stamp() };
    this.stored.set(row.id, row);
    this.changed.set(row.id, row);
    return row;
  }

  private result(status: EntryResult['status'], row: RowOf<'entry'>): EntryResult {
    return { id: row.id, status, entry: showEntry(this.signer, row) };
  }

  private hasLostItsDog({ dogId }: { dogId: string }): boolean {
    return this.dogs.get(dogId)?.deletedAt !== null;
  }
}
