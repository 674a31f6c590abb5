import type { Page } from '@playwright/test';
import { naira, type OrderFilter, type OrderRole, routes } from '@zagaye/contract';
import type { Member } from '../../dev/server/client/member';
import { field, openSegment } from '../e2e/market-steps';
import { directChat } from '../server/chat/helpers';
import { openStall, paying, YABA } from '../server/orders/stall';
import { openShop } from '../server/shops/fixtures';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  enterPin,
  expect,
  failCalls,
  getButton,
  shown,
  test,
} from './support';
import { createBoundaryShop, LONGEST_TITLE } from './support/boundary-shop';
import { placeSampleOrder } from './support/orders';

const closeSheet = (page: Page) => getButton(page, 'Close').last().click();

const getChatPath = async (member: Member, other: Member) =>
  `/chats/${await directChat(member, other)}`;

async function getOrderPath(member: Member, role: OrderRole, state: OrderFilter) {
  const { items } = await member.call(routes.listOrders, { role, state });
  return `/orders/${items[0]!.id}`;
}

test('the Shop sheet', async ({ cast: { amaka, kemi }, phones }) => {
  const page = await phones.open(amaka, { path: await getChatPath(amaka, kemi) });
  await getButton(page, 'Shop').click();
  await expect(getButton(page, 'Add Head tie')).toBeVisible();
  await captureScreen(page, 'orders/shop-sheet');
  await page.getByRole('dialog').getByText('Adire, 5 yards').click();
  await expect(shown(page, /Abeokuta/)).toBeVisible();
  await captureScreen(page, 'orders/shop-sheet-item');
  await closeSheet(page);

  await getButton(page, 'Add Adire, 5 yards').click();
  await openSegment(page, 'Delivery');
  await getButton(page, 'Deliver here').click();
  await captureScreen(page, 'orders/address-sheet-invalid');
  await field(page, 'Address').fill(YABA.address);
  await field(page, 'Landmark').fill(YABA.landmark);
  await getButton(page, 'Deliver here').click();
  await captureScreen(page, 'orders/shop-sheet-delivery');
  await captureOffline(page, 'orders/shop-sheet-offline');
  await failCalls(page);
  await getButton(page, 'Place order').click();
  await expect(getButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'orders/shop-sheet-failing');
});

test('the Shop sheet with no items', async ({ world, cast: { amaka }, phones }) => {
  const seller = await world.signUp();
  await openShop(seller, 'Ada Provisions');
  const page = await phones.open(amaka, { path: await getChatPath(amaka, seller) });
  await getButton(page, 'Shop').click();
  await expect(shown(page, 'No items yet')).toBeVisible();
  await captureScreen(page, 'orders/shop-sheet-empty');
});

test('making an order for a customer', async ({ cast: { amaka, kemi }, phones }) => {
  const page = await phones.open(kemi, { path: await getChatPath(kemi, amaka) });
  await getButton(page, 'Attach').click();
  await page.getByRole('button', { name: 'Make an order' }).click();
  await getButton(page, 'Add Adire, 5 yards').click();
  await getButton(page, 'Add Head tie').click();
  await getButton(page, 'More Head tie').click();
  await captureScreen(page, 'orders/make-order');
  await getButton(page, 'Continue').click();
  await expect(getButton(page, 'Send order')).toBeVisible();
  await captureScreen(page, 'orders/make-order-prices');
});

