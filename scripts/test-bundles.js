// Exports the iOS and Android release bundles, and runs them against the server. Bytecode would not run in Node.
import { join } from 'node:path';
import { BUNDLED_SERVER_URL, EXPO_ENV, root, run } from './run.js';

run('npx expo export --platform ios --platform android --no-bytecode --output-dir ../dist/phones', {
  cwd: join(root, 'mobile'),
  env: { ...EXPO_ENV, EXPO_PUBLIC_API_URL: BUNDLED_SERVER_URL },
});
run('npx vitest run --root mobile/test/bundles');
