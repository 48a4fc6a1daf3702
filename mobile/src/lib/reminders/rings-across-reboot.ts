/**
 * After a reboot, expo-notifications on Android forgets every ring whose time passed while the phone was off, and
 * leaves no trace. So the app keeps its own list of what it handed over. Rings go on if that cannot be read or saved.
 */
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Reminder } from './scheduler';

const KEY = 'handed-rings';

export class RingsAcrossReboot {
  private handed: Map<string, Reminder> | null = null;
  private saving: Promise<void> | null = null;

  /** Takes what the system holds now, and returns what a reboot since the app last ran has dropped from it. */
  async findDropped(held: Reminder[]): Promise<Reminder[]> {
    const before = this.handed ? [] : await this.handedBeforeReboot().catch(() => []);
    const handed = new Map(held.map((reminder) => [reminder.id, reminder]));
    this.handed = handed;
    await this.save();
    return before.filter(({ id }) => !handed.has(id));
  }

  add(reminder: Reminder): Promise<void> {
    this.handed?.set(reminder.id, reminder);
    return this.save();
  }

  /** React Native's `performance.now()` counts from the phone's start, so only a reboot makes it go back. */
  private async handedBeforeReboot(): Promise<Reminder[]> {
    const text = await AsyncStorage.getItem(KEY);
    if (!text) return [];
    const { uptime, reminders } = JSON.parse(text) as { uptime: number; reminders: Reminder[] };
    return performance.now() < uptime ? reminders : [];
  }

  /** Rings are handed over many at a time, and those share one write. */
  private save(): Promise<void> {
    this.saving ??= Promise.resolve().then(() => {
      this.saving = null;
      const list = { uptime: performance.now(), reminders: [...(this.handed?.values() ?? [])] };
      return AsyncStorage.setItem(KEY, JSON.stringify(list)).catch(() => undefined);
    });
    return this.saving;
  }
}
