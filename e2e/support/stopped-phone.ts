/** A phone whose clock moves only when told, so that the gap between two touches is exact on any machine. */
import { setTimeout as sleep } from 'node:timers/promises';

/** Longer than the app takes anything new to be unseen. */
export const TIME_TO_SEE = 450;

/** A read queues behind every write that has begun. */
async function storageIsIdle() {
  const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
  window.stores ??= await Promise.all((await indexedDB.databases()).map(({ name }) => done(indexedDB.open(name))));
  for (const database of window.stores) {
    for (const name of database.objectStoreNames) await done(database.transaction(name).objectStore(name).get(''));
  }
}

export async function stopPhone(page, time) {
  const requests = new Set();
  page.on('request', (request) => requests.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => requests.delete(request));
  await page.clock.pauseAt(time);

  const finishWork = async () => {
    while (requests.size > 0) await sleep(5);
    await page.evaluate(storageIsIdle);
  };
  const wait = async (milliseconds) => {
    await finishWork();
    await page.clock.runFor(milliseconds);
  };
  /** Touches the point, and again at each of `gaps` after the first touch. */
  const touch = async ({ x, y }, gaps = []) => {
    await page.touchscreen.tap(x, y);
    for (const [i, gap] of gaps.entries()) {
      await wait(gap - (gaps[i - 1] ?? 0));
      await page.touchscreen.tap(x, y);
    }
  };
  return { page, wait, touch };
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}
