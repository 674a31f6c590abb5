import { readFile } from 'node:fs/promises';
import type { Locator, Page } from '@playwright/test';
import { routes } from '@zagaye/contract';
import { openStall, YABA } from '../server/orders/stall';
import type { World } from '../support/server/world';
import { enterPin, expect, openTab, shown, stallSocket, test } from './support';
import type { Phones } from './support/phones';

const tap = (place: Page | Locator, name: string) =>
  place.getByRole('button', { name, exact: true }).click();
const card = (page: Page) => page.getByRole('group', { name: 'Order #1', exact: true });
const sheet = (page: Page) => page.getByRole('dialog').last();
const field = (page: Page, name: string) => page.getByRole('textbox', { name });
const openOrder = (page: Page) => card(page).getByText('Order #1').click();

/** A buyer and a seller, each with their chat open. */
async function sideBySide(world: World, phones: Phones) {
  const stall = await openStall(world, { stock: 1 });
  const { buyer, seller } = stall;
  const chat = await buyer.call(routes.createConversation, { type: 'direct', userId: seller.id });
  const path = `/chats/${chat.id}`;
  return {
    ...stall,
    amaka: await phones.open(buyer, { path }),
    kemi: await phones.open(seller, { path }),
  };
}

test('acceptance: order fee', async ({ world, phones }) => {
  const { amaka, kemi, buyer, ...stall } = await sideBySide(world, phones);
  await tap(amaka, 'Shop');
  await tap(amaka, 'Add Adire');
  const requests: string[] = [];
  amaka.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (request.resourceType() === 'xhr') requests.push(`${request.method()} ${pathname}`);
  });
  await tap(amaka, 'Place order');
  await expect(card(kemi)).toContainText('Awaiting payment');

  await tap(amaka, 'Pay ₦10,000');
  await expect(shown(amaka, '₦150')).toBeVisible();
  await enterPin(amaka, buyer.pin);
  await tap(amaka, 'Back to chat');

  await expect(card(amaka).getByRole('progressbar')).toHaveAccessibleName('Step 2 of 4: Paid');
  await expect(card(kemi)).toContainText('Service fee−₦150You received₦9,850');
  expect(await stall.stock()).toBe(0);
  expect(await stall.balances()).toEqual({ buyer: 40_000, seller: 9_850 });
  expect(requests).toEqual(['POST /orders', 'POST /payments/quote', 'POST /payments']);
});

test('a delivery is priced, paid, shipped and confirmed, and its takings withdrawn', async ({
  world,
  phones,
}) => {
  const { amaka, kemi, buyer, seller, ...stall } = await sideBySide(world, phones);
  await tap(amaka, 'Shop');
  await tap(amaka, 'Add Adire');
  await amaka.getByRole('tab', { name: 'Delivery' }).click();
  await field(amaka, 'Address').fill(YABA.address);
  await field(amaka, 'Landmark').fill(YABA.landmark);
  await tap(amaka, 'Deliver here');
  await tap(amaka, 'Place order');

  await tap(kemi, 'Set delivery charge');
  await expect(sheet(kemi)).toContainText(YABA.address);
  await field(kemi, 'Charge').fill('2,000');
  await tap(kemi, 'Save charge');
  await tap(amaka, 'Pay ₦12,000');
  await enterPin(amaka, buyer.pin);
  await expect(shown(kemi, 'Order #1: ₦11,820 received')).toBeVisible();
  await tap(amaka, 'Back to chat');

  await tap(kemi, 'Mark as shipped');
  await field(kemi, 'Note for the buyer').fill('Sunday has it');
  await tap(sheet(kemi), 'Mark as shipped');
  await expect(card(amaka)).toContainText('Sunday has it');
  await tap(amaka, 'Confirm receipt');
  await tap(amaka, 'Yes, I have it');
  await expect(card(kemi)).toContainText('Completed');

  await tap(kemi, 'Back');
  await openTab(kemi, 'Market');
  await kemi.getByRole('tab', { name: 'Selling' }).click();
  await kemi.getByRole('button', { name: /Received today.*₦11,820/ }).click();
  const download = kemi.waitForEvent('download');
  await tap(kemi, 'Export');
  expect(await readFile(await (await download).path(), 'utf8')).toMatch(
    /^\ufeffDate.*,12000,180,0,11820,/s,
  );

  await tap(kemi, 'Back');
  await openTab(kemi, 'Wallet');
  await tap(kemi, 'Withdraw');
  await kemi.getByRole('button', { name: 'Choose a bank' }).click();
  await kemi.getByRole('button', { name: 'GTBank' }).click();
  await field(kemi, 'Account number').fill('0123456789');
  await shown(kemi, 'Withdraw all ₦11,820').click();
  await tap(kemi, 'Continue');
  await enterPin(kemi, seller.pin);
  await expect(shown(kemi, 'Payment successful')).toBeVisible();
  expect(await stall.balances()).toEqual({ buyer: 38_000, seller: 0 });
});

