import {
  formatNaira,
  linesTotalKobo,
  type OrderEvent,
  type OrderLine,
  orderName,
  serviceFeeKobo,
} from '@zagaye/contract';
import { eq, sql } from 'drizzle-orm';
import { reviseCard } from '../chat/cards';
import type { Context, Tx } from '../platform/context';
import { statement } from '../platform/database';
import { emitToUsers } from '../platform/realtime';
import { countCompletedOrders } from '../shops/reputation';
import { sendNotices } from './notices';
import { type OrderRecord, presentOrder } from './record';
import { searchWordsOf } from './search';
import { orders } from './tables';

const CHANGEABLE = [
  'setAside',
  'fulfilment',
  'deliverTo',
  'deliveryKobo',
  'totalKobo',
  'feeKobo',
  'state',
  'processing',
  'paymentId',
  'refundId',
  'refundedFrom',
  'refundRequest',
  'shippingNote',
  'dueAt',
] as const;

type Changes = Partial<Pick<OrderRecord, (typeof CHANGEABLE)[number]>>;

/** A placeholder that skips the column's encoder, which can't take null. The driver can. */
export const nullable = (name: string) => sql`${sql.placeholder(name)}`;

const write = statement((db) =>
  db
    .update(orders)
    .set(
      Object.fromEntries(
        [...CHANGEABLE, 'version', 'timeline', 'searchWords', 'updatedAt'].map((column) => [
          column,
          nullable(column),
        ]),
      ),
    )
    .where(eq(orders.id, sql.placeholder('id'))),
);

export function priceOf(lines: OrderLine[], deliveryKobo: number | null) {
  const totalKobo = linesTotalKobo(lines) + (deliveryKobo ?? 0);
  return { deliveryKobo, totalKobo, feeKobo: serviceFeeKobo(totalKobo) };
}

/** How the Chats list shows it: "Order #148 paid · ₦10,000". */
export const previewOf = (order: OrderRecord) =>
  `${orderName(order)}${order.state === 'pending' ? '' : ` ${order.state}`} · ${formatNaira(order.totalKobo)}`;

export const announceOrder = (ctx: Context, order: OrderRecord) =>
  emitToUsers(ctx, [order.buyerId, order.sellerId], 'order:update', presentOrder(order));

/**
 * The one way that a locked order changes. The timeline, the shop's count of completed orders,
 * both cards and the notices all follow from it. It can lock the conversation, so move stock first.
 */
export async function changeOrder(
  tx: Tx,
  order: OrderRecord,
  changes: Changes,
  event?: OrderEvent,
): Promise<OrderRecord> {
  const now = tx.clock.now();
  const timeline = event
    ? [...order.timeline.filter((past) => past.event !== event), { event, at: now.toISOString() }]
    : order.timeline;
  const changed = { ...order, ...changes, timeline, version: order.version + 1, updatedAt: now };

  write.defer(tx, {
    ...changed,
    // The driver would write these as SQL arrays.
    setAside: JSON.stringify(changed.setAside),
    timeline: JSON.stringify(timeline),
    searchWords: searchWordsOf(changed),
  });
  announceOrder(tx, changed);

  if (changed.state !== order.state) {
    if (changed.state === 'completed') await countCompletedOrders(tx, order.shopId, 1);
    if (order.state === 'completed') await countCompletedOrders(tx, order.shopId, -1);
    reviseCard(tx, order.id, previewOf(changed));
  }
  if (event) sendNotices(tx, changed, event);
  return changed;
}
