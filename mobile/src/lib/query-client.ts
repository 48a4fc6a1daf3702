import { notifyManager, QueryClient } from '@tanstack/react-query';

// The default timer would let a screen draw a frame without an answer that the log already has in memory.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

/** Calls run whatever the device says about its network: offline, they must fail with a message, not wait. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false },
    mutations: { networkMode: 'always' },
  },
});

export const queryKeys = {
  sync: ['sync'],
  syncModule: ['sync-module'],
  phones: (family: readonly unknown[]) => ['phones', family],
  /** A question to the local log, as of one version of its entries. */
  log: (question: readonly unknown[], entriesVersion: number) => ['log', question, entriesVersion],
} as const;
