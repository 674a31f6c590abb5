import {
  after,
  type DeliveryAddress,
  ORDER_RULES,
  type OrderAction,
  orderPartyOf,
} from '@zagaye/contract';
import { pay } from '../payments/pay';
import type { Context, Tx } from '../platform/context';
import { transaction } from '../platform/database';
import { Refusal } from '../platform/refusal';
import { callOff } from './cancel';
import { changeOrder, priceOf } from './change';
import type { OrderListener } from './listener';
import { partyTo, refuseUnlessAllowed } from './permission';
import { loadOrder, type OrderRecord } from './record';
import { orderRefund } from './refund';

type Call<Input = unknown> = { userId: string; input: Input & { id: string } };

const act = (
  ctx: Context,
  { userId, input }: Call,
  action: OrderAction,
  work: (tx: Tx, order: OrderRecord) => Promise<OrderRecord>,
) =>
  transaction(ctx, async (tx) => {
    const order = await loadOrder(tx, input.id, true);
    refuseUnlessAllowed(tx, order, userId, action);
    return work(tx, order);
  });

/** A corrected address keeps the seller's charge. Pickup drops it. */
export const chooseDelivery = (ctx: Context, call: Call<{ deliverTo: DeliveryAddress | null }>) =>
  act(ctx, call, 'chooseDelivery', (tx, order) => {
    const { deliverTo } = call.input;
    if (deliverTo) {
      return changeOrder(tx, order, { fulfilment: 'delivery', deliverTo }, 'delivery_chosen');
    }
    const price = priceOf(order.lines, null);
    return changeOrder(tx, order, { fulfilment: 'pickup', deliverTo, ...price }, 'pickup_chosen');
  });

export const priceDelivery = (ctx: Context, call: Call<{ deliveryKobo: number }>) =>
  act(ctx, call, 'priceDelivery', (tx, order) =>
    changeOrder(tx, order, priceOf(order.lines, call.input.deliveryKobo), 'delivery_priced'),
  );

export const shipOrder = (ctx: Context, call: Call<{ note?: string }>) =>
  act(ctx, call, 'ship', (tx, order) => {
    const dueAt = after(tx.clock.now(), ORDER_RULES.completeAfterMs);
    const shippingNote = call.input.note || null;
    return changeOrder(
      tx,
      order,
      { state: 'shipped', setAside: [], shippingNote, dueAt },
      'shipped',
    );
  });

export const confirmOrder = (ctx: Context, call: Call) =>
  act(ctx, call, 'confirm', (tx, order) =>
    changeOrder(tx, order, { state: 'completed', setAside: [], dueAt: null }, 'received'),
  );

export const askRefund = (ctx: Context, call: Call<{ reason: string }>) =>
  act(ctx, call, 'askRefund', (tx, order) => {
    const refundRequest = { reason: call.input.reason, declined: false };
    return changeOrder(tx, order, { refundRequest }, 'refund_asked');
  });

export const declineRefund = (ctx: Context, call: Call) =>
  act(ctx, call, 'declineRefund', (tx, order) => {
    const refundRequest = { ...order.refundRequest!, declined: true };
    return changeOrder(tx, order, { refundRequest }, 'refund_declined');
  });

/** Once the seller has been paid, her cancelling is a refund. */
export async function cancelOrder(
  ctx: Context,
  listener: OrderListener,
  call: Call<{ pin?: string; idempotencyKey?: string }>,
) {
  const { userId } = call;
  const { id, pin, idempotencyKey } = call.input;
  const seen = await loadOrder(ctx, id, false);

  if (partyTo(seen, userId) === 'buyer' || seen.state === 'pending' || !seen.paymentId) {
    return act(ctx, call, 'cancel', (tx, order) =>
      callOff(tx, listener, order, `cancelled_by_${orderPartyOf(order, userId)}`),
    );
  }
  if (!pin || !idempotencyKey) {
    refuseUnlessAllowed(ctx, seen, userId, 'refund');
    throw new Refusal(
      'invalid_input',
      'This order has been paid for, so cancelling refunds it. That takes your PIN.',
      { field: pin ? 'idempotencyKey' : 'pin' },
    );
  }
  await pay(ctx, orderRefund, { payerId: userId, recipient: { orderId: id }, pin, idempotencyKey });
  return loadOrder(ctx, id, false);
}
