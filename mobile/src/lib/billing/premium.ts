import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import type { Billing } from './billing';
import { createLocalBilling } from './local-billing';
import { createSubscription } from './subscription';

const now = (): number => Date.now();

/** The one place that names the store. */
export const billing: Billing = createLocalBilling(AsyncStorage, now);
export const subscription = createSubscription(billing, AsyncStorage, now);

/** Asks the store now and on each return to the app. Returns the way to stop. */
export function keepPremiumCurrent(): () => void {
  void subscription.refresh();
  const appState = AppState.addEventListener('change', (state) => state === 'active' && void subscription.refresh());
  return () => appState.remove();
}

/** False until `subscription.loaded` has resolved. */
export function isPremium(): boolean {
  return subscription.store.getState().premium;
}

/** Calls back when Premium starts or ends. Returns the way to stop. */
export function subscribeToPremium(listener: (premium: boolean) => void): () => void {
  return subscription.store.subscribe((state, before) => {
    if (state.premium !== before.premium) listener(state.premium);
  });
}

export function usePremium(): boolean {
  return useStore(subscription.store, (state) => state.premium);
}

/** True once the member is known not to have Premium: the test for showing an ad or a lock. */
export function useFreePlan(): boolean {
  return useStore(subscription.store, (state) => state.known && !state.premium);
}
