/** Decides when to sync: on a change here, on news from the hub, on foreground, on regaining the network, on retry. */
import { MINUTE, SECOND } from '@potty/core/time';
import { focusManager, QueryObserver, type QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { afterPaint } from '../after-paint';
import { ApiError } from '../api/errors';
import { serverUrl } from '../api/server-url';
import type { Phone } from '../phone';
import { queryKeys } from '../query-client';
import { backOff } from './back-off';
import { connectHub, type Hub } from './hub';

/** For networks that block WebSockets. */
const POLL_INTERVAL = MINUTE;

export function keepInSync({ log, sync, account, identity }: Phone, queryClient: QueryClient): () => void {
  let failures = 0;
  let wait = POLL_INTERVAL;
  function retryAfter(seconds = 0): void {
    wait = Math.max(backOff(failures++), seconds * SECOND);
  }

  const observer = new QueryObserver(queryClient, {
    queryKey: queryKeys.sync,
    async queryFn() {
      try {
        await account.resume();
        await sync.now();
      } catch (error) {
        retryAfter(error instanceof ApiError ? error.retryAfterSeconds : 0);
        throw error;
      }
      if (log.store.getState().waiting > 0 && sync.store.getState().connection === 'online') retryAfter();
      else [failures, wait] = [0, POLL_INTERVAL];
      return true;
    },
    // A refetch starts afresh during a run only for a query that has data.
    initialData: false,
    // The library's retries pause out of focus, and the phone is often in a pocket by then. Its interval need not.
    retry: false,
    refetchInterval: () => wait,
    refetchIntervalInBackground: true,
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
  const syncNow = (): void => void observer.refetch();

  let hub: Hub | undefined;
  let hubMemberId: string | undefined;
  function followMembership(): void {
    const turnedAway = ['other-server', 'needs-code'].includes(sync.store.getState().connection);
    const memberId = turnedAway ? undefined : log.store.getState().membership?.memberId;
    if (memberId === hubMemberId) return;
    hubMemberId = memberId;
    hub?.close();
    hub = memberId ? connectHub(serverUrl(), () => identity.read(), syncNow) : undefined;
  }
  function wake(): void {
    syncNow();
    hub?.connectNow();
  }

  let lastNetwork = '';
  const network = addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android repeats the state whenever anything about the network changes, such as the strength of its signal.
    const current = [type, isConnected, isInternetReachable].join();
    if (current === lastNetwork) return;
    lastNetwork = current;
    if (isConnected) wake();
    else syncNow();
  });
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') wake();
  });
  const stops = [
    observer.subscribe(() => undefined),
    log.onChange(() => afterPaint(syncNow)),
    log.store.subscribe(followMembership),
    sync.store.subscribe(followMembership),
    () => network.remove(),
    () => appState.remove(),
    () => hub?.close(),
  ];
  followMembership();
  return () => stops.forEach((stop) => stop());
}
