import { invalid } from './errors';

/** A full batch has about 2,000. Parsing the half million that fit in 1 MB would hold up other families. */
const MAX_LISTS_AND_OBJECTS = 10_000;
const [QUOTE, BACKSLASH, BRACKET, BRACE] = Buffer.from('"\\[{');

function countListsAndObjects(bytes: Buffer): number {
  let count = 0;
  let isInText = false;
  for (let position = 0; position < bytes.length; position++) {
    const byte = bytes[position];
    if (byte === BACKSLASH) position++;
    else if (byte === QUOTE) isInText = !isInText;
    else if (!isInText && (byte === BRACKET || byte === BRACE)) count++;
  }
  return count;
}

/** Every body is JSON, whatever its declared type: clients label an empty one in all sorts of ways. */
export function parseBody(bytes: Buffer | undefined): unknown {
  if (!bytes?.length) return undefined;
  if (countListsAndObjects(bytes) > MAX_LISTS_AND_OBJECTS) {
    throw invalid(`A body can have at most ${MAX_LISTS_AND_OBJECTS} arrays and objects`);
  }
  try {
    return JSON.parse(bytes.toString());
  } catch {
    throw invalid('The body is not valid JSON');
  }
}
