import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { callConsole, expectError, expectModel, PIN, signUp } from './client';

const PRICE_KOBO = 1_000_000;

export function testMarket() {
  let seller, buyer;
  beforeAll(async () => {
    [seller, buyer] = [await createSeller(), await signUp({ balanceKobo: 20 * PRICE_KOBO })];
  });

  async function createSeller() {
    const user = await signUp();
    return {
      ...user,
      shop: await user.call('PUT /shop', { name: 'Adire House', description: 'Cloth' }),
    };
  }
  const createItem = (owner = seller) =>
    owner.call('POST /items', { title: 'Adire', priceKobo: PRICE_KOBO, stock: 1 });
  const payOrder = ({ id }, amountKobo = PRICE_KOBO) =>
    buyer.pay('order', { orderId: id }, amountKobo);

  async function placeOrder({ owner = seller, qty = 1 } = {}) {
    const lines = [{ itemId: (await createItem(owner)).id, qty }];
    return buyer.call('POST /orders', { clientId: randomUUID(), shopId: owner.shop.id, lines });
  }

  async function createAuction(details = {}) {
    const endsAt = new Date(
      Date.parse((await callConsole('GET /clock')).now) + 7_200_000,
    ).toISOString();
    return seller.call('POST /auctions', {
      itemId: (await createItem()).id,
      startKobo: 10_000,
      incrementKobo: 1_000,
      endsAt,
      ...details,
    });
  }

  test('PUT /shop returns the Shop', () =>
    expectModel(seller.shop, 'Shop', { ownerId: seller.id, active: true }));

  test('an Item is changed and read back', async () => {
    const { id } = await createItem();
    const changes = {
      title: 'Aso oke',
      priceKobo: 5_000,
      stock: 4,
      photos: [],
      description: 'Woven',
      hidden: true,
    };
    expectModel(await seller.call(`PATCH /items/${id}`, changes), 'Item', changes);
    expectModel(await seller.call(`GET /items/${id}`), 'Item', changes);
  });

  test('a deleted Item is a 404', async () => {
    const { id } = await createItem();
    expectModel(await seller.call(`DELETE /items/${id}`), 'Item', { id });
    await expectError(buyer.call(`GET /items/${id}`), 404, 'not_found');
  });

  test('a new Order is listed for both parties', async () => {
    const order = await placeOrder();
    const lines = [{ itemId: expect.any(String), qty: 1, priceKobo: PRICE_KOBO }];

    expectModel(order, 'Order', {
      buyerId: buyer.id,
      lines,
      totalKobo: PRICE_KOBO,
      state: 'pending',
    });
    expect((await buyer.call('GET /orders?role=buying&state=')).items[0]).toEqual(order);
    expect((await seller.call('GET /orders?role=selling&state=pending')).items[0]).toEqual(order);
  });

  test("an order's quote needs no amount", async () => {
    const request = { purpose: 'order', recipient: { orderId: (await placeOrder()).id } };
    expect(await buyer.call('POST /payments/quote', request)).toMatchObject({
      amountKobo: PRICE_KOBO,
      feeKobo: 15_000,
      totalKobo: PRICE_KOBO,
      netKobo: 985_000,
    });
  });

  test('order:update carries the Order', async () => {
    const [order, socket] = [await placeOrder(), await seller.connect()];
    await payOrder(order);
    const update = await socket.waitForEvent('order:update', ({ state }) => state === 'paid');
    expect(update).toEqual(await seller.call(`GET /orders/${order.id}`));
  });

  test('a paid order is shipped and confirmed', async () => {
    const order = await placeOrder();
    const { id: paymentId } = await payOrder(order);
    expectModel(await seller.call(`POST /orders/${order.id}/ship`), 'Order', {
      state: 'shipped',
      paymentId,
    });
    expectModel(await buyer.call(`POST /orders/${order.id}/confirm`), 'Order', {
      state: 'completed',
    });
  });

  test('cancelling an unpaid order takes no body', async () => {
    expectModel(await buyer.call(`POST /orders/${(await placeOrder()).id}/cancel`), 'Order', {
      state: 'cancelled',
    });
  });

  test('cancelling a paid order refunds it', async () => {
    const order = await placeOrder();
    await payOrder(order);
    const refunded = await seller.call(`POST /orders/${order.id}/cancel`, {
      pin: PIN,
      idempotencyKey: randomUUID(),
    });
    expectModel(refunded, 'Order', { state: 'refunded' });
  });

  test.for([
    ['no period', () => ''],
    ['a period', (today) => `?from=${today}&to=${today}`],
  ])('the sales summary and export take %s', async ([, getQuery]) => {
    const owner = await createSeller();
    await payOrder(await placeOrder({ owner }));
    const query = getQuery((await callConsole('GET /clock')).now.slice(0, 10));

    expect(await owner.call(`GET /sales/summary${query}`)).toMatchObject({
      count: 1,
      grossKobo: PRICE_KOBO,
      feeKobo: 15_000,
      refundedKobo: 0,
      netKobo: 985_000,
    });
    const [, ...rows] = (await owner.call(`GET /sales/export.csv${query}`)).trim().split('\n');
    expect(rows).toEqual([expect.stringContaining('Adire')]);
  });

  test('out_of_stock', () => expectError(placeOrder({ qty: 2 }), 409, 'out_of_stock'));

  test('amount_changed', async () =>
    expectError(payOrder(await placeOrder(), 5_000), 409, 'amount_changed'));

  test('wrong_state', async () =>
    expectError(seller.call(`POST /orders/${(await placeOrder()).id}/ship`), 409, 'wrong_state'));

  test('already_paid', async () => {
    const order = await placeOrder();
    await payOrder(order);
    await expectError(payOrder(order), 409, 'already_paid');
  });

  test('a Bid emits auction:bid with the Auction', async () => {
    const [{ id }, socket] = [await createAuction({ roomIds: [] }), await seller.connect()];
    expectModel(await buyer.call(`POST /auctions/${id}/bids`, { amountKobo: 10_000 }), 'Bid', {
      auctionId: id,
      bidderId: buyer.id,
    });

    const auction = await buyer.call(`GET /auctions/${id}`);
    expectModel(auction, 'Auction', {
      highestBidKobo: 10_000,
      highestBidderId: buyer.id,
      state: 'live',
    });
    expect(await socket.waitForEvent('auction:bid')).toEqual(auction);
  });

  test('a late bid emits auction:extended with the Auction', async () => {
    const [{ id, endsAt }, socket] = [await createAuction(), await seller.connect()];
    await callConsole('POST /clock', { advanceSeconds: 7_200 - 110 });
    await buyer.call(`POST /auctions/${id}/bids`, { amountKobo: 10_000 });

    const extendedEnd = new Date(Date.parse(endsAt) + 120_000).toISOString();
    expectModel(await socket.waitForEvent('auction:extended'), 'Auction', { endsAt: extendedEnd });
  });

  test('endsAt may be written with +00:00', async () => {
    const { endsAt } = await createAuction();
    expect(await createAuction({ endsAt: endsAt.replace('Z', '+00:00') })).toMatchObject({
      endsAt,
    });
  });

  test('bid_too_low', async () =>
    expectError(
      buyer.call(`POST /auctions/${(await createAuction()).id}/bids`, { amountKobo: 9_999 }),
      409,
      'bid_too_low',
    ));
}
