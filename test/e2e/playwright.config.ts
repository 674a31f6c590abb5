import { defineConfig } from '@playwright/test';

// Workers load this file again, and inherit the name that the first process chose.
process.env.E2E_RUN ??= String(process.pid);

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/global-setup.ts',
  outputDir: `../../test-results/e2e-${process.env.E2E_RUN}`,
  reporter: 'list',
  forbidOnly: !!process.env.CI,
  // Each worker runs a browser, a server and a database.
  workers: 2,
  // FlashList's scroll correction is timer-based on web and can race. The report lists each retry.
  retries: 1,
  // Only to end a hang: no test is about speed.
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: { actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
