import { setImmediate } from 'node:timers/promises';

const ITEMS_PER_STEP = 40;

/** `map` that lets other families' calls in between. Keep it out of transactions, which would hold them up anyway. */
export async function mapInSteps<Item, Result>(
  items: readonly Item[],
  work: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) if (results.push(work(item)) % ITEMS_PER_STEP === 0) await setImmediate();
  return results;
}
