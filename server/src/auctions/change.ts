import type { AuctionEvents } from '@zagaye/contract';
import { eq } from 'drizzle-orm';
import { conversationChannel } from '../chat/membership';
import type { Tx } from '../platform/context';
import { emitTo, userChannel } from '../platform/realtime';
import { notFound } from '../platform/refusal';
import { readAuction } from './present';
import { type AuctionRow, auctions, bids } from './tables';

/** The socket channel of those who have read an auction since they connected. */
export const auctionChannel = (auctionId: string) => `auction:${auctionId}`;

export async function lockAuction(tx: Tx, id: string): Promise<AuctionRow> {
  const [auction] = await tx.db
    .select()
    .from(auctions)
    .where(eq(auctions.id, id))
    .for('no key update');
  if (!auction) throw notFound('auction');
  return auction;
}

/** Saves a change to a locked auction, and sends the result to everyone who follows it. */
export async function changeAuction(
  tx: Tx,
  { id, version, sellerId, conversationIds }: AuctionRow,
  changes: Partial<AuctionRow>,
  events: (keyof AuctionEvents)[] = ['auction:update'],
) {
  await tx.db
    .update(auctions)
    .set({ ...changes, version: version + 1 })
    .where(eq(auctions.id, id));
  const auction = await readAuction(tx, id);
  const bidders = await tx.db
    .selectDistinct({ id: bids.bidderId })
    .from(bids)
    .where(eq(bids.auctionId, id));
  const channels = [
    auctionChannel(id),
    userChannel(sellerId),
    ...bidders.map((bidder) => userChannel(bidder.id)),
    ...conversationIds.map(conversationChannel),
  ];
  for (const event of events) emitTo(tx, channels, event, auction);
  return auction;
}
