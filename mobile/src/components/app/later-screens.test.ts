import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

async function exportsOf(file) {
  const entryPoints = [fileURLToPath(new URL(file, import.meta.url))];
  const { metafile } = await build({ entryPoints, format: 'esm', write: false, metafile: true });
  return Object.values(metafile.outputs)[0].exports;
}

// Routes are type-checked against the phone's list alone.
test('a browser has every later screen that a phone has', async () => {
  const onPhones = await exportsOf('later-screens.ts');
  expect(onPhones).toContain('EditEntryScreen');
  expect(await exportsOf('later-screens.web.ts')).toEqual(onPhones);
});
