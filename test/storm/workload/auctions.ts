import { randomUUID } from 'node:crypto';
import { after, type Auction, HOUR_MS, lowestBidKobo, naira, routes } from '@zagaye/contract';
import type { ScenarioContext } from '../context';
import { payOrder } from '../payments';
import { findOrCreateItem } from './orders';

const MAX_OPEN_AUCTIONS = 3;

async function startAuction(context: ScenarioContext) {
  const { random, shops, cluster, openAuctionIds } = context;
  const shop = random.pickOne(shops);
  const auction = await shop.seller.runOperation('start auction', routes.createAuction, {
    clientId: randomUUID(),
    itemId: await findOrCreateItem(context, shop),
    startKobo: random.pickOne([naira(50), 777_777, naira(49_900)]),
    incrementKobo: naira(100),
    endsAt: after(cluster.now(), random.nextInt(2, 6) * HOUR_MS).toISOString(),
  });
  if (auction) openAuctionIds.add(auction.id);
  return auction;
}

async function placeEqualBids({ random, users, journal }: ScenarioContext, auction: Auction) {
  const request = { id: auction.id, amountKobo: lowestBidKobo(auction) };
  const bidders = random.pickMany(users, random.nextInt(0, 3));
  const bids = await Promise.all(
    bidders.map((bidder) => bidder.runOperation('bid', routes.placeBid, request)),
  );
  journal.bids.push(...bids.filter((bid) => bid !== undefined));
}

async function payWinningBid(context: ScenarioContext, auction: Auction) {
  const winner = context.getUser(auction.highestBidderId!);
  const order = await winner.callOrThrow(routes.getOrder, { id: auction.orderId! });
  context.journal.orders.push(order);
  await payOrder(context, order, 'pay auction');
}

/** Starts or picks an auction, then bids on it if it is live or pays for it if it has ended. */
export async function advanceAuction(context: ScenarioContext) {
  const { random, users, openAuctionIds } = context;
  const ids = [...openAuctionIds];
  const auction =
    ids.length < MAX_OPEN_AUCTIONS
      ? await startAuction(context)
      : await random.pickOne(users).callOrThrow(routes.getAuction, { id: random.pickOne(ids) });
  if (!auction) return;
  if (auction.state === 'live') return placeEqualBids(context, auction);

  openAuctionIds.delete(auction.id);
  if (auction.state === 'ended') await payWinningBid(context, auction);
}
