import type { Auction } from '@zagaye/contract';
import { eq, type SQL } from 'drizzle-orm';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { notFound } from '../platform/refusal';
import { items, shops } from '../shops/tables';
import { auctions } from './tables';

export const selectAuctions = (ctx: Context, condition: SQL | undefined) =>
  ctx.db
    .select({
      auction: auctions,
      item: { title: items.title, description: items.description, photos: items.photos },
      shopName: shops.name,
      highestBidderName: users.displayName,
    })
    .from(auctions)
    .innerJoin(items, eq(items.id, auctions.itemId))
    .innerJoin(shops, eq(shops.id, auctions.shopId))
    .leftJoin(users, eq(users.id, auctions.highestBidderId))
    .where(condition);

type Row = Awaited<ReturnType<typeof selectAuctions>>[number];

export const presentAuction = ({ auction, item, shopName, highestBidderName }: Row): Auction => ({
  id: auction.id,
  itemId: auction.itemId,
  ...item,
  shopId: auction.shopId,
  shopName,
  sellerId: auction.sellerId,
  startKobo: auction.startKobo,
  incrementKobo: auction.incrementKobo,
  endsAt: auction.endsAt.toISOString(),
  highestBidKobo: auction.highestBidKobo,
  highestBidderId: auction.highestBidderId,
  highestBidderName,
  bidCount: auction.bidCount,
  state: auction.state,
  orderId: auction.orderId,
  payBy: auction.payBy?.toISOString() ?? null,
  version: auction.version,
});

export async function readAuctionWhere(ctx: Context, condition: SQL | undefined) {
  const [row] = await selectAuctions(ctx, condition);
  if (!row) throw notFound('auction');
  return presentAuction(row);
}

export const readAuction = (ctx: Context, id: string) => readAuctionWhere(ctx, eq(auctions.id, id));
