// Every check, quickest first.
import { join } from 'node:path';
import { findChromium } from './chromium.js';
import { EXPO_ENV, root, run } from './run.js';

const inApp = { cwd: join(root, 'mobile'), env: EXPO_ENV };

findChromium();
run('npx prettier --check .');
run('npx eslint --max-warnings 0 .');
run('npx tsc -p .');
run('npx tsc -p mobile');
run('npx vitest run');
run('npx jest', inApp);
run('node scripts/test-bundles.js');
run('node scripts/build.js');
run('npx playwright test');
