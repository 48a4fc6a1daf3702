import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './run.js';

/** The files in a folder and below it, as paths from that folder. */
export function filesIn(folder) {
  const names = readdirSync(folder, { recursive: true });
  return names.filter((name) => statSync(join(folder, name)).isFile()).sort();
}

/** Runs `make` unless `stamp` says that it last ran on the same `inputs` (files and folders) and `settings`. */
export async function unlessFresh({ stamp, inputs, settings = '' }, make) {
  const hash = createHash('sha256').update(settings);
  for (const input of inputs) {
    const path = join(root, input);
    for (const name of statSync(path).isFile() ? [''] : filesIn(path)) {
      if (!/\.test\.tsx?$/.test(name)) hash.update(name).update(readFileSync(join(path, name)));
    }
  }
  const digest = hash.digest('hex');
  const stampFile = join(root, stamp);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === digest) return;
  rmSync(stampFile, { force: true });
  await make(digest);
  writeFileSync(stampFile, digest);
}
