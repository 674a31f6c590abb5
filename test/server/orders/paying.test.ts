import { randomUUID } from 'node:crypto';
import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useAuditedWorld } from './audited-world';
import { HOURS, noticesOf, openStall, paying, YABA } from './stall';

const world = useAuditedWorld();

test('the seller is paid at once, less the fee, and is told the order and the net', async () => {
  const { buyer, seller, ...stall } = await openStall(world, { stock: 1 });
  const order = await stall.order();
  expect(await buyer.call(routes.quotePayment, paying(order))).toMatchObject({
    feeKobo: naira(150),
    totalKobo: naira(10_000),
    netKobo: naira(9_850),
    toLabel: 'Kemi Fabrics',
  });

  const socket = await seller.connect();
  const payment = await buyer.pay(paying(order));
  const heard = await socket.next('order:update', ({ state }) => state === 'paid');
  expect(heard).toEqual(await stall.read(order));
  expect(heard).toMatchObject({ paymentId: payment.id, processing: null, version: 3 });
  expect(await seller.balance()).toBe(naira(9_850));
  expect(await stall.stock()).toBe(0);
  expect(await noticesOf(seller)).toContain('Order #1: ₦9,850 received');
});

test('of 50 buyers who pay at once for the last unit, one is charged', async () => {
  const stall = await openStall(world, { stock: 1 });
  const shoppers = await Promise.all(
    Array.from({ length: 50 }, async () => {
      const buyer = await world.signUp({ balanceKobo: naira(10_000) });
      return { buyer, order: await stall.order({}, buyer) };
    }),
  );
  const outcomes = await Promise.all(
    shoppers.map(({ buyer, order }) => buyer.attemptPay(paying(order))),
  );

  expect(outcomes.flatMap(({ error }) => error?.message ?? [])).toEqual(
    Array(49).fill('Only 0 left'),
  );
  const balances = await Promise.all(shoppers.map(({ buyer }) => buyer.balance()));
  expect(balances).toEqual(outcomes.map(({ error }) => (error ? naira(10_000) : 0)));
  expect(await stall.seller.balance()).toBe(naira(9_850));
});

test('one order paid under two keys at once has one payment', async () => {
  const { buyer, ...stall } = await openStall(world);
  const order = await stall.order();
  const outcomes = await Promise.all([1, 2].map(() => buyer.attemptPay(paying(order))));

  expect(outcomes.flatMap(({ error }) => error?.code ?? [])).toEqual(['already_paid']);
  expect((await buyer.call(routes.listPayments, { purpose: 'order' })).items).toHaveLength(1);
  expect(await stall.stock()).toBe(4);
});

test('paying against a cancellation never leaves a cancelled order with the money taken', async () => {
  const { buyer, seller, ...stall } = await openStall(world, {
    stock: 20,
    priceKobo: naira(1_000),
  });
  let paid = 0;
  for (let headStartMs = 0; headStartMs < 100; headStartMs += 5) {
    const order = await stall.order();
    const [payment, cancellation] = await Promise.all([
      buyer.attemptPay(paying(order)),
      new Promise((resolve) => setTimeout(resolve, headStartMs)).then(() =>
        seller.attempt(routes.cancelOrder, { id: order.id }),
      ),
    ]);
    expect([payment.error, cancellation.error].filter(Boolean)).toHaveLength(1);
    expect((await stall.read(order)).state).toBe(payment.error ? 'cancelled' : 'paid');
    if (!payment.error) paid += 1;
  }
  expect(await stall.balances()).toEqual({ buyer: 50_000 - paid * 1_000, seller: paid * 985 });
  expect(await stall.stock()).toBe(20 - paid);
});

