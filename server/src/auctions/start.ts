import { auctionEndProblem, type CheckedInput, type routes } from '@zagaye/contract';
import { and, eq, inArray } from 'drizzle-orm';
import { postCard } from '../chat/cards';
import type { Context } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { wake } from '../platform/sweeps';
import { isSeated } from '../rooms/seats';
import { rooms, seats } from '../rooms/tables';
import { readOwnItem } from '../shops/items';
import { takeStock } from '../shops/stock';
import { endAuctions } from './ending';
import { readAuction, readAuctionWhere } from './present';
import { auctions } from './tables';

/** The chats of these rooms, in lock order. She must belong to every one. */
async function chatsOfRooms(ctx: Context, sellerId: string, roomIds: string[]) {
  const found = await ctx.db
    .select({ conversationId: rooms.conversationId })
    .from(rooms)
    .innerJoin(seats, eq(seats.roomId, rooms.id))
    .where(and(inArray(rooms.id, roomIds), eq(seats.userId, sellerId), isSeated))
    .orderBy(rooms.conversationId);
  if (found.length < new Set(roomIds).size)
    throw new Refusal('not_found', 'You can post only in rooms that you are in.', {
      field: 'roomIds',
    });
  return found.map((room) => room.conversationId);
}

export const startAuction = (
  ctx: Context,
  sellerId: string,
  { roomIds, ...terms }: CheckedInput<typeof routes.createAuction>,
) =>
  transaction(ctx, async (tx) => {
    const endsAt = new Date(terms.endsAt);
    const problem = auctionEndProblem(endsAt, tx.clock.now());
    if (problem) throw new Refusal('invalid_input', problem, { field: 'endsAt' });

    const item = await readOwnItem(tx, sellerId, terms.itemId);
    const conversationIds = await chatsOfRooms(tx, sellerId, roomIds);
    const [started] = await tx.db
      .insert(auctions)
      .values({ ...terms, endsAt, sellerId, shopId: item.shopId, conversationIds })
      .onConflictDoNothing()
      .returning({ id: auctions.id });
    if (!started) {
      return readAuctionWhere(
        tx,
        and(eq(auctions.sellerId, sellerId), eq(auctions.clientId, terms.clientId!)),
      );
    }

    await takeStock(tx, [{ itemId: item.id, qty: 1 }]);
    for (const conversationId of conversationIds) {
      postCard(tx, {
        conversationId,
        senderId: sellerId,
        kind: 'auction',
        refId: started.id,
        body: `Auction · ${item.title}`,
      });
    }
    wake(tx, endAuctions.name, endsAt);
    return readAuction(tx, started.id);
  });
