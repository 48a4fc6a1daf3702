import type { ErrorReply } from '@potty/core/api';

/** No answer from our own server: no network, a time-out, or a proxy or hotel Wi-Fi answering in its place. */
export class UnreachableError extends Error {
  constructor(cause?: unknown) {
    super("Can't reach the server. Check your connection and try again.", { cause });
  }
}

/** The server took a change to the family, and the sync that fetches its receipt did not get through. */
export class UnconfirmedError extends UnreachableError {
  override message = 'The server made this change, but then the connection dropped. It will show once you are online.';
}

/** A fault of the build, which no connection can cure. */
export class NoAddressError extends Error {
  constructor() {
    super('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
  }
}

/** Our own server's error, with its message. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply,
    readonly retryAfterSeconds = 0,
  ) {
    super(reply.message);
  }

  /** The server understood the request and will not take it; sending it again later is unlikely to help. */
  get isRefusal(): boolean {
    return this.status < 500 && ![401, 408, 429].includes(this.status) && !isRollback(this);
  }
}

/** The server has lost changes that this phone saw. */
export function isRollback(error: unknown): boolean {
  return error instanceof ApiError && error.reply.code === 'rolled_back';
}

export function hasStatus(error: unknown, status: number): error is ApiError {
  return error instanceof ApiError && error.status === status;
}