test('an order at an agreed price is paid, and refunded when the buyer asks', async ({
  world,
  phones,
}) => {
  const { amaka, kemi, buyer, seller, ...stall } = await sideBySide(world, phones);
  await tap(kemi, 'Attach');
  await kemi.getByRole('button', { name: 'Make an order' }).click();
  await tap(kemi, 'Add Adire');
  await tap(kemi, 'Continue');
  await field(kemi, 'Adire').fill('9000');
  await tap(kemi, 'Send order');

  await tap(amaka, 'Pay ₦9,000');
  await enterPin(amaka, buyer.pin);
  await tap(amaka, 'Back to chat');
  await openOrder(amaka);
  await tap(amaka, 'Ask for a refund');
  await field(amaka, 'What went wrong?').fill('The party is off');
  await tap(amaka, 'Send request');

  await expect(card(kemi)).toContainText('The party is off');
  await tap(kemi, 'Refund ₦9,000');
  await enterPin(kemi, seller.pin);
  await expect(card(kemi)).toContainText('You gave back₦8,865');
  await expect(shown(amaka, '₦9,000 went back to your wallet.')).toBeVisible();
  expect(await stall.balances()).toEqual({ buyer: 50_000, seller: 0 });
  expect(await stall.stock()).toBe(1);
});

test("the bank's reply is lost and the app is reopened: one debit, and the card turns paid", async ({
  world,
  phones,
}) => {
  const { amaka, kemi, buyer, ...stall } = await sideBySide(world, phones);
  const { conversationId } = await stall.order();
  await world.faults('drop_reply');
  await tap(amaka, 'Pay ₦10,000');
  await enterPin(amaka, buyer.pin);
  await expect(shown(amaka, /Your money is safe/)).toBeVisible();

  await amaka.goto(`/chats/${conversationId}`);
  await world.advance(120);
  await expect(card(amaka)).toContainText('Confirm receipt');
  await expect(card(kemi)).toContainText('You received₦9,850');
  expect(await stall.balances()).toEqual({ buyer: 40_000, seller: 9_850 });
});

test('a delivery charge set while the buyer is confirming pays nothing until she has seen it', async ({
  world,
  phones,
}) => {
  const { buyer, seller, ...stall } = await openStall(world);
  const { id } = await stall.order({ deliverTo: YABA });
  const amaka = await phones.open(buyer, { path: `/orders/${id}` });
  await tap(amaka, 'Pay ₦10,000');
  await expect(shown(amaka, '₦150')).toBeVisible();
  await seller.call(routes.priceDelivery, { id, deliveryKobo: 150_000 });
  await enterPin(amaka, buyer.pin);

  await expect(shown(amaka, 'The total is now ₦11,500')).toBeVisible();
  expect(await stall.balances()).toEqual({ buyer: 50_000, seller: 0 });

  await expect(shown(amaka, '₦172.50')).toBeVisible();
  await enterPin(amaka, buyer.pin);
  await expect(shown(amaka, 'Payment successful')).toBeVisible();
  expect(await stall.balances()).toEqual({ buyer: 38_500, seller: 11_327.5 });
});

test('the card turns paid even when the socket has silently died', async ({ world, phones }) => {
  const { buyer, ...stall } = await openStall(world);
  const { conversationId } = await stall.order();
  const amaka = await phones.open(buyer, { path: `/chats/${conversationId}` });
  await tap(amaka, 'Pay ₦10,000');
  await expect(shown(amaka, '₦150')).toBeVisible();
  await stallSocket(amaka, 'everything');
  await enterPin(amaka, buyer.pin);
  await tap(amaka, 'Back to chat');
  await expect(card(amaka)).toContainText('Confirm receipt');
});
