import type { batchReply, EntryUpload } from '@potty/core/api';
import { compareEntryVersions } from '@potty/core/conflict';
import { MAX_CLOCK_LEAD } from '@potty/core/limits';
import type { EntryFacts } from '@potty/core/records';
import type * as z from 'zod';
import { flag, type DroppedEntryRow, type EntryRow } from '../database/tables';
import { showEntry } from '../http/replies';
import { storeEntries } from './entry-rows';
import { dropLeftovers } from './erasing';
import type { FamilyChange } from './family-change';
import { addMember } from './members';
import { findRow, findRows } from './rows';
import { withBelievableTime } from './versions';

export type EntryResult = z.input<typeof batchReply>['results'][number];
type Version = EntryFacts & { updatedAt: number; deleted: boolean };

export function refused(id: string | null, code: string, message: string): EntryResult {
  return { id, status: 'refused', error: { code, message } };
}

function versionOf(entry: EntryUpload | EntryRow, deleted = Boolean(entry.deleted)): Version {
  const { dogId, type, outcome, spotId, occurredAt, updatedAt } = entry;
  return { dogId, type, outcome, spotId, occurredAt, updatedAt, deleted, note: deleted ? null : entry.note };
}

/** Judges a batch's entries in order against what is stored, then writes the winners together. */
export class EntryBatch {
  private dogs = new Map<string, { deletedAt: number | null }>();
  private spots = new Map<string, unknown>();
  private stored = new Map<string, EntryRow>();
  private dropped = new Map<string, DroppedEntryRow>();
  private readonly changed = new Map<string, EntryRow>();
  private readonly knownAuthors = new Set<string>();

  constructor(
    private readonly change: FamilyChange,
    private readonly callerId: string,
    private readonly restoredAt: number | null,
  ) {}

  async load(uploads: EntryUpload[]): Promise<void> {
    const ids = uploads.map((upload) => upload.id);
    const dogIds = uploads.map((upload) => upload.dogId);
    const spotIds = uploads.flatMap((upload) => upload.spotId ?? []);
    if (this.change.family.erasing && ids.length > 0) await dropLeftovers(this.change, ids);
    this.dogs = await findRows(this.change, 'dogs', dogIds);
    this.spots = await findRows(this.change, 'spots', spotIds);
    this.stored = await findRows(this.change, 'entries', ids);
    this.dropped = await findRows(this.change, 'droppedEntries', ids);
  }

  async apply(upload: EntryUpload): Promise<EntryResult> {
    const { id } = upload;
    const { now, family } = this.change;
    const stored = this.stored.get(id);
    const dog = this.dogs.get(upload.dogId);
    if (!dog) return refused(id, 'unknown_dog', "The entry's dog is not in this family");
    const dogIsDeleted = dog.deletedAt !== null;
    if (dogIsDeleted && !stored) return { id, status: 'superseded' };
    if (upload.spotId && !this.spots.has(upload.spotId)) {
      return refused(id, 'unknown_spot', "The entry's spot is not in this family");
    }

    // Moving an entry to a deleted dog deletes it, and the marker tells the phones that hold it.
    const sent = versionOf(upload, upload.deleted || dogIsDeleted);
    if (!sent.deleted && sent.occurredAt > now + MAX_CLOCK_LEAD) {
      return refused(id, 'future_time', "The entry's time is in the future. Check this device's clock");
    }

    const dropped = stored ? undefined : this.dropped.get(id);
    const rival = stored ? versionOf(stored) : dropped && { ...versionOf(upload, true), updatedAt: dropped.updatedAt };
    const version = withBelievableTime(sent, rival, now, compareEntryVersions);
    const order = rival ? compareEntryVersions(version, rival) : 1;
    const status = order < 0 || dogIsDeleted ? 'superseded' : 'saved';
    const earlier = stored ?? dropped;
    if (earlier && rival && order <= 0) {
      return { id, status, entry: showEntry({ ...earlier, ...rival, deleted: flag(rival.deleted) }) };
    }

    const row: EntryRow = {
      ...version,
      familyId: family.id,
      id,
      deleted: flag(version.deleted),
      loggedBy: earlier?.loggedBy ?? (await this.authorOf(upload)),
      serial: earlier?.serial ?? this.change.takeSerial(),
      moved: flag(stored ? stored.moved === 1 || stored.dogId !== version.dogId : dropped !== undefined),
      changedAt: this.change.stamp(),
    };
    this.stored.set(id, row);
    this.changed.set(id, row);
    return { id, status, entry: showEntry(row) };
  }

  async save(): Promise<void> {
    const { trx, family } = this.change;
    await storeEntries(trx, [...this.changed.values()]);
    const revived = [...this.dropped.keys()].filter((id) => this.changed.has(id));
    if (revived.length === 0) return;
    await trx.deleteFrom('droppedEntries').where('familyId', '=', family.id).where('id', 'in', revived).execute();
  }

  /** The caller, unless the entry is someone else's that a restore lost and the caller's phone is putting back. */
  private async authorOf({ firstLoggedBy, occurredAt, updatedAt }: EntryUpload): Promise<string> {
    // A phone may edit such an entry before it hears of the restore.
    const isPutBack = this.restoredAt !== null && Math.min(occurredAt, updatedAt) <= this.restoredAt + MAX_CLOCK_LEAD;
    if (!firstLoggedBy || !isPutBack) return this.callerId;
    if (!this.knownAuthors.has(firstLoggedBy.id) && !(await findRow(this.change, 'members', firstLoggedBy.id))) {
      await addMember(this.change, { ...firstLoggedBy, tokenHash: null, joinedWithCode: null });
    }
    this.knownAuthors.add(firstLoggedBy.id);
    return firstLoggedBy.id;
  }
}
