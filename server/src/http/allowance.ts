import { MINUTE } from '@potty/core/time';

export interface Rate {
  atOnce: number;
  perMinute: number;
}

/** How much each key may still use. It refills by the time that really passed, whatever the server's clock is set to. */
export class Allowance {
  /** When each key's allowance is whole again. */
  private readonly wholeAt = new Map<string, number>();
  private sweptAt = 0;

  constructor(private readonly rate: Rate) {}

  /** The milliseconds until `amount` can be used, or 0. */
  waitFor(key: string, amount: number): number {
    return Math.max(0, this.refillLeft(key) + this.timeFor(amount - this.rate.atOnce));
  }

  /** A negative amount gives some back. */
  use(key: string, amount: number): void {
    const now = performance.now();
    this.wholeAt.set(key, now + this.refillLeft(key) + this.timeFor(amount));
    if (now - this.sweptAt < MINUTE) return;
    this.sweptAt = now;
    for (const [other, time] of this.wholeAt) if (time <= now) this.wholeAt.delete(other);
  }

  private refillLeft(key: string): number {
    return Math.max(0, (this.wholeAt.get(key) ?? 0) - performance.now());
  }

  private timeFor(amount: number): number {
    return (amount / this.rate.perMinute) * MINUTE;
  }
}
