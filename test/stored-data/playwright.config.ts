import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config';

export default defineConfig({
  ...e2eConfig,
  globalSetup: ['../e2e/support/global-setup.ts', '../screens/support/global-setup.ts'],
});