test('a payment in flight holds the stock and the order, and gives both back if it fails', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const order = await stall.order({ deliverTo: YABA });
  const { id } = order;
  await world.faults('pending_decline');
  await buyer.pay(paying(order));

  expect(await stall.read(order)).toMatchObject({ state: 'pending', processing: 'payment' });
  expect(await stall.stock()).toBe(4);
  await expect(buyer.call(routes.cancelOrder, { id })).rejects.toThrow('still processing');
  await expect(seller.call(routes.cancelOrder, stall.refunding(order))).rejects.toThrow(
    'still processing',
  );
  await expect(seller.call(routes.priceDelivery, { id, deliveryKobo: 1 })).rejects.toThrow(
    'still processing',
  );

  await world.advance(HOURS);
  expect(await stall.read(order)).toMatchObject({ processing: null, paymentId: null });
  expect(await stall.stock()).toBe(5);
  expect((await buyer.pay(paying(order))).state).toBe('succeeded');
});

test('nothing is paid if the delivery charge changed after the quote', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const order = await stall.order({ deliverTo: YABA });
  await seller.call(routes.priceDelivery, { id: order.id, deliveryKobo: naira(1_500) });

  const { error } = await buyer.attemptPay(paying(order));
  expect(error).toMatchObject({ code: 'amount_changed', amountKobo: naira(11_500) });
  expect(await stall.balances()).toEqual({ buyer: 50_000, seller: 0 });
});

test('five items at ₦5,000,000 total correctly and meet the limit', async () => {
  const { buyer, item, ...stall } = await openStall(world, { priceKobo: naira(5_000_000) });
  const order = await stall.order({ lines: [{ itemId: item.id, qty: 5 }] });
  expect(await stall.read(order)).toMatchObject({
    totalKobo: 2_500_000_000,
    feeKobo: naira(2_000),
  });

  const { error } = await buyer.attemptPay(paying(order));
  expect(error).toMatchObject({ code: 'limit_exceeded', limitKobo: naira(50_000) });
});

test('₦1,024.10 stays 102,410 kobo', async () => {
  const { seller, ...stall } = await openStall(world, { priceKobo: 102_410 });
  expect(await stall.paidOrder()).toMatchObject({ totalKobo: 102_410, feeKobo: 1_536 });
  expect(await seller.balance()).toBe(100_874);
});

test("the bank's reply is lost and the server restarts: one debit, and the order is paid", async () => {
  const { buyer, ...stall } = await openStall(world);
  const order = await stall.order();
  const request = { ...paying(order), idempotencyKey: randomUUID() };
  await world.faults('drop_reply');
  const first = await buyer.pay(request);
  await world.restart();
  await world.advance(HOURS);

  expect(await buyer.pay(request)).toMatchObject({ id: first.id, state: 'succeeded' });
  expect((await stall.read(order)).state).toBe('paid');
  expect(await stall.balances()).toEqual({ buyer: 40_000, seller: 9_850 });
});

test('a reversed payment cancels the order, and only unshipped stock goes back', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const [unshipped, received] = [await stall.paidOrder(), await stall.paidOrder()];
  await buyer.call(routes.confirmOrder, { id: received.id });
  await stall.reverse(unshipped.paymentId);
  await stall.reverse(received.paymentId);

  expect((await stall.read(unshipped)).state).toBe('cancelled');
  expect((await stall.read(received)).state).toBe('cancelled');
  expect([await stall.stock(), await stall.completed()]).toEqual([4, 0]);
  expect(await stall.balances()).toEqual({ buyer: 50_000, seller: 0 });
  expect(await noticesOf(seller)).toContain('Order #1 is no longer paid');
});

test('only the buyer can pay, and a stranger cannot see the order', async () => {
  const { seller, ...stall } = await openStall(world);
  const order = await stall.order();
  const stranger = await world.signUp({ balanceKobo: naira(20_000) });

  expect((await seller.attemptPay(paying(order))).status).toBe(403);
  expect((await stranger.attemptPay(paying(order))).status).toBe(404);
  for (const route of [
    routes.getOrder,
    routes.cancelOrder,
    routes.shipOrder,
    routes.confirmOrder,
  ]) {
    expect((await stranger.attempt(route, { id: order.id })).status).toBe(404);
  }
});
