import { expect } from 'vitest';

/** What the members did and were told, kept apart from the app so that the outcome can be judged against it. */
export class Ledger {
  /** By id: the author, each dog it was ever meant for, and who changed it since. */
  entries = new Map();
  addedDogs = new Set();
  deletedDogs = new Set();

  add(author, { id, dogId, type }) {
    this.entries.set(id, { author, dogIds: [dogId], facts: { dogId, type }, changedBy: new Set(), deleted: false });
  }

  /** A tap that the app died in is never added, so any part of it that reaches the server is a fault. */
  async tapping(phone, tap) {
    const receipt = await tap();
    for (const entry of receipt?.entries ?? []) this.add(phone.name, entry);
    return receipt;
  }

  async editing(phone, id, changes, edit) {
    await edit();
    const entry = this.entries.get(id);
    const { occurredAt, ...facts } = changes;
    entry.changedBy.add(phone.name);
    Object.assign(entry.facts, facts);
    if (changes.dogId) entry.dogIds.push(changes.dogId);
  }

  async deleting(phone, ids, remove) {
    await remove();
    for (const entry of ids.map((id) => this.entries.get(id))) {
      entry.changedBy.add(phone.name);
      entry.deleted = true;
    }
  }

  /** `server` has the live entries and dogs, and all members. */
  check(server) {
    const live = new Map(server.entries.map((entry) => [entry.id, entry]));
    const names = new Map(server.members.map(({ id, displayName }) => [id, displayName]));
    const faults = [...live.keys()].filter((id) => !this.entries.has(id)).map((id) => `${id} was never saved`);

    for (const [id, { author, dogIds, facts, changedBy, deleted }] of this.entries) {
      const found = live.get(id);
      if (found && names.get(found.loggedBy) !== author) faults.push(`${id} lost its author`);
      const lostADog = dogIds.some((dogId) => this.deletedDogs.has(dogId));
      if (!found && !deleted && !lostADog) faults.push(`${id} is lost`);
      // When two members changed an entry, either may win.
      if (!found || changedBy.size > 1) continue;
      if (lostADog && dogIds.length > 1) continue;
      if (deleted) faults.push(`${id} came back`);
      else if (Object.keys(facts).some((key) => found[key] !== facts[key])) faults.push(`${id} lost an edit`);
    }
    expect(faults).toEqual([]);

    const liveDogs = [...this.addedDogs].filter((id) => !this.deletedDogs.has(id));
    expect(server.dogs.map(({ id }) => id).sort()).toEqual(liveDogs.sort());
  }
}
