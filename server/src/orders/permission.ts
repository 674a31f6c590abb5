import {
  isOrderActionOf,
  isPaidFor,
  type OrderAction,
  orderActions,
  type OrderParty,
  orderPartyOf,
  type OrderState,
  orderStateAt,
} from '@zagaye/contract';
import type { Context } from '../platform/context';
import { notFound, Refusal } from '../platform/refusal';
import type { OrderRecord } from './record';

const BY_STATE: Record<OrderState, string> = {
  pending: 'This order has not been paid for yet.',
  paid: 'This order has already been paid for.',
  shipped: 'This order has already been shipped.',
  completed: 'This order is already completed.',
  cancelled: 'This order has been cancelled.',
  refunded: 'This order has been refunded.',
};

function whyNot(order: OrderRecord, action: OrderAction, now: Date): string {
  const state = orderStateAt(order, now);
  if (order.processing) return `This order's ${order.processing} is still processing.`;
  if (action === 'priceDelivery' && state === 'pending') return 'This order is for pickup.';
  if (action === 'askRefund' && isPaidFor(order)) return 'You have already asked for a refund.';
  if (action === 'declineRefund' && isPaidFor(order)) return 'No refund is being asked for.';
  return BY_STATE[state];
}

/** To anyone but its buyer and its seller, an order does not exist. */
export function partyTo(order: OrderRecord, userId: string): OrderParty {
  if (userId !== order.buyerId && userId !== order.sellerId) throw notFound('order');
  return orderPartyOf(order, userId);
}

export function refuseUnlessAllowed(
  ctx: Context,
  order: OrderRecord,
  userId: string,
  action: OrderAction,
) {
  const party = partyTo(order, userId);
  if (!isOrderActionOf(party, action)) {
    throw new Refusal(
      'forbidden',
      `Only the ${party === 'buyer' ? 'seller' : 'buyer'} can do that.`,
    );
  }
  const now = ctx.clock.now();
  if (orderActions(order, party, now).includes(action)) return;

  const paidAlready = action === 'pay' && (order.processing === 'payment' || isPaidFor(order));
  throw new Refusal(paidAlready ? 'already_paid' : 'wrong_state', whyNot(order, action, now));
}
