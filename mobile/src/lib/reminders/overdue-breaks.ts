/**
 * A late sync or edit can show that an overnight break was due before this phone knew of it. Waiting for the next one
 * would leave up to twice the interval in silence, so such a break rings at once.
 */
import type { DogStatus } from '@potty/core/dog-status';
import { nightsBetween } from '@potty/core/night-window';
import { lastOuting } from '@potty/core/reminder-trips';
import { MINUTE } from '@potty/core/time';

function outingAt({ state }: DogStatus): number {
  return lastOuting(state)?.occurredAt ?? 0;
}

function lastRingBy(now: number, { pastRings, rings }: DogStatus): number {
  return [...pastRings, ...rings].findLast(({ fireAt }) => fireAt <= now)?.fireAt ?? 0;
}

function isSilentTooLong({ settings, pastRings, plan, offDutyUntil, now }: DogStatus, rangAt: number): boolean {
  const [night] = nightsBetween(now, now, settings);
  if (!night || !settings.overnightMinutes || offDutyUntil !== null) return false;
  const wasMissed = pastRings.some(({ fireAt }) => fireAt >= night.start);
  return wasMissed && Math.min(plan?.fireAt ?? Infinity, night.end) - rangAt > settings.overnightMinutes * MINUTE;
}

export class OverdueBreaks {
  private readonly known = new Map<string, { status: DogStatus; rangAt: number }>();

  /** Call it with each new plan. Returns the dogs that have such a break since the last. */
  find(statuses: Record<string, DogStatus>): string[] {
    return Object.entries(statuses).flatMap(([dogId, status]) => {
      const before = this.known.get(dogId) ?? { status, rangAt: 0 };
      // A break that came before a deleted potty has rung already.
      const answered = lastRingBy(outingAt(before.status), status);
      const rangAt = Math.max(before.rangAt, answered, lastRingBy(status.now, before.status));
      const isOverdue = outingAt(status) !== outingAt(before.status) && isSilentTooLong(status, rangAt);
      this.known.set(dogId, { status, rangAt: isOverdue ? status.now : rangAt });
      return isOverdue ? [dogId] : [];
    });
  }
}
