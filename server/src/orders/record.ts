import type { Order, Person } from '@zagaye/contract';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { personColumns } from '../accounts/people';
import { users } from '../accounts/tables';
import type { Context } from '../platform/context';
import { statement } from '../platform/database';
import { createLookup } from '../platform/lookup';
import { notFound } from '../platform/refusal';
import { shops } from '../shops/tables';
import { orders } from './tables';

/** An order's row, with all else that its events, notices and quotes need. */
export interface OrderRecord extends Omit<typeof orders.$inferSelect, 'serial' | 'searchWords'> {
  buyer: Person;
  shopName: string;
  shopCompletedOrders: number;
}

export const selectOrders = (db: Context['db']) =>
  db
    .select({
      ...getTableColumns(orders),
      buyer: personColumns,
      shopName: shops.name,
      shopCompletedOrders: shops.completedOrders,
    })
    .from(orders)
    .innerJoin(users, eq(users.id, orders.buyerId))
    .innerJoin(shops, eq(shops.id, orders.shopId));

const withId = (db: Context['db']) => selectOrders(db).where(eq(orders.id, sql.placeholder('id')));
const read = createLookup(withId);
const readLocked = statement((db) => withId(db).for('no key update', { of: orders }));

export async function loadOrder(ctx: Context, id: string, lock: boolean): Promise<OrderRecord> {
  const [order] = await (lock ? readLocked : read)(ctx, { id });
  if (!order) throw notFound('order');
  return order;
}

export const presentOrder = (order: OrderRecord): Order => ({
  id: order.id,
  number: order.number,
  version: order.version,
  shopId: order.shopId,
  shopName: order.shopName,
  sellerId: order.sellerId,
  buyerId: order.buyerId,
  buyer: order.buyer,
  conversationId: order.conversationId,
  lines: order.lines,
  fulfilment: order.fulfilment,
  deliverTo: order.deliverTo,
  deliveryKobo: order.deliveryKobo,
  totalKobo: order.totalKobo,
  feeKobo: order.feeKobo,
  state: order.state,
  processing: order.processing,
  paymentId: order.paymentId,
  refundId: order.refundId,
  refundRequest: order.refundRequest,
  shippingNote: order.shippingNote,
  dueAt: order.state === 'refunded' ? null : (order.dueAt?.toISOString() ?? null),
  timeline: order.timeline,
  createdAt: order.createdAt.toISOString(),
  updatedAt: order.updatedAt.toISOString(),
});
