import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useAuditedWorld } from './audited-world';
import { DAYS, HOURS, noticesOf, openStall } from './stall';

const world = useAuditedWorld();
const WHOLE = { buyer: 50_000, seller: 0 };
const SOLD = { buyer: 40_000, seller: 9_850 };

test('the buyer gets ₦10,000, the seller gives ₦9,850, and the stock returns', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const refunded = await seller.call(routes.cancelOrder, stall.refunding(await stall.paidOrder()));

  expect(refunded.state).toBe('refunded');
  expect(await buyer.call(routes.getPayment, { id: refunded.refundId! })).toMatchObject({
    purpose: 'refund',
    debitKobo: naira(9_850),
    netKobo: naira(10_000),
  });
  expect(await stall.balances()).toEqual(WHOLE);
  expect(await stall.stock()).toBe(5);
  expect(await noticesOf(buyer)).toContain('Order #1: ₦10,000 refunded');
});

test('a double tap refunds once, whether its keys are the same or not', async () => {
  const { seller, ...stall } = await openStall(world);
  await world.fund(seller, naira(30_000));
  const tap = (request: ReturnType<typeof stall.refunding>) =>
    seller.attempt(routes.cancelOrder, request);

  const request = stall.refunding(await stall.paidOrder());
  const sameKey = await Promise.all([tap(request), tap(request)]);
  expect(sameKey.map(({ error }) => error)).toEqual([undefined, undefined]);
  expect((await tap(request)).body.state).toBe('refunded');

  const order = await stall.paidOrder();
  const twoKeys = await Promise.all([1, 2].map(() => tap(stall.refunding(order))));
  expect(twoKeys.flatMap(({ error }) => error?.code ?? [])).toEqual(['wrong_state']);
  expect(await stall.balances()).toEqual({ buyer: 50_000, seller: 30_000 });
  expect(await stall.stock()).toBe(5);
});

test('the buyer ends whole when both fee transfers are declined at first', async () => {
  const { seller, ...stall } = await openStall(world);
  await world.faults('none', 'decline');
  const order = await stall.paidOrder();
  await world.faults('none', 'decline', 'decline');
  await seller.call(routes.cancelOrder, stall.refunding(order));
  for (let retry = 0; retry < 4; retry++) await world.advance(HOURS);
  expect(await stall.balances()).toEqual(WHOLE);
});

test('a refund takes the PIN', async () => {
  const { seller, ...stall } = await openStall(world);
  const order = await stall.paidOrder();
  const bare = await seller.attempt(routes.cancelOrder, { id: order.id });
  const wrong = await seller.attempt(routes.cancelOrder, {
    ...stall.refunding(order),
    pin: '9999',
  });
  expect([bare.error?.field, wrong.error?.code]).toEqual(['pin', 'wrong_pin']);
  expect(await stall.balances()).toEqual(SOLD);
});

test('shipped and completed orders can be refunded, and their stock stays gone', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const shipped = await seller.call(routes.shipOrder, { id: (await stall.paidOrder()).id });
  const completed = await buyer.call(routes.confirmOrder, { id: (await stall.paidOrder()).id });
  await seller.call(routes.cancelOrder, stall.refunding(shipped));
  await seller.call(routes.cancelOrder, stall.refunding(completed));
  await world.advance(8 * DAYS);

  expect((await stall.read(shipped)).state).toBe('refunded');
  expect(await stall.balances()).toEqual(WHOLE);
  expect([await stall.stock(), await stall.completed()]).toEqual([3, 0]);
});

test('a seller who is short is told how much to add, and nothing changes', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const order = await stall.paidOrder();
  await seller.pay({
    purpose: 'transfer',
    recipient: { userId: buyer.id },
    amountKobo: naira(850),
  });

  const request = stall.refunding(order);
  const { error } = await seller.attempt(routes.cancelOrder, request);
  expect(error).toMatchObject({ code: 'insufficient_funds', shortfallKobo: naira(850) });
  expect(await stall.read(order)).toEqual(order);
  await world.fund(seller, naira(850));
  expect((await seller.call(routes.cancelOrder, request)).state).toBe('refunded');
});

test('a refund in flight stops every other action, and failing puts the order back', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const order = await stall.paidOrder();
  const { id } = order;
  await world.faults('pending_decline');
  expect((await seller.call(routes.cancelOrder, stall.refunding(order))).processing).toBe('refund');

  await expect(seller.call(routes.shipOrder, { id })).rejects.toThrow('refund is still processing');
  await expect(buyer.call(routes.confirmOrder, { id })).rejects.toThrow(
    'refund is still processing',
  );
  await world.advance(HOURS);
  expect(await stall.read(order)).toMatchObject({
    state: 'paid',
    processing: null,
    refundId: null,
  });
  expect(await stall.balances()).toEqual(SOLD);
  expect(await stall.stock()).toBe(4);
});

test('a reversed refund puts the order back, and it can be refunded again', async () => {
  const { seller, ...stall } = await openStall(world);
  const order = await stall.paidOrder();
  await stall.reverse((await seller.call(routes.cancelOrder, stall.refunding(order))).refundId);

  expect(await stall.read(order)).toMatchObject({ state: 'paid', dueAt: order.dueAt });
  expect([await stall.balances(), await stall.stock()]).toEqual([SOLD, 4]);
  await seller.call(routes.cancelOrder, stall.refunding(order));
  expect([await stall.balances(), await stall.stock()]).toEqual([WHOLE, 5]);
});

test('a unit sold again before its refund was reversed does not return twice', async () => {
  const { seller, ...stall } = await openStall(world, { stock: 1 });
  const refunded = await seller.call(routes.cancelOrder, stall.refunding(await stall.paidOrder()));
  await stall.paidOrder();
  await stall.reverse(refunded.refundId);
  expect([(await stall.read(refunded)).state, await stall.stock()]).toEqual(['paid', 0]);

  await seller.call(routes.cancelOrder, stall.refunding(refunded));
  expect(await stall.stock()).toBe(0);
});

test.each(['none', 'pending'] as const)(
  'a payment that is both refunded and reversed comes back once (fault on the refund: %s)',
  async (fault) => {
    const { seller, ...stall } = await openStall(world);
    const order = await stall.paidOrder();
    await world.faults(fault);
    await seller.call(routes.cancelOrder, stall.refunding(order));
    await stall.reverse(order.paymentId);
    await world.advance(HOURS);

    expect(await stall.read(order)).toMatchObject({ state: 'cancelled', processing: null });
    expect([await stall.balances(), await stall.stock()]).toEqual([WHOLE, 5]);
    const from = order.createdAt.slice(0, 10);
    expect((await seller.call(routes.getSalesSummary, { from })).netKobo).toBe(0);
  },
);

test('a buyer asks once for a refund, and the seller sees it until she answers', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const { id } = await stall.paidOrder();
  const asked = async () =>
    (await seller.call(routes.listOrders, { role: 'selling', state: 'refund_asked' })).items;
  await expect(buyer.call(routes.askRefund, { id, reason: ' ' })).rejects.toThrow(
    'A reason is needed',
  );
  await buyer.call(routes.askRefund, { id, reason: 'It is torn' });

  expect(await asked()).toMatchObject([
    { id, state: 'paid', refundRequest: { reason: 'It is torn' } },
  ]);
  expect(await noticesOf(seller)).toContain('Refund asked for Order #1');
  await seller.call(routes.declineRefund, { id });
  expect(await asked()).toEqual([]);
  await expect(buyer.call(routes.askRefund, { id, reason: 'Please' })).rejects.toThrow(
    'already asked',
  );
});
