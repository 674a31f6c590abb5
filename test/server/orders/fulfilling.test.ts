import { routes } from '@zagaye/contract';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { orders } from '../../../server/src/orders/tables';
import { useAuditedWorld } from './audited-world';
import { DAYS, HOURS, noticesOf, openStall, paying } from './stall';

const world = useAuditedWorld();

/** Brings a deadline forward, which moving the clock can't do without running the sweeps. */
const makeDue = ({ id }: { id: string }) =>
  world.ctx.db.update(orders).set({ dueAt: world.now() }).where(eq(orders.id, id));

const storedState = async ({ id }: { id: string }) =>
  (await world.ctx.db.select().from(orders).where(eq(orders.id, id)))[0]?.state;

test('the seller ships with a note, the buyer confirms, and the shop counts it', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const { id, conversationId } = await stall.paidOrder();
  expect((await buyer.attempt(routes.shipOrder, { id })).status).toBe(403);
  await seller.call(routes.shipOrder, { id, note: 'With the rider' });
  expect((await seller.attempt(routes.confirmOrder, { id })).status).toBe(403);

  const order = await buyer.call(routes.confirmOrder, { id });
  expect(order).toMatchObject({ state: 'completed', shippingNote: 'With the rider' });
  expect(order.timeline.map(({ event }) => event)).toEqual([
    'placed',
    'paid',
    'shipped',
    'received',
  ]);
  expect((await buyer.attempt(routes.confirmOrder, { id })).error?.code).toBe('wrong_state');
  expect(await stall.completed()).toBe(1);
  const { items } = await buyer.call(routes.listMessages, { id: conversationId });
  expect(items.map(({ body }) => body)).toEqual(['Order #1 completed · ₦10,000']);
});

test('goods handed over at the stall are confirmed without shipping, but only once paid', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const order = await stall.order();
  const { id } = order;
  await expect(buyer.call(routes.confirmOrder, { id })).rejects.toThrow('not been paid');
  await expect(seller.call(routes.shipOrder, { id })).rejects.toThrow('not been paid');
  await buyer.pay(paying(order));
  expect((await buyer.call(routes.confirmOrder, { id })).state).toBe('completed');
});

test('either side cancels an unpaid order, and the buyer cannot cancel a paid one', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  for (const party of [buyer, seller]) {
    const order = await stall.order();
    expect((await party.call(routes.cancelOrder, { id: order.id })).state).toBe('cancelled');
    expect((await buyer.attemptPay(paying(order))).error?.code).toBe('wrong_state');
  }
  expect(await stall.stock()).toBe(5);
  const { error } = await buyer.attempt(
    routes.cancelOrder,
    stall.refunding(await stall.paidOrder()),
  );
  expect(error?.code).toBe('wrong_state');
});

test('an unpaid order is cancelled after 48 hours', async () => {
  const stall = await openStall(world);
  const order = await stall.order();
  await world.advance(47 * HOURS);
  expect(await storedState(order)).toBe('pending');
  await world.advance(HOURS);
  expect(await storedState(order)).toBe('cancelled');
  expect(await stall.stock()).toBe(5);
});

test('the deadline never strikes during a payment', async () => {
  const { buyer, ...stall } = await openStall(world);
  const order = await stall.order();
  await world.faults('pending');
  await buyer.pay(paying(order));
  await makeDue(order);
  await world.settle();
  expect((await stall.read(order)).state).toBe('pending');
  await world.advance(HOURS);
  expect((await stall.read(order)).state).toBe('paid');
});

test('a request applies a deadline that the sweep has not reached', async () => {
  const { buyer, ...stall } = await openStall(world);
  const order = await stall.order();
  await makeDue(order);
  expect((await buyer.attemptPay(paying(order))).error?.code).toBe('wrong_state');
  expect((await stall.read(order)).state).toBe('cancelled');
});

test('the seller is reminded once of an order unshipped after 2 days', async () => {
  const { seller, ...stall } = await openStall(world);
  await stall.paidOrder();
  await seller.call(routes.shipOrder, { id: (await stall.paidOrder()).id });
  const reminders = async () => (await noticesOf(seller)).filter((title) => /waiting/.test(title));

  await world.advance(47 * HOURS);
  expect(await reminders()).toEqual([]);
  await world.advance(HOURS);
  await world.advance(3 * DAYS);
  expect(await reminders()).toEqual(['Order #1 is waiting to be shipped']);
});

test('a shipped order completes after 7 days, also across a restart', async () => {
  const { seller, ...stall } = await openStall(world);
  const order = await stall.paidOrder();
  await seller.call(routes.shipOrder, { id: order.id });
  await world.advance(7 * DAYS - HOURS);
  expect(await storedState(order)).toBe('shipped');

  await world.restart();
  await world.advance(HOURS);
  expect(await storedState(order)).toBe('completed');
  expect(await stall.completed()).toBe(1);
});

test('the audit finds an order that its payment contradicts', async () => {
  const { id } = await (await openStall(world)).paidOrder();
  const setState = (state: 'paid' | 'cancelled') =>
    world.ctx.db.update(orders).set({ state }).where(eq(orders.id, id));
  await setState('cancelled');
  expect(await world.audit()).toContain(`Order ${id} is in a state that its payment contradicts.`);
  await setState('paid');
});
