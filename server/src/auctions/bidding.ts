import {
  type Bid,
  type CheckedInput,
  endAfterBid,
  formatNaira,
  lowestBidKobo,
  type routes,
  type Tier,
  TIER_LIMITS,
} from '@zagaye/contract';
import { and, desc, eq } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import { refuseIfBlocked } from '../chat/blocks';
import { notify } from '../notifications/notify';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { olderThan, toPage } from '../platform/paging';
import { Refusal } from '../platform/refusal';
import { wake } from '../platform/sweeps';
import { changeAuction, lockAuction } from './change';
import { endAuctions } from './ending';
import { readAuction } from './present';
import { type AuctionRow, bids } from './tables';

const presentBid = (bid: typeof bids.$inferSelect, bidder: Bid['bidder']): Bid => ({
  id: bid.id,
  auctionId: bid.auctionId,
  bidderId: bid.bidderId,
  bidder,
  amountKobo: bid.amountKobo,
  at: bid.at.toISOString(),
});

function requireAbleToPay(tier: Tier, amountKobo: number) {
  if (tier === 0) throw new Refusal('verification_required', 'Verify your account to bid.');
  const limitKobo = TIER_LIMITS[tier].perPaymentKobo;
  if (amountKobo > limitKobo) {
    throw new Refusal(
      'limit_exceeded',
      `You can bid up to ${formatNaira(limitKobo)}, your limit per transaction.`,
      { limitKobo },
    );
  }
}

function requireHighEnough(auction: AuctionRow, bidderId: string, amountKobo: number) {
  const lowestKobo = lowestBidKobo(auction);
  if (amountKobo >= lowestKobo) return;
  const isRepeat = auction.highestBidderId === bidderId && auction.highestBidKobo === amountKobo;
  throw new Refusal(
    'bid_too_low',
    isRepeat
      ? `Your bid of ${formatNaira(amountKobo)} is already the highest.`
      : `Bid at least ${formatNaira(lowestKobo)}.`,
    { amountKobo: lowestKobo, field: 'amountKobo' },
  );
}

export const placeBid = (
  ctx: Context,
  bidderId: string,
  { id, amountKobo }: CheckedInput<typeof routes.placeBid>,
) =>
  transaction(ctx, async (tx) => {
    const before = await lockAuction(tx, id);
    const at = tx.clock.now();
    if (before.state !== 'live' || before.endsAt <= at)
      throw new Refusal('wrong_state', 'This auction has ended.');
    if (before.sellerId === bidderId)
      throw new Refusal('forbidden', "You can't bid on your own item.");
    const [bidder] = await tx.db
      .select({ tier: users.tier, person: personColumns })
      .from(users)
      .where(eq(users.id, bidderId));
    requireAbleToPay(bidder!.tier, amountKobo);
    await refuseIfBlocked(tx, bidderId, before.sellerId);
    requireHighEnough(before, bidderId, amountKobo);

    const [bid] = await tx.db
      .insert(bids)
      .values({ auctionId: id, bidderId, amountKobo, at })
      .returning();
    const endsAt = endAfterBid(before.endsAt, at);
    const extended = endsAt > before.endsAt;
    const { title } = await changeAuction(
      tx,
      before,
      {
        highestBidKobo: amountKobo,
        highestBidderId: bidderId,
        bidCount: before.bidCount + 1,
        endsAt,
      },
      extended ? ['auction:bid', 'auction:extended'] : ['auction:bid'],
    );
    if (extended) wake(tx, endAuctions.name, endsAt);

    if (before.highestBidderId && before.highestBidderId !== bidderId) {
      await notify(tx, [before.highestBidderId], {
        title: 'You have been outbid',
        body: `${title} is now at ${formatNaira(amountKobo)}.`,
        link: `auctions/${id}`,
      });
    }
    return presentBid(bid!, bidder!.person);
  });

export async function listBids(
  ctx: Context,
  { id, cursor, limit }: CheckedInput<typeof routes.listBids>,
) {
  const auction = await readAuction(ctx, id);
  const rows = await ctx.db
    .select({ bid: bids, bidder: personColumns })
    .from(bids)
    .innerJoin(users, eq(users.id, bids.bidderId))
    .where(and(eq(bids.auctionId, auction.id), olderThan(bids.serial, cursor)))
    .orderBy(desc(bids.serial))
    .limit(limit + 1);
  return toPage(
    rows,
    limit,
    (row) => row.bid.serial,
    (row) => presentBid(row.bid, row.bidder),
  );
}
