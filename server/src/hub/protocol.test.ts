import fc from 'fast-check';
import { expect, it } from 'vitest';
import { MAX_MESSAGE_LENGTH, MessageReader } from './protocol';

const HANDSHAKE = '{"protocol":"json","version":1}\u001e';
const PING = '{"type":6}\u001e';

it('reads the same messages wherever the frames are cut', () => {
  const stream = HANDSHAKE + PING + PING + '{"type":7}\u001e';
  fc.assert(
    fc.property(fc.array(fc.nat(stream.length)), (cuts) => {
      const reader = new MessageReader();
      const ends = [...cuts.sort((a, b) => a - b), stream.length];
      const events = ends.flatMap((end, index) => reader.read(stream.slice(ends[index - 1] ?? 0, end)));
      expect(events.map((event) => event.kind)).toEqual(['handshake', 'ping', 'ping', 'close']);
    }),
    { seed: 1 },
  );
});

it('refuses anything else with a reason, before or after the handshake, and reads no further', () => {
  const junk = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.json(),
    fc.constantFrom(
      '['.repeat(2000) + ']'.repeat(2000),
      '['.repeat(100_000),
      '{"protocol":"messagepack","version":1}',
      '{"protocol":"json","version":99}',
      '{"type":1,"target":"changed","arguments":[]}',
    ),
  );
  fc.assert(
    fc.property(fc.boolean(), junk, (greeted, text) => {
      const reader = new MessageReader();
      if (greeted) reader.read(HANDSHAKE);
      expect(reader.read(`${text}\u001e${PING}`)).toEqual([{ kind: 'invalid', reason: expect.any(String) }]);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

it('does not collect a message without end', () => {
  const reader = new MessageReader();
  expect(reader.read(' '.repeat(MAX_MESSAGE_LENGTH))).toEqual([]);
  expect(reader.read(' ')).toEqual([{ kind: 'invalid', reason: 'The message is too long' }]);
});
