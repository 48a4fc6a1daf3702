// Builds dist/server.js and dist/web, each only when its sources have changed.
import { readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, sep } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { EXPO_ENV, root, run } from './run.js';
import { filesIn, unlessFresh } from './stamp.js';

const SHARED_INPUTS = ['package-lock.json', 'scripts', 'core/src'];
const APP_INPUTS = [
  'app',
  'assets',
  'plugins',
  'public',
  'src',
  'app.config.ts',
  'babel.config.js',
  'index.ts',
  'metro.config.js',
];
const web = join(root, 'dist/web');

async function buildServer() {
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  await build({
    absWorkingDir: root,
    entryPoints: ['server/src/main.ts'],
    outfile: 'dist/server.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
}

function fillInServiceWorker(id) {
  const worker = join(web, 'service-worker.js');
  const paths = filesIn(web).map((name) => `/${name.replaceAll(sep, '/')}`);
  const files = ['/', ...paths.filter((path) => /^\/(_expo|assets|icons)\/.*(?<!\.wasm)$/.test(path))];
  writeFileSync(worker, readFileSync(worker, 'utf8').replace('= BUILD', `= ${JSON.stringify({ id, files })}`));
}

/** The server sends these as they are, rather than compressing megabytes for each visitor. */
function compressFiles() {
  for (const name of filesIn(web).filter((file) => /^(_expo|assets).*\.(js|ttf|wasm)$/.test(file))) {
    writeFileSync(join(web, `${name}.gz`), gzipSync(readFileSync(join(web, name)), { level: 9 }));
  }
}

function buildWeb(id) {
  rmSync(web, { recursive: true, force: true });
  run('npx expo export --platform web --output-dir ../dist/web', { cwd: join(root, 'mobile'), env: EXPO_ENV });
  fillInServiceWorker(id);
  compressFiles();
}

await unlessFresh({ stamp: 'dist/.server-built', inputs: [...SHARED_INPUTS, 'server/src'] }, buildServer);
await unlessFresh(
  {
    stamp: 'dist/.web-built',
    inputs: [...SHARED_INPUTS, ...APP_INPUTS.map((input) => `mobile/${input}`)],
    settings: process.env.EXPO_PUBLIC_API_URL,
  },
  buildWeb,
);
