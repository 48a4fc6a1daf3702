import { defineConfig } from '@playwright/test';
import { findChromium, QUIET_BROWSER } from './scripts/chromium.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: { actionTimeout: 15_000, launchOptions: { executablePath: findChromium(), args: QUIET_BROWSER } },
});
