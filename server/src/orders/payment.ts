import { after, describeCompletedOrders, ORDER_RULES, orderName } from '@zagaye/contract';
import type { PayablePurpose } from '../payments/purpose';
import { returnStock, takeStock } from '../shops/stock';
import { callOff } from './cancel';
import { changeOrder } from './change';
import type { OrderListener } from './listener';
import { refuseUnlessAllowed } from './permission';
import { loadOrder, type OrderRecord } from './record';
import { byItem, readShelf, refuseIfShort } from './stock';

export type OrderPurpose = PayablePurpose<{ orderId: string }, OrderRecord>;

/** The buyer pays the seller directly. Stock leaves the shelf as the money is reserved. */
export const orderPayment = (listener: OrderListener): OrderPurpose => ({
  name: 'order',
  shownAs: 'order',
  load: (ctx, { orderId }, lock) => loadOrder(ctx, orderId, lock),

  async quote(ctx, { payerId, subject: order }) {
    refuseUnlessAllowed(ctx, order, payerId, 'pay');
    // Spares the buyer a PIN for what is already gone. In the claim, `reserve` decides.
    if (!order.held && !('inTransaction' in ctx)) {
      refuseIfShort(await readShelf(ctx, order), order.lines);
    }
    return {
      amountKobo: order.totalKobo,
      feeKobo: order.feeKobo,
      to: { userId: order.sellerId },
      toLabel: order.shopName,
      description: orderName(order),
      detail: describeCompletedOrders(order.shopCompletedOrders),
      conversationId: order.conversationId,
      slot: `order:${order.id}`,
    };
  },

  async reserve(tx, payment, order) {
    const setAside = byItem(order.lines);
    await changeOrder(tx, order, { processing: 'payment', paymentId: payment.id, setAside });
    // Last, because every buyer of an item queues for its row.
    if (!order.held) await takeStock(tx, setAside);
  },

  async settle(tx, _payment, order) {
    if (order.held) await listener(tx, order.id, 'paid');
    const dueAt = after(tx.clock.now(), ORDER_RULES.remindToShipAfterMs);
    await changeOrder(tx, order, { state: 'paid', processing: null, dueAt }, 'paid');
  },

  async release(tx, _payment, order) {
    if (!order.held) await returnStock(tx, order.setAside);
    const setAside = order.held ? order.setAside : [];
    await changeOrder(tx, order, { processing: null, paymentId: null, setAside }, 'payment_failed');
  },

  async reverse(tx, _payment, order) {
    await callOff(tx, listener, order, 'payment_reversed');
  },
});
