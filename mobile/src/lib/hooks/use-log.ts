import { useStore } from 'zustand';
import type { LogSnapshot } from '../log/snapshot';
import type { SyncStatus } from '../sync/sync';
import { phone } from '../this-phone';

/** A part of the log. `select` must return something stored or a plain value, not a new object. */
export function useLog<Part>(select: (snapshot: LogSnapshot) => Part): Part {
  return useStore(phone.log.store, select);
}

export function useSyncStatus<Part>(select: (status: SyncStatus) => Part): Part {
  return useStore(phone.sync.store, select);
}
