// Runs the iOS and Android release bundles against the server.
import { exportBundles } from './export-bundles.js';
import { run } from './run.js';

exportBundles();
run('npx vitest run --root mobile/test/bundles');
