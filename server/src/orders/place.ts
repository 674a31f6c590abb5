import {
  after,
  type NewOrder,
  ORDER_RULES,
  type OrderEvent,
  type OrderLine,
} from '@zagaye/contract';
import { eq, sql } from 'drizzle-orm';
import { findPerson, personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import { refuseIfBlocked } from '../chat/blocks';
import { postCard } from '../chat/cards';
import { directConversationId } from '../chat/conversations';
import type { Context, Tx } from '../platform/context';
import { statement, transaction } from '../platform/database';
import { notFound, Refusal } from '../platform/refusal';
import { items, shops } from '../shops/tables';
import { announceOrder, nullable, previewOf, priceOf } from './change';
import { type OrderRecord, selectOrders } from './record';
import { searchWordsOf } from './search';
import { byItem, readShelf, refuseIfShort } from './stock';
import { orderCounters, orders } from './tables';

const given = sql.placeholder;

const findByKey = statement((db) => selectOrders(db).where(eq(orders.scopedKey, given('key'))));

const findParties = statement((db) =>
  db
    .select({
      shopId: shops.id,
      shopName: shops.name,
      shopActive: shops.active,
      shopCompletedOrders: shops.completedOrders,
      sellerId: shops.ownerId,
      buyer: personColumns,
    })
    .from(shops)
    .innerJoin(users, eq(users.id, given('buyerId')))
    .where(eq(shops.id, given('shopId'))),
);
type Parties = Awaited<ReturnType<typeof findParties>>[number];

const takeNumber = statement((db) =>
  db
    .insert(orderCounters)
    .values({ shopId: given('shopId'), lastNumber: 1 })
    .onConflictDoUpdate({
      target: orderCounters.shopId,
      set: { lastNumber: sql`${orderCounters.lastNumber} + 1` },
    })
    .returning({ number: orderCounters.lastNumber }),
);

const insertOrder = statement((db) =>
  db
    .insert(orders)
    .values({
      number: given('number'),
      version: 1,
      scopedKey: given('scopedKey'),
      shopId: given('shopId'),
      sellerId: given('sellerId'),
      buyerId: given('buyerId'),
      conversationId: given('conversationId'),
      lines: given('lines'),
      held: given('held'),
      setAside: given('setAside'),
      fulfilment: given('fulfilment'),
      deliverTo: nullable('deliverTo'),
      totalKobo: given('totalKobo'),
      feeKobo: given('feeKobo'),
      state: 'pending',
      dueAt: given('dueAt'),
      timeline: given('timeline'),
      searchWords: given('searchWords'),
      createdAt: given('now'),
      updatedAt: given('now'),
    })
    .onConflictDoNothing({ target: orders.scopedKey })
    .returning(),
);

interface Draft extends Pick<OrderRecord, 'scopedKey' | 'lines' | 'deliverTo' | 'dueAt'> {
  event: Extract<OrderEvent, 'placed' | 'placed_by_seller' | 'won'>;
}

/** Gives nothing if another request used the draft's key first. */
async function createOrder(ctx: Context, parties: Parties, { event, ...draft }: Draft) {
  const buyerId = parties.buyer.id;
  const [senderId, otherId] =
    event === 'placed' ? [buyerId, parties.sellerId] : [parties.sellerId, buyerId];
  const conversationId = await directConversationId(ctx, senderId, otherId);
  // Taken ahead of the transaction, so that a shop's buyers never queue for its counter.
  const [counter] = await takeNumber(ctx, parties);

  return transaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const [row] = await insertOrder(tx, {
      ...parties,
      ...draft,
      ...counter,
      ...priceOf(draft.lines, null),
      buyerId,
      conversationId,
      held: event === 'won',
      setAside: event === 'won' ? byItem(draft.lines) : [],
      fulfilment: draft.deliverTo ? 'delivery' : 'pickup',
      timeline: [{ event, at: now.toISOString() }],
      searchWords: searchWordsOf(parties),
      now,
    });
    if (!row) return undefined;

    const order: OrderRecord = { ...parties, ...row };
    // Sent ahead of the card, so that the app has the order by the time it draws it.
    announceOrder(tx, order);
    const body = previewOf(order);
    await postCard(tx, { conversationId, senderId, kind: 'order', refId: order.id, body });
    return order;
  });
}

