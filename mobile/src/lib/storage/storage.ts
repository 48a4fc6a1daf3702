/** A key and its new text, or null to remove it. */
export type StorageWrite = readonly [key: string, value: string | null];

/** Where the log is kept on this phone. */
export interface Storage {
  /** Lists the keys and starts a fresh view: what was written elsewhere until now no longer counts as stale. */
  open(): Promise<string[]>;
  read(keys: readonly string[]): Promise<(string | null)[]>;
  /** Writes in order. The app may die between any two, so each prefix of `writes` must leave a usable log. */
  write(writes: readonly StorageWrite[]): Promise<void>;
  /** Reports writes by another browser tab. A phone has one writer. */
  onOutsideWrite?(listener: () => void): void;
}

/** Another browser tab wrote since `open`. Nothing was read or written; open again and repeat. */
export class StaleStorageError extends Error {}

/** The phone's storage refused a write, so the change was not made. */
export class SaveError extends Error {
  constructor(cause: unknown) {
    super("Not saved: this phone's storage is full or unavailable. Free some space and try again.", { cause });
  }
}
