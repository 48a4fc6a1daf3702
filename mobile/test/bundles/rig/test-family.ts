import { expect, onTestFinished } from 'vitest';
import { startFamily } from './family';

export const PLATFORMS = ['ios', 'android'];
export const today = (time) => `2026-06-10T${time}Z`;
export const tomorrow = (time) => `2026-06-11T${time}Z`;
export const clockOf = (instant) => new Date(instant).toISOString().slice(11, 16);

/** For one test, which fails if an app throws, warns or logs an error. */
export async function testFamily(options) {
  const family = await startFamily(options);
  onTestFinished(async () => {
    await family.stop();
    expect(family.phones.flatMap(({ faults }) => faults)).toEqual([]);
  });
  /** "10:00 pee" for each entry on the server. */
  const logged = async () =>
    (await family.serverEntries()).map(({ occurredAt, type }) => `${clockOf(occurredAt)} ${type}`);
  return { ...family, logged };
}

/** A member who has logged a pee for the dog on Home, and whose app the system has since ended. */
export async function afterAPee(platform, options) {
  const family = await testFamily(options);
  const phone = await family.phoneOnHome(platform);
  await phone.press('Pee outside');
  await phone.lock();
  phone.kill();
  return { family, phone };
}
