import { afterAll, beforeAll } from 'vitest';
import { startWorld, type World, type WorldOptions } from './world';

export type { Member } from '../../../dev/server/client/member';
export type { World };

/** One world for a test file. It is there from the first hook or test on. */
export function useWorld(options?: WorldOptions): World {
  const world = {} as World;
  beforeAll(async () => {
    Object.setPrototypeOf(world, await startWorld(options));
  });
  afterAll(() => world.stop?.());
  return world;
}
