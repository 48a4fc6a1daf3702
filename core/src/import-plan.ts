/** What importing a sheet would add to a family's log. Nothing here saves anything. */
import { EntryMaker } from './import-entries';
import { derivedId, type ImportingFamily, type NewDog } from './import-names';
import { type Problem, RowError, type Sheet } from './import-sheet';
import { type DateDoubt, type DateOrder, settleDateOrder } from './import-time';
import { newestFirst } from './order';
import { inTurn, type Pace, stageOf } from './pace';
import type { Entry, Spot } from './records';
import { DAY, MINUTE } from './time';

/** How far an entry may have been moved since an earlier import and still be seen. Further off, sync merges the two. */
const MOVED_AT_MOST = 7 * DAY;

export interface ImportAnswers {
  dateOrder: DateOrder;
  /** Whose the rows that name no dog are. */
  dogId?: string;
}

export interface ImportQuestions {
  /** The order, or a date to ask about. */
  dates: DateOrder | DateDoubt;
  /** In lower case. */
  dogNames: string[];
  /** It has rows, and none says whose it is. */
  namesNoDog: boolean;
}

export interface ImportPlan {
  /** Newest first. */
  entries: Entry[];
  dogs: NewDog[];
  spots: Spot[];
  /** How many of the file's entries the log has, or had until someone deleted them. */
  alreadyThere: number;
  repeats: number;
  problems: Problem[];
  ignoredColumns: string[];
}

/** Hands over the log's entries of a range, deleted ones too, a page at a time. */
export type VisitLog = (
  range: { from: number; to: number },
  take: (page: Entry[]) => void,
  pace: Pace,
) => Promise<void>;

export async function questionsAbout(sheet: Sheet, pace: Pace): Promise<ImportQuestions> {
  const dates = await settleDateOrder(sheet, stageOf(pace, 0, 0.8));
  const named = new Set<string | undefined>();
  await inTurn(sheet.rows, stageOf(pace, 0.8, 1), (row) => 'cells' in row && named.add(row.cells.dog?.toLowerCase()));
  const dogNames = [...named].filter((name) => name !== undefined);
  return { dates, dogNames, namesNoDog: named.size > 0 && dogNames.length === 0 };
}

function eventOf({ dogId, type, outcome, occurredAt }: Entry): string {
  return `${Math.floor(occurredAt / MINUTE)} ${type} ${outcome} ${dogId}`;
}

/** Sorts a day at a time. Entries saved in order share the log's chunks with their neighbours, which keeps reads short. */
async function sortByDays(entries: readonly Entry[], pace: Pace): Promise<Entry[]> {
  const days = new Map<number, Entry[]>();
  await inTurn(entries, stageOf(pace, 0, 0.5), (entry) => {
    const day = Math.floor(entry.occurredAt / DAY);
    if (!days.get(day)?.push(entry)) days.set(day, [entry]);
  });
  const sorted: Entry[] = [];
  await inTurn(
    [...days].sort(([a], [b]) => b - a),
    stageOf(pace, 0.5, 1),
    ([, day]) => {
      for (const entry of day.sort(newestFirst)) sorted.push(entry);
    },
  );
  return sorted;
}

/** An entry is there if its id is, or else if the same thing was logged in that minute and answers for no other row. */
async function withoutKnown(
  entries: Entry[],
  renewedDogIds: Set<string>,
  visitLog: VisitLog,
  pace: Pace,
): Promise<Entry[]> {
  const [newest, oldest] = [entries[0], entries.at(-1)];
  if (!newest || !oldest) return [];
  const logged = new Map<string, Entry>();
  const range = { from: oldest.occurredAt - MOVED_AT_MOST, to: newest.occurredAt + MOVED_AT_MOST };
  await visitLog(range, (page) => page.forEach((entry) => logged.set(entry.id, entry)), stageOf(pace, 0, 0.7));

  const unknown: Entry[] = [];
  await inTurn(entries, stageOf(pace, 0.7, 0.8), (entry) => {
    if (logged.delete(entry.id)) return;
    const fresh = renewedDogIds.has(entry.dogId) ? { ...entry, id: derivedId(entry.id, entry.dogId) } : entry;
    if (!logged.delete(fresh.id)) unknown.push(fresh);
  });
  const unclaimed = new Map<string, number>();
  await inTurn([...logged.values()], stageOf(pace, 0.8, 0.9), (entry) => {
    if (!entry.deleted) unclaimed.set(eventOf(entry), (unclaimed.get(eventOf(entry)) ?? 0) + 1);
  });
  const missing: Entry[] = [];
  await inTurn(unknown, stageOf(pace, 0.9, 1), (entry) => {
    const twins = unclaimed.get(eventOf(entry));
    if (twins) unclaimed.set(eventOf(entry), twins - 1);
    else missing.push(entry);
  });
  return missing;
}

export async function planImport(
  sheet: Sheet,
  { dateOrder, dogId }: ImportAnswers,
  family: ImportingFamily & { visitLog: VisitLog },
  pace: Pace,
): Promise<ImportPlan> {
  const maker = new EntryMaker(family, dateOrder, dogId);
  const inFile: Entry[] = [];
  const problems: Problem[] = [];
  await inTurn(sheet.rows, stageOf(pace, 0, 0.7), (row) => {
    try {
      if ('cells' in row) inFile.push(...maker.entriesOf(row.cells));
      else problems.push(row);
    } catch (error) {
      if (!(error instanceof RowError)) throw error;
      problems.push({ line: row.line, cause: error.message });
    }
  });
  const { newDogs, newSpots, renewedDogIds } = maker.names;
  const sorted = await sortByDays(inFile, stageOf(pace, 0.7, 0.75));
  const entries = await withoutKnown(sorted, renewedDogIds, family.visitLog, stageOf(pace, 0.75, 0.98));
  const used = new Set<string | null>();
  await inTurn(entries, stageOf(pace, 0.98, 1), (entry) => used.add(entry.dogId).add(entry.spotId));
  return {
    entries,
    dogs: newDogs.filter(({ id }) => used.has(id)),
    spots: newSpots.filter(({ id }) => used.has(id)),
    alreadyThere: inFile.length - entries.length,
    repeats: maker.repeats,
    problems,
    ignoredColumns: sheet.ignoredColumns,
  };
}
