/** Decides when to sync: on a change here, on news from the hub, on foreground, on regaining the network, on retry. */
import { MINUTE, SECOND } from '@potty/core/time';
import { focusManager, QueryObserver, type QueryClient } from '@tanstack/react-query';
import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { afterPaint } from '../after-paint';
import { ApiError } from '../api/errors';
import { serverUrl } from '../api/server-url';
import type { Log } from '../log/log';
import { queryKeys } from '../query-client';
import type { Account } from './account';
import { backOff } from './back-off';
import { connectHub, type Hub } from './hub';
import type { OpenApi, Sync } from './sync';

interface Parts {
  log: Log;
  sync: Sync;
  account: Account;
  openApi: OpenApi;
}

/** In case the hub misses something. */
const POLL_WITH_HUB = MINUTE;
/** Where WebSockets are blocked, this alone brings another phone's entry within 10 seconds. */
const POLL_WITHOUT_HUB = 4 * SECOND;

export function keepInSync({ log, sync, account, openApi }: Parts, queryClient: QueryClient): () => void {
  let hub: Hub | undefined;
  let failures = 0;
  let retryWait: number | null = null;
  function retryAfter(seconds = 0): void {
    retryWait = Math.max(backOff(failures++), seconds * SECOND);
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
      if (log.store.getState().hasPending && sync.store.getState().connection === 'online') retryAfter();
      else [failures, retryWait] = [0, null];
      return true;
    },
    // A refetch starts afresh during a run only for a query that has data.
    initialData: false,
    // The library's retries pause out of focus, and the phone is often in a pocket by then. Its interval need not.
    retry: false,
    refetchInterval: () => retryWait ?? (hub && !hub.isConnected() ? POLL_WITHOUT_HUB : POLL_WITH_HUB),
    refetchIntervalInBackground: true,
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
  const syncNow = (): void => void observer.refetch();

  const newTicket = async (): Promise<string> => (await openApi())?.newHubTicket() ?? '';
  let hubMemberId: string | undefined;
  function followMembership(): void {
    const turnedAway = ['other-server', 'needs-code'].includes(sync.store.getState().connection);
    const memberId = turnedAway ? undefined : log.store.getState().membership?.memberId;
    if (memberId === hubMemberId) return;
    hubMemberId = memberId;
    hub?.close();
    hub = memberId ? connectHub(serverUrl(), newTicket, syncNow) : undefined;
    // Has the interval read again: this hub may never connect.
    observer.setOptions(observer.options);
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
