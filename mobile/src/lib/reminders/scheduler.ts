import type { RingKind } from '@potty/core/reminder-plan';
import { tapLabel } from '@potty/core/taps';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** One notification. A dog can be in several, and dogs that ring in the same minute share one. */
export interface Reminder {
  /** Stays the same when only its dogs or its words change. */
  id: string;
  kind: RingKind;
  dogIds: string[];
  /** On the device's own clock, which is the one that the system rings by. */
  fireAt: number;
  title: string;
  text: string;
}

export interface PendingReminder extends Reminder {
  /** Its time has passed and the system will never ring it, as when the phone was off. */
  lost?: boolean;
}

/** iOS drops any more than this. */
export const MAX_PENDING = 64;

export const REMINDER_BUTTONS = ['pee_outside', 'poop_outside', 'no_luck'] as const;
export type ReminderButton = (typeof REMINDER_BUTTONS)[number];

const FOR_ALL = { pee_outside: 'All peed', poop_outside: 'All pooped', no_luck: 'No luck for all' };

/** A button on a shared reminder says that it logs for every dog named there. A check-in has no buttons. */
export function buttonLabel(button: ReminderButton, isShared: boolean): string {
  return isShared ? FOR_ALL[button] : tapLabel(button);
}

/** A tap on a delivered reminder, or on one of its buttons. The system may report one tap twice. */
export interface ReminderResponse {
  reminder: Reminder;
  action: 'open' | ReminderButton;
}

export interface ReminderScheduler {
  /** Replaces a pending reminder of the same id. A time that has passed rings at once. */
  schedule(reminder: Reminder): Promise<void>;
  /** Leaves a delivered reminder on screen. */
  cancel(id: string): Promise<void>;
  /** Takes a delivered reminder off the screen. */
  dismiss(id: string): Promise<void>;
  pending(): Promise<PendingReminder[]>;
  delivered(): Promise<Reminder[]>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Called when a reminder rings while the app is running. */
  onRing(listener: () => void): void;
  onResponse(listener: (response: ReminderResponse) => void): void;
}
