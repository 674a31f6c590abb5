import type { Page } from '@playwright/test';
import { naira, routes } from '@zagaye/contract';
import { DAYS, openStall } from '../server/orders/stall';
import { openSegment } from './market-steps';
import { expect, getButton, test } from './support';

const getOrderRows = (page: Page) => page.getByRole('button', { name: /#\d+ ·/ });

test('the seller finds an order by its number or its buyer', async ({ world, phones }) => {
  const { seller, ...stall } = await openStall(world);
  await stall.paidOrder();
  await stall.order({}, await world.signUp({ name: 'Ṣadé Lawal' }));
  const page = await phones.open(seller, { path: '/market?segment=selling' });
  await getButton(page, 'Search orders').click();

  await page.getByRole('searchbox').fill('sade');
  await expect(getOrderRows(page)).toHaveText([/Ṣadé Lawal.*#2/]);
  await page.getByRole('searchbox').fill('#1');
  await expect(getOrderRows(page)).toHaveText([/Amaka Obi.*#1/]);
});

test('the seller cancels an unpaid order from the Unpaid filter', async ({ world, phones }) => {
  const { seller, order } = await openStall(world);
  await order();
  const page = await phones.open(seller, { path: '/market?segment=selling' });

  await openSegment(page, 'Unpaid · 1');
  await getOrderRows(page).click();
  await getButton(page, 'Cancel order').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel order' }).click();
  await getButton(page, 'Back').click();

  await expect(page.getByRole('tab', { name: 'Cancelled · 1' })).toBeVisible();
  await expect(getOrderRows(page)).toHaveCount(0);
});

test('Takings counts a refund on the day it is made', async ({ world, phones }) => {
  const { seller, ...stall } = await openStall(world, { priceKobo: naira(10_000) });
  const order = await stall.paidOrder();
  await world.advance(DAYS);
  await seller.call(routes.cancelOrder, stall.refunding(order));
  const page = await phones.open(seller, { path: '/takings' });
  const figures = page.getByRole('group', { name: 'Figures' });

  await expect(figures).toContainText('Net₦0');
  await openSegment(page, 'Day');
  await expect(figures).toContainText('Net−₦9,850');
  await getButton(page, 'Previous day').click();
  await expect(figures).toContainText('Net₦9,850');
});
