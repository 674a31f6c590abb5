import { orderName } from '@zagaye/contract';
import { returnStock } from '../shops/stock';
import { changeOrder } from './change';
import type { OrderPurpose } from './payment';
import { refuseUnlessAllowed } from './permission';
import { loadOrder } from './record';
import { retakeStock } from './stock';

/**
 * The buyer gets the whole total back: the net from the seller and the fee from the platform.
 * If the bank reverses the order's payment meanwhile, the order is cancelled and stays so.
 */
export const orderRefund: OrderPurpose = {
  name: 'order_refund',
  shownAs: 'refund',
  load: (ctx, { orderId }, lock) => loadOrder(ctx, orderId, lock),

  async quote(ctx, { payerId, subject: order }) {
    refuseUnlessAllowed(ctx, order, payerId, 'refund');
    return {
      amountKobo: order.totalKobo,
      feeKobo: order.feeKobo,
      to: { userId: order.buyerId },
      fromLabel: order.shopName,
      description: orderName(order),
      conversationId: order.conversationId,
      slot: `refund:${order.id}`,
      refundOf: order.paymentId!,
    };
  },

  async reserve(tx, refund, order) {
    await changeOrder(tx, order, { processing: 'refund', refundId: refund.id });
  },

  async settle(tx, _refund, order) {
    if (order.state === 'cancelled') {
      await changeOrder(tx, order, { processing: null });
      return;
    }
    await returnStock(tx, order.setAside);
    await changeOrder(
      tx,
      order,
      { state: 'refunded', processing: null, refundedFrom: order.state, setAside: [] },
      'refunded',
    );
  },

  async release(tx, _refund, order) {
    await changeOrder(tx, order, { processing: null, refundId: null }, 'refund_failed');
  },

  async reverse(tx, _refund, order) {
    if (order.state !== 'refunded') return;
    const state = order.refundedFrom!;
    const setAside = state === 'paid' ? await retakeStock(tx, order) : [];
    await changeOrder(
      tx,
      order,
      { state, setAside, refundedFrom: null, refundId: null },
      'refund_reversed',
    );
  },
};
