import type { Estimate } from '@potty/core/estimate';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus } from './scheduler';

/** What the reconciler has found out, for screens to show. */
export interface ReminderState {
  /** By dog id, for a premium member's dogs that have "Use estimate" on. */
  estimates: Record<string, Estimate>;
  /** Null until the system has answered. */
  permission: PermissionStatus | null;
  /** Why the last attempt to set the reminders failed. */
  schedulingError: string | null;
  /** Why a press on a notification or on a permission notice came to nothing. */
  actionError: string | null;
}

export function createReminderStore(): StoreApi<ReminderState> {
  return createStore<ReminderState>(() => ({
    estimates: {},
    permission: null,
    schedulingError: null,
    actionError: null,
  }));
}

/** This phone's. It lives apart from the scheduler, so that Home can read it without loading that. */
export const reminderStore = createReminderStore();
