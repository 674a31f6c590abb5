import { randomUUID } from 'node:crypto';
import {
  after,
  type NewOrder,
  ORDER_RULES,
  type OrderEvent,
  type OrderLine,
} from '@zagaye/contract';
import { eq, exists, sql } from 'drizzle-orm';
import { findPerson, personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import { blockBetween, refuseIfBlocked } from '../chat/blocks';
import { postCard } from '../chat/cards';
import { directConversationId, selectDirectConversation } from '../chat/conversations';
import { blocks } from '../chat/tables';
import type { Context, Tx } from '../platform/context';
import { placeholders, statement, transaction, violatesUnique } from '../platform/database';
import { createLookup } from '../platform/lookup';
import { notFound, Refusal } from '../platform/refusal';
import { items, shops } from '../shops/tables';
import { announceOrder, nullable, previewOf, priceOf } from './change';
import { type OrderRecord, selectOrders } from './record';
import { searchWordsOf } from './search';
import { byItem, readShelf, refuseIfShort } from './stock';
import { ORDER_KEY_CONSTRAINT, orderCounters, orders } from './tables';

const given = sql.placeholder;

const hasKey = eq(orders.scopedKey, given('key'));

const findByKey = statement((db) => selectOrders(db).where(hasKey));

const findParties = createLookup((db) =>
  db
    .select({
      shopId: shops.id,
      shopName: shops.name,
      shopActive: shops.active,
      shopCompletedOrders: shops.completedOrders,
      sellerId: shops.ownerId,
      buyer: personColumns,
      conversationId: sql<string | null>`${selectDirectConversation(db, users.id, shops.ownerId)}`,
      isBlocked: exists(db.select().from(blocks).where(blockBetween(users.id, shops.ownerId))),
      isKeyUsed: exists(db.select().from(orders).where(hasKey)),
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
  db.insert(orders).values({
    ...placeholders('id', 'number', 'version', 'scopedKey', 'shopId', 'sellerId', 'buyerId'),
    ...placeholders('conversationId', 'lines', 'held', 'setAside', 'fulfilment', 'totalKobo'),
    ...placeholders(
      'feeKobo',
      'state',
      'dueAt',
      'timeline',
      'searchWords',
      'createdAt',
      'updatedAt',
    ),
    deliverTo: nullable('deliverTo'),
  }),
);

interface Draft extends Pick<OrderRecord, 'scopedKey' | 'lines' | 'deliverTo' | 'dueAt'> {
  event: Extract<OrderEvent, 'placed' | 'placed_by_seller' | 'won'>;
}

function buildOrder(
  parties: Parties,
  draft: Draft,
  assigned: Pick<OrderRecord, 'number' | 'conversationId' | 'createdAt'>,
): OrderRecord {
  const { event, lines, deliverTo } = draft;
  return {
    id: randomUUID(),
    version: 1,
    scopedKey: draft.scopedKey,
    shopId: parties.shopId,
    shopName: parties.shopName,
    shopCompletedOrders: parties.shopCompletedOrders,
    sellerId: parties.sellerId,
    buyerId: parties.buyer.id,
    buyer: parties.buyer,
    lines,
    held: event === 'won',
    setAside: event === 'won' ? byItem(lines) : [],
    fulfilment: deliverTo ? 'delivery' : 'pickup',
    deliverTo,
    state: 'pending',
    processing: null,
    paymentId: null,
    refundId: null,
    refundedFrom: null,
    refundRequest: null,
    shippingNote: null,
    dueAt: draft.dueAt,
    timeline: [{ event, at: assigned.createdAt.toISOString() }],
    updatedAt: assigned.createdAt,
    ...assigned,
    ...priceOf(lines, null),
  };
}

async function createOrder(ctx: Context, parties: Parties, draft: Draft) {
  const buyerId = parties.buyer.id;
  const [senderId, otherId] =
    draft.event === 'placed' ? [buyerId, parties.sellerId] : [parties.sellerId, buyerId];
  const conversationId =
    parties.conversationId ?? (await directConversationId(ctx, senderId, otherId));
  // Taken ahead of the transaction, so that a shop's buyers never queue for its counter.
  const { number } = (await takeNumber(ctx, parties))[0]!;
  const order = buildOrder(parties, draft, { number, conversationId, createdAt: ctx.clock.now() });

  await transaction(ctx, async (tx) => {
    insertOrder.defer(tx, { searchWords: searchWordsOf(order), ...order });
    // Sent ahead of the card, so that the app has the order by the time it draws it.
    announceOrder(tx, order);
    const body = previewOf(order);
    postCard(tx, { conversationId, senderId, kind: 'order', refId: order.id, body });
  });
  return order;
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

async function readRepeat(ctx: Context, key: string, buyerId: string, request: NewOrder) {
  const order = (await findByKey(ctx, { key }))[0]!;
  const goods = ({ lines }: Pick<NewOrder, 'lines'>) =>
    lines.map(({ itemId, qty }) => `${qty}×${itemId}`).join();
  if (order.buyerId !== buyerId || goods(order) !== goods(request)) {
    throw new Refusal('key_reused', 'That request already placed a different order.');
  }
  return order;
}

/** A buyer's order from the catalogue, or a seller's for her customer. It holds no stock. */
export async function placeOrder(ctx: Context, userId: string, request: NewOrder) {
  const { shopId, buyerId = userId } = request;
  const scopedKey = `${userId}:${request.clientId}`;
  const [parties] = await findParties(ctx, { shopId, buyerId, key: scopedKey });
  if (parties?.isKeyUsed) return readRepeat(ctx, scopedKey, buyerId, request);

  const bySeller = buyerId !== userId;
  if (bySeller && !(await findPerson(ctx, buyerId))) throw notFound('customer');
  if (!parties) throw notFound('shop');
  if (bySeller && parties.sellerId !== userId) {
    throw new Refusal('forbidden', "Only the shop's owner can make an order for someone else.");
  }
  if (parties.sellerId === buyerId) {
    throw new Refusal('invalid_input', "You can't buy from your own shop.");
  }
  if (!parties.shopActive) throw new Refusal('wrong_state', 'This shop is not taking orders now.');
  if (parties.isBlocked) await refuseIfBlocked(ctx, userId, bySeller ? buyerId : parties.sellerId);

  try {
    return await createOrder(ctx, parties, {
      event: bySeller ? 'placed_by_seller' : 'placed',
      scopedKey,
      lines: await freezeLines(ctx, request, bySeller),
      deliverTo: request.deliverTo ?? null,
      dueAt: after(ctx.clock.now(), ORDER_RULES.payWithinMs),
    });
  } catch (error) {
    if (!violatesUnique(error, ORDER_KEY_CONSTRAINT)) throw error;
    // A concurrent request used `scopedKey` first.
    return readRepeat(ctx, scopedKey, buyerId, request);
  }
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
  const [parties] = await findParties(tx, { ...unit, key: null });
  const [item] = await tx.db.select().from(items).where(eq(items.id, unit.itemId));
  const order = await createOrder(tx, parties!, {
    event: 'won',
    scopedKey: null,
    lines: [toLine(item!, 1, unit.priceKobo)],
    deliverTo: null,
    dueAt: unit.payBy,
  });
  return order.id;
}
