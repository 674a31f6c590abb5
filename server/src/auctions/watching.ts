import type { Auction, CheckedInput, routes } from '@zagaye/contract';
import { and, desc, eq, gt } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { olderThan, toPage } from '../platform/paging';
import { userChannel } from '../platform/realtime';
import { auctionChannel } from './change';
import { endIfDue } from './ending';
import { presentAuction, readAuction, selectAuctions } from './present';
import { auctions } from './tables';

/** A reader hears of changes to what she read for as long as her socket stays open. */
function follow(ctx: Context, userId: string, read: Auction[]) {
  const channels = read
    .filter((auction) => auction.state === 'live' || auction.state === 'ended')
    .map((auction) => auctionChannel(auction.id));
  if (channels.length === 0) return;
  const sockets = ctx.io.in(userChannel(userId));
  // The relay reaches this process's own sockets only after a round trip.
  sockets.local.socketsJoin(channels);
  sockets.socketsJoin(channels);
}

export async function watchAuction(ctx: Context, userId: string, id: string) {
  let auction = await readAuction(ctx, id);
  if (auction.state === 'live' && new Date(auction.endsAt) <= ctx.clock.now()) {
    await endIfDue(ctx, id);
    auction = await readAuction(ctx, id);
  }
  follow(ctx, userId, [auction]);
  return auction;
}

export async function watchShopAuctions(
  ctx: Context,
  userId: string,
  { shopId, cursor, limit }: CheckedInput<typeof routes.listAuctions>,
) {
  const rows = await selectAuctions(
    ctx,
    and(
      eq(auctions.shopId, shopId),
      eq(auctions.state, 'live'),
      gt(auctions.endsAt, ctx.clock.now()),
      olderThan(auctions.serial, cursor),
    ),
  )
    .orderBy(desc(auctions.serial))
    .limit(limit + 1);
  const page = toPage(rows, limit, (row) => row.auction.serial, presentAuction);
  follow(ctx, userId, page.items);
  return page;
}
