import { naira, routes } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useAuditedWorld } from './audited-world';
import { openStall, YABA } from './stall';

const world = useAuditedWorld();
const numbersOf = ({ items }: { items: { number: number }[] }) => items.map(({ number }) => number);

test('orders are listed by role and state, newest first, in pages, and counted', async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  await stall.paidOrder();
  await stall.order();
  await stall.paidOrder();

  const first = await seller.call(routes.listOrders, { role: 'selling', limit: 2 });
  const second = await seller.call(routes.listOrders, {
    role: 'selling',
    cursor: first.nextCursor!,
  });
  expect([numbersOf(first), numbersOf(second), second.nextCursor]).toEqual([[3, 2], [1], null]);
  expect(numbersOf(await buyer.call(routes.listOrders, { role: 'buying', state: 'paid' }))).toEqual(
    [3, 1],
  );
  expect(numbersOf(await buyer.call(routes.listOrders, { role: 'selling' }))).toEqual([]);
  expect(await seller.call(routes.countOrders, { role: 'selling' })).toMatchObject({
    pending: 1,
    paid: 2,
    shipped: 0,
  });
});

test("a search finds an order by its number or the other side's name, as people type", async () => {
  const { buyer, seller, ...stall } = await openStall(world);
  await stall.order();
  await stall.order({}, await world.signUp({ name: 'Ṣadé Ọlá-Lawal', tier: 0 }));

  for (const [search, numbers] of Object.entries({
    '2': [2],
    '#1': [1],
    'Order #2': [2],
    ' AMA ': [1],
    'lawal sade': [2],
    Ọlá: [2],
    kemi: [],
    "%' & !": [],
    '99999999999999': [],
    '': [2, 1],
  })) {
    const found = await seller.call(routes.listOrders, { role: 'selling', search });
    expect([search, numbersOf(found)]).toEqual([search, numbers]);
  }
  expect(numbersOf(await buyer.call(routes.listOrders, { search: 'fabr' }))).toEqual([1]);
});

test('a search with more matches than a page is paged newest first', async () => {
  const { seller, ...stall } = await openStall(world);
  for (let count = 0; count < 3; count++) await stall.order();
  const query = { role: 'selling', search: 'ama', limit: 2 } as const;

  const first = await seller.call(routes.listOrders, query);
  const second = await seller.call(routes.listOrders, { ...query, cursor: first.nextCursor! });

  expect([numbersOf(first), numbersOf(second), second.nextCursor]).toEqual([[3, 2], [1], null]);
});

test("an open order blocks deletion, which then erases the buyer's name and address", async () => {
  const { seller, ...stall } = await openStall(world);
  const buyer = await world.signUp({ name: 'Dayo Cole', balanceKobo: naira(10_000) });
  const order = await stall.paidOrder({ deliverTo: YABA }, buyer);
  await world.settle();
  for (const party of [buyer, seller]) {
    const { error } = await party.attempt(routes.deleteMe, { pin: party.pin });
    expect(error?.reasons).toContainEqual(expect.stringContaining('an open order'));
  }

  await buyer.call(routes.confirmOrder, { id: order.id });
  await buyer.call(routes.deleteMe, { pin: buyer.pin });
  expect(JSON.stringify(await stall.read(order))).not.toMatch(/Dayo|Macaulay|8031234567/);
  expect(
    numbersOf(await seller.call(routes.listOrders, { role: 'selling', search: 'dayo' })),
  ).toEqual([]);
  expect((await seller.call(routes.cancelOrder, stall.refunding(order))).state).toBe('refunded');
});
