/** This version of the app cannot go on, and no connection can cure that. */
export class UpdateNeededError extends Error {
  constructor(reason: string, cause?: unknown) {
    super(`${reason} Update the app.`, { cause });
  }
}
