import { createMember } from '../../../dev/server/client/member';
import type { Cast } from '../../../dev/server/seed/part';
import { test as base } from '../../e2e/support';
import { startWorld } from '../../support/server/world';
import { readSeedTemplate } from './seed-template';

/** The browser tests' fixtures on a copy of the seed, plus `cast`: the seeded members by first name. */
export const test = base.extend<object, { cast: Cast }>({
  world: [
    async ({}, provide) => {
      const { url, endedAt } = await readSeedTemplate();
      const world = await startWorld({ templateUrl: url, startAt: endedAt });
      await provide(world);
      await world.stop();
    },
    { scope: 'worker' },
  ],

  cast: [
    async ({ world }, provide) => {
      const { accounts } = await readSeedTemplate();
      const members = Object.entries(accounts).map(([key, account]) => [
        key,
        createMember(world.url, account),
      ]);
      await provide(Object.fromEntries(members));
    },
    { scope: 'worker' },
  ],
});
