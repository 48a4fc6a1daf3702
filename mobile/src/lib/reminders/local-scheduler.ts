import type { PermissionStatus, Reminder, ReminderResponse, ReminderScheduler } from './scheduler';

export interface MovableClock {
  now(): number;
  set(instant: number): void;
}

/** A scheduler with no system behind it: tests move its clock and read what would have rung. */
export class LocalScheduler implements ReminderScheduler {
  permission: PermissionStatus = 'granted';
  /** Every reminder that has rung, in order. */
  readonly rung: Reminder[] = [];
  private readonly waiting = new Map<string, Reminder>();
  private readonly onScreen = new Map<string, Reminder>();
  private ringListener?: () => void;
  private responseListener?: (response: ReminderResponse) => void;

  constructor(private readonly clock: MovableClock) {}

  async schedule(reminder: Reminder): Promise<void> {
    this.waiting.set(reminder.id, reminder);
  }

  async cancel(id: string): Promise<void> {
    this.waiting.delete(id);
  }

  async dismiss(id: string): Promise<void> {
    this.onScreen.delete(id);
  }

  async pending(): Promise<Reminder[]> {
    return [...this.waiting.values()].sort((a, b) => a.fireAt - b.fireAt);
  }

  async delivered(): Promise<Reminder[]> {
    return [...this.onScreen.values()];
  }

  async permissionStatus(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === 'undetermined') this.permission = 'granted';
  }

  onRing(listener: () => void): void {
    this.ringListener = listener;
  }

  onResponse(listener: (response: ReminderResponse) => void): void {
    this.responseListener = listener;
  }

  /** Moves the clock and rings what is due by then. */
  async advanceTo(instant: number): Promise<void> {
    this.clock.set(instant);
    for (const reminder of await this.pending()) {
      if (reminder.fireAt > instant) return;
      this.waiting.delete(reminder.id);
      if (this.permission !== 'granted') continue;
      this.rung.push(reminder);
      this.onScreen.set(reminder.id, reminder);
      this.ringListener?.();
    }
  }

  /** Taps the dog's last reminder, or one of its buttons. */
  respond(dogId: string, action: ReminderResponse['action']): void {
    const reminder = this.rung.findLast((rung) => rung.dogIds.includes(dogId));
    if (!reminder) throw new Error(`No reminder has rung for dog ${dogId}`);
    this.responseListener?.({ reminder, action });
  }
}
