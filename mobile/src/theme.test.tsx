import { contrast, DOG_COLORS, inkOn, palettes, WHITE } from './theme';

describe.each(Object.entries(palettes))('the %s scheme', (_name, colors) => {
  test('every ink reads on every ground that it is used on', () => {
    const pairs = [
      ...['text', 'quiet', 'accent', 'good', 'attention', 'danger'].flatMap((ink) => [
        [ink, 'page'],
        [ink, 'card'],
      ]),
      ...['accentTint', 'goodTint', 'attentionTint', 'dangerTint'].flatMap((ground) => [
        ['text', ground],
        ['quiet', ground],
        ['accent', ground],
      ]),
      ['onMain', 'main'],
      ['accentOnMain', 'main'],
      ['attention', 'attentionTint'],
      ['danger', 'dangerTint'],
    ];
    expect(pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < 4.5)).toEqual([]);
  });

  test("the dogs' colours and a field's edge stand out from a card", () => {
    const marks = [...DOG_COLORS.map(({ color }) => color), colors.outline];
    expect(marks.filter((color) => contrast(color, colors.card) < 3)).toEqual([]);
  });
});

test("an initial reads on any colour, and is white on the app's own", () => {
  const shortHex = Array.from({ length: 4096 }, (_, value) => value.toString(16).padStart(3, '0'));
  const colors = shortHex.map((hex) => `#${hex.replace(/./g, '$&$&')}`);
  expect(colors.filter((color) => contrast(color, inkOn(color)) < 4.5)).toEqual([]);
  expect(DOG_COLORS.filter(({ color }) => inkOn(color) !== WHITE)).toEqual([]);
});
