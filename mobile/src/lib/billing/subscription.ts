import { DAY } from '@potty/core/time';
import { createStore, type StoreApi } from 'zustand';
import type { Billing, BillingStorage, Entitlement } from './billing';

const KEY = 'billing.entitlement';

export interface SubscriptionState extends Entitlement {
  /** When the store last answered. */
  checkedAt: number | null;
  /** False until the cache has been read, so that a subscriber never glimpses an ad or a lock. */
  known: boolean;
}

export interface Subscription {
  store: StoreApi<SubscriptionState>;
  /** Resolves once the cache has been read, which the first use of this starts. */
  readonly loaded: Promise<void>;
  /** Asks the store. If it cannot be reached, the cached entitlement holds until it expires. */
  refresh(): Promise<void>;
  purchase: Billing['purchase'];
  /** Resolves whether there was a subscription to restore. */
  restore(): Promise<boolean>;
}

type Cached = Omit<SubscriptionState, 'known'>;
const FREE: Cached = { premium: false, expiresAt: null, checkedAt: null };

export function createSubscription(billing: Billing, storage: BillingStorage, now: () => number): Subscription {
  const store = createStore<SubscriptionState>(() => ({ ...FREE, known: false }));
  let loaded: Promise<void> | undefined;
  let expiry: ReturnType<typeof setTimeout> | undefined;

  function publish(cached: Cached): void {
    const left = (cached.expiresAt ?? Infinity) - now();
    const premium = cached.premium && left > 0;
    store.setState({ ...cached, premium, known: true });
    clearTimeout(expiry);
    // A timer cannot wait longer than 24 days, so a long subscription is looked at daily.
    if (premium) expiry = setTimeout(() => void refresh(), Math.min(left, DAY));
  }

  async function remember(ask: () => Promise<Entitlement>): Promise<void> {
    await load();
    const cached = { ...(await ask()), checkedAt: now() };
    publish(cached);
    await storage.setItem(KEY, JSON.stringify(cached));
  }

  function refresh(): Promise<void> {
    return remember(() => billing.getEntitlement()).catch(() => publish(store.getState()));
  }

  function load(): Promise<void> {
    return (loaded ??= storage
      .getItem(KEY)
      .then((text): Cached => ({ ...FREE, ...JSON.parse(text ?? '{}') }))
      .then(publish, () => publish(FREE)));
  }

  return {
    store,
    get loaded() {
      return load();
    },
    refresh,
    async purchase() {
      const result = await billing.purchase();
      if (result === 'purchased') await remember(() => billing.getEntitlement());
      return result;
    },
    async restore() {
      await remember(() => billing.restore());
      return store.getState().premium;
    },
  };
}
