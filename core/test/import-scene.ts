import { readSheet } from '../src/import-file';
import { planImport, questionsAbout } from '../src/import-plan';
import { entryLabel } from '../src/labels';
import { namesOf } from '../src/names';

export const unpaced = async () => {};

export function fileOf(content: string | Uint8Array, name = 'log.csv') {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return { name, size: bytes.length, bytes: async () => bytes };
}

const dogs = [{ id: 'biscuit', name: 'Biscuit', createdAt: 0, deletedAt: null }];
const spots = [{ id: 'kitchen', name: 'Kitchen', sortOrder: 0, deletedAt: null }];
const namesFor = (added) =>
  namesOf({ dogs: [...dogs, ...added.dogs], archivedDogs: [], spots: [...spots, ...added.spots], members: [] });

/** A family with Biscuit, a Kitchen and `log`. */
export function familyWith(log) {
  return {
    familyId: 'family',
    memberId: 'sam',
    now: Date.parse('2026-12-31T00:00Z'),
    dogs,
    spots,
    names: namesFor({ dogs: [], spots: [] }),
    visitLog: async (_range, take) => take(log),
  };
}

/** What a file would add to that family. `lines` has each entry in words, oldest first. */
export async function preview(content, { log = [], dateOrder = undefined } = {}) {
  const sheet = await readSheet(fileOf(content), unpaced);
  const { dates } = await questionsAbout(sheet, unpaced);
  if (!dateOrder && typeof dates !== 'string') return { asks: dates.text };
  const plan = await planImport(sheet, { dateOrder: dateOrder ?? dates, dogId: 'biscuit' }, familyWith(log), unpaced);
  const names = namesFor(plan);
  const lines = plan.entries
    .toReversed()
    .map((entry) =>
      [new Date(entry.occurredAt).toLocaleString('sv').slice(0, 16), names.dog(entry.dogId), entryLabel(entry)]
        .concat(entry.spotId ? names.spot(entry.spotId) : [], entry.note ?? [])
        .join(' | '),
    );
  return { ...plan, lines };
}
