import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

interface Line {
  length: number;
  /** Resolves when the last in line has had its turn. */
  end: Promise<unknown>;
}

/** A longer turn was spent waiting for the database, not holding the process. */
const LONGEST_REST = 100;

/**
 * Runs each key's work one piece at a time. While more is waiting, a key rests as long as it worked, which leaves half
 * of the time to the others.
 */
export class Turns {
  private readonly lines = new Map<string, Line>();

  inLine(key: string): number {
    return this.lines.get(key)?.length ?? 0;
  }

  take<T>(key: string, work: () => T | Promise<T>): Promise<T> {
    const line = this.lines.get(key) ?? { length: 0, end: Promise.resolve() };
    this.lines.set(key, line);
    line.length++;

    let startedAt = 0;
    const result = line.end.then(() => {
      startedAt = performance.now();
      return work();
    });
    const rest = async (): Promise<void> => {
      const worked = performance.now() - startedAt;
      // SQLite answers without yielding, so calls that came together are not in line until the loop has turned.
      await setImmediate();
      if (line.length > 1) await sleep(Math.min(worked, LONGEST_REST));
      if (--line.length === 0) this.lines.delete(key);
    };
    line.end = result.then(rest, rest);
    return result;
  }
}
