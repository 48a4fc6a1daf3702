import { defineConfig } from 'vitest/config';

// These run the iOS and Android release bundles, which `scripts/test-bundles.js` exports first.
export default defineConfig({
  test: { include: ['*.spec.ts'], env: { TZ: 'UTC' }, testTimeout: 60_000, expect: { poll: { timeout: 20_000 } } },
});
