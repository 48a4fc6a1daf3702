import { type ChosenFile, readSheet } from '@potty/core/import-file';
import {
  type ImportAnswers,
  type ImportPlan,
  type ImportQuestions,
  planImport,
  questionsAbout,
  type VisitLog,
} from '@potty/core/import-plan';
import type { Sheet } from '@potty/core/import-sheet';
import { namesOf } from '@potty/core/names';
import { type Pace, stageOf } from '@potty/core/pace';
import type { Dog } from '@potty/core/records';
import { householdOf } from './edits';
import type { Log } from './log';
import { visitEntries } from './visit-entries';

const ENTRIES_PER_SAVE = 250;

/** A file that has been read, and not saved. */
export interface ImportDraft {
  name: string;
  sheet: Sheet;
  questions: ImportQuestions;
  answers: Partial<ImportAnswers>;
  /** Null until the questions are answered. */
  plan: ImportPlan | null;
}

async function planFor(log: Log, sheet: Sheet, answers: ImportAnswers, pace: Pace): Promise<ImportPlan> {
  const family = await log.inspect((storedLog) => {
    const { family, memberId } = householdOf(storedLog);
    return { familyId: family.id, memberId, dogs: storedLog.dogs(), spots: storedLog.spots() };
  });
  const visitLog: VisitLog = (range, take, stage) => visitEntries(log, { ...range, withDeleted: true }, take, stage);
  return planImport(
    sheet,
    answers,
    { ...family, now: log.now(), names: namesOf(log.store.getState()), visitLog },
    pace,
  );
}

/** Works out what the draft's answers would add, once it has them all. */
export async function previewImport(log: Log, draft: ImportDraft, pace: Pace): Promise<ImportDraft> {
  const { dateOrder, dogId } = draft.answers;
  const answered = dateOrder && (dogId || !draft.questions.namesNoDog);
  return { ...draft, plan: answered ? await planFor(log, draft.sheet, { dateOrder, dogId }, pace) : null };
}

export async function openImport(log: Log, file: ChosenFile, pace: Pace): Promise<ImportDraft> {
  const sheet = await readSheet(file, stageOf(pace, 0, 0.3));
  const questions = await questionsAbout(sheet, stageOf(pace, 0.3, 0.35));
  const { dogs, archivedDogs } = log.store.getState();
  const [dog, otherDog] = [...dogs, ...archivedDogs];
  const isOnlyDog = dog && !otherDog && questions.dogNames.every((name) => name === dog.name.toLowerCase());
  const answers = {
    dateOrder: typeof questions.dates === 'string' ? questions.dates : undefined,
    dogId: isOnlyDog ? dog.id : undefined,
  };
  return previewImport(log, { name: file.name, sheet, questions, answers, plan: null }, stageOf(pace, 0.35, 1));
}

/** Saves in steps. If one fails, importing the file again adds the rest. */
export async function saveImport(
  log: Log,
  plan: ImportPlan,
  colorBeside: (dogs: readonly Dog[]) => string,
  pace: Pace,
): Promise<void> {
  await log.change((storedLog) => {
    // Another phone's import may have brought some since the preview.
    const held = new Set([...storedLog.dogs(), ...storedLog.spots()].map(({ id }) => id));
    const isNew = ({ id }: { id: string }): boolean => !held.has(id);
    for (const dog of plan.dogs.filter(isNew)) {
      storedLog.outbox.add({ kind: 'dog', record: { ...dog, color: colorBeside(storedLog.liveDogs()) } });
    }
    for (const record of plan.spots.filter(isNew)) storedLog.outbox.add({ kind: 'spot', record });
  });
  for (let start = 0; start < plan.entries.length; start += ENTRIES_PER_SAVE) {
    await pace(start / plan.entries.length);
    await log.change((storedLog) => {
      const { memberId } = householdOf(storedLog);
      for (const entry of plan.entries.slice(start, start + ENTRIES_PER_SAVE)) {
        storedLog.outbox.add({ kind: 'entry', record: { ...entry, loggedBy: memberId, serial: null } });
      }
    });
  }
}
