import { CLOCK_TOLERANCE, correctionOf } from '@potty/core/clocks';
import { replaceEqualDeep } from '@tanstack/react-query';
import type { Household } from './household';

export interface Clock {
  now(): number;
  /** Milliseconds that setting the clock does not move. They may stand still while the device sleeps. */
  uptime(): number;
}

/** The device's clock with its correction, which lapses as soon as that clock is seen to be put right. */
export class CorrectedClock {
  private offset = 0;
  private followed: Household['clocks'] = null;
  private startedAt = 0;

  constructor(
    private readonly device: Clock,
    private readonly onPutRight: () => void,
  ) {}

  follow(clocks: Household['clocks']): void {
    if (replaceEqualDeep(this.followed, clocks) === this.followed) return;
    this.followed = clocks;
    this.offset = correctionOf(clocks);
    this.startedAt = this.device.now() - this.device.uptime();
  }

  now(): number {
    const time = this.device.now();
    if (this.offset !== 0 && this.wasPutRight(time)) {
      this.offset = 0;
      this.onPutRight();
    }
    return time + this.offset;
  }

  /** Sleep looks like a jump forwards, so only a jump by the correction counts. One backwards shows after a restart too. */
  private wasPutRight(time: number): boolean {
    const startedAt = time - this.device.uptime();
    const jump = startedAt - this.startedAt;
    this.startedAt = startedAt;
    const wentBack = this.offset < 0 && time < (this.followed?.checkedAt ?? 0) - CLOCK_TOLERANCE;
    return wentBack || Math.abs(jump - this.offset) < Math.min(CLOCK_TOLERANCE, Math.abs(this.offset) / 2);
  }
}
