import { addLagosDays, lagosDay, naira, routes, startOfLagosDay } from '@zagaye/contract';
import { expect, test } from 'vitest';
import { useAuditedWorld } from '../orders/audited-world';
import { openStall, paying } from '../orders/stall';

const world = useAuditedWorld();

/** Moves to this many minutes past the coming Lagos midnight, and gives the day there. */
async function goToMidnight(minutes: number) {
  const midnight = startOfLagosDay(addLagosDays(lagosDay(world.now()), 1));
  await world.advance(
    Math.ceil((midnight.getTime() - world.now().getTime()) / 1000) + minutes * 60,
  );
  return lagosDay(world.now());
}

test("the day's net is what the wallet gained, and agrees with Transactions", async () => {
  const { buyer, seller, item, ...stall } = await openStall(world, {
    stock: 9,
    priceKobo: 102_410,
  });
  const tie = await seller.call(routes.createItem, {
    title: 'Head tie',
    priceKobo: 5_099,
    stock: 9,
  });
  await stall.paidOrder({
    lines: [
      { itemId: item.id, qty: 2 },
      { itemId: tie.id, qty: 3 },
    ],
  });
  await stall.paidOrder();
  await seller.call(routes.cancelOrder, stall.refunding(await stall.paidOrder()));
  await stall.reverse((await stall.paidOrder()).paymentId);
  await world.faults('decline');
  await buyer.pay(paying(await stall.order()));

  const summary = await seller.call(routes.getSalesSummary);
  expect(summary).toMatchObject({
    count: 3,
    grossKobo: 424_937,
    feeKobo: 6_373,
    refundedKobo: 100_874,
    netKobo: await seller.balance(),
    bestSellers: [
      { title: 'Adire', qty: 3, grossKobo: 307_230 },
      { title: 'Head tie', qty: 3, grossKobo: 15_297 },
    ],
  });
  const moved = (await seller.call(routes.listPayments)).items
    .filter(({ state }) => state === 'succeeded')
    .reduce((sum, row) => sum + (row.toUserId === seller.id ? row.netKobo : -row.debitKobo), 0);
  expect(summary.netKobo).toBe(moved);
  expect(await buyer.call(routes.getSalesSummary)).toMatchObject({ count: 0, netKobo: 0 });
});

test('days turn at midnight in Lagos, and a refund counts on the day it is made', async () => {
  const { seller, ...stall } = await openStall(world);
  const from = await goToMidnight(-10);
  const order = await stall.paidOrder();
  const to = await goToMidnight(10);
  await seller.call(routes.cancelOrder, stall.refunding(order));

  expect(await seller.call(routes.getSalesSummary)).toMatchObject({
    count: 0,
    netKobo: -naira(9_850),
  });
  expect(
    await seller.call(routes.getSalesSummary, { from: addLagosDays(from, -1), to }),
  ).toMatchObject({
    netKobo: 0,
    days: [
      { count: 0, netKobo: 0 },
      { day: from, count: 1, feeKobo: naira(150), netKobo: naira(9_850) },
      { day: to, refundedKobo: naira(9_850) },
    ],
  });
});

test('a period that is backwards, too long or not a date is refused', async () => {
  const seller = await world.signUp({ tier: 0 });
  for (const route of [routes.getSalesSummary, routes.exportSales]) {
    const refusal = async (from: string) =>
      (await seller.attempt(route, { from, to: '2030-03-01' })).error?.message;
    expect(await refusal('2030-03-02')).toBe("The first day can't be after the last.");
    expect(await refusal('2028-03-01')).toBe('Choose 366 days at most.');
    expect(await refusal('2030-02-30')).toBe('Enter a real date');
  }
});

test('the export keeps accents whole, formulas as text and money as numbers', async () => {
  const { seller, item, ...stall } = await openStall(world, { priceKobo: 102_410 });
  await seller.call(routes.updateItem, { id: item.id, title: '=1+1' });
  const buyer = await world.signUp({
    name: 'Ṣadé Ọlá',
    legalName: 'Sade Ola',
    balanceKobo: naira(2_000),
  });
  await seller.call(routes.cancelOrder, stall.refunding(await stall.paidOrder({}, buyer)));

  const { body, headers } = await seller.request<string>('/sales/export.csv');
  const rows = body
    .trimEnd()
    .split('\r\n')
    .map((row) => row.split(','));
  expect(headers.get('content-type')).toBe('text/csv; charset=utf-8');
  expect(body[0]).toBe('\ufeff');
  expect(rows.slice(1).map((row) => row.slice(1, -1).join())).toEqual([
    `Sale,1,Ṣadé Ọlá,"'=1+1 (1 × ₦1,024.10)",1024.1,15.36,0,1008.74`,
    `Refund,1,Ṣadé Ọlá,"'=1+1 (1 × ₦1,024.10)",0,0,1008.74,-1008.74`,
  ]);
  expect(rows[1]![0]).toContain(lagosDay(world.now()));
});
