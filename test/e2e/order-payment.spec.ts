import { naira } from '@zagaye/contract';
import { openStall } from '../server/orders/stall';
import { enterPin, expect, getButton, shown, test } from './support';

test('an order above the balance leads to Add money with the shortfall', async ({
  world,
  phones,
}) => {
  const stall = await openStall(world);
  const buyer = await world.signUp({ balanceKobo: naira(7_500) });
  const { id } = await stall.order({}, buyer);
  const page = await phones.open(buyer, { path: `/orders/${id}` });

  await getButton(page, 'Pay ₦10,000').click();
  await getButton(page, 'Add money').click();

  await expect(shown(page, 'You need ₦2,500 more')).toBeVisible();
});

test('five items at ₦5,000,000 show the limit and lead to verification', async ({
  world,
  phones,
}) => {
  const { buyer, item, order } = await openStall(world, { priceKobo: naira(5_000_000) });
  const { id } = await order({ lines: [{ itemId: item.id, qty: 5 }] });
  const page = await phones.open(buyer, { path: `/orders/${id}` });

  await getButton(page, 'Pay ₦25,000,000').click();
  await expect(page.getByRole('alert')).toContainText('₦50,000');
  await getButton(page, 'Verify more').click();

  await expect(page).toHaveURL('/verification');
});

test('the last unit sells during PIN entry: nothing is paid, and the order can be cancelled', async ({
  world,
  phones,
}) => {
  const { buyer, ...stall } = await openStall(world, { stock: 1 });
  const { id } = await stall.order();
  const page = await phones.open(buyer, { path: `/orders/${id}` });
  await getButton(page, 'Pay ₦10,000').click();
  await expect(shown(page, '₦150')).toBeVisible();

  await stall.paidOrder({}, await world.signUp({ balanceKobo: naira(10_000) }));
  await enterPin(page, buyer.pin);
  await expect(shown(page, 'Only 0 left')).toBeVisible();
  await getButton(page, 'Back to the order').click();
  await getButton(page, 'Cancel order').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();

  await expect(shown(page, 'Cancelled', { exact: true })).toBeVisible();
  expect(await buyer.balance()).toBe(naira(50_000));
});

test("an order's receipt opens from the order and can be shared", async ({ world, phones }) => {
  const { buyer, paidOrder } = await openStall(world);
  const { id } = await paidOrder();
  const page = await phones.open(buyer, { path: `/orders/${id}` });

  await getButton(page, 'Payment receipt').click();
  await getButton(page, 'Share receipt').click();

  await expect(shown(page, 'Receipt copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(
    /₦10,000.*Order #1.*₦150.*₦9,850/s,
  );
});
