import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `*.test.ts` runs here, in Node. `*.test.tsx` needs React Native and runs under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('mobile/src', import.meta.url)) } },
  test: { include: ['{core,server,mobile}/{src,test}/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 60_000 },
});
