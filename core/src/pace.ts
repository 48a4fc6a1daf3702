/** A long job awaits this after each small step, with how much is done, from 0 to 1. It lets the screen draw. */
export type Pace = (done: number) => Promise<void>;

/** For a stage that takes its job from `start` to `end`. */
export function stageOf(pace: Pace, start: number, end: number): Pace {
  return (done) => pace(start + done * (end - start));
}

export async function inTurn<Item>(items: readonly Item[], pace: Pace, step: (item: Item) => void): Promise<void> {
  let done = 0;
  for (const item of items) {
    step(item);
    await pace(++done / items.length);
  }
}
