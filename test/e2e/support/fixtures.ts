import { test as base, expect } from '@playwright/test';
import { startWorld, type World } from '../../support/server/world';
import { chromiumOptions } from './chromium';
import { APP_URL, createPhones, type Phones } from './phones';
import { serveSite } from './site';
import { EXPORTED_API_PORT } from './web-export';

export const test = base.extend<{ phones: Phones }, { world: World }>({
  world: [
    // Playwright requires a destructuring pattern here, to read the fixture's dependencies.
    async ({}, provide) => {
      const world = await startWorld();
      await provide(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  // One export serves every worker, because each browser sends its addresses to its own servers.
  launchOptions: [
    async ({ world }, provide) => {
      const site = await serveSite(process.env.WEB_EXPORT!);
      await provide(
        chromiumOptions({
          [APP_URL.host]: site.host,
          [`${APP_URL.hostname}:${EXPORTED_API_PORT}`]: new URL(world.url).host,
        }),
      );
      site.close();
    },
    { scope: 'worker' },
  ],

  phones: async ({ browser }, provide) => {
    const phones = createPhones(browser);
    await provide(phones);
    await phones.close();
    expect(phones.errors, 'errors in the page').toEqual([]);
  },
});
