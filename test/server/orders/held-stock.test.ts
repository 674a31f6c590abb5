import { after, DAY_MS, naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { placeHeldOrder } from '../../../server/src/orders/place';
import { transaction } from '../../../server/src/platform/database';
import { useAuditedWorld } from './audited-world';
import { DAYS, openStall, paying } from './stall';

const world = useAuditedWorld();

/** The shop's only unit has left the shelf, and is the buyer's for ₦12,000. */
async function holdLastUnit() {
  const stall = await openStall(world, { stock: 0 });
  const id = await transaction(world.ctx, (tx) =>
    placeHeldOrder(tx, {
      shopId: stall.shop.id,
      buyerId: stall.buyer.id,
      itemId: stall.item.id,
      priceKobo: naira(12_000),
      payBy: after(world.now(), DAY_MS),
    }),
  );
  return { ...stall, order: await stall.buyer.call(routes.getOrder, { id }) };
}

test('an order on a held unit keeps it through a failed payment, and takes no other', async () => {
  const { buyer, order, ...stall } = await holdLastUnit();
  await world.faults('decline');
  expect((await buyer.pay(paying(order))).state).toBe('failed');
  expect(await stall.stock()).toBe(0);
  await buyer.pay(paying(order));
  expect(await stall.balances()).toEqual({ buyer: 38_000, seller: 11_820 });
});

test('the unit returns when the order is cancelled, expires or is reversed', async () => {
  const [cancelled, expired, reversed] = [
    await holdLastUnit(),
    await holdLastUnit(),
    await holdLastUnit(),
  ];
  await cancelled.buyer.call(routes.cancelOrder, { id: cancelled.order.id });
  await reversed.reverse((await reversed.buyer.pay(paying(reversed.order))).id);
  await world.advance(DAYS);
  expect([await cancelled.stock(), await expired.stock(), await reversed.stock()]).toEqual([
    1, 1, 1,
  ]);
});
