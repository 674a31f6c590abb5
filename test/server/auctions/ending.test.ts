import { type Auction, naira, routes } from '@zagaye/contract';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { type Member, useWorld } from '../../support/server';
import { YABA } from '../orders/stall';
import { bid, reread, runDownTo, startAuction, stockOf } from './fixtures';

const DAY_SECONDS = 86_400;

const world = useWorld();
let kemi: Member;
let ada: Member;
let auction: Auction;

beforeEach(async () => {
  [kemi, ada] = await Promise.all([world.signUp(), world.signUp({ balanceKobo: naira(20_000) })]);
  auction = await startAuction(world, kemi);
});

afterEach(async () => {
  await world.advance(120);
  expect(await world.audit()).toEqual([]);
});

async function win() {
  await bid(ada, auction, 10_000);
  await runDownTo(world, auction, 0);
  return (await reread(ada, auction)).orderId!;
}

const pay = (orderId: string) => ada.pay({ purpose: 'order', recipient: { orderId } });
const stateAndStock = async () => [
  (await reread(kemi, auction)).state,
  await stockOf(kemi, auction),
];
const noticesOf = async (member: Member) =>
  (await member.call(routes.listNotices)).items.map(({ title }) => title);

it('is unsold with no bids, and gives the unit back once', async () => {
  const socket = await kemi.connect();
  await runDownTo(world, auction, 0);

  expect(await socket.next('auction:update')).toMatchObject({ state: 'unsold' });
  expect(await stateAndStock()).toEqual(['unsold', 1]);
  expect(await noticesOf(kemi)).toContain('Your auction ended with no bids');
});

it('gives the winner of the only unit an order at her bid, which she can pay', async () => {
  await bid(ada, auction, 10_000);
  await world.restart();
  await runDownTo(world, auction, 0);

  const { items: orders } = await ada.call(routes.listOrders, { role: 'buying' });
  expect(orders).toMatchObject([
    { state: 'pending', totalKobo: naira(10_000), lines: [{ itemId: auction.itemId, qty: 1 }] },
  ]);
  expect(await noticesOf(ada)).toContain('You won the auction');
  expect(await stateAndStock()).toEqual(['ended', 0]);

  await pay(orders[0]!.id);

  expect([await ada.balance(), await kemi.balance()]).toEqual([naira(10_000), naira(9_850)]);
  await world.advance(2 * DAY_SECONDS);
  expect(await stateAndStock()).toEqual(['paid', 0]);
});

it('lets the winner drop a delivery charge by choosing pickup', async () => {
  const id = await win();
  await ada.call(routes.chooseDelivery, { id, deliverTo: YABA });
  await kemi.call(routes.priceDelivery, { id, deliveryKobo: naira(90_000) });

  await ada.call(routes.chooseDelivery, { id, deliverTo: null });

  expect(await pay(id)).toMatchObject({ state: 'succeeded', amountKobo: naira(10_000) });
});

it('is unsold when the winner has not paid in 24 hours', async () => {
  const orderId = await win();
  await world.advance(DAY_SECONDS - 120);
  expect(await stateAndStock()).toEqual(['ended', 0]);

  await world.advance(120);

  expect(await stateAndStock()).toEqual(['unsold', 1]);
  await expect(pay(orderId)).rejects.toMatchObject({ code: 'wrong_state' });
});

it('keeps the unit for the winner when her payment is declined', async () => {
  const orderId = await win();
  await world.faults('decline');

  expect((await pay(orderId)).state).toBe('failed');
  expect(await stateAndStock()).toEqual(['ended', 0]);

  await pay(orderId);
  expect(await stateAndStock()).toEqual(['paid', 0]);
});

it('does not strike the deadline in the middle of a payment', async () => {
  const orderId = await win();
  await world.advance(DAY_SECONDS - 40);
  await world.faults('pending');
  expect((await pay(orderId)).state).toBe('processing');

  await world.advance(40);
  await world.advance(120);

  expect(await stateAndStock()).toEqual(['paid', 0]);
});

it('is unsold when its order is cancelled', async () => {
  await kemi.call(routes.cancelOrder, { id: await win() });
  expect(await stateAndStock()).toEqual(['unsold', 1]);
});

it('is unsold when the bank reverses the payment', async () => {
  const { providerRef } = await pay(await win());
  await world.console('POST', '/bank/reverse', { reference: providerRef });
  await world.settle();

  expect(await stateAndStock()).toEqual(['unsold', 1]);
});

it('honours the winning bid though the seller has deleted the item', async () => {
  await kemi.call(routes.deleteItem, { id: auction.itemId });
  expect(await pay(await win())).toMatchObject({ state: 'succeeded', amountKobo: naira(10_000) });
});

it('keeps its seller and its highest bidder, but nobody outbid, from deleting their accounts', async () => {
  const [outbid, leading] = await Promise.all([world.signUp(), world.signUp()]);
  await bid(outbid, auction, 5_000);
  await bid(leading, auction, 6_000);
  const reasonsFor = async (member: Member) =>
    (await member.attempt(routes.deleteMe, { pin: member.pin })).error?.reasons;

  expect(await reasonsFor(kemi)).toEqual([expect.stringContaining('Your auction of Adire')]);
  expect(await reasonsFor(leading)).toEqual([expect.stringContaining('You have the highest bid')]);
  expect(await reasonsFor(outbid)).toBeUndefined();

  await runDownTo(world, auction, 0);
  expect(await reasonsFor(kemi)).toEqual([expect.stringContaining('order')]);
  expect(await reasonsFor(leading)).toEqual([expect.stringContaining('order')]);
});
