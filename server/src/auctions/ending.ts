import { after, AUCTION_RULES, formatNaira } from '@zagaye/contract';
import { and, eq, lte } from 'drizzle-orm';
import { reviseCard } from '../chat/cards';
import { notify } from '../notifications/notify';
import { placeHeldOrder } from '../orders/place';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { forEachDue, type Sweep } from '../platform/sweeps';
import { returnStock } from '../shops/stock';
import { changeAuction, lockAuction } from './change';
import { type AuctionRow, auctions } from './tables';

const BATCH = 50;

async function endWithNoBids(tx: Tx, row: AuctionRow) {
  await returnStock(tx, [{ itemId: row.itemId, qty: 1 }]);
  const auction = await changeAuction(tx, row, { state: 'unsold' });
  await notify(tx, [row.sellerId], {
    title: 'Your auction ended with no bids',
    body: `${auction.title} is back in your stock.`,
    link: `auctions/${row.id}`,
  });
  return auction;
}

async function endWithWinner(tx: Tx, row: AuctionRow, buyerId: string, priceKobo: number) {
  // Counted from when she is told, so that downtime never eats into her day.
  const payBy = after(tx.clock.now(), AUCTION_RULES.payWithinMs);
  const { shopId, itemId } = row;
  const orderId = await placeHeldOrder(tx, { shopId, buyerId, itemId, priceKobo, payBy });
  const auction = await changeAuction(tx, row, { state: 'ended', orderId, payBy });
  const link = `orders/${orderId}`;
  await notify(tx, [buyerId], {
    title: 'You won the auction',
    body: `${auction.title} is yours for ${formatNaira(priceKobo)}. Pay within 24 hours.`,
    link,
  });
  await notify(tx, [row.sellerId], {
    title: 'Your auction has a winner',
    body: `${auction.title} went for ${formatNaira(priceKobo)}. The winner has 24 hours to pay.`,
    link,
  });
  return auction;
}

export const endIfDue = (ctx: Context, auctionId: string) =>
  transaction(ctx, async (tx) => {
    const row = await lockAuction(tx, auctionId);
    if (row.state !== 'live' || row.endsAt > tx.clock.now()) return;
    const { title } =
      row.highestBidderId && row.highestBidKobo
        ? await endWithWinner(tx, row, row.highestBidderId, row.highestBidKobo)
        : await endWithNoBids(tx, row);
    reviseCard(tx, auctionId, `Auction ended · ${title}`);
  });

export const endAuctions: Sweep = {
  name: 'end_auctions',
  async run(ctx) {
    const due = await ctx.db
      .select({ id: auctions.id })
      .from(auctions)
      .where(and(eq(auctions.state, 'live'), lte(auctions.endsAt, ctx.clock.now())))
      .orderBy(auctions.endsAt)
      .limit(BATCH);
    return forEachDue(ctx, due, ({ id }) => endIfDue(ctx, id));
  },
};
