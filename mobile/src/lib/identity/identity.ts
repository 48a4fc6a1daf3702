/** Holds the secret uuid that is this phone's bearer token. */
export interface Identity {
  /** Null only when there is no token. A read that fails throws, so that it never leads to a new identity. */
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  forget(): Promise<void>;
}
