import {
  awaitsRefundAnswer,
  formatNaira,
  isRefundOutstanding,
  type Order,
  type OrderAction,
  type OrderEvent,
  type OrderParty,
  type OrderState,
} from '@zagaye/contract';
import type { StatusTone } from '@/theme';
import { counted } from '@/utils/words';

interface Status {
  label: string;
  tone: StatusTone;
}

const STATUS: Record<OrderState, Status> = {
  pending: { label: 'Awaiting payment', tone: 'due' },
  paid: { label: 'Paid', tone: 'paid' },
  shipped: { label: 'Shipped', tone: 'accent' },
  completed: { label: 'Completed', tone: 'paid' },
  cancelled: { label: 'Cancelled', tone: 'neutral' },
  refunded: { label: 'Refunded', tone: 'neutral' },
};

/** With `compact`, the longest label is shortened to fit beside a name or an order number. */
export function getOrderStatus(order: Order, { compact = false } = {}): Status {
  if (order.processing === 'payment') return { label: 'Processing', tone: 'due' };
  if (order.processing === 'refund') return { label: 'Refunding', tone: 'due' };
  if (compact && order.state === 'pending') return { ...STATUS.pending, label: 'Unpaid' };
  return awaitsRefundAnswer(order) ? { label: 'Refund asked', tone: 'late' } : STATUS[order.state];
}

export const EVENT_LABELS: Record<OrderEvent, string> = {
  placed: 'Ordered',
  placed_by_seller: 'Order made by the seller',
  won: 'Won at auction',
  delivery_chosen: 'Delivery address given',
  pickup_chosen: 'Pickup chosen',
  delivery_priced: 'Delivery charge set',
  payment_failed: 'A payment failed',
  paid: 'Paid to the seller',
  shipped: 'Shipped',
  received: 'Receipt confirmed',
  auto_completed: 'Completed 7 days after shipping',
  cancelled_by_buyer: 'Cancelled by the buyer',
  cancelled_by_seller: 'Cancelled by the seller',
  expired: 'Not paid in time',
  payment_reversed: 'The bank reversed the payment',
  refund_asked: 'Refund asked',
  refund_declined: 'Refund declined',
  refund_failed: 'A refund failed',
  refunded: 'Refunded',
  refund_reversed: 'The bank reversed the refund',
};

export const actionLabel = (order: Order, action: OrderAction): string =>
  ({
    pay: `Pay ${formatNaira(order.totalKobo)}`,
    chooseDelivery: order.fulfilment === 'pickup' ? 'Have it delivered' : 'Change delivery',
    priceDelivery: order.deliveryKobo === null ? 'Set delivery charge' : 'Change delivery charge',
    cancel: 'Cancel order',
    ship: 'Mark as shipped',
    confirm: 'Confirm receipt',
    askRefund: 'Ask for a refund',
    refund:
      order.state === 'paid' && !isRefundOutstanding(order)
        ? 'Cancel and refund'
        : `Refund ${formatNaira(order.totalKobo)}`,
    declineRefund: 'Decline the refund',
  })[action];

export const otherSideOf = (order: Order, party: OrderParty) =>
  party === 'buyer' ? order.shopName : order.buyer.displayName;

export const countItems = (lines: { qty: number }[]) =>
  counted(
    lines.reduce((sum, { qty }) => sum + qty, 0),
    'item',
  );
