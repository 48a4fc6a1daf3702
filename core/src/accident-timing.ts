/** When accidents happen: by hour of the day, and how long after a potty, a meal or a nap. */
import { oldestFirst } from './order';
import { type Entry, type EntryType, NOT_SURE_WHO } from './records';
import { HOUR, MINUTE } from './time';

export const CUES = ['potty', 'meal', 'nap'] as const;
export type Cue = (typeof CUES)[number];

/** A longer wait says that something was not logged, and nothing about the dog. */
export const LONGEST_WAIT = 12 * HOUR;
/** A pee and a poop found together did not follow each other. */
const FOUND_TOGETHER = 5 * MINUTE;
const CUE_OF: Partial<Record<EntryType, Cue>> = {
  pee: 'potty',
  poop: 'potty',
  meal: 'meal',
  nap_end: 'nap',
  wake: 'nap',
};

export interface AccidentTiming {
  /** From the hour after midnight. */
  byHour: number[];
  /** How many accidents followed the cue, and their median wait. Null if none did. */
  after: Record<Cue, { count: number; median: number } | null>;
}

function summarize(waits: number[]): AccidentTiming['after'][Cue] {
  const count = waits.sort((a, b) => a - b).length;
  const [low, high] = [waits[Math.ceil(count / 2) - 1], waits[Math.floor(count / 2)]];
  return low === undefined || high === undefined ? null : { count, median: (low + high) / 2 };
}

/** Takes any dogs' entries, of every type, in any order. Those before `from` only serve as cues. */
export function accidentTiming(entries: readonly Entry[], from: number): AccidentTiming {
  const byHour = Array<number>(24).fill(0);
  const waits: Record<Cue, number[]> = { potty: [], meal: [], nap: [] };
  const latest = new Map<string, Entry>();
  for (const entry of [...entries].sort(oldestFirst)) {
    const { dogId, type, outcome, occurredAt } = entry;
    if (outcome === 'accident' && occurredAt >= from) {
      const hour = new Date(occurredAt).getHours();
      byHour[hour] = (byHour[hour] ?? 0) + 1;
      for (const cue of CUES) {
        const before = latest.get(dogId + cue);
        const wait = occurredAt - (before?.occurredAt ?? -Infinity);
        if (wait <= LONGEST_WAIT && (before?.outcome !== 'accident' || wait > FOUND_TOGETHER)) waits[cue].push(wait);
      }
    }
    if (type === 'nap_start') latest.delete(`${dogId}nap`);
    if (CUE_OF[type] && dogId !== NOT_SURE_WHO) latest.set(dogId + CUE_OF[type], entry);
  }
  return { byHour, after: { potty: summarize(waits.potty), meal: summarize(waits.meal), nap: summarize(waits.nap) } };
}
