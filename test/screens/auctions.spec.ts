import { naira, routes } from '@zagaye/contract';
import type { Member } from '../../dev/server/client/member';
import { field } from '../e2e/market-steps';
import { bid, reread, runDownTo, startAuction } from '../server/auctions/fixtures';
import { join, openRoom } from '../server/rooms/fixtures';
import { openShop } from '../server/shops/fixtures';
import {
  captureFailing,
  captureOffline,
  captureScreen,
  expect,
  getButton,
  shown,
  test,
} from './support';
import { createBoundaryShop } from './support/boundary-shop';

async function findLiveAuction(seller: Member) {
  const shop = await seller.call(routes.getMyShop);
  return (await seller.call(routes.listAuctions, { shopId: shop.id })).items[0]!;
}

test('a live auction, from its card in a room', async ({ cast: { amaka }, phones }) => {
  const { items: rooms } = await amaka.call(routes.listRooms, { scope: 'mine' });
  const page = await phones.open(amaka, { path: `/chats/${rooms[0]!.conversationId}` });
  await expect(getButton(page, 'View and bid')).toBeVisible();
  await captureScreen(page, 'auctions/card');
  await getButton(page, 'View and bid').click();
  await expect(shown(page, '3 bids', { exact: true })).toBeVisible();
  await captureScreen(page, 'auctions/live');
  await captureOffline(page, 'auctions/live-offline');
  await getButton(page, 'Place a bid').click();
  await captureScreen(page, 'auctions/bid-sheet');
  await field(page, 'Your bid').fill('60,000');
  await getButton(page, 'Bid ₦60,000').click();
  await expect(shown(page, 'Verify more')).toBeVisible();
  await captureScreen(page, 'auctions/bid-sheet-over-limit');
});

test('the Auction Editor', async ({ cast, phones }) => {
  const page = await phones.open(cast.kemi, { path: '/market?segment=myShop' });
  await getButton(page, 'Start auction').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await getButton(page, 'Start auction').click();
  await captureScreen(page, 'auctions/editor-invalid');
  await getButton(page, 'Pick an item').click();
  const item = page.getByRole('dialog').getByRole('button', { name: 'Head tie' });
  await expect(item).toBeVisible();
  await captureScreen(page, 'auctions/item-picker');
  await item.click();
  await field(page, 'Starting bid').fill('1,000');
  await captureScreen(page, 'auctions/editor');
});

test('an auction fails to load', async ({ cast, phones }) => {
  const { id } = await findLiveAuction(cast.kemi);
  await captureFailing(phones, cast.amaka, `/auctions/${id}`, 'auctions/failing');
});

test('an auction with no bids', async ({ world, phones }) => {
  const seller = await world.signUp();
  const auction = await startAuction(world, seller);
  const page = await phones.open(seller, { path: `/auctions/${auction.id}` });
  await expect(shown(page, 'No bids yet')).toBeVisible();
  await captureScreen(page, 'auctions/no-bids');
  await runDownTo(world, auction, 0);
  await page.reload();
  await expect(shown(page, 'Unsold')).toBeVisible();
  await captureScreen(page, 'auctions/unsold');
});

test('a win with the longest names and the largest bid', async ({ world, phones }) => {
  const { seller, buyer, shop, item } = await createBoundaryShop(world);
  const room = await openRoom(seller);
  await join(room, buyer);
  const auction = await startAuction(world, seller, {
    itemId: item.id,
    startKobo: naira(900_000),
    roomIds: [room.id],
  });
  await openShop(seller, shop.name);
  await bid(buyer, auction, 1_000_000);
  const sellerPage = await phones.open(seller, { path: `/auctions/${auction.id}` });
  await expect(shown(sellerPage, /has the highest bid/)).toBeVisible();
  await captureScreen(sellerPage, 'auctions/live-boundary');

  await runDownTo(world, auction, 0);
  const page = await phones.open(buyer, { path: `/chats/${room.conversationId}` });
  await expect(getButton(page, 'Pay now')).toBeVisible();
  await captureScreen(page, 'auctions/card-won');
  await getButton(page, 'View auction').click();
  await expect(getButton(page, 'View order')).toBeVisible();
  await captureScreen(page, 'auctions/won');
  const { orderId } = await reread(buyer, auction);
  await buyer.pay({ purpose: 'order', recipient: { orderId: orderId! } });
  await expect(shown(page, 'You won and paid')).toBeVisible();
  await captureScreen(page, 'auctions/sold');
});
