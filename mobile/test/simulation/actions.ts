/** What members do to the log. The ledger hears of each action that the app reported as saved. */
import { isAccident } from '@potty/core/taps';
import { MINUTE } from '@potty/core/time';
import { ApiClient } from '../../src/lib/api/api-client';
import { SERVER } from './ledger';

export const choose = (items, number) => items[number % items.length];

/** Mostly a recent entry, so that members collide; sometimes one from an old chunk. */
async function chooseEntry(phone, number) {
  const entries = await phone.log.read();
  return number < 45 ? choose(entries.slice(0, 2), number) : entries.at(-1 - (number % 2));
}

function unlessRefused(error) {
  if (!/at that time|later|has been deleted/.test(error.message)) throw error;
}

/** For an action on a whole tap, in which the app works out which entries to add, change and delete. */
async function noteChanges(phone, ledger, action) {
  const before = new Map((await phone.log.read()).map((entry) => [entry.id, entry]));
  await action();
  // The app may die in a write that follows the action.
  await phone.log.open().catch(() => phone.restart());
  for (const entry of await phone.log.read()) {
    if (!ledger.entries.has(entry.id)) ledger.add(phone.name, entry);
    else if (entry !== before.get(entry.id)) ledger.edit(phone.name, before.get(entry.id), entry);
    before.delete(entry.id);
  }
  for (const entry of before.values()) ledger.edit(phone.name, entry, { deleted: true });
}

export const actions = {
  async tap(phone, { action, dog, allDogs, spotName }, ledger) {
    const all = phone.state.dogs.map(({ id }) => id);
    if (all.length === 0) return;
    const dogIds = allDogs ? all : [choose(all, dog)];
    const request = { action, dogIds, skipOthers: allDogs, spotName: isAccident(action) ? spotName : undefined };
    phone.lastTap = await phone.taps.tap(request);
    for (const entry of phone.lastTap?.entries ?? []) ledger.add(phone.name, entry);
  },

  /** A later version of the app logs a type of entry, with a field, that none of these phones knows. */
  async logUnknownType({ world, token, state }, { dog }, ledger) {
    if (state.dogs.length === 0) return;
    const facts = { type: 'zoomies', outcome: 'none', sticker: { author: 'Gold' }, occurredAt: world.time };
    const entry = { ...facts, id: world.newId(), dogId: choose(state.dogs, dog).id, updatedAt: world.time };
    const reply = await new ApiClient((request) => world.deliver(request), token).saveEntries([entry]).catch(() => {});
    if (reply?.results[0].status === 'saved') ledger.add(SERVER, entry);
  },

  async undo(phone, _step, ledger) {
    const { lastTap } = phone;
    if (!lastTap) return;
    phone.lastTap = null;
    await noteChanges(phone, ledger, () => phone.taps.undo(lastTap));
    for (const entry of lastTap.entries) ledger.edit(phone.name, entry, { deleted: true });
  },

  async replay(phone, { dog, minutesAgo }, ledger) {
    if (phone.state.dogs.length === 0 || !phone.lastTap) return;
    const changes = { dogIds: [choose(phone.state.dogs, dog).id], at: phone.log.now() - minutesAgo * MINUTE };
    await noteChanges(phone, ledger, async () => {
      phone.lastTap = await phone.taps.replay(phone.lastTap, changes).catch(unlessRefused);
    });
  },

  async edit(phone, { entry: number, dog, change }, ledger) {
    const entry = await chooseEntry(phone, number);
    if (!entry) return;
    const changes = {
      note: { note: `Note ${phone.world.time}` },
      time: { occurredAt: Math.min(entry.occurredAt, phone.log.now()) - 20 * MINUTE },
      type: { type: entry.type === 'pee' ? 'meal' : 'pee' },
      dog: { dogId: choose(phone.state.dogs, dog).id },
    }[change];
    await phone.edits.editEntry(entry.id, changes);
    ledger.edit(phone.name, entry, changes);
  },

  async deleteEntry(phone, { entry: number }, ledger) {
    const entry = await chooseEntry(phone, number);
    if (!entry) return;
    await phone.edits.deleteEntry(entry.id);
    ledger.edit(phone.name, entry, { deleted: true });
  },

  async addDog(phone, _step, ledger) {
    ledger.addDog(phone.name, await phone.edits.addDog({ name: 'Pup', birthDate: null, color: '#147AA3' }));
  },

  async editDog(phone, { dog, field }, ledger) {
    const chosen = choose(phone.state.dogs, dog);
    if (!chosen) return;
    const second = String(phone.world.time).slice(-9, -3);
    const values = { name: `Pup ${second}`, color: `#${second}`, birthDate: `19${second.slice(-2)}-01-01` };
    await phone.edits.editDog(chosen.id, { [field]: values[field] });
    ledger.edit(phone.name, chosen, { [field]: values[field] });
  },

  async deleteDog(phone, { dog }, ledger) {
    const chosen = choose(phone.state.dogs, dog);
    if (!chosen) return;
    await phone.edits.deleteDog(chosen.id);
    ledger.edit(phone.name, chosen, { deleted: true });
  },

  addSpot: (phone, { spotName }) => phone.edits.addSpot(spotName),
  deleteSpot: (phone, { spotName }) => phone.edits.deleteSpot(spotName),
  retry: (phone) => phone.edits.retryFailed(),
};