for (const [segment, login, emptyText] of [
  ['buying', 'amaka', 'No orders yet'],
  ['selling', 'kemi', 'Start selling'],
] as const) {
  const path = `/market?segment=${segment}`;

  test(`the ${segment} list`, async ({ cast, phones }) => {
    const page = await phones.open(cast[login], { path });
    await expect(shown(page, /#\d+ ·/).first()).toBeVisible();
    await captureScreen(page, `orders/${segment}`);
    await captureOffline(page, `orders/${segment}-offline`);
    await getButton(page, 'Search orders').click();
    await page.getByRole('searchbox').fill('9999');
    await expect(shown(page, 'No orders found')).toBeVisible();
    await captureScreen(page, `orders/${segment}-no-match`);
  });

  test(`the empty ${segment} list`, async ({ cast, phones }) => {
    const page = await phones.open(cast.sade, { path });
    await expect(shown(page, emptyText)).toBeVisible();
    await captureScreen(page, `orders/${segment}-empty`);
  });

  test(`the ${segment} list fails to load`, ({ cast, phones }) =>
    captureFailing(phones, cast[login], path, `orders/${segment}-failing`));
}

test("the buyer's order screen and its sheets", async ({ cast: { amaka }, phones }) => {
  const page = await phones.open(amaka, { path: await getOrderPath(amaka, 'buying', 'shipped') });
  await expect(getButton(page, 'Confirm receipt')).toBeVisible();
  await captureScreen(page, 'orders/order-buyer');
  await page.getByRole('group', { name: 'Timeline' }).scrollIntoViewIfNeeded();
  await captureOffline(page, 'orders/order-offline');
  await getButton(page, 'Ask for a refund').click();
  await captureScreen(page, 'orders/ask-refund-sheet');
  await closeSheet(page);
  await getButton(page, 'Confirm receipt').click();
  await captureScreen(page, 'orders/confirm-receipt-dialog');
});

test("the seller's order screen and its sheets", async ({ world, cast: { kemi }, phones }) => {
  const buyer = await world.signUp({ balanceKobo: naira(20_000) });
  const order = await placeSampleOrder(buyer, kemi, { deliverTo: YABA });
  const page = await phones.open(kemi, { path: `/orders/${order.id}` });
  await getButton(page, 'Set delivery charge').click();
  await field(page, 'Charge').fill('1,500');
  await captureScreen(page, 'orders/delivery-charge-sheet');

  await buyer.pay(paying(order));
  await page.reload();
  await expect(getButton(page, 'Mark as shipped')).toBeVisible();
  await captureScreen(page, 'orders/order-seller');
  await getButton(page, 'Mark as shipped').click();
  await captureScreen(page, 'orders/ship-sheet');
  await closeSheet(page);
  await getButton(page, 'Cancel and refund').click();
  await captureScreen(page, 'orders/refund-sheet');
});

test('a refund that the balance does not cover', async ({ world, phones }) => {
  const { seller, buyer, paidOrder } = await openStall(world);
  const order = await paidOrder();
  await seller.pay({
    purpose: 'transfer',
    recipient: { userId: buyer.id },
    amountKobo: naira(4_000),
  });
  const page = await phones.open(seller, { path: `/orders/${order.id}` });
  await getButton(page, 'Cancel and refund').click();
  await enterPin(page, seller.pin);
  await expect(shown(page, 'Add ₦4,000 to refund')).toBeVisible();
  await captureScreen(page, 'orders/refund-sheet-shortfall');
});

test('paying for an item that has sold out', async ({ world, phones }) => {
  const stall = await openStall(world, { stock: 1 });
  const order = await stall.order();
  await stall.paidOrder();
  const page = await phones.open(stall.buyer, { path: `/orders/${order.id}` });
  await getButton(page, 'Pay ₦10,000').click();
  await expect(shown(page, 'Only 0 left')).toBeVisible();
  await captureScreen(page, 'orders/pay-sold-out');
});

test('an order fails to load', async ({ cast: { amaka }, phones }) =>
  captureFailing(
    phones,
    amaka,
    await getOrderPath(amaka, 'buying', 'shipped'),
    'orders/order-failing',
  ));

test('the longest names and the largest amounts', async ({ world, phones }) => {
  const { buyer, seller, item } = await createBoundaryShop(world);
  const order = await placeSampleOrder(buyer, seller, {
    lines: [{ itemId: item.id, qty: 5 }],
    deliverTo: { ...YABA, landmark: 'Opposite the second gate of Yaba College of Technology' },
  });
  const buyerPage = await phones.open(buyer, { path: `/chats/${order.conversationId}` });
  await getButton(buyerPage, 'Shop').click();
  await getButton(buyerPage, `Add ${LONGEST_TITLE}`).click();
  await captureScreen(buyerPage, 'orders/shop-sheet-boundary');

  const sellerPage = await phones.open(seller, { path: '/market?segment=selling' });
  await openSegment(sellerPage, 'Unpaid · 1');
  await expect(shown(sellerPage, '₦25,000,000')).toBeVisible();
  await captureScreen(sellerPage, 'orders/selling-boundary');
  await shown(sellerPage, '₦25,000,000').click();
  await expect(getButton(sellerPage, 'Set delivery charge')).toBeVisible();
  await captureScreen(sellerPage, 'orders/order-boundary');
});
