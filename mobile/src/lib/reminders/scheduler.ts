export type PermissionStatus = 'granted' | 'denied' | 'undetermined' | 'unsupported';

/** `fireAt` is on the device's own clock, which is the one that the system rings by. */
export interface Reminder {
  dogId: string;
  fireAt: number;
  text: string;
}

export const REMINDER_TITLE = 'Potty break';
export const REMINDER_BUTTONS = ['pee_outside', 'poop_outside', 'snooze'] as const;

/** A tap on a delivered reminder, or on one of its buttons. */
export interface ReminderResponse {
  dogId: string;
  /** Tells this delivery from the dog's others. It is the same each time the system reports one tap. */
  rungAt: number;
  action: 'open' | (typeof REMINDER_BUTTONS)[number];
}

/** Holds at most one pending and one delivered reminder for each dog. */
export interface ReminderScheduler {
  /** Replaces the dog's pending reminder. */
  schedule(dogId: string, fireAt: number, text: string): Promise<void>;
  /** Leaves a delivered reminder on screen. */
  cancel(dogId: string): Promise<void>;
  /** Takes a delivered reminder off the screen. */
  dismiss(dogId: string): Promise<void>;
  pending(): Promise<Reminder[]>;
  delivered(): Promise<Reminder[]>;
  permissionStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<void>;
  /** Called when a reminder rings while the app is running. */
  onRing(listener: () => void): void;
  onResponse(listener: (response: ReminderResponse) => void): void;
}
