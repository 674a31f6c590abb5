import type { Page } from '@playwright/test';
import { MINUTE_MS, naira, routes } from '@zagaye/contract';
import { bid, reread, runDownTo, startAuction } from '../server/auctions/fixtures';
import { join, openRoom } from '../server/rooms/fixtures';
import { addItem, openShop } from '../server/shops/fixtures';
import { confirmPayment, field, openSegment } from './market-steps';
import { expect, getButton, shown, test } from './support';

const bidding = (page: Page) => page.getByRole('group', { name: 'Bidding' });

test('acceptance: auction extension', async ({ world, phones }) => {
  const kemi = await world.signUp({ name: 'Kemi Sanni' });
  const ada = await world.signUp({ name: 'Ada Obi' });
  const auction = await startAuction(world, kemi);
  await runDownTo(world, auction, 60);
  const path = `/auctions/${auction.id}`;
  const [seller, bidder] = await Promise.all([
    phones.open(kemi, { path }),
    phones.open(ada, { path }),
  ]);
  await expect(bidding(seller)).toContainText(/(0m \d\ds|1m 00s) left/);

  await getButton(bidder, 'Place a bid').click();
  await getButton(bidder, 'Bid ₦5,000').click();

  await expect(bidding(bidder)).toContainText('You have the highest bid');
  await expect(bidding(seller)).toContainText('Ada Obi has the highest bid');
  for (const page of [seller, bidder]) await expect(bidding(page)).toContainText(/2m \d\ds left/);
  const { endsAt } = await reread(ada, auction);
  expect(Date.parse(endsAt) - Date.parse(auction.endsAt)).toBe(2 * MINUTE_MS);
});

test('an auction posted in a room is won and paid for', async ({ world, phones }) => {
  const kemi = await world.signUp({ name: 'Kemi Sanni' });
  const ada = await world.signUp({ name: 'Ada Obi', balanceKobo: naira(12_000) });
  const tunde = await world.signUp({ name: 'Tunde Bakare' });
  const room = await openRoom(tunde);
  await join(room, kemi, ada);
  const shop = await openShop(kemi);
  await addItem(kemi, { stock: 1 });

  const seller = await phones.open(kemi, { path: '/market' });
  await openSegment(seller, 'My Shop');
  await getButton(seller, 'Start auction').click();
  await getButton(seller, 'Pick an item').click();
  await seller.getByRole('dialog').getByRole('button', { name: 'Adire, 5 yards' }).click();
  await field(seller, 'Starting bid').fill('5,000');
  await field(seller, 'Minimum increment').fill('500');
  await seller.getByRole('checkbox', { name: room.name }).click();
  await getButton(seller, 'Start auction').click();
  await expect(bidding(seller)).toContainText('No bids yet');
  const auction = (await kemi.call(routes.listAuctions, { shopId: shop.id })).items[0]!;

  const buyer = await phones.open(ada, { path: `/chats/${room.conversationId}` });
  const card = buyer.getByRole('group', { name: 'Auction', exact: true });
  await expect(card).toContainText('₦5,000');
  await bid(tunde, auction, 6_000);
  await expect(card).toContainText('₦6,000');
  await getButton(buyer, 'View and bid').click();
  await getButton(buyer, 'Place a bid').click();
  await field(buyer, 'Your bid').fill('6,200');
  await getButton(buyer, 'Bid ₦6,200').click();
  await expect(shown(buyer, 'Bid at least ₦6,500.')).toBeVisible();
  await field(buyer, 'Your bid').fill('10000');
  await getButton(buyer, 'Bid ₦10,000').click();
  await expect(bidding(seller)).toContainText('₦10,000');

  await runDownTo(world, auction, 0);
  await expect(bidding(buyer)).toContainText('You won this auction');
  await getButton(buyer, 'Pay now').click();
  await confirmPayment(buyer, ada.pin);

  await expect(bidding(buyer)).toContainText('You won and paid');
  await expect(bidding(seller)).toContainText('Sold');
  expect([await ada.balance(), await kemi.balance()]).toEqual([naira(2_000), naira(9_850)]);
});
