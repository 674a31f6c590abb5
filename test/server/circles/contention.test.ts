import { routes } from '@zagaye/contract';
import { expect, test, vi } from 'vitest';
import { loadCircle } from '../../../server/src/circles/access';
import { transaction } from '../../../server/src/platform/database';
import { useCircles } from './setup';

const { world, people, run, payAll } = useCircles();

test('contributions that wait for a locked circle leave connections for other requests', async () => {
  const members = await people(world.ctx.pool.options.max + 2);
  const circle = await run(members);
  // A payment calls it just before its claim.
  const availabilityCheck = vi.spyOn(world.ctx.partner, 'isAvailable');
  let contributions;

  await transaction(world.ctx, async (tx) => {
    await loadCircle(tx, { circleId: circle.id }, true);
    contributions = payAll(members, circle, 1);
    await expect.poll(() => availabilityCheck).toHaveBeenCalledTimes(members.length);

    expect(await members[0].call(routes.getWallet)).toMatchObject({ status: 'open' });
  });

  await contributions;
});
