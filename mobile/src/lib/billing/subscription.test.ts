import { DAY } from '@potty/core/time';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createLocalBilling } from './local-billing';
import { createSubscription } from './subscription';

const START = Date.UTC(2026, 5, 10);

beforeEach(() => void vi.useFakeTimers({ now: START }));
afterEach(() => void vi.useRealTimers());

function phone() {
  const values = new Map<string, string>();
  const storage = {
    getItem: async (key: string) => values.get(key) ?? null,
    setItem: async (key: string, value: string) => void values.set(key, value),
  };
  const billing = createLocalBilling(storage, Date.now);
  return { values, billing, launch: () => createSubscription(billing, storage, Date.now) };
}

test('a purchase grants Premium for 30 days, and it ends on time while the app is open', async () => {
  const subscription = phone().launch();
  expect(await subscription.purchase()).toBe('purchased');
  expect(subscription.store.getState()).toMatchObject({ premium: true, expiresAt: START + 30 * DAY, checkedAt: START });
  await vi.advanceTimersByTimeAsync(30 * DAY - 1);
  expect(subscription.store.getState().premium).toBe(true);
  await vi.advanceTimersByTimeAsync(1);
  expect(subscription.store.getState().premium).toBe(false);
});

test('a cancelled or failed purchase grants nothing', async () => {
  const { billing, launch } = phone();
  const subscription = launch();
  await billing.command({ mode: 'cancel' });
  expect(await subscription.purchase()).toBe('cancelled');
  await billing.command({ mode: 'fail' });
  await expect(subscription.purchase()).rejects.toThrow('The store is not available');
  await billing.command({ mode: 'approve' });
  expect(await subscription.restore()).toBe(false);
});

test('with the store out of reach, the cached entitlement holds until it expires', async () => {
  const { billing, launch } = phone();
  await launch().purchase();
  await billing.command({ mode: 'fail' });
  await vi.advanceTimersByTimeAsync(DAY);
  const relaunched = launch();
  await relaunched.refresh();
  expect(relaunched.store.getState()).toMatchObject({ premium: true, checkedAt: START });
  await vi.advanceTimersByTimeAsync(29 * DAY);
  expect(relaunched.store.getState().premium).toBe(false);
});

test('Restore finds a subscription, and a refresh notices that the store took it back', async () => {
  const { billing, launch } = phone();
  const subscription = launch();
  await billing.command({ paidUntil: START + DAY });
  expect(await subscription.restore()).toBe(true);
  await billing.command({ paidUntil: null });
  await subscription.refresh();
  expect(subscription.store.getState().premium).toBe(false);
});

test('a damaged cache counts as the free plan', async () => {
  const { values, launch } = phone();
  values.set('billing.entitlement', '{"premium":tr');
  const subscription = launch();
  await subscription.loaded;
  expect(subscription.store.getState()).toMatchObject({ known: true, premium: false });
});