const toLine = (
  item: { id: string; title: string; photos: string[] },
  qty: number,
  priceKobo: number,
): OrderLine => ({
  itemId: item.id,
  title: item.title,
  photoUrl: item.photos[0] ?? null,
  qty,
  priceKobo,
});

async function freezeLines(ctx: Context, request: NewOrder, bySeller: boolean) {
  const shelf = await readShelf(ctx, request);
  const lines = request.lines.map(({ itemId, qty, agreedKobo }, index) => {
    const item = shelf.get(itemId);
    if (!item || item.deletedAt || (item.hidden && !bySeller)) {
      throw new Refusal('not_found', 'This item is no longer for sale.', {
        field: `lines.${index}.itemId`,
      });
    }
    if (agreedKobo !== undefined && !bySeller) {
      throw new Refusal('forbidden', 'Only the seller can agree another price.');
    }
    return toLine(item, qty, agreedKobo ?? item.priceKobo);
  });
  refuseIfShort(shelf, lines);
  return lines;
}

async function findRepeat(ctx: Context, key: string, buyerId: string, request: NewOrder) {
  const [order] = await findByKey(ctx, { key });
  const goods = ({ lines }: Pick<NewOrder, 'lines'>) =>
    lines.map(({ itemId, qty }) => `${qty}×${itemId}`).join();
  if (order && (order.buyerId !== buyerId || goods(order) !== goods(request))) {
    throw new Refusal('key_reused', 'That request already placed a different order.');
  }
  return order;
}

/** A buyer's order from the catalogue, or a seller's for her customer. It holds no stock. */
export async function placeOrder(ctx: Context, userId: string, request: NewOrder) {
  const { shopId, buyerId = userId } = request;
  const scopedKey = `${userId}:${request.clientId}`;
  const repeat = await findRepeat(ctx, scopedKey, buyerId, request);
  if (repeat) return repeat;

  const bySeller = buyerId !== userId;
  if (bySeller && !(await findPerson(ctx, buyerId))) throw notFound('customer');
  const [parties] = await findParties(ctx, { shopId, buyerId });
  if (!parties) throw notFound('shop');
  if (bySeller && parties.sellerId !== userId) {
    throw new Refusal('forbidden', "Only the shop's owner can make an order for someone else.");
  }
  if (parties.sellerId === buyerId) {
    throw new Refusal('invalid_input', "You can't buy from your own shop.");
  }
  if (!parties.shopActive) throw new Refusal('wrong_state', 'This shop is not taking orders now.');
  await refuseIfBlocked(ctx, userId, bySeller ? buyerId : parties.sellerId);

  const order = await createOrder(ctx, parties, {
    event: bySeller ? 'placed_by_seller' : 'placed',
    scopedKey,
    lines: await freezeLines(ctx, request, bySeller),
    deliverTo: request.deliverTo ?? null,
    dueAt: after(ctx.clock.now(), ORDER_RULES.payWithinMs),
  });
  return order ?? (await findRepeat(ctx, scopedKey, buyerId, request))!;
}

interface HeldUnit {
  shopId: string;
  buyerId: string;
  itemId: string;
  priceKobo: number;
  payBy: Date;
}

/** An auction winner's order, for a unit that has already left the stock. */
export async function placeHeldOrder(tx: Tx, unit: HeldUnit): Promise<string> {
  const [parties] = await findParties(tx, { ...unit });
  const [item] = await tx.db.select().from(items).where(eq(items.id, unit.itemId));
  const order = await createOrder(tx, parties!, {
    event: 'won',
    scopedKey: null,
    lines: [toLine(item!, 1, unit.priceKobo)],
    deliverTo: null,
    dueAt: unit.payBy,
  });
  return order!.id;
}
