/** The one place that schedules, cancels and dismisses reminders. */
import { estimatePotty, estimateSince, type Estimate } from '@potty/core/estimate';
import { namesOf } from '@potty/core/names';
import { reminderTimes } from '@potty/core/reminder-plan';
import { reminderText } from '@potty/core/reminder-text';
import { MINUTE, SECOND } from '@potty/core/time';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import { afterPaint } from '../after-paint';
import type { Log } from '../log/log';
import { reminderInput, settingsOf } from './preferences';
import type { ReminderState } from './reminder-store';
import type { Reminder, ReminderScheduler } from './scheduler';
import { noticeTimeZone } from './time-zone';

/** Setting a reminder again this close to its time could ring it twice. */
const ABOUT_TO_RING = 2 * SECOND;
/** How long the dog's next reminder waits for the system to deliver one that is due. */
const DELIVERY_GRACE = MINUTE;

interface ReconcilerParts {
  log: Log;
  scheduler: ReminderScheduler;
  store: StoreApi<ReminderState>;
  isPremium: () => boolean | Promise<boolean>;
  uses12HourClock: () => boolean;
}

/** The text names the last potty, so a reminder stops being the same once a newer one is logged. */
function isSame(a: Reminder, b: Reminder | undefined): boolean {
  return a.fireAt === b?.fireAt && a.text === b.text;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

export class Reconciler {
  private running: Promise<void> = Promise.resolve();
  private next: Promise<void> | null = null;
  private renewNext = false;
  private estimatedFor = '';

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
    const { log, scheduler } = this.parts;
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

    const wanted = this.wantedByDog();
    const now = log.now() - log.store.getState().clockOffset;
    const isWanted = (reminder: Reminder): boolean =>
      wanted.get(reminder.dogId)?.some((other) => isSame(reminder, other)) ?? false;

    const settle = async (dogId: string): Promise<void> => {
      const held = pending.find((reminder) => reminder.dogId === dogId);
      const next = wanted.get(dogId)?.find(({ fireAt }) => fireAt > now);
      // The plan drops a time the moment it arrives, while the system may not have rung it yet.
      const isRinging = held && held.fireAt <= now + ABOUT_TO_RING && isWanted(held);
      if (isRinging && (!next || now - held.fireAt < DELIVERY_GRACE)) return;
      if (!next) return held && scheduler.cancel(dogId);
      if (renew || !isSame(next, held)) await scheduler.schedule(dogId, next.fireAt, next.text);
    };
    // What is pending may name dogs that were deleted, or a family that was left, while the app was closed.
    const dogIds = new Set([...wanted.keys(), ...pending.map(({ dogId }) => dogId)]);
    const results = await Promise.allSettled([
      ...delivered.filter((reminder) => !isWanted(reminder)).map(({ dogId }) => scheduler.dismiss(dogId)),
      ...[...dogIds].map(settle),
    ]);
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  /** Each dog's reminders, past ones included, on the device's clock. */
  private wantedByDog(): Map<string, Reminder[]> {
    const { log, store, uses12HourClock } = this.parts;
    const snapshot = log.store.getState();
    const names = namesOf(snapshot);
    return new Map(
      snapshot.dogs.map(({ id: dogId }) => {
        const input = reminderInput(snapshot, store.getState().estimates, dogId, log.now());
        const facts = { dogName: names.dog(dogId), state: input.state, members: snapshot.members };
        const reminders = reminderTimes(input).map((plan) => ({
          dogId,
          fireAt: plan.fireAt - snapshot.clockOffset,
          text: reminderText({ ...facts, plan, hour12: uses12HourClock() }),
        }));
        return [dogId, reminders];
      }),
    );
  }

  /** Time alone changes no estimate: one that shrank as old days dropped out could skip a reminder. */
  private async refreshEstimates(): Promise<void> {
    const { log, isPremium } = this.parts;
    const premium = await isPremium();
    const { dogs, preferences, entriesVersion } = log.store.getState();
    const asking = dogs
      .map(({ id }) => ({ dogId: id, settings: settingsOf(preferences, id) }))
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
