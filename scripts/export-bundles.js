import { join } from 'node:path';
import { BUNDLED_SERVER_URL, EXPO_ENV, root, run } from './run.js';

/** Writes the iOS and Android release bundles to dist/phones. Bytecode would not run in Node. */
export function exportBundles() {
  run('npx expo export --platform ios --platform android --no-bytecode --output-dir ../dist/phones', {
    cwd: join(root, 'mobile'),
    env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: BUNDLED_SERVER_URL },
  });
}
