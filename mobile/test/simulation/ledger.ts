import { expect } from 'vitest';

const ENTRY_FIELDS = ['dogId', 'type', 'note', 'occurredAt', 'deleted'];
const DOG_FIELDS = ['name', 'color', 'birthDate', 'deleted'];
/** Stands among the holders of whatever the server took and has not lost since. */
export const SERVER = 'the server';

/** An entry or a dog: every value that each field was given, by whom, and whose phones held it. */
class Story {
  constructor(author, record, fields) {
    this.author = author;
    this.holders = new Set([author]);
    this.writes = new Map(fields.map((field) => [field, [{ value: record[field] || null, holders: new Set() }]]));
  }

  write(by, before, changes) {
    for (const [field, writes] of this.writes) {
      const value = changes[field] || null;
      if (field in changes && value !== (before[field] || null)) writes.push({ by, value, holders: new Set([by]) });
    }
  }

  witness(name, record) {
    this.holders.add(name);
    for (const [field, writes] of this.writes) writes.find(({ value }) => value === record[field])?.holders.add(name);
  }

  /** Each editor's last value. A removed member's phone may have taken the only copy of theirs with it. */
  allowed(field, isKept) {
    const [first, ...edits] = this.writes.get(field);
    const kept = edits.filter(({ holders }) => isKept(holders));
    const isReplaced = (edit) =>
      kept.some((other) => other.by === edit.by && edits.indexOf(other) > edits.indexOf(edit));
    return [...(kept.length > 0 ? [] : [first]), ...edits.filter((edit) => !isReplaced(edit))].map(
      ({ value }) => value,
    );
  }

  faults(found, isKept, unjudged = []) {
    if (!found) return isKept(this.holders) && !this.allowed('deleted', isKept).includes(true) ? ['is lost'] : [];
    return [...this.writes.keys()]
      .filter((field) => !unjudged.includes(field) && !this.allowed(field, isKept).includes(found[field] || null))
      .map((field) => (field === 'deleted' ? 'came back' : `lost its ${field}`));
  }
}

/** What the members did and were told, kept apart from the app so that the outcome can be judged against it. */
export class Ledger {
  entries = new Map();
  dogs = new Map();
  /** A new server cannot check who logged an entry, and may only note whose it is said to be. */
  hasMoved = false;

  constructor(world) {
    this.world = world;
  }

  add(author, entry) {
    const story = new Story(author, entry, ENTRY_FIELDS);
    this.entries.set(entry.id, Object.assign(story, { sticker: entry.sticker }));
    story.wasInFuture = entry.occurredAt > this.world.time;
    story.reallyAt = this.world.time;
  }

  addDog(author, dog) {
    this.dogs.set(dog.id, new Story(author, dog, DOG_FIELDS));
  }

  /** `before` is the entry or dog as the member saw it. */
  edit(by, before, changes) {
    const story = this.entries.get(before.id) ?? this.dogs.get(before.id);
    story.write(by, before, changes);
    story.wasInFuture ||= changes.occurredAt > this.world.time;
  }

  /** From here on, only the phones that hold something can bring it back. */
  async beforeLoss(phones) {
    for (const { holders } of this.entries.values()) holders.delete(SERVER);
    for (const phone of phones) {
      for (const entry of await phone.log.read()) this.entries.get(entry.id)?.witness(phone.name, entry);
      for (const dog of phone.state.dogs) this.dogs.get(dog.id)?.witness(phone.name, dog);
    }
  }

  /** `server` has the live entries and dogs, and all members. `stayers` are the names of those who are still in. */
  check(server, stayers) {
    const isKept = (holders) => [SERVER, ...stayers].some((name) => holders.has(name));
    const live = new Map([...server.entries, ...server.dogs].map((record) => [record.id, record]));
    const names = new Map(server.members.map(({ id, displayName }) => [id, displayName]));
    // An action that the app died in is never added, so any part of it that reaches the server is a fault.
    const strays = [...live.keys()].filter((id) => !this.entries.has(id) && !this.dogs.has(id));
    expect([
      ...strays.map((id) => `${id} was never saved`),
      ...[...this.dogs].flatMap(([id, dog]) => dog.faults(live.get(id), isKept).map((fault) => `dog ${id} ${fault}`)),
      ...[...this.entries].flatMap(([id, entry]) =>
        this.entryFaults(entry, live.get(id), names, isKept).map((fault) => `entry ${id} ${fault}`),
      ),
    ]).toEqual([]);
  }

  entryFaults(entry, found, names, isKept) {
    const dogs = entry.writes.get('dogId').map(({ value }) => this.dogs.get(value));
    const mayHaveLostItsDog = dogs.some((dog) => dog.allowed('deleted', isKept).includes(true));
    // The app itself moves a time that a fast clock put in the future, and may mend any wrong clock's to the true one.
    const isMended = entry.writes.get('occurredAt').length === 1 && found?.occurredAt === entry.reallyAt;
    const faults = mayHaveLostItsDog
      ? []
      : entry.faults(found, isKept, entry.wasInFuture || isMended ? ['occurredAt'] : []);
    if (!found) return faults;
    if (entry.sticker) return found.sticker?.author === entry.sticker.author ? faults : [...faults, 'lost its sticker'];
    const author = (this.hasMoved && found.sticker?.author) || names.get(found.loggedBy);
    return author.startsWith(entry.author) ? faults : [...faults, 'lost its author'];
  }
}
