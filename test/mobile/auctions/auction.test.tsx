import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { type Auction, naira, routes } from '@zagaye/contract';
import { AuctionCard } from '@/components/auctions';
import {
  createPhone,
  onePage,
  pass,
  pressButton,
  renderPart,
  renderScreen,
} from '../../support/app';
import { anAuction } from '../market/samples';

const inSeconds = (seconds: number) => new Date(Date.now() + seconds * 1000).toISOString();

const withBid = (auction: Auction, amount: number): Auction => ({
  ...auction,
  highestBidKobo: naira(amount),
  highestBidderId: randomUUID(),
  highestBidderName: 'Tunde Bakare',
  bidCount: auction.bidCount + 1,
  version: auction.version + 1,
});

async function showCard(auction: Auction, phone = createPhone()) {
  phone.api.reply(routes.getAuction, auction);
  await renderPart(phone, <AuctionCard auctionId={auction.id} />);
  return phone;
}

test('the countdown runs out, and starts again when the end is extended', async () => {
  const auction = anAuction({ endsAt: inSeconds(10.9) });
  const phone = await showCard(auction);
  expect(screen.getByText('0m 10s left')).toBeOnTheScreen();

  await pass(12_000);
  expect(screen.getByText('Closing')).toBeOnTheScreen();

  await phone.receive('auction:extended', { ...withBid(auction, 5_000), endsAt: inSeconds(115) });
  expect(screen.getByText(/1m 5\ds left/)).toBeOnTheScreen();
});

test('neither a late event nor a late reply brings back an older bid', async () => {
  const auction = anAuction();
  const first = withBid(auction, 6_000);
  const phone = await showCard(auction);

  await phone.receive('auction:bid', withBid(first, 7_000));
  await phone.receive('auction:bid', first);
  await phone.setOnline(false);
  await phone.setOnline(true);

  expect(phone.api.callsTo(routes.getAuction).length).toBeGreaterThan(1);
  expect(screen.getByText('₦7,000')).toBeOnTheScreen();
});

test.each(['a bid comes', 'the socket connects'])(
  'it is read again if %s during the first read',
  async (event) => {
    const auction = anAuction();
    const latest = withBid(auction, 6_000);
    const replies = [auction, latest];
    const phone = createPhone();
    phone.api.delay(routes.getAuction, 1_000);
    phone.api.reply(routes.getAuction, () => replies.shift()!);
    await renderPart(phone, <AuctionCard auctionId={auction.id} />);

    await (event === 'a bid comes' ? phone.receive('auction:bid', latest) : phone.setOnline(true));
    await pass(3_000);

    expect(screen.getByText('₦6,000')).toBeOnTheScreen();
  },
);

test.each([
  ['You won this auction', true],
  ['Tunde Bakare won this auction', false],
])('a card that says "%s" offers payment: %s', async (news, isMine) => {
  const phone = createPhone();
  const won = withBid(anAuction({ state: 'ended', orderId: randomUUID() }), 6_000);
  await showCard(isMine ? { ...won, highestBidderId: phone.user.id } : won, phone);

  expect(screen.getByText(news)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Pay now' }) !== null).toBe(isMine);
});

test("a rival's bid never raises the one that she is about to place", async () => {
  const auction = anAuction();
  const phone = createPhone();
  phone.api.reply(routes.getAuction, auction);
  phone.api.reply(routes.listBids, onePage());
  phone.api.refuse(routes.placeBid, {
    code: 'bid_too_low',
    message: 'Bid at least ₦40,500.',
    field: 'amountKobo',
  });
  await renderScreen(phone, 'Auction', { auctionId: auction.id });
  await pressButton('Place a bid');

  await phone.receive('auction:bid', withBid(auction, 40_000));
  await pressButton(/^Bid ₦/);

  expect(phone.api.callsTo(routes.placeBid)).toEqual([
    { id: auction.id, amountKobo: naira(5_000) },
  ]);
  expect(screen.getByText('Bid at least ₦40,500.')).toBeOnTheScreen();
});

test('the seller of an unsold auction can start another', async () => {
  const phone = createPhone();
  const auction = anAuction({ state: 'unsold', sellerId: phone.user.id });
  phone.api.reply(routes.getAuction, auction);
  const { navigation } = await renderScreen(phone, 'Auction', { auctionId: auction.id });

  await pressButton('Start another auction');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'AuctionEditor',
    params: { shopId: auction.shopId },
  });
});

test.each([
  ['the seller of a live auction', (userId) => ({ sellerId: userId })],
  ['a visitor to an unsold auction', () => ({ state: 'unsold' })],
  ['a visitor to a sold auction', () => ({ state: 'paid', orderId: randomUUID() })],
])('%s is offered no action', async (_viewer, getOverrides) => {
  const phone = createPhone();
  const auction = anAuction(getOverrides(phone.user.id));
  phone.api.reply(routes.getAuction, auction);
  await renderScreen(phone, 'Auction', { auctionId: auction.id });

  expect(screen.getByText(auction.title)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Place a bid|View order|Start another/ })).toBeNull();
});
