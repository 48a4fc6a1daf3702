import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@potty/core/time';
import type { FastifyBaseLogger } from 'fastify';
import type { Context } from './context';
import { forgetOldAttempts } from './http/rate-limits';
import { forgetOldTickets } from './hub/tickets';
import { resumeErasing } from './resources/erasing';

/** About as long as a step of erasing, which leaves half of the time to requests. */
const PAUSE_BETWEEN_STEPS = 20;

/** Removes what must not be kept. It also runs at the start and every minute, which makes up for a crash or an outage. */
export class Housekeeper {
  private readonly timer = setInterval(() => this.wake(), MINUTE).unref();
  private rounds = Promise.resolve();
  private stopped = false;

  constructor(
    private readonly context: Context,
    private readonly log: FastifyBaseLogger,
  ) {
    this.wake();
  }

  wake(): void {
    this.rounds = this.rounds.then(() => this.round());
  }

  /** Resolves once the database is no longer in use. */
  stop(): Promise<void> {
    this.stopped = true;
    clearInterval(this.timer);
    return this.rounds;
  }

  private async round(): Promise<void> {
    try {
      if (!this.stopped) await forgetOldAttempts(this.context);
      if (!this.stopped) await forgetOldTickets(this.context);
      while (!this.stopped && (await resumeErasing(this.context))) await sleep(PAUSE_BETWEEN_STEPS);
    } catch (error) {
      // Only the stack: a database error can hold the values of a row.
      this.log.error({ stack: (error as Error).stack }, 'Housekeeping failed, and runs again within a minute');
    }
  }
}
