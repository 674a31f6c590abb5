import { afterEach, expect } from 'vitest';
import { useWorld } from '../../support/server';
import { HOURS } from './stall';

/** A world whose books are audited after every test. */
export function useAuditedWorld() {
  const world = useWorld();
  afterEach(async () => {
    await world.advance(HOURS);
    expect(await world.audit()).toEqual([]);
  });
  return world;
}
