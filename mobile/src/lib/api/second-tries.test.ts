import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { withSecondTries } from './second-tries';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());
const pass = (seconds) => vi.advanceTimersByTimeAsync(seconds * 1000);

/** One request on a network where nothing happens until the test says so. */
function send(request = {}) {
  const tries = [];
  const transport = withSecondTries(
    (_, signal, progress) => new Promise((answer, fail) => tries.push({ signal, progress, answer, fail })),
  );
  return { tries, reply: transport({ method: 'POST', path: '/entries/batch', body: { entries: [] }, ...request }) };
}

test('an upload that hangs goes through within 5 seconds of the network recovering', async () => {
  const { tries, reply } = send();
  await pass(13);
  const hung = tries.length;
  await pass(5);
  tries[hung].answer({ status: 200 });
  expect(await reply).toEqual({ status: 200 });
  expect(tries[0].signal.aborted).toBe(true);
  tries[0].progress();
  expect(vi.getTimerCount()).toBe(0);
});

test('a slow reply still counts, even if a later try has failed', async () => {
  const { tries, reply } = send();
  await pass(5);
  tries[1].fail(new Error('Reset'));
  await pass(10);
  tries[0].answer({ status: 200 });
  expect(await reply).toEqual({ status: 200 });
});

test('no network is reported at once', async () => {
  const { tries, reply } = send();
  tries[0].fail(new Error('No network'));
  await expect(reply).rejects.toThrow('No network');
});

test('a reply that is arriving, a long upload and a call that makes a secret are sent once', async () => {
  const arriving = send({ method: 'GET', path: '/sync' });
  const others = [{ body: 'x'.repeat(300_000) }, { path: '/families/1/code' }, { path: '/recovery-link' }].map(send);
  for (let step = 0; step < 5; step++) {
    await pass(3);
    arriving.tries[0].progress();
  }
  expect([arriving, ...others].map(({ tries }) => tries.length)).toEqual([1, 1, 1, 1]);
});
