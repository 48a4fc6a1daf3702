import { CLOCK_TOLERANCE, correctionOf } from '@potty/core/clocks';
import type { Household } from './household';

export interface Clock {
  now(): number;
  /** Milliseconds that setting the clock does not move. They may stand still while the device sleeps. */
  uptime(): number;
}

/** The device's clock with its correction, which lapses as soon as that clock is seen to be put right. */
export class CorrectedClock {
  private followed = 0;
  private offset = 0;
  /** By the device's clock, and from before this launch at first. */
  private lastTime = 0;
  private startedAt = 0;
  /** When the device's clock could last have been set unseen: at launch, or in sleep. */
  private lastBreak = 0;

  constructor(
    private readonly device: Clock,
    private readonly onPutRight: () => void,
  ) {}

  /** Every time from this one on was corrected, and read with the device's clock set as it is now. */
  get steadySince(): number {
    return this.offset === 0 ? Infinity : this.lastBreak + this.offset;
  }

  follow(clocks: Household['clocks']): void {
    if (correctionOf(clocks) === this.followed) return;
    this.offset = this.followed = correctionOf(clocks);
    this.lastTime = clocks?.checkedAt ?? 0;
    this.startedAt = this.device.now() - this.device.uptime();
    this.noteBreak(this.device.now());
  }

  now(): number {
    const time = this.device.now();
    if (this.offset !== 0 && this.wasPutRight(time)) {
      this.offset = 0;
      this.onPutRight();
    }
    return time + this.offset;
  }

  /** With the latest time read so far, by which the next launch can tell that the clock was set back. */
  checked(household: Household | null): Household | null {
    if (this.offset === 0 || !household?.clocks) return household;
    const checkedAt = Math.max(household.clocks.checkedAt, this.lastTime);
    return { ...household, clocks: { ...household.clocks, checkedAt } };
  }

  /** Sleep looks like a jump forwards, so for a slow clock only a jump by the correction counts. */
  private wasPutRight(time: number): boolean {
    const startedAt = time - this.device.uptime();
    const jump = startedAt - this.startedAt;
    const slack = Math.min(CLOCK_TOLERANCE, Math.abs(this.offset) / 2);
    const wentBack = jump < -slack || time < this.lastTime - slack;
    if (Math.abs(jump) > slack) this.noteBreak(time);
    this.startedAt = startedAt;
    this.lastTime = time;
    return this.offset < 0 ? wentBack : Math.abs(jump - this.offset) < slack;
  }

  private noteBreak(time: number): void {
    this.lastBreak = Math.max(time, this.lastTime + 1);
  }
}
