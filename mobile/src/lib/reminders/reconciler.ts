/** The one place that schedules, cancels and dismisses reminders. */
import { estimatePotty, estimateSince, type Estimate } from '@potty/core/estimate';
import { SECOND } from '@potty/core/time';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { afterPaint } from '../after-paint';
import type { Log } from '../log/log';
import { OverdueBreaks } from './overdue-breaks';
import { plannedReminders, stillUnanswered } from './planned-reminders';
import { settingsOf, statusesOf } from './preferences';
import type { ReminderState } from './reminder-store';
import type { Reminder, ReminderScheduler } from './scheduler';
import { newestPerDog, withinLimit } from './shared-rings';
import { noticeTimeZone } from './time-zone';

/** Setting a reminder again this close to its time could ring it twice. */
const ABOUT_TO_RING = 2 * SECOND;

interface ReconcilerParts {
  log: Log;
  scheduler: ReminderScheduler;
  store: StoreApi<ReminderState>;
  isPremium: () => boolean | Promise<boolean>;
  uses12HourClock: () => boolean;
  /** Shows the plan outside the app, in step with the rings. */
  onPlanned?: () => Promise<void>;
}

function missingFrom(kept: Reminder[], reminders: Reminder[]): Reminder[] {
  const ids = new Set(kept.map(({ id }) => id));
  return reminders.filter(({ id }) => !ids.has(id));
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export class Reconciler {
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private renewNext = false;
  private estimatedFor = '';
  private readonly overdueBreaks = new OverdueBreaks();

  constructor(private readonly parts: ReconcilerParts) {}

  /**
   * Resolves after a run that began after this call; calls made during a run share the next one. Never rejects.
   * `renew` also sets unchanged reminders again: nothing reports that Android dropped its alarms or allowed exact ones.
   */
  run({ renew = false } = {}): Promise<void> {
    this.renewNext ||= renew;
    this.next ??= this.running.then(() => {
      const renewing = this.renewNext;
      this.next = null;
      this.renewNext = false;
      return this.runOnce(renewing).then(
        () => this.publish({ schedulingError: null }),
        (error: unknown) => this.publish({ schedulingError: messageOf(error) }),
      );
    });
    return (this.running = this.next);
  }

  /** Runs after every change to the log, and after a ring, which may leave a later reminder to set. */
  watch(): void {
    let isWaiting = false;
    const runSoon = (): void => {
      if (isWaiting) return;
      isWaiting = true;
      afterPaint(() => {
        isWaiting = false;
        void this.run();
      });
    };
    this.parts.log.store.subscribe(runSoon);
    this.parts.scheduler.onRing(runSoon);
  }

  private async runOnce(renew: boolean): Promise<void> {
    const { log, scheduler, store, uses12HourClock } = this.parts;
    noticeTimeZone();
    // A log that cannot be read throws here, rather than looking empty and cancelling everything.
    await log.open();
    await this.refreshEstimates();
    const [pending, delivered, permission] = await Promise.all([
      scheduler.pending(),
      scheduler.delivered(),
      scheduler.permissionStatus(),
    ]);
    this.publish({ permission });
    // Until it has been fetched again, what the system holds is the best plan there is.
    if (await log.isMissing()) return;

    const snapshot = log.store.getState();
    const { clockOffset } = snapshot;
    const now = log.now() - clockOffset;
    const statuses = statusesOf(snapshot, store.getState().estimates, now + clockOffset);
    const planned = plannedReminders(snapshot, statuses, uses12HourClock());
    const staying = stillUnanswered(delivered, planned, statuses, clockOffset);
    const held = new Map(pending.map((reminder) => [reminder.id, reminder]));
    // One whose time has come stays for as long as the system has not rung it. Of lost ones, the last is enough.
    const latest = newestPerDog(planned.filter(({ fireAt }) => fireAt <= now));
    for (const dogId of this.overdueBreaks.find(statuses)) {
      const overdue = latest.find(({ dogIds }) => dogIds.includes(dogId));
      if (overdue) held.set(overdue.id, { ...overdue, lost: true });
    }
    const wanted = withinLimit(
      planned.filter((reminder) => {
        const before = held.get(reminder.id);
        return reminder.fireAt > now || (before && (!before.lost || latest.includes(reminder)));
      }),
    );

    const hand = async (reminder: Reminder): Promise<void> => {
      const before = held.get(reminder.id);
      if (before && !before.lost && before.fireAt <= now + ABOUT_TO_RING) return;
      // When the last dog of a minute drops out, the others' time may have passed while they waited for it.
      const next = before && reminder.fireAt <= now ? { ...reminder, fireAt: before.fireAt } : reminder;
      if (renew || replaceEqualDeep(before, next) !== before) await scheduler.schedule(next);
    };
    const results = await Promise.allSettled([
      ...missingFrom(staying, delivered).map(({ id }) => scheduler.dismiss(id)),
      // Cancelling comes first, to make room within the system's limit.
      ...missingFrom(wanted, pending).map(({ id }) => scheduler.cancel(id)),
      ...wanted.map(hand),
    ]);
    await this.parts.onPlanned?.();
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Time alone changes no estimate: one that shrank as old days dropped out could skip a reminder. */
  private async refreshEstimates(): Promise<void> {
    const { log, isPremium } = this.parts;
    const premium = await isPremium();
    const { dogs, preferences, entriesVersion } = log.store.getState();
    const asking = dogs
      .map(({ id }) => ({ dogId: id, settings: settingsOf({ dogs, preferences }, id) }))
      .filter(({ settings }) => premium && settings.useEstimate);
    const question = JSON.stringify([asking, entriesVersion, new Date(log.now()).getTimezoneOffset()]);
    if (question === this.estimatedFor) return;

    const estimates: Record<string, Estimate> = {};
    for (const { dogId, settings } of asking) {
      const potties = await log.read({ dogId, types: ['pee', 'poop'], from: estimateSince(log.now()) });
      estimates[dogId] = estimatePotty(potties, settings, log.now());
    }
    this.estimatedFor = question;
    this.publish({ estimates });
  }

  private publish(changes: Partial<ReminderState>): void {
    this.parts.store.setState((state) => replaceEqualDeep(state, { ...state, ...changes }), true);
  }
}
