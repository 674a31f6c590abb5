import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { addItem } from '../shops/fixtures';
import { useAuditedWorld } from './audited-world';
import { openStall, paying, YABA } from './stall';

const world = useAuditedWorld();

test('an order is a card in the direct chat of buyer and seller, and holds no stock', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const socket = await seller.connect();
  const order = await stall.order();

  const chat = await buyer.call(routes.createConversation, { type: 'direct', userId: seller.id });
  expect(order).toMatchObject({ state: 'pending', fulfilment: 'pickup', conversationId: chat.id });
  expect(await socket.next('order:update')).toEqual(order);
  expect(await socket.next('message:new')).toMatchObject({
    kind: 'order',
    refId: order.id,
    senderId: buyer.id,
    body: 'Order #1 · ₦10,000',
  });
  expect(await stall.stock()).toBe(5);
});

test('numbers count up in each shop, also when orders come at once', async () => {
  const [one, other] = [await openStall(world), await openStall(world)];
  const orders = await Promise.all(Array.from({ length: 6 }, () => one.order()));
  expect(orders.map(({ number }) => number).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  expect((await other.order()).number).toBe(1);
});

test('a repeated request gives the first order, even after the item has sold out', async () => {
  const { buyer, item, ...stall } = await openStall(world, { stock: 1 });
  const request = stall.request();
  const [first, ...twins] = await Promise.all([1, 2, 3].map(() => stall.order(request)));
  await buyer.pay(paying(first!));

  expect([...twins, await stall.order(request)].map(({ id }) => id)).toEqual(
    Array(3).fill(first!.id),
  );
  const { items } = await buyer.call(routes.listMessages, { id: first!.conversationId });
  expect(items).toHaveLength(1);
  await expect(
    stall.order({ ...request, lines: [{ itemId: item.id, qty: 2 }] }),
  ).rejects.toMatchObject({ code: 'key_reused' });
});

test('an item on two lines is checked against its stock as a sum', async () => {
  const { item, ...stall } = await openStall(world, { stock: 3 });
  const lines = (...quantities: number[]) => quantities.map((qty) => ({ itemId: item.id, qty }));
  await expect(stall.order({ lines: lines(2, 2) })).rejects.toMatchObject({
    error: { code: 'out_of_stock', message: 'Only 3 left' },
  });
  await stall.paidOrder({ lines: lines(2, 1) });
  expect(await stall.stock()).toBe(0);
});

test('an order keeps its lines when the item is edited and then deleted', async () => {
  const { buyer, seller, item, ...stall } = await openStall(world);
  const order = await stall.order();
  await seller.call(routes.updateItem, { id: item.id, title: 'Lace', priceKobo: naira(20_000) });
  await seller.call(routes.deleteItem, { id: item.id });

  expect(await buyer.pay(paying(order))).toMatchObject({ amountKobo: naira(10_000) });
  expect((await stall.read(order)).lines).toEqual([
    { itemId: item.id, title: 'Adire', photoUrl: null, qty: 1, priceKobo: naira(10_000) },
  ]);
  await expect(stall.order()).rejects.toMatchObject({ status: 404 });
});

test('a seller makes an order for her customer at the price that they agreed', async () => {
  const { buyer, seller, item, ...stall } = await openStall(world);
  const lines = [{ itemId: item.id, qty: 2, agreedKobo: naira(9_000) }];
  const order = await stall.order({ buyerId: buyer.id, lines }, seller);
  await buyer.pay(paying(order));
  expect(await stall.balances()).toEqual({ buyer: 32_000, seller: 17_730 });
});

test('a buyer can set no price, and can order for nobody else', async () => {
  const { item, ...stall } = await openStall(world);
  const lines = [{ itemId: item.id, qty: 1, agreedKobo: naira(50) }];
  await expect(stall.order({ lines })).rejects.toMatchObject({ code: 'forbidden' });
  const other = await world.signUp({ tier: 0 });
  await expect(stall.order({ buyerId: other.id })).rejects.toMatchObject({ code: 'forbidden' });
});

test("nobody orders from her own shop, a hidden item, or another shop's item", async () => {
  const { seller, item, ...stall } = await openStall(world);
  const elsewhere = await openStall(world);
  await expect(stall.order({}, seller)).rejects.toThrow("You can't buy from your own shop");
  await expect(stall.order({ lines: elsewhere.request().lines })).rejects.toThrow(
    'no longer for sale',
  );
  await seller.call(routes.updateItem, { id: item.id, hidden: true });
  await expect(stall.order()).rejects.toThrow('no longer for sale');
});

test.each([
  [{ hidden: true }, 'lines.1.itemId'],
  [{ stock: 0 }, 'lines.1.qty'],
])('the refusal of an item with %j names its line', async (changes, field) => {
  const { seller, buyer, item, request } = await openStall(world);
  const unavailable = await addItem(seller, changes);
  const lines = [item, unavailable].map(({ id }) => ({ itemId: id, qty: 1 }));
  expect(await buyer.attempt(routes.placeOrder, request({ lines }))).toMatchObject({
    error: { field },
  });
});

test('bad input is refused with its cause', async () => {
  const { buyer, item, request } = await openStall(world);
  const line = { itemId: item.id, qty: 1 };
  for (const [details, message] of [
    [{ lines: [] }, 'Choose at least one item'],
    [{ lines: Array(51).fill(line) }, 'An order can have 50 lines at most'],
    [{ lines: [{ ...line, qty: 0 }] }, 'A quantity is a whole number from 1 to 9,999'],
    [{ lines: [{ ...line, qty: 1.5 }] }, 'A quantity is a whole number from 1 to 9,999'],
    [{ deliverTo: { ...YABA, address: ' ' } }, 'An address is needed'],
    [{ deliverTo: { ...YABA, phone: '+44 7700 900123' } }, 'A Nigerian number is needed'],
  ] as [object, string][]) {
    const { status, error } = await buyer.attempt(routes.placeOrder, request(details));
    expect([status, error?.message]).toEqual([400, message]);
  }
});

test('the delivery charge joins the total, survives a new address and goes with pickup', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  const { id, deliverTo } = await stall.order({ deliverTo: YABA });
  const charge = { id, deliveryKobo: naira(2_000) };
  expect(deliverTo).toEqual({ ...YABA, phone: '+2348031234567' });
  expect((await buyer.attempt(routes.priceDelivery, charge)).status).toBe(403);

  expect(await seller.call(routes.priceDelivery, charge)).toMatchObject({
    totalKobo: naira(12_000),
    feeKobo: naira(180),
  });
  expect(
    await buyer.call(routes.chooseDelivery, { id, deliverTo: { ...YABA, landmark: 'Sabo' } }),
  ).toMatchObject({ totalKobo: naira(12_000), deliverTo: { landmark: 'Sabo' } });
  expect(await buyer.call(routes.chooseDelivery, { id, deliverTo: null })).toMatchObject({
    fulfilment: 'pickup',
    totalKobo: naira(10_000),
  });
  await expect(seller.call(routes.priceDelivery, charge)).rejects.toThrow('is for pickup');
});
