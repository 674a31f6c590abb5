import { and, eq, or } from 'drizzle-orm';
import type { Context } from '../platform/context';
import { selectAuctions } from './present';
import { auctions } from './tables';

/** Only live ones: once an auction is won, it is its order that stays open. */
export async function openAuctionsOf(ctx: Context, userId: string) {
  const rows = await selectAuctions(
    ctx,
    and(
      eq(auctions.state, 'live'),
      or(eq(auctions.sellerId, userId), eq(auctions.highestBidderId, userId)),
    ),
  );
  return rows.map(({ auction, item }) =>
    auction.sellerId === userId
      ? `Your auction of ${item.title} is still live. Wait for it to end.`
      : `You have the highest bid in the auction of ${item.title}. Wait for it to end.`,
  );
}
