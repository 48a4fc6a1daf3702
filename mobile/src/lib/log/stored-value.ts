/** Reads JSON from storage. Undefined means that it is damaged: not JSON, or not of the expected shape. */
export function parseStored<Value>(text: string, hasShape: (value: Value) => unknown): Value | undefined {
  try {
    const value = JSON.parse(text) as Value;
    return hasShape(value) ? value : undefined;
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
