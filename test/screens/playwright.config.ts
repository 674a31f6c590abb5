import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { defineConfig } from '@playwright/test';
import e2eConfig from '../e2e/playwright.config';

const SPEC_SUFFIX = '.spec.ts';

// One project an area, so that each area gets its own worker and with it its own copy of the seed.
const areas = readdirSync(__dirname)
  .filter((file) => file.endsWith(SPEC_SUFFIX))
  .map((file) => ({ name: basename(file, SPEC_SUFFIX), testMatch: file }));

export default defineConfig({
  ...e2eConfig,
  globalSetup: ['../e2e/support/global-setup.ts', './support/global-setup.ts'],
  outputDir: `../../test-results/screens-${process.env.E2E_RUN}`,
  timeout: 600_000,
  projects: [
    ...areas,
    // A file filter on the command line excludes this project, so only a full run checks coverage.
    {
      name: 'coverage',
      testMatch: 'route-coverage.ts',
      dependencies: areas.map((area) => area.name),
    },
  ],
});
