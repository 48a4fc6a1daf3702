/** What members do. The ledger hears of each action that the app reported as saved. */
import { isAccident } from '@potty/core/taps';
import { MINUTE } from '@potty/core/time';

const choose = (items, number) => items[number % items.length];

/** Mostly a recent entry, so that members collide; sometimes one from an old chunk. */
async function chooseEntry(phone, number) {
  const entries = await phone.log.read();
  return number < 45 ? choose(entries.slice(0, 4), number) : entries.at(-1 - (number % 2));
}

function unlessRefused(error) {
  if (!/at that time|later|has been deleted/.test(error.message)) throw error;
}

async function takeBack(phone, ledger, work) {
  const receipt = phone.receipt;
  if (!receipt) return;
  phone.receipt = null;
  const ids = receipt.entries.map(({ id }) => id);
  await ledger.deleting(phone, ids, () => work(receipt));
}

export const actions = {
  async tap(phone, { action, dog, allDogs, spotName }, ledger) {
    const all = phone.state.dogs.map(({ id }) => id);
    if (all.length === 0) return;
    const dogIds = allDogs ? all : [choose(all, dog)];
    const request = { action, dogIds, skipOthers: allDogs, spotName: isAccident(action) ? spotName : undefined };
    phone.receipt = await ledger.tapping(phone, () => phone.taps.tap(request));
  },

  undo: (phone, _step, ledger) => takeBack(phone, ledger, (receipt) => phone.taps.undo(receipt)),

  async replay(phone, { dog, minutesAgo }, ledger) {
    if (phone.state.dogs.length === 0) return;
    const changes = { dogIds: [choose(phone.state.dogs, dog).id], at: phone.log.now() - minutesAgo * MINUTE };
    const { receipt } = phone;
    phone.receipt = null;
    const moved = receipt && (await phone.taps.replay(receipt, changes).catch(unlessRefused));
    if (!moved) return;
    for (const entry of moved.entries) {
      if (ledger.entries.has(entry.id)) await ledger.editing(phone, entry.id, { dogId: entry.dogId }, () => {});
      else ledger.add(phone.name, entry);
    }
    for (const { id } of receipt.entries) if (!(await phone.log.find(id))) await ledger.deleting(phone, [id], () => {});
    phone.receipt = moved;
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
    await ledger.editing(phone, entry.id, changes, () => phone.edits.editEntry(entry.id, changes));
  },

  async deleteEntry(phone, { entry: number }, ledger) {
    const entry = await chooseEntry(phone, number);
    if (entry) await ledger.deleting(phone, [entry.id], () => phone.edits.deleteEntry(entry.id));
  },

  async addDog(phone, _step, ledger) {
    ledger.addedDogs.add((await phone.edits.addDog({ name: 'Pup', birthDate: null, color: '#147AA3' })).id);
  },

  async renameDog(phone, { dog }) {
    const chosen = choose(phone.state.dogs, dog);
    if (chosen) await phone.edits.editDog(chosen.id, { name: `Pup ${phone.world.time}` });
  },

  async deleteDog(phone, { dog }, ledger) {
    const chosen = choose(phone.state.dogs, dog);
    if (!chosen) return;
    await phone.edits.deleteDog(chosen.id);
    ledger.deletedDogs.add(chosen.id);
  },

  addSpot: (phone, { spotName }) => phone.edits.addSpot(spotName),
  deleteSpot: (phone, { spotName }) => phone.edits.deleteSpot(spotName),
  retry: (phone) => phone.edits.retryFailed(),
};
