import fc from 'fast-check';
import { expect, test } from 'vitest';
import { guardFormulas, unguardFormulas } from './formula-guard';

test('no piece of a guarded text starts a formula, and unguarding gives the text back', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'a;\t\n "\'=+-@') });
  const property = fc.property(texts, (text) => {
    const guarded = guardFormulas(text);
    for (const cell of guarded.split(/[;\t\n]/)) expect(cell).not.toMatch(/^[ "]*[=+\-@]/);
    expect(unguardFormulas(guarded)).toBe(text);
  });
  fc.assert(property, { seed: 17, numRuns: 1000 });
});
