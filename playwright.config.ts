import { defineConfig } from '@playwright/test';

import { BROWSER_LAUNCH, PHONE } from './e2e/support/browser';

export default defineConfig({
  testDir: 'e2e',
  reporter: 'list',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { ...PHONE, launchOptions: BROWSER_LAUNCH },
});
