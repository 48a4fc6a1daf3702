/** Reads JSON from storage. Undefined means that it is damaged: it is not JSON, or `read` threw or turned it down. */
export function parseStored<Stored, Value>(
  text: string,
  read: (stored: Stored) => Value | false | undefined,
): Value | undefined {
  try {
    const value = read(JSON.parse(text) as Stored);
    return value === false ? undefined : value;
  } catch {
    return undefined;
  }
}

/** The numbers of the keys `prefix0`, `prefix1` and so on, ascending. */
export function numbersUnder(prefix: string, keys: readonly string[]): number[] {
  return keys
    .filter((key) => key.startsWith(prefix))
    .map((key) => Number(key.slice(prefix.length)))
    .sort((a, b) => a - b);
}
