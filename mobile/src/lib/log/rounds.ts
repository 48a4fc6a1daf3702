/** Records the taps of a potty round. */
import { roundChange, tripTime, type RoundAnswer } from '@potty/core/potty-round';
import type { Entry } from '@potty/core/records';
import { instantOfTap, planTap } from '@potty/core/taps';
import { deleteEntries, householdOf, liveDog } from './edits';
import type { Log } from './log';
import { readRecent } from './recent';
import { addEntry, findRow, type Writing } from './rows';

/** The other dogs of the same tap keep their entries. The ends that it implied go with the dog's last one. */
async function takeBackEntry({ storedLog, now }: Writing, { id, dogId }: Entry): Promise<void> {
  const row = await findRow(storedLog, { ids: [id] });
  const isLast = row?.parts.every((part) => part.id === id || part.dogId !== dogId);
  const ends = row && isLast ? row.implied.filter((end) => end.dogId === dogId) : [];
  await deleteEntries(storedLog, [id, ...ends.map((end) => end.id)], now);
}

async function writeAnswer(writing: Writing, dogId: string, action: RoundAnswer): Promise<void> {
  const { states } = await readRecent(writing.storedLog);
  const dog = { id: dogId, state: states[dogId] ?? {} };
  const at = instantOfTap(action, [dog], tripTime(action, dogId, states, writing.now));
  const tapId = writing.newId();
  for (const { implied, ...entry } of planTap({ action, at }, dog)) {
    addEntry(writing, { ...entry, id: writing.newId(), tapId });
  }
}

export class Rounds {
  constructor(
    private readonly log: Log,
    private readonly newId: () => string,
  ) {}

  /** Resolves once the tap is in storage. What it takes back and what it writes are one change. */
  answer(dogId: string, answer: RoundAnswer): Promise<void> {
    return this.log.change(async (storedLog) => {
      const writing = { storedLog, newId: this.newId, now: this.log.now() };
      const state = (await readRecent(storedLog)).states[liveDog(storedLog, dogId).id] ?? {};
      const { takeBack, write } = roundChange(answer, state, householdOf(storedLog).memberId, writing.now);
      for (const entry of takeBack) await takeBackEntry(writing, entry);
      if (write) await writeAnswer(writing, dogId, write);
    });
  }
}
